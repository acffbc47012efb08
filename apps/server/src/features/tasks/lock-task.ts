import type { Task } from '@fleet/domain/task';
import type { Expression, SqlBool } from 'kysely';
import type { Database } from '../../db/connect';
import { lockBatchesOf } from '../batches/settle';
import { lockVehicles } from '../vehicles/queries';
import { readTask } from './queries';
import { withIds } from './write-tasks';

/** Takes the locks that guard a task, and reads it. `inScope` may name `vehicleStates` too. */
export async function lockTask(
  tx: Database,
  id: string,
  inScope: Expression<SqlBool>,
): Promise<Task | undefined> {
  const found = await tx
    .selectFrom('tasks')
    .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'tasks.vehicleId')
    .select('tasks.vehicleId')
    .where('tasks.id', '=', id)
    .where(inScope)
    .executeTakeFirst();
  if (!found) return undefined;

  await lockVehicles(tx, [found.vehicleId]).execute();
  await lockBatchesOf(tx, withIds([id]));
  return readTask(tx, id);
}
