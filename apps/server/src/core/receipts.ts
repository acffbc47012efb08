import type { ActionEnvelope } from '@fleet/domain/action';
import { isRefusal, Refusal, refuse } from '@fleet/domain/refusal';
import { sql } from 'kysely';
import type { App } from '../app';
import type { Database } from '../db/connect';
import type { Outcome } from '../db/tables/actions';
import type { Actor } from './actor';

/**
 * Runs a queued action exactly once. The receipt commits with the effect, and a repeat gets the
 * first outcome, a refusal included. `doneAt` is when the person did the work.
 */
export function performOnce<Result>(
  actor: Actor,
  { db, clock }: Pick<App, 'db' | 'clock'>,
  { actionId, ageMs }: ActionEnvelope,
  work: (tx: Database, doneAt: Date) => Promise<Result>,
): Promise<Result | Refusal> {
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    // A twin that is still in flight makes this insert wait for its commit.
    const claimed = await tx
      .insertInto('actionReceipts')
      .values({ id: actionId, staffId: actor.id, at: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!claimed) return firstOutcome<Result>(actor, tx, actionId);

    await sql`savepoint work`.execute(tx);
    const result = await work(tx, new Date(Math.max(0, now.getTime() - ageMs)));
    if (isRefusal(result)) await sql`rollback to work`.execute(tx);

    const outcome: Outcome = isRefusal(result)
      ? { code: result.code, values: result.values }
      : { result: result ?? null };
    await tx
      .updateTable('actionReceipts')
      .set({ outcome: JSON.stringify(outcome) })
      .where('id', '=', actionId)
      .execute();
    return result;
  });
}

async function firstOutcome<Result>(actor: Actor, tx: Database, actionId: string) {
  const receipt = await tx
    .selectFrom('actionReceipts')
    .select('outcome')
    .where('id', '=', actionId)
    .where('staffId', '=', actor.id)
    .executeTakeFirst();
  const outcome = receipt?.outcome;
  if (!outcome) return refuse('notFound');
  return 'code' in outcome ? new Refusal(outcome.code, outcome.values) : (outcome.result as Result);
}
