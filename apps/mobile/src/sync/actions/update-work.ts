import type { ItemOutcome } from '@fleet/domain/batch';
import { statusByHand } from '@fleet/domain/status-change';
import type { TaskUpdate } from '@fleet/domain/task';
import { storeWorkChange } from '../work-cache';
import type { ActionKind } from './action-kind';

interface Effect {
  vehicleId: string;
  /** The server will also set the vehicle to `collected`. */
  collects?: boolean;
}

const guess: ActionKind<Effect>['guess'] = (vehicle, { collects }, staffId) =>
  collects ? { ...vehicle, ...statusByHand(vehicle, 'collected', staffId) } : vehicle;

export const updateTask: ActionKind<TaskUpdate & Effect> = {
  async send({ id, status }, envelope, context) {
    const change = await context.api.tasks.update.mutate({ id, status, ...envelope() });
    await storeWorkChange(context, change);
    return undefined;
  },
  guess,
};

export const updateBatchItem: ActionKind<
  ItemOutcome & Effect & { id: string; taskId: string | null }
> = {
  async send({ id, taskId, state, skipReason }, envelope, context) {
    const update = { id, taskId, state, skipReason, ...envelope() };
    await storeWorkChange(context, await context.api.batchItems.update.mutate(update));
    return undefined;
  },
  guess,
};
