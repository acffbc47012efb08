import type { Vehicle } from '@fleet/domain/vehicle';
import type { Insertable } from 'kysely';
import { announce } from '../../core/changes';
import type { Database } from '../../db/connect';
import type { Tables } from '../../db/tables/index';
import { announceVehicles } from '../vehicles/queries';

type Entry = Omit<Insertable<Tables['statusChanges']>, 'vehicleId'>;

/** Keeps the position and battery with each entry, because telemetry is gone in 7 days. */
export async function addToHistory(tx: Database, vehicle: Vehicle, entry: Entry): Promise<void> {
  const { id: vehicleId, lat, lon, batteryPct } = vehicle;
  await tx
    .insertInto('statusChanges')
    .values({ ...entry, vehicleId, lat, lon, batteryPct })
    .execute();
}

export async function markSuperseded(tx: Database, changeId: string): Promise<void> {
  await tx
    .updateTable('statusChanges')
    .set({ superseded: true })
    .where('id', '=', changeId)
    .execute();
}

/** Stores the status of a locked vehicle, and returns the vehicle as it now is. */
export async function writeStatus(
  tx: Database,
  vehicle: Vehicle,
  state: Pick<Vehicle, 'status' | 'holderId'> & { batteryStatusByHand: boolean },
): Promise<Vehicle> {
  const { status, holderId } = state;
  const version = vehicle.version + 1;
  await tx
    .updateTable('vehicleStates')
    .set({ ...state, version })
    .where('vehicleId', '=', vehicle.id)
    .execute();
  await announceVehicles(tx, [vehicle]);
  if (holderId !== vehicle.holderId) {
    await announce(tx, { topic: 'vehicles', staffIds: [vehicle.holderId, holderId] });
  }
  return { ...vehicle, status, holderId, version };
}
