import { taskTypeOfBatch, type BatchWithItems } from '@fleet/domain/batch';
import type { Task } from '@fleet/domain/task';
import { useIsOffline } from '../../data/connection';
import { useIsFleetLoaded, useVehicle } from '../../data/fleet';
import { useBatch } from '../../data/use-batches';
import { useMyTasks } from '../../data/use-tasks';
import type { Job, RouteSource } from '../../sync/route/active-route';

/** What a route's source still has to do, as a query. It is live, and works offline. */
export function useOpenJobs({ kind, id }: RouteSource) {
  const batch = useBatch(kind === 'batch' ? id : undefined);
  const vehicle = useVehicle(kind === 'vehicle' ? id : undefined);
  const mine = useMyTasks();
  const isOffline = useIsOffline();
  const isFleetLoaded = useIsFleetLoaded();

  function jobs(): Job[] | undefined {
    if (kind === 'batch') return batch.data && jobsOfBatch(batch.data);
    if (kind === 'tasks') return mine.data?.map(jobOfTask);
    if (!mine.data && !isOffline) return undefined;
    if (!vehicle) return [];
    const tasks = mine.data?.filter(({ vehicleId }) => vehicleId === id) ?? [];
    return tasks.length > 0 ? tasks.map(jobOfTask) : [{ vehicleId: id, qrCode: vehicle.qrCode }];
  }

  return { ...(kind === 'batch' ? batch : mine), data: isFleetLoaded ? jobs() : undefined };
}

function jobOfTask({ id, vehicleId, qrCode, type, batchId }: Task): Job {
  return { vehicleId, qrCode, task: { id, vehicleId, type, batchId } };
}

function jobsOfBatch({ type, status, items }: BatchWithItems): Job[] {
  if (status !== 'active') return [];
  return items.flatMap(({ taskId: id, vehicleId, qrCode, batchId, state }) =>
    id && state === 'pending'
      ? [{ vehicleId, qrCode, task: { id, vehicleId, type: taskTypeOfBatch[type], batchId } }]
      : [],
  );
}
