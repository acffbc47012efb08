import type { StatusCause, VehicleStatus, VehicleType } from '@fleet/domain/vehicle';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface VehiclesTables {
  vehicleModels: { name: string; fullRangeKm: Generated<number>; rangeSpreadTo: string | null };
  vehicles: {
    id: Generated<string>;
    qrCode: string;
    iotDeviceId: string;
    type: VehicleType;
    model: string;
    retiredAt: Instant | null;
  };
  vehicleStates: {
    vehicleId: string;
    lat: number | null;
    lon: number | null;
    lastTelemetryAt: Instant | null;
    /** The last report in which it moved while unlocked. */
    lastMovingAt: Instant | null;
    /** The first report from the place where it now stands. */
    parkedSince: Instant | null;
    zoneId: string | null;
    unitId: string | null;
    holderId: string | null;
    /** Every write that changes what a client sees of the vehicle, in any table, adds 1. */
    version: Generated<number>;
    status: Generated<VehicleStatus>;
    speedKmh: number | null;
    batteryPct: number | null;
    locked: boolean | null;
    inRide: boolean | null;
    batteryStatusByHand: Generated<boolean>;
    unlockedByStaff: Generated<boolean>;
    /** Until then a staff unlock may be on its way, so a locked report does not cancel it. */
    unlockExpiresAt: Instant | null;
  };
  statusChanges: {
    id: Generated<string>;
    vehicleId: string;
    from: VehicleStatus;
    to: VehicleStatus;
    cause: StatusCause;
    staffId: string | null;
    sessionId: string | null;
    note: string | null;
    /** When the work was done, which may be long before it reached the server. */
    at: Instant;
    /** When a person's change reached the server. */
    receivedAt: Instant | null;
    superseded: Generated<boolean>;
    /** For a collected vehicle that only changed hands: where it went, and into whose van. */
    movedTo: 'depot' | 'van' | null;
    receiverId: string | null;
    lat: number | null;
    lon: number | null;
    batteryPct: number | null;
  };
}
