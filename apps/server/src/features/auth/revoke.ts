import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';

/** Follows a change to a person's account, sessions or duty. Every server checks their sockets. */
export async function announceAccess(tx: Database, who: { id: string; unitIds: Iterable<string> }) {
  const concerned = { staffIds: [who.id], unitIds: [null, ...who.unitIds] };
  await announce(tx, { topic: 'staff', ...concerned }, { topic: 'duty', ...concerned });
}

/** Deletes all that a person has of these, in the order given. */
export async function revoke(
  tx: Database,
  staffId: string,
  proofs: ('enrolmentCodes' | 'challenges' | 'passkeys' | 'sessions' | 'duties')[],
) {
  for (const table of proofs) await tx.deleteFrom(table).where('staffId', '=', staffId).execute();
}

export function signOut(actor: Actor, { db }: App) {
  return transaction(db, async (tx) => {
    await tx.deleteFrom('sessions').where('id', '=', actor.sessionId).execute();
    await announceAccess(tx, actor);
  });
}
