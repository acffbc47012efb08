import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { Publication } from '@fleet/domain/shift';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { takeOutOfBatches } from '../batches/release';
import { lockBatchesOf } from '../batches/settle';
import { notifyingTransaction } from '../notifications/notifying';
import { changeTasks, handedTo, withIds } from '../tasks/write-tasks';
import { lockVehicles } from '../vehicles/queries';
import { musterCrews } from './crews';
import { handOut, isInBatchOf, type FreeTask } from './hand-out';
import { openWork } from './queries';

const idsOf = (tasks: { id: string }[]) => tasks.map(({ id }) => id);

/** All in one transaction. A task that was begun, closed or handed on since the plan is passed over. */
export function publishShift(actor: Actor, app: App, { routes, released }: Publication) {
  return notifyingTransaction(app, async (tx, notify) => {
    const withWork = routes.filter(({ tasks }) => tasks.length > 0);
    const mustered = await musterCrews(actor, { ...app, db: tx }, withWork);
    if (isRefusal(mustered)) return mustered;

    const planned = routes.flatMap(({ tasks }) => tasks);
    const free = await lockUnchanged(actor, tx, [...planned, ...released]);
    const freeOf = (tasks: { id: string }[]) => tasks.flatMap(({ id }) => free.get(id) ?? []);
    const taskCount = freeOf(planned).length;
    if (!taskCount) return refuse('planOutdated');

    const crews = withWork.map(({ staffId, tasks }) => ({ staffId, tasks: freeOf(tasks) }));
    const moving = crews.flatMap(({ staffId, tasks }) =>
      tasks.filter((task) => !isInBatchOf(staffId, task)),
    );
    await takeOutOfBatches(tx, withIds(idsOf([...moving, ...freeOf(released)])));
    await changeTasks(tx, withIds(idsOf(freeOf(released))), handedTo(null));
    for (const crew of crews) await notify(tx, await handOut(actor, tx, crew, app.clock.now()));

    return { taskCount, passedOverCount: planned.length - taskCount };
  });
}

async function lockUnchanged(actor: Actor, tx: Database, planned: Publication['released']) {
  const work = openWork(actor, tx).where('tasks.id', '=', anyOf(idsOf(planned)));
  const seen = await work.select(['tasks.id', 'tasks.vehicleId']).execute();
  await lockVehicles(
    tx,
    seen.map(({ vehicleId }) => vehicleId),
  ).execute();
  await lockBatchesOf(tx, withIds(idsOf(seen)));

  const tasks: FreeTask[] = await work
    .leftJoin('batches', 'batches.id', 'tasks.batchId')
    .select(['tasks.id', 'tasks.type', 'tasks.vehicleId', 'tasks.unitId', 'tasks.zoneId'])
    .select(['tasks.assigneeId', 'tasks.batchId', 'batches.assigneeId as batchAssigneeId'])
    .where('tasks.status', '=', 'open')
    .execute();
  const asPlanned = new Map(planned.map((task) => [task.id, task]));
  const unchanged = tasks.filter(({ id, assigneeId, batchId }) => {
    const before = asPlanned.get(id);
    return before?.assigneeId === assigneeId && before.batchId === batchId;
  });
  return new Map(unchanged.map((task) => [task.id, task]));
}
