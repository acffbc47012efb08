/** The two queued actions with which people work through tasks and batches. */
import type { ActionEnvelope } from '@fleet/domain/action';
import type { BatchItemUpdate, WorkChange } from '@fleet/domain/batch';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import {
  marksCollected,
  takeStep,
  type Task,
  type TaskStep,
  type TaskUpdate,
} from '@fleet/domain/task';
import type { Vehicle } from '@fleet/domain/vehicle';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesVehicle, seesWork, vehicleLatelyInScope, workInScope } from '../../core/scope';
import type { Database } from '../../db/connect';
import { selectBatches, selectItems } from '../batches/queries';
import { performNotifying, type Notify } from '../notifications/notifying';
import { markFound } from '../searches/close-searches';
import { reopenIfSelfClosed } from '../rules/reopen';
import { changeStatusOf, supersededNotice } from '../status/change-status';
import { recordSwap } from '../swaps/verify';
import { checkAssignee } from './assignee';
import { closeTasks } from './close-tasks';
import { lockTask } from './lock-task';
import { readTask } from './queries';
import { changeTasks, withIds } from './write-tasks';

interface Doing {
  doneAt: Date;
  notify: Notify;
}

export function updateTask(actor: Actor, app: App, input: TaskUpdate & ActionEnvelope) {
  return performNotifying(actor, app, input, async (tx, doneAt, notify) => {
    // Accept and Start assign the task. A deactivation locks the person first, and so must this.
    const refusal = await checkAssignee(actor, tx, input.status === 'done' ? null : actor.id);
    if (refusal) return refusal;
    const locked = await lockTask(tx, input.id, latelyInScope(actor, app));
    if (!locked) return refuse('notFound');
    const task = await reopenIfSelfClosed(tx, locked);
    return advance(actor, app, tx, task, input.status, { doneAt, notify });
  });
}

export function updateBatchItem(actor: Actor, app: App, input: BatchItemUpdate & ActionEnvelope) {
  return performNotifying(actor, app, input, async (tx, doneAt, notify) => {
    const item = await findItem(actor, tx, input);
    const taskId = item?.taskId ?? (input.state === 'done' ? input.taskId : undefined);
    if (!taskId) return refuse(item?.isSeen ? 'batchNotActive' : 'notFound');
    const task = await lockTask(tx, taskId, latelyInScope(actor, app));
    if (!task) return refuse('notFound');
    if (input.state === 'done') return advance(actor, app, tx, task, 'done', { doneAt, notify });

    if (task.status === 'done') return refuse('taskDone');
    const closing = { at: doneAt, staffId: actor.id, reason: input.skipReason };
    await closeTasks(tx, withIds([task.id]), 'cancelled', closing);
    return readChange(actor, tx, task.id, null);
  });
}

function latelyInScope(actor: Actor, { clock }: App) {
  const lately = vehicleLatelyInScope(actor, clock.now(), 'tasks.createdAt');
  return sql<boolean>`(${workInScope(actor, 'tasks')} or ${lately})`;
}

function findItem(actor: Actor, tx: Database, { id, batchId, vehicleId }: BatchItemUpdate) {
  return tx
    .selectFrom('batchItems')
    .innerJoin('batches', 'batches.id', 'batchItems.batchId')
    .select(['taskId', sql<boolean | null>`${workInScope(actor, 'batches')}`.as('isSeen')])
    .where((eb) => eb.and({ 'batchItems.id': id, batchId, vehicleId }))
    .executeTakeFirst();
}

async function advance(
  actor: Actor,
  app: App,
  tx: Database,
  task: Task,
  step: TaskStep,
  { doneAt, notify }: Doing,
): Promise<WorkChange | Refusal> {
  const next = takeStep(task, step, actor, doneAt.toISOString());
  if (isRefusal(next)) return next;
  if (next === task) return readChange(actor, tx, task.id, null);

  if (step !== 'done') {
    // Late work counts, but a late claim would show the vehicle again for as long as it stood.
    if (!seesWork(actor, task)) return refuse('notFound');
    await changeTasks(tx, withIds([task.id]), { status: step, assigneeId: actor.id });
    return readChange(actor, tx, task.id, null);
  }
  const vehicle = await collect(actor, app, tx, task, { doneAt, notify });
  if (isRefusal(vehicle)) return vehicle;
  await closeTasks(tx, withIds([task.id]), 'done', { at: doneAt, staffId: actor.id });
  await markFound(tx, [task.vehicleId], doneAt);
  if (task.type === 'charge') await recordSwap(actor, app, tx, task, doneAt);
  return readChange(actor, tx, task.id, vehicle);
}

/** It comes before the closing, as the status rules ask for a batch that is still active. */
async function collect(actor: Actor, app: App, tx: Database, task: Task, doing: Doing) {
  if (!marksCollected(task, actor)) return null;
  const change = { vehicleId: task.vehicleId, status: 'collected' as const, ...doing };
  const outcome = await changeStatusOf(actor, app, tx, change);
  if (isRefusal(outcome)) return outcome;

  const { vehicle, supersededBy } = outcome;
  if (supersededBy && supersededBy.status !== 'collected') {
    const notice = supersededNotice(vehicle, 'collected', supersededBy);
    await doing.notify(tx, [{ staffId: actor.id, notice }]);
  }
  return seesVehicle(actor, vehicle) ? vehicle : null;
}

async function readChange(
  actor: Actor,
  tx: Database,
  taskId: string,
  vehicle: Vehicle | null,
): Promise<WorkChange> {
  const task = await readTask(tx, taskId);
  if (!seesWork(actor, task)) return { task: null, item: null, batch: null, vehicle };
  if (task.batchId === null) return { task, item: null, batch: null, vehicle };
  const item = await selectItems(tx).where('taskId', '=', taskId).executeTakeFirst();
  const batch = await selectBatches(tx)
    .where('batches.id', '=', task.batchId)
    .where(workInScope(actor, 'batches'))
    .executeTakeFirst();
  return { task, item: item ?? null, batch: batch ?? null, vehicle };
}
