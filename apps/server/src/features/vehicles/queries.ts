import { rangeKm, type Vehicle } from '@fleet/domain/vehicle';
import { sql, type Expression } from 'kysely';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { vehicleLatelyInScope } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';

/** The vehicles in service, with no scope applied. Pass each row to `toVehicle`. */
export function selectVehicles(db: Database) {
  return db
    .selectFrom('vehicles')
    .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'vehicles.id')
    .innerJoin('vehicleModels', 'vehicleModels.name', 'vehicles.model')
    .where('vehicles.retiredAt', 'is', null)
    .select([
      'vehicles.id',
      'vehicles.qrCode',
      'vehicles.type',
      'vehicles.model',
      'vehicles.iotDeviceId',
      'vehicleModels.fullRangeKm',
      'vehicleStates.status',
      'vehicleStates.batteryPct',
      'vehicleStates.lat',
      'vehicleStates.lon',
      'vehicleStates.locked',
      'vehicleStates.zoneId',
      'vehicleStates.unitId',
      'vehicleStates.holderId',
      'vehicleStates.lastTelemetryAt',
      'vehicleStates.version',
    ]);
}

type Particulars = Pick<
  Vehicle,
  'qrCode' | 'type' | 'model' | 'iotDeviceId' | 'fullRangeKm' | 'holderId'
>;

/** All that telemetry can change. */
export type ReportedState = Omit<Vehicle, keyof Particulars | 'rangeKm'>;

export function toVehicle(row: Particulars & ReportedState): Vehicle {
  return withReportedState(row, row);
}

/** Field by field, because copies made by spreading are several times slower to make and to read. */
export function withReportedState(vehicle: Particulars, state: ReportedState): Vehicle {
  return {
    id: state.id,
    qrCode: vehicle.qrCode,
    type: vehicle.type,
    model: vehicle.model,
    iotDeviceId: vehicle.iotDeviceId,
    status: state.status,
    batteryPct: state.batteryPct,
    fullRangeKm: vehicle.fullRangeKm,
    rangeKm: rangeKm(vehicle.fullRangeKm, state.batteryPct),
    lat: state.lat,
    lon: state.lon,
    locked: state.locked,
    zoneId: state.zoneId,
    unitId: state.unitId,
    holderId: vehicle.holderId,
    lastTelemetryAt: state.lastTelemetryAt,
    version: state.version,
  };
}

/** Every write to vehicles starts here, because locks taken in id order cannot deadlock. */
export function lockVehicles(tx: Database, ids: Iterable<string>) {
  return selectVehicles(tx)
    .where('vehicles.id', '=', anyOf(ids))
    .orderBy('vehicleStates.vehicleId')
    .forNoKeyUpdate('vehicleStates');
}

/** Follows every write that raised these vehicles' versions, inside its transaction. */
export function announceVehicles(tx: Database, vehicles: Pick<Vehicle, 'id' | 'unitId'>[]) {
  return announce(tx, {
    topic: 'vehicles',
    vehicleIds: vehicles.map(({ id }) => id),
    unitIds: vehicles.map(({ unitId }) => unitId),
  });
}

/** The vehicle of a queued action, which may have left the person's scope since they acted. */
export function lockActedOn(actor: Actor, tx: Database, vehicleId: string, now: Date) {
  return lockVehicles(tx, [vehicleId]).where(vehicleLatelyInScope(actor, now)).executeTakeFirst();
}

export function codeOf(vehicleId: Expression<string>) {
  return sql<string>`(select qr_code from vehicles where vehicles.id = ${vehicleId})`;
}
