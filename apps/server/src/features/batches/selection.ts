import type { BatchConflict } from '@fleet/domain/batch';
import { sql } from 'kysely';
import type { Actor } from '../../core/actor';
import { unitInScope, workInScope } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { lockVehicles } from '../vehicles/queries';

/**
 * Locks those of the vehicles that are in the actor's units, and returns each once, in the order
 * given. One that they see only through a task is not theirs to make more work for.
 */
export async function lockSelection(actor: Actor, tx: Database, vehicleIds: string[]) {
  const ids = [...new Set(vehicleIds)];
  const rows = await lockVehicles(tx, ids)
    .clearSelect()
    .select(['vehicles.id', 'vehicleStates.zoneId'])
    .where(unitInScope(actor, 'vehicleStates.unitId'))
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { vehicles: ids.flatMap((id) => byId.get(id) ?? []), isWhole: rows.length === ids.length };
}

/** The vehicles of a selection that a batch did not take, with the active batch that has each. */
export function readConflicts(
  actor: Actor,
  tx: Database,
  selected: { id: string }[],
  addedIds: Set<string>,
): Promise<BatchConflict[]> {
  const batchId = sql<string | null>`(
    select batch_id from batch_items join batches on batches.id = batch_id
    where vehicle_id = vehicles.id and batch_status = 'active' and ${workInScope(actor, 'batches')}
  )`;
  return tx
    .selectFrom('vehicles')
    .select(['id as vehicleId', 'qrCode', batchId.as('batchId')])
    .where('id', '=', anyOf(selected.flatMap(({ id }) => (addedIds.has(id) ? [] : id))))
    .orderBy('qrCode')
    .execute();
}
