import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { lockBatchesOf, settleBatches } from '../batches/settle';
import { changeTasks, onVehicles, type WhichTasks } from './write-tasks';

interface Closing {
  at: Date;
  /** Null when the server closes them by itself. */
  staffId: string | null;
  reason?: string | null;
}

/**
 * The one way in which tasks end. Their batch items become done or skipped with them, and a batch
 * with nothing left pending completes. The caller has locked the vehicles.
 */
export async function closeTasks(
  tx: Database,
  which: WhichTasks,
  status: 'done' | 'cancelled',
  { at, staffId, reason = null }: Closing,
): Promise<void> {
  const batches = await lockBatchesOf(tx, which);
  const ids = await changeTasks(tx, which, {
    status,
    closedAt: at,
    closedBy: staffId,
    closeReason: reason,
    ...(status === 'done' && staffId !== null && { assigneeId: staffId }),
  });
  if (!batches.length) return;

  await tx
    .updateTable('batchItems')
    .set(
      status === 'done' ? { state: 'done', doneAt: at } : { state: 'skipped', skipReason: reason },
    )
    .where('taskId', '=', anyOf(ids))
    .execute();
  await settleBatches(tx, batches);
}

/** A vehicle that has been marked collected needs no collecting. */
export function completeCollectTasks(tx: Database, vehicleIds: string[], closing: Closing) {
  return closeTasks(tx, onVehicles(vehicleIds, 'collect'), 'done', closing);
}

/** For vehicles that leave the fleet. */
export function cancelWorkOn(tx: Database, vehicleIds: string[], closing: Closing) {
  return closeTasks(tx, onVehicles(vehicleIds), 'cancelled', closing);
}
