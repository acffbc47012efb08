import type { Vehicle } from '@fleet/domain/vehicle';
import { sql, type Insertable } from 'kysely';
import { announce } from '../../core/changes';
import { columnOf } from '../../db/column-of';
import type { Database } from '../../db/connect';
import type { Tables } from '../../db/tables/index';
import { announceVehicles } from '../vehicles/queries';

export interface StatusWrite {
  /** As it was locked. */
  vehicle: Vehicle;
  history: Omit<Insertable<Tables['statusChanges']>, 'vehicleId'>[];
  /** Without one, only the history grows. */
  state?: Pick<Vehicle, 'status' | 'holderId'> & { batteryStatusByHand: boolean };
}

export function vehicleAfter({ vehicle, state }: StatusWrite): Vehicle {
  if (!state) return vehicle;
  return {
    ...vehicle,
    status: state.status,
    holderId: state.holderId,
    version: vehicle.version + 1,
  };
}

/** Every status that does not come from telemetry is written here. */
export async function writeStatuses(tx: Database, writes: StatusWrite[]): Promise<void> {
  if (writes.length === 0) return;
  // Each entry keeps the position and the battery, because telemetry is gone in 7 days.
  const entries = writes.flatMap(({ vehicle: { id, lat, lon, batteryPct }, history }) =>
    history.map((entry) => ({ ...entry, vehicleId: id, lat, lon, batteryPct })),
  );
  await tx.insertInto('statusChanges').values(entries).execute();

  const changed = writes.flatMap(({ vehicle, state }) => (state ? { ...state, vehicle } : []));
  await sql`
    update vehicle_states
    set status = changed.status, holder_id = changed.holder_id,
      battery_status_by_hand = changed.by_hand, version = version + 1
    from (select
      ${columnOf(changed, 'bigint', ({ vehicle }) => vehicle.id)},
      ${columnOf(changed, 'vehicle_status', ({ status }) => status)},
      ${columnOf(changed, 'bigint', ({ holderId }) => holderId)},
      ${columnOf(changed, 'boolean', ({ batteryStatusByHand }) => batteryStatusByHand)}
    ) as changed (id, status, holder_id, by_hand)
    where vehicle_id = changed.id
  `.execute(tx);

  await announceVehicles(
    tx,
    writes.map(({ vehicle }) => vehicle),
  );
  const staffIds = changed.flatMap(({ vehicle, holderId }) =>
    holderId === vehicle.holderId ? [] : [holderId, vehicle.holderId],
  );
  if (staffIds.length > 0) await announce(tx, { topic: 'vehicles', staffIds });
}
