import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

export const vehicleTypes = ['scooter', 'bicycle'] as const;
export type VehicleType = (typeof vehicleTypes)[number];

/** The live feed sends a status as its place in this list, so add new ones at the end. */
export const vehicleStatuses = [
  'available',
  'in_use',
  'low_battery',
  'needs_charging',
  'needs_maintenance',
  'in_maintenance',
  'to_collect',
  'collected',
  'out_of_service',
] as const;
export type VehicleStatus = (typeof vehicleStatuses)[number];

export type StatusCause = 'staff' | 'telemetry' | 'report';

/** Whatever the device reports is null until it first does. Unknown is never 0. */
export interface Vehicle {
  id: string;
  qrCode: string;
  type: VehicleType;
  model: string;
  iotDeviceId: string;
  status: VehicleStatus;
  batteryPct: number | null;
  fullRangeKm: number;
  rangeKm: number | null;
  lat: number | null;
  lon: number | null;
  locked: boolean | null;
  zoneId: string | null;
  /** The unit of its zone. Outside every zone, the last unit that it had. */
  unitId: string | null;
  /** Who has it, while it is collected. */
  holderId: string | null;
  lastTelemetryAt: string | null;
  /** Rises with every change. Of two copies, the higher version is the truth. */
  version: number;
}

const heldStatuses: ReadonlySet<VehicleStatus> = new Set([
  'needs_maintenance',
  'in_maintenance',
  'to_collect',
  'collected',
  'out_of_service',
]);

/** No telemetry changes a held status. */
export function isHeld(status: VehicleStatus): boolean {
  return heldStatuses.has(status);
}

export const offlineAfterMs = minutesToMilliseconds(30);

/** A vehicle that has never reported is offline too. */
export function isOffline({ lastTelemetryAt }: Pick<Vehicle, 'lastTelemetryAt'>, nowMs: number) {
  return lastTelemetryAt === null || nowMs - Date.parse(lastTelemetryAt) > offlineAfterMs;
}

/** `isOffline` for a whole fleet. Our times are UTC text of one length, so none need be parsed. */
export function offlineTest(nowMs: number) {
  const limit = new Date(nowMs - offlineAfterMs).toISOString();
  return ({ lastTelemetryAt }: Pick<Vehicle, 'lastTelemetryAt'>) => (lastTelemetryAt ?? '') < limit;
}

export function rangeKm(fullRangeKm: number, batteryPct: number | null): number | null {
  return batteryPct === null ? null : Math.round((fullRangeKm * batteryPct) / 10) / 10;
}
