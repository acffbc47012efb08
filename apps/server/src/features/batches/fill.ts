/** Puts vehicles into batches, inside the caller's transaction and with no scope applied. */
import { taskTypeOfBatch, type Batch } from '@fleet/domain/batch';
import type { Vehicle } from '@fleet/domain/vehicle';
import { sql, type Insertable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import type { Tables } from '../../db/tables/index';
import { announceWork, changeTasks, handedTo, onVehicles, openTasks } from '../tasks/write-tasks';

export type BatchRow = Omit<Batch, 'assigneeName' | 'progress'>;
type LockedVehicle = Pick<Vehicle, 'id' | 'zoneId'>;

export async function openBatch(
  tx: Database,
  fields: Insertable<Tables['batches']> & { createdAt: Date },
  vehicles: LockedVehicle[],
) {
  const batch = await tx
    .insertInto('batches')
    .values(fields)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { batch, addedIds: await fillBatch(tx, batch, vehicles, fields.createdAt) };
}

/**
 * Appends the vehicles to a locked batch, in the order given, and returns the ids of those that it
 * took. A draft passes over those that it has, and an active batch over those in any active one.
 */
export async function fillBatch(
  tx: Database,
  batch: BatchRow,
  vehicles: LockedVehicle[],
  now: Date,
): Promise<Set<string>> {
  const takenIds = await readTakenIds(tx, batch, vehicles);
  const added = vehicles.filter(({ id }) => !takenIds.has(id));
  const addedIds = added.map(({ id }) => id);

  // The tasks come first, so that each item is written once.
  const isActive = batch.status === 'active';
  if (isActive) await giveTasks(tx, batch, added, now);
  const itsTask = sql`(
    select id from tasks
    where vehicle_id = added.id and type = ${taskTypeOfBatch[batch.type]} and closed_at is null
  )`;
  await sql`
    insert into batch_items (batch_id, batch_status, vehicle_id, task_id, "order")
    select ${batch.id}, ${batch.status}, added.id, ${isActive ? itsTask : null},
      added.place + (select coalesce(max("order"), 0) from batch_items where batch_id = ${batch.id})
    from unnest(${addedIds}::bigint[]) with ordinality as added (id, place)`.execute(tx);
  await announceWork(tx, 'batches', [batch]);
  return new Set(addedIds);
}

/** Whoever adds an item has locked its vehicle, so none of the others can be taken meanwhile. */
async function readTakenIds(tx: Database, batch: BatchRow, vehicles: LockedVehicle[]) {
  const items = tx.selectFrom('batchItems').select('vehicleId');
  const own = items.where('batchId', '=', batch.id);
  const inActive = items
    .where('vehicleId', '=', anyOf(vehicles.map(({ id }) => id)))
    .where('batchStatus', '=', 'active');
  const taken = await (batch.status === 'active' ? inActive : own).execute();
  return new Set(taken.map(({ vehicleId }) => vehicleId));
}

/** Each item makes a task, or adopts the open one that its vehicle has. */
async function giveTasks(tx: Database, batch: BatchRow, vehicles: LockedVehicle[], now: Date) {
  const { id: batchId, unitId, assigneeId, dueAt } = batch;
  const type = taskTypeOfBatch[batch.type];
  const vehicleIds = vehicles.map(({ id }) => id);
  const inUnit = vehicles.map(({ id, zoneId }) => ({ id, zoneId, unitId }));

  await changeTasks(tx, onVehicles(vehicleIds, type), {
    batchId,
    unitId,
    dueAt: sql`least(due_at, ${dueAt})`,
    ...(assigneeId !== null && handedTo(assigneeId)),
  });
  const fields = { type, batchId, assigneeId, dueAt, createdAt: now };
  await openTasks(tx, inUnit, { ...fields, origin: 'batch' });
}
