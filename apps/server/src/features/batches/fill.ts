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
 * took. The unique indexes decide: they turn away a vehicle that is in an active batch already.
 */
export async function fillBatch(
  tx: Database,
  batch: BatchRow,
  vehicles: LockedVehicle[],
  now: Date,
): Promise<Set<string>> {
  const { rows } = await sql<{ vehicleId: string }>`
    insert into batch_items (batch_id, batch_status, vehicle_id, "order")
    select ${batch.id}, ${batch.status}, added.id,
      added.place + (select coalesce(max("order"), 0) from batch_items where batch_id = ${batch.id})
    from unnest(${vehicles.map(({ id }) => id)}::bigint[]) with ordinality as added (id, place)
    on conflict do nothing
    returning vehicle_id`.execute(tx);
  const addedIds = new Set(rows.map(({ vehicleId }) => vehicleId));

  if (batch.status === 'active') {
    await giveTasks(
      tx,
      batch,
      vehicles.filter(({ id }) => addedIds.has(id)),
      now,
    );
  }
  await announceWork(tx, 'batches', [batch]);
  return addedIds;
}

/** Each item makes a task, or adopts the open one that its vehicle has. */
async function giveTasks(tx: Database, batch: BatchRow, vehicles: LockedVehicle[], now: Date) {
  const { id: batchId, unitId, assigneeId, dueAt } = batch;
  const type = taskTypeOfBatch[batch.type];
  const vehicleIds = vehicles.map(({ id }) => id);
  const inUnit = vehicles.map((vehicle) => ({ ...vehicle, unitId }));

  const adoptedIds = await changeTasks(tx, onVehicles(vehicleIds, type), {
    batchId,
    unitId,
    dueAt: sql`least(due_at, ${dueAt})`,
    ...(assigneeId !== null && handedTo(assigneeId)),
  });
  const fields = { type, batchId, assigneeId, dueAt, createdAt: now };
  const madeIds = await openTasks(tx, inUnit, { ...fields, origin: 'batch' });
  await tx
    .updateTable('batchItems')
    .from('tasks')
    .set((eb) => ({ taskId: eb.ref('tasks.id') }))
    .where('tasks.id', '=', anyOf([...adoptedIds, ...madeIds]))
    .where('batchItems.batchId', '=', batchId)
    .whereRef('batchItems.vehicleId', '=', 'tasks.vehicleId')
    .execute();
}
