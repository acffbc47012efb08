/**
 * Every write to tasks goes through here, on sets, inside the caller's transaction and with no
 * scope applied. Locks are taken in one order everywhere: vehicles, then batches, then tasks.
 */
import type { Task, TaskOrigin } from '@fleet/domain/task';
import type { Vehicle } from '@fleet/domain/vehicle';
import { sql, type ExpressionOrFactory, type SqlBool, type UpdateObject } from 'kysely';
import { announce } from '../../core/changes';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import type { Tables } from '../../db/tables/index';

export type WhichTasks = ExpressionOrFactory<Tables, 'tasks', SqlBool>;

export const withIds =
  (ids: string[]): WhichTasks =>
  (eb) =>
    eb('tasks.id', '=', anyOf(ids));

export function onVehicles(vehicleIds: string[], type?: Task['type']): WhichTasks {
  return (eb) => eb.and([eb('vehicleId', '=', anyOf(vehicleIds)), eb.and({ type })]);
}

/** Tells whoever sees these tasks or batches, whose assignees' access may have changed too. */
export function announceWork(
  tx: Database,
  topic: 'tasks' | 'batches',
  rows: Pick<Task, 'unitId' | 'assigneeId'>[],
) {
  return announce(tx, {
    topic,
    unitIds: rows.map(({ unitId }) => unitId),
    staffIds: rows.flatMap(({ assigneeId }) => assigneeId ?? []),
  });
}

interface NewTasks
  extends Pick<Task, 'type'>, Partial<Pick<Task, 'assigneeId' | 'dueAt' | 'batchId' | 'note'>> {
  origin: TaskOrigin;
  createdAt: Date;
}

/** Passes over a vehicle that already has an open task of the type. Returns the new ones' ids. */
export async function openTasks(
  tx: Database,
  vehicles: (Pick<Vehicle, 'id' | 'zoneId'> & { unitId: string })[],
  { type, origin, createdAt, assigneeId = null, dueAt = null, batchId = null, note }: NewTasks,
): Promise<string[]> {
  const { rows } = await sql<Pick<Task, 'id' | 'unitId' | 'assigneeId'>>`
    insert into tasks (vehicle_id, unit_id, zone_id, type, origin, created_at, assignee_id, due_at, batch_id, note, start_battery_pct)
    select *, ${type}, ${origin}, ${createdAt}, ${assigneeId}, ${dueAt}, ${batchId}, ${note || null},
      (select battery_pct from vehicle_states where vehicle_id = vehicle.id)
    from unnest(
      ${vehicles.map(({ id }) => id)}::bigint[],
      ${vehicles.map(({ unitId }) => unitId)}::bigint[],
      ${vehicles.map(({ zoneId }) => zoneId)}::bigint[]
    ) as vehicle (id, unit_id, zone_id)
    on conflict do nothing
    returning id, unit_id, assignee_id`.execute(tx);
  await announceWork(tx, 'tasks', rows);
  return rows.map(({ id }) => id);
}

/** Changes those that are still open, and returns their ids. */
export async function changeTasks(
  tx: Database,
  which: WhichTasks,
  values: UpdateObject<Tables, 'tasks'>,
): Promise<string[]> {
  const before = await tx
    .selectFrom('tasks')
    .select(['id', 'unitId', 'assigneeId'])
    .where(which)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ids = before.map(({ id }) => id);
  if (!ids.length) return ids;

  const after = await tx
    .updateTable('tasks')
    .set(values)
    .where(withIds(ids))
    .returning(['unitId', 'assigneeId'])
    .execute();
  await announceWork(tx, 'tasks', [...before, ...after]);
  return ids;
}

/** Values for `changeTasks`. A task that changes hands waits to be accepted again. */
export function handedTo(assigneeId: string | null) {
  return {
    assigneeId,
    status: sql<Task['status']>`case when assignee_id = ${assigneeId} then status else 'open' end`,
  };
}
