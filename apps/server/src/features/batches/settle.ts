import type { Batch } from '@fleet/domain/batch';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { announceWork, type WhichTasks } from '../tasks/write-tasks';

/** In id order, so that two writers cannot deadlock. Narrow it with `where`. */
export function lockBatches(tx: Database) {
  return tx.selectFrom('batches').selectAll().orderBy('id').forUpdate();
}

/** Without the lock, two people who finish the last two items would each see one still pending. */
export function lockBatchesOf(tx: Database, which: WhichTasks) {
  const ids = tx.selectFrom('tasks').select('batchId').where(which).where('closedAt', 'is', null);
  return lockBatches(tx).where('id', 'in', ids).execute();
}

/** Follows every change to the items of these locked batches, and ends those with none pending. */
export async function settleBatches(
  tx: Database,
  batches: Pick<Batch, 'id' | 'unitId' | 'assigneeId'>[],
): Promise<void> {
  const items = sql`select from batch_items where batch_id = batches.id`;
  await tx
    .updateTable('batches')
    .set({ status: sql`case when exists (${items}) then 'completed' else 'cancelled' end` })
    .where('id', '=', anyOf(batches.map(({ id }) => id)))
    .where('status', '=', 'active')
    .where(sql<boolean>`not exists (${items} and state = 'pending')`)
    .execute();
  await announceWork(tx, 'batches', batches);
}
