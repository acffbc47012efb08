import type { BatchItem, BatchType } from '@fleet/domain/batch';
import { marksCollected, type Task, type TaskStep } from '@fleet/domain/task';
import { useMe } from './me';
import { useEnqueue } from './queue';

type TaskRef = Pick<Task, 'id' | 'vehicleId' | 'qrCode' | 'type' | 'batchId'>;
type ItemRef = Pick<BatchItem, 'id' | 'vehicleId' | 'qrCode' | 'taskId'>;

/** Each goes through the queue, and returns a refusal only if the device could not store it. */
export function useWorkActions() {
  const enqueue = useEnqueue();
  const me = useMe();

  function takeStep(task: TaskRef, status: TaskStep) {
    const { id, vehicleId, qrCode } = task;
    const collects = status === 'done' && marksCollected(task, me);
    return enqueue({ kind: 'tasks.update', qrCode, body: { id, vehicleId, status, collects } });
  }

  return {
    takeStep,
    completeItem: ({ id, vehicleId, qrCode, taskId }: ItemRef, batchType: BatchType) =>
      enqueue({
        kind: 'batchItems.update',
        qrCode,
        body: { id, vehicleId, taskId, state: 'done', collects: batchType === 'collection' },
      }),
    skip: ({ id, vehicleId, qrCode, taskId }: ItemRef, skipReason: string) =>
      enqueue({
        kind: 'batchItems.update',
        qrCode,
        body: { id, vehicleId, taskId, state: 'skipped', skipReason },
      }),
  };
}
