import { z } from 'zod';
import { batteryRank, isBatteryStatus } from './battery';
import { distanceM, hasPosition, positionSchema, type Position } from './geo';
import type { Vehicle } from './vehicle';
import { matchesFilter, vehicleFilterSchema, type VehicleFilter } from './vehicle-filter';

export const nearestSchema = positionSchema.extend({ filter: vehicleFilterSchema.default({}) });
export type NearestQuestion = z.infer<typeof nearestSchema>;

export interface Nearest {
  vehicle: Vehicle & Position;
  /** In whole metres, so that vehicles parked side by side tie. */
  distanceM: number;
}

/** A little under the true figure, so that it gives a safe lower bound. */
const metresPerDegreeOfLatitude = 111_000;

/** Whether the person is looking for something to charge. */
function isChargingFilter({ statuses = [], batteryMax = 100 }: VehicleFilter): boolean {
  return batteryMax < 100 || (statuses.length > 0 && statuses.every(isBatteryStatus));
}

/** One that is being ridden or is in a van cannot be walked up to, so it must be asked for. */
function isCandidate({ status }: Vehicle, { statuses = [] }: VehicleFilter): boolean {
  return (status !== 'in_use' && status !== 'collected') || statuses.includes(status);
}

const reportedAt = ({ vehicle }: Nearest) => Date.parse(vehicle.lastTelemetryAt ?? '');

/** A tie goes to the lower battery under a charging filter, and otherwise to the earlier report. */
export function nearestVehicle(
  vehicles: Iterable<Vehicle>,
  { filter, ...from }: NearestQuestion,
  nowMs: number,
  isInScope: (vehicle: Vehicle) => boolean = () => true,
): Nearest | null {
  const isCharging = isChargingFilter(filter);
  const compare = (a: Nearest, b: Nearest) =>
    a.distanceM - b.distanceM ||
    (isCharging ? batteryRank(a.vehicle) - batteryRank(b.vehicle) : 0) ||
    reportedAt(a) - reportedAt(b) ||
    Number(a.vehicle.id) - Number(b.vehicle.id);

  let best: Nearest | null = null;
  for (const vehicle of vehicles) {
    if (!hasPosition(vehicle) || !isCandidate(vehicle, filter)) continue;
    // Latitude alone rules out most of a fleet, with no trigonometry.
    const atLeastM = Math.abs(vehicle.lat - from.lat) * metresPerDegreeOfLatitude;
    if (best && atLeastM > best.distanceM + 1) continue;
    if (!isInScope(vehicle) || !matchesFilter(vehicle, filter, nowMs)) continue;

    const candidate = { vehicle, distanceM: Math.round(distanceM(from, vehicle)) };
    if (!best || compare(candidate, best) < 0) best = candidate;
  }
  return best;
}
