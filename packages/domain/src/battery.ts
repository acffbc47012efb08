import type { Vehicle, VehicleStatus } from './vehicle';

export const lowBelowPct = 15;
export const emptyBelowPct = 5;
export const chargedFromPct = 80;

type BatteryStatus = 'low_battery' | 'needs_charging';
type ParkedStatus = 'available' | BatteryStatus;

export function isBatteryStatus(status: VehicleStatus): status is BatteryStatus {
  return status === 'low_battery' || status === 'needs_charging';
}

/** The automatic battery rules. Between 15% and 80% a vehicle keeps the status that it has. */
export function statusForBattery(status: ParkedStatus, batteryPct: number | null): ParkedStatus {
  if (batteryPct === null) return status;
  if (batteryPct >= chargedFromPct) return 'available';
  if (batteryPct < emptyBelowPct) return 'needs_charging';
  if (batteryPct < lowBelowPct && status === 'available') return 'low_battery';
  return status;
}

/** Sorts the emptiest first, and a battery that is not known last. */
export const batteryRank = ({ batteryPct }: Pick<Vehicle, 'batteryPct'>) => batteryPct ?? 101;
