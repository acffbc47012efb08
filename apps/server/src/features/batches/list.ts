import { batchSize, type BatchStatus } from '@fleet/domain/batch';
import { refuse } from '@fleet/domain/refusal';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { toPage } from '../../core/page';
import { workInScope } from '../../core/scope';
import { eachWithItems, selectBatches, withItems } from './queries';

const pageSize = 50;
const maxCarriedBatches = 200;
const maxCarriedItems = 3000;

/** Newest first. */
export async function listBatches(
  actor: Actor,
  { db }: App,
  { cursor, statuses }: { cursor?: string | null; statuses?: BatchStatus[] },
) {
  let query = selectBatches(db).where(workInScope(actor, 'batches'));
  if (statuses) query = query.where('status', 'in', statuses);
  if (cursor) query = query.where('id', '<', cursor);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(pageSize + 1)
    .execute();
  return toPage(rows, pageSize);
}

/** What a phone carries for working offline: the person's own batches, then the newest that fit. */
export async function listActiveBatches(actor: Actor, { db }: App) {
  const batches = await selectBatches(db)
    .where(workInScope(actor, 'batches'))
    .where('status', '=', 'active')
    .orderBy(sql`assignee_id is distinct from ${actor.id}`)
    .orderBy('id', 'desc')
    .limit(maxCarriedBatches)
    .execute();
  let items = 0;
  return eachWithItems(
    db,
    batches.filter((batch) => (items += batchSize(batch)) <= maxCarriedItems),
  );
}

export async function getBatch(actor: Actor, { db }: App, { id }: { id: string }) {
  const batch = await selectBatches(db)
    .where('id', '=', id)
    .where(workInScope(actor, 'batches'))
    .executeTakeFirst();
  return batch ? withItems(db, batch) : refuse('notFound');
}
