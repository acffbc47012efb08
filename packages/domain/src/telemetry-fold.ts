/** What one reading does to a vehicle. */
import { chargedFromPct, isBatteryStatus, statusForBattery } from './battery';
import { distanceM, hasPosition } from './geo';
import type { Reading } from './telemetry-message';
import { isHeld, type VehicleStatus } from './vehicle';
import type { Zone } from './zone';
import type { ZoneLocator } from './zone-locator';

const movingAboveKmh = 3;
/** Between tall buildings, a parked vehicle's GPS wanders by less than this. */
const samePlaceWithinM = 50;

/** All of a vehicle that telemetry reads or writes. Times are epoch milliseconds. */
export interface TrackedState {
  status: VehicleStatus;
  batteryStatusByHand: boolean;
  batteryPct: number | null;
  lat: number | null;
  lon: number | null;
  zoneId: string | null;
  unitId: string | null;
  speedKmh: number | null;
  locked: boolean | null;
  inRide: boolean | null;
  unlockedByStaff: boolean;
  unlockExpiresAt: number | null;
  lastTelemetryAt: number | null;
  lastMovingAt: number | null;
  parkedSince: number | null;
}

export type Locate = ZoneLocator<Pick<Zone, 'id' | 'unitId'>>;

/** A repeated or late reading gives back the very same state. */
export function applyReading(before: TrackedState, reading: Reading, locate: Locate): TrackedState {
  const { ts, speedKmh, inRide } = reading;
  if (before.lastTelemetryAt !== null && ts <= before.lastTelemetryAt) return before;

  const locked = reading.locked ?? before.locked;
  const { lat, lon, zoneId, unitId } = placeAfter(before, reading, locate);
  const { unlockedByStaff, unlockExpiresAt } = staffUnlockAfter(before, reading);
  const startsRide = locked === false && isMoving(reading) && !unlockedByStaff;
  const status = statusAfter(before, reading, startsRide);
  return {
    status,
    batteryStatusByHand: before.batteryStatusByHand && status === before.status,
    batteryPct: reading.batteryPct ?? before.batteryPct,
    lat,
    lon,
    zoneId,
    unitId,
    speedKmh,
    locked,
    inRide,
    unlockedByStaff,
    unlockExpiresAt,
    lastTelemetryAt: ts,
    // This guards riders against Lock, so a lock in an unknown state counts as open.
    lastMovingAt: isMoving(reading) && !locked ? ts : before.lastMovingAt,
    parkedSince: status === 'in_use' || isElsewhere(before, reading) ? ts : before.parkedSince,
  };
}

function isMoving({ speedKmh }: Reading): boolean {
  return speedKmh !== null && speedKmh > movingAboveKmh;
}

/** Outside every zone, a vehicle stays with its last unit. */
function placeAfter(before: TrackedState, reading: Reading, locate: Locate) {
  if (!hasPosition(reading)) return before;
  const zone = locate(reading);
  const { lat, lon } = reading;
  return { lat, lon, zoneId: zone?.id ?? null, unitId: zone?.unitId ?? before.unitId };
}

function isElsewhere(before: TrackedState, reading: Reading): boolean {
  if (!hasPosition(reading)) return false;
  if (!hasPosition(before) || before.parkedSince === null || isMoving(reading)) return true;
  return distanceM(before, reading) > samePlaceWithinM;
}

/** The open lock may be reported before the command is acknowledged, or a closed one after it. */
function staffUnlockAfter(before: TrackedState, { locked, ts }: Reading) {
  const isAwaited = before.unlockExpiresAt !== null && ts <= before.unlockExpiresAt;
  if (locked === null || (locked && isAwaited)) return before;
  return {
    unlockedByStaff: !locked && (before.unlockedByStaff || isAwaited),
    unlockExpiresAt: null,
  };
}

function statusAfter(before: TrackedState, reading: Reading, startsRide: boolean): VehicleStatus {
  const { status } = before;
  if (isHeld(status)) return status;
  if (reading.inRide ?? (status === 'in_use' ? !reading.locked : startsRide)) return 'in_use';
  if (!isBatteryStatus(status)) {
    const known = status === 'in_use' ? before.batteryPct : null;
    return statusForBattery('available', reading.batteryPct ?? known);
  }
  if (before.batteryStatusByHand && !hasBeenCharged(before, reading)) return status;
  return statusForBattery(status, reading.batteryPct);
}

function hasBeenCharged({ batteryPct: was }: TrackedState, { batteryPct: is }: Reading): boolean {
  return was !== null && is !== null && was < chargedFromPct && is >= chargedFromPct;
}
