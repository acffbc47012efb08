import { maxListedTasks, type Task, type TaskFilter } from '@fleet/domain/task';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { workInScope } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import { readBranchIds } from '../units/queries';
import type { Database } from '../../db/connect';
import { isDoneToday, selectTasks } from './queries';

/** The most urgent first, so that a list which is cut short keeps them. */
function selectOpenTasks(db: Database) {
  return selectTasks(db)
    .where('tasks.closedAt', 'is', null)
    .orderBy('tasks.dueAt')
    .orderBy('tasks.id');
}

export function listMyTasks(actor: Actor, { db }: App): Promise<Task[]> {
  return selectOpenTasks(db)
    .where('tasks.assigneeId', '=', actor.id)
    .limit(maxListedTasks)
    .execute();
}

export async function listTasks(
  actor: Actor,
  { db, clock }: App,
  { vehicleId, zoneId, unitId, doneToday }: TaskFilter,
): Promise<{ items: Task[]; truncated: boolean }> {
  let tasks = doneToday
    ? selectTasks(db).where(isDoneToday(clock.now())).orderBy('tasks.closedAt', 'desc')
    : selectOpenTasks(db);
  if (unitId) tasks = tasks.where('tasks.unitId', '=', anyOf(await readBranchIds(db, unitId)));
  tasks = tasks.where(workInScope(actor, 'tasks')).where((eb) => eb.and({ vehicleId, zoneId }));
  const rows = await tasks.limit(maxListedTasks + 1).execute();
  const items = rows.slice(0, maxListedTasks);
  const truncated = rows.length > maxListedTasks;
  if (!truncated || doneToday) return { items, truncated };

  // The app learns from this list which vehicles a colleague has claimed.
  const begun = await tasks
    .where('tasks.assigneeId', 'is not', null)
    .where('tasks.status', '<>', 'open')
    .limit(maxListedTasks)
    .execute();
  const listedIds = new Set(items.map(({ id }) => id));
  return { items: [...items, ...begun.filter(({ id }) => !listedIds.has(id))], truncated };
}
