/** Frees work from its batch or its assignee, inside the caller's transaction. */
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { announceWork, changeTasks, handedTo, type WhichTasks } from '../tasks/write-tasks';
import { lockBatches, lockBatchesOf, settleBatches } from './settle';

/** The tasks stay open, and their vehicles are free to join another batch. */
export async function takeOutOfBatches(tx: Database, which: WhichTasks): Promise<void> {
  const batches = await lockBatchesOf(tx, which);
  const taskIds = await changeTasks(tx, which, { batchId: null });
  await tx.deleteFrom('batchItems').where('taskId', '=', anyOf(taskIds)).execute();
  await settleBatches(tx, batches);
}

/** For a locked batch that is cancelled. What it adopted goes back to the unit, and the rest ends. */
export async function dropTasksOf(tx: Database, batchId: string, staffId: string, at: Date) {
  const closed = { status: 'cancelled' as const, closedAt: at, closedBy: staffId };
  await changeTasks(tx, (eb) => eb.and({ batchId, origin: 'batch' }), closed);
  const adoptedIds = await changeTasks(tx, (eb) => eb('batchId', '=', batchId), {
    batchId: null,
    ...handedTo(null),
  });
  await tx
    .updateTable('batchItems')
    .set({ taskId: null })
    .where('taskId', '=', anyOf(adoptedIds))
    .execute();
}

/** Hands the unfinished work of people who can no longer do it back to its unit. */
export async function releaseWorkOf(tx: Database, staffIds: string[]): Promise<void> {
  const batches = await lockBatches(tx)
    .where('assigneeId', '=', anyOf(staffIds))
    .where('status', 'in', ['draft', 'active'])
    .execute();
  await tx
    .updateTable('batches')
    .set({ assigneeId: null })
    .where('id', '=', anyOf(batches.map(({ id }) => id)))
    .execute();
  await changeTasks(tx, (eb) => eb('assigneeId', '=', anyOf(staffIds)), handedTo(null));
  await announceWork(tx, 'batches', batches);
}
