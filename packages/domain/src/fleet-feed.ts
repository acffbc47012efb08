/** What `vehicles.inViewport` sends, and how both ends read it. */
import { z } from 'zod';
import { id } from './fields';
import { boundsSchema } from './geo';
import { rangeKm, vehicleStatuses, type Vehicle } from './vehicle';

/** The WebSocket close code after sign-out, expiry or deactivation. Its reason is a refusal code. */
export const sessionEndedCloseCode = 4401;

export const maxFollowedVehicles = 200;

/** What the person is looking at. Its changes come at once, and the rest once a minute. */
export const focusSchema = z.object({
  viewport: boundsSchema.nullable().default([-180, -90, 180, 90]),
  vehicleIds: z.array(id).max(maxFollowedVehicles).default([]),
});
export type Focus = z.infer<typeof focusSchema>;

/** The fields that change all the time, as a list: about a fifth of the bytes of a record. */
export type VehicleUpdate = [
  id: string,
  version: number,
  lat: number | null,
  lon: number | null,
  batteryPct: number | null,
  statusIndex: number,
  locked: number | null,
  zoneId: string | null,
  lastTelemetryAtSeconds: number | null,
];

export interface FleetChanges {
  vehicles?: Vehicle[];
  updates?: VehicleUpdate[];
  removedIds?: string[];
}

/** A large snapshot comes in parts, all but the last with `more`. */
export type FleetMessage =
  { type: 'snapshot'; vehicles: Vehicle[]; more?: true } | ({ type: 'changes' } & FleetChanges);

export function toUpdate(vehicle: Vehicle): VehicleUpdate {
  return [
    vehicle.id,
    vehicle.version,
    vehicle.lat,
    vehicle.lon,
    vehicle.batteryPct,
    vehicleStatuses.indexOf(vehicle.status),
    vehicle.locked === null ? null : Number(vehicle.locked),
    vehicle.zoneId,
    vehicle.lastTelemetryAt === null
      ? null
      : Math.floor(Date.parse(vehicle.lastTelemetryAt) / 1000),
  ];
}

export function withUpdate(vehicle: Vehicle, update: VehicleUpdate): Vehicle {
  const [, version, lat, lon, batteryPct, statusIndex, locked, zoneId, seconds] = update;
  return {
    ...vehicle,
    version,
    lat,
    lon,
    batteryPct,
    rangeKm: rangeKm(vehicle.fullRangeKm, batteryPct),
    status: vehicleStatuses[statusIndex] ?? vehicle.status,
    locked: locked === null ? null : Boolean(locked),
    zoneId,
    lastTelemetryAt: seconds === null ? null : new Date(seconds * 1000).toISOString(),
  };
}

/** Whether an update says all that differs between two versions of a vehicle. */
export function updateSuffices(before: Vehicle, after: Vehicle): boolean {
  return (
    before.unitId === after.unitId &&
    before.holderId === after.holderId &&
    before.qrCode === after.qrCode &&
    before.iotDeviceId === after.iotDeviceId &&
    before.type === after.type &&
    before.model === after.model &&
    before.fullRangeKm === after.fullRangeKm
  );
}
