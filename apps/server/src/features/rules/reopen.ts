import type { Task } from '@fleet/domain/task';
import type { Database } from '../../db/connect';
import { readTask } from '../tasks/queries';
import { vehiclesInService } from './queries';

/**
 * Doing the work is what ends a cause, so a task can close itself just before the person's Done
 * arrives. This opens it again for that Done. The caller has locked the vehicle.
 */
export async function reopenIfSelfClosed(tx: Database, task: Task): Promise<Task> {
  if (task.status !== 'cancelled') return task;
  const successor = tx
    .selectFrom('tasks')
    .select('id')
    .where((eb) => eb.and({ vehicleId: task.vehicleId, type: task.type }))
    .where('closedAt', 'is', null);
  await tx
    .updateTable('tasks')
    .set({ status: 'open', closedAt: null, closeReason: null })
    .where((eb) => eb.and({ id: task.id, origin: 'rule' }))
    .where('closedBy', 'is', null)
    .where('vehicleId', 'in', vehiclesInService(tx).select('vehicleStates.vehicleId'))
    .where((eb) => eb.not(eb.exists(successor)))
    .execute();
  return readTask(tx, task.id);
}
