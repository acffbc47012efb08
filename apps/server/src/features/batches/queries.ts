import type { Batch, BatchWithItems } from '@fleet/domain/batch';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { nameOf } from '../staff/queries';
import { codeOf } from '../vehicles/queries';

const progress = sql<Batch['progress']>`(
  select json_build_object(
    'pending', count(*) filter (where state = 'pending'),
    'done', count(*) filter (where state = 'done'),
    'skipped', count(*) filter (where state = 'skipped')
  )
  from batch_items where batch_id = batches.id
)`;

/** With no scope applied. */
export function selectBatches(db: Database) {
  return db
    .selectFrom('batches')
    .selectAll('batches')
    .select((eb) => [
      nameOf(eb.ref('batches.assigneeId')).as('assigneeName'),
      progress.as('progress'),
    ]);
}

export function readBatch(db: Database, id: string): Promise<Batch> {
  return selectBatches(db).where('batches.id', '=', id).executeTakeFirstOrThrow();
}

export function selectItems(db: Database) {
  return db
    .selectFrom('batchItems')
    .select(['id', 'batchId', 'vehicleId', 'taskId', 'order', 'state', 'skipReason', 'doneAt'])
    .select((eb) => codeOf(eb.ref('batchItems.vehicleId')).as('qrCode'))
    .orderBy('order');
}

export async function readVehicleIds(db: Database, batchId: string): Promise<string[]> {
  const items = selectItems(db).clearSelect().select('vehicleId').where('batchId', '=', batchId);
  return (await items.execute()).map(({ vehicleId }) => vehicleId);
}

export async function withItems(db: Database, batch: Batch): Promise<BatchWithItems> {
  return { ...batch, items: await selectItems(db).where('batchId', '=', batch.id).execute() };
}

export async function eachWithItems(db: Database, batches: Batch[]): Promise<BatchWithItems[]> {
  const byId = new Map<string, BatchWithItems>(
    batches.map((batch) => [batch.id, { ...batch, items: [] }]),
  );
  for (const item of await selectItems(db).where('batchId', '=', anyOf(byId.keys())).execute()) {
    byId.get(item.batchId)?.items.push(item);
  }
  return [...byId.values()];
}
