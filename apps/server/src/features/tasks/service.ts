/** What leads do with single tasks. */
import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { Assignment, NewTask, Task, DueChange } from '@fleet/domain/task';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesUnit, vehicleInScope, workInScope } from '../../core/scope';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { openBatch } from '../batches/fill';
import { readBatch } from '../batches/queries';
import { takeOutOfBatches } from '../batches/release';
import { notifying, notifyingTransaction } from '../notifications/notifying';
import { lockVehicles } from '../vehicles/queries';
import { checkAssignee, recipients } from './assignee';
import { closeTasks } from './close-tasks';
import { lockTask } from './lock-task';
import { readTask } from './queries';
import { changeTasks, handedTo, openTasks, withIds } from './write-tasks';

export function createTask(actor: Actor, app: App, { vehicleId, ...fields }: NewTask) {
  return notifyingTransaction(app, async (tx, notify) => {
    const vehicle = await lockVehicles(tx, [vehicleId])
      .where(vehicleInScope(actor))
      .executeTakeFirst();
    if (!vehicle || !seesUnit(actor, vehicle.unitId)) return refuse('notFound');
    if (vehicle.unitId === null) return refuse('vehicleHasNoUnit');
    const refusal = await checkAssignee(actor, tx, fields.assigneeId);
    if (refusal) return refusal;

    const [id] = await openTasks(tx, [{ ...vehicle, unitId: vehicle.unitId }], {
      ...fields,
      origin: 'lead',
      createdAt: app.clock.now(),
    });
    if (!id) return refuse('taskExists', { code: vehicle.qrCode });
    const task = await readTask(tx, id);
    await notify(tx, assignmentNotices(actor, task));
    return task;
  });
}

export function assignTask(actor: Actor, app: App, { id, assigneeId }: Assignment) {
  return notifying(app, (notify) =>
    changeOpenTask(actor, app, id, async (tx, task) => {
      if (task.assigneeId === assigneeId) return undefined;
      const refusal = await checkAssignee(actor, tx, assigneeId);
      if (refusal) return refusal;

      await leaveOthersBatch(actor, app, tx, task, assigneeId);
      await changeTasks(tx, withIds([id]), handedTo(assigneeId));
      return notify(tx, assignmentNotices(actor, { ...task, assigneeId }));
    }),
  );
}

export function setTaskDue(actor: Actor, app: App, { id, dueAt }: DueChange) {
  return changeOpenTask(actor, app, id, (tx) => changeTasks(tx, withIds([id]), { dueAt }));
}

export function cancelTask(actor: Actor, app: App, { id }: { id: string }) {
  return changeOpenTask(actor, app, id, (tx) =>
    closeTasks(tx, withIds([id]), 'cancelled', { at: app.clock.now(), staffId: actor.id }),
  );
}

function changeOpenTask(
  actor: Actor,
  { db }: App,
  id: string,
  change: (tx: Database, task: Task) => Promise<unknown>,
) {
  return transaction(db, async (tx) => {
    const task = await lockTask(tx, id, workInScope(actor, 'tasks'));
    if (!task) return refuse('notFound');
    if (task.status === 'done') return refuse('taskDone');
    if (task.status === 'cancelled') return refuse('taskCancelled');
    const outcome = await change(tx, task);
    return isRefusal(outcome) ? outcome : readTask(tx, id);
  });
}

/** All the tasks of an assigned batch are its assignee's, so one that changes hands leaves it. */
async function leaveOthersBatch(
  actor: Actor,
  { clock }: App,
  tx: Database,
  task: Task,
  assigneeId: string | null,
) {
  const batch = task.batchId === null ? undefined : await readBatch(tx, task.batchId);
  if (!batch?.assigneeId) return;
  await takeOutOfBatches(tx, withIds([task.id]));
  if (batch.type !== 'collection') return;

  // Only a collection batch lets an operator mark a vehicle collected.
  const { type, unitId, dueAt } = batch;
  const vehicle = { id: task.vehicleId, zoneId: task.zoneId };
  const made = { createdBy: actor.id, createdAt: clock.now() };
  await openBatch(tx, { type, unitId, dueAt, assigneeId, status: 'active', ...made }, [vehicle]);
}

function assignmentNotices(actor: Actor, task: Task) {
  const { type: taskType, vehicleId, qrCode } = task;
  const about = { byName: actor.displayName, taskType, vehicleId, qrCode };
  const notice = { kind: 'taskAssigned' as const, ...about };
  return recipients(actor, task).map((staffId) => ({ staffId, notice }));
}
