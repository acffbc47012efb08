/** Gives one crew its tasks, as a batch for each type. The caller holds every lock. */
import { batchSize, batchTypeOfTask, maxBatchSize } from '@fleet/domain/batch';
import { grouped } from '@fleet/domain/grouped';
import type { Task } from '@fleet/domain/task';
import type { Actor } from '../../core/actor';
import type { Database } from '../../db/connect';
import { fillBatch, openBatch } from '../batches/fill';
import { batchNotices } from '../batches/notices';
import { readBatch } from '../batches/queries';
import { changeTasks, handedTo, withIds } from '../tasks/write-tasks';

export interface FreeTask extends Pick<
  Task,
  'id' | 'type' | 'vehicleId' | 'unitId' | 'zoneId' | 'assigneeId' | 'batchId'
> {
  batchAssigneeId: string | null;
}

export const isInBatchOf = (staffId: string, task: FreeTask) => task.batchAssigneeId === staffId;

/**
 * What is in the crew's own batches stays there, and new work joins it, so that planning again
 * does not end a batch that somebody is driving. Returns the notices to send.
 */
export async function handOut(
  actor: Actor,
  tx: Database,
  { staffId, tasks }: { staffId: string; tasks: FreeTask[] },
  now: Date,
) {
  await changeTasks(tx, withIds(tasks.map(({ id }) => id)), handedTo(staffId));

  const notices = [];
  for (const [type, ofType] of grouped(oneForEachVehicle(staffId, tasks), (task) => task.type)) {
    const vehicles = ofType
      .filter((task) => !isInBatchOf(staffId, task))
      .map(({ vehicleId, zoneId }) => ({ id: vehicleId, zoneId }));
    const ownId = ofType.find((task) => isInBatchOf(staffId, task))?.batchId;
    const own = ownId ? await readBatch(tx, ownId) : undefined;

    if (own && batchSize(own) + vehicles.length <= maxBatchSize) {
      const addedIds = await fillBatch(tx, own, vehicles, now);
      notices.push(...batchNotices('batchExtended', actor, own, addedIds.size));
      continue;
    }
    const fields = { type: batchTypeOfTask[type], unitId: ofType[0].unitId, assigneeId: staffId };
    const made = { status: 'active' as const, createdBy: actor.id, createdAt: now };
    const { batch, addedIds } = await openBatch(tx, { ...fields, ...made }, vehicles);
    if (!addedIds.size) await tx.deleteFrom('batches').where('id', '=', batch.id).execute();
    notices.push(...batchNotices('batchAssigned', actor, batch, addedIds.size));
  }
  return notices;
}

/**
 * Active batches cannot share a vehicle, so its other tasks go to the crew as plain tasks.
 * Collecting comes first, because an operator may do that only in a batch.
 */
function oneForEachVehicle(staffId: string, tasks: FreeTask[]): FreeTask[] {
  return Array.from(
    grouped(tasks, ({ vehicleId }) => vehicleId).values(),
    (onVehicle) =>
      onVehicle.find((task) => isInBatchOf(staffId, task)) ??
      onVehicle.find(({ type }) => type === 'collect') ??
      onVehicle[0],
  );
}
