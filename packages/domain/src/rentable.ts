import type { VehicleStatus } from './vehicle';

/** Whether a rider may start a ride. A low battery still has a short trip in it. */
export function isRentable(status: VehicleStatus): boolean {
  return status === 'available' || status === 'low_battery';
}

/** Whether riders are to be kept off it. One that is in use is merely taken. */
export function isBlocked(status: VehicleStatus): boolean {
  return !isRentable(status) && status !== 'in_use';
}
