/** Where the map screen points its camera. */
import { boundsOf, distanceM, hasPosition, type Position } from '@fleet/domain/geo';
import type { Vehicle } from '@fleet/domain/vehicle';
import { filterVehicles, type VehicleFilter } from '@fleet/domain/vehicle-filter';
import type { Zone } from '@fleet/domain/zone';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import { wholeWorld, type MapTarget } from '../../map/camera';

/** Further off, the streets around the person would hold no vehicle. */
const nearFleetM = 2000;

interface Surroundings {
  vehicles: readonly Vehicle[];
  zones: Zone[];
}

/** The person's own streets when they are near the fleet, else their first zone, else the fleet. */
export function firstView({ vehicles, zones }: Surroundings, me: Position | null): MapTarget {
  const isNear = (vehicle: Vehicle) =>
    me && hasPosition(vehicle) && distanceM(me, vehicle) < nearFleetM;
  const bounds = zoneBounds(zones.slice(0, 1)) ?? boundsOf(vehicles);
  if (me && (!bounds || vehicles.some(isNear))) return { center: me };
  return bounds ? { bounds } : wholeWorld;
}

/** A filter that names a place takes the map there. */
export function viewOfFilter(
  { vehicles, zones }: Surroundings,
  { zoneIds = [], outsideZones }: VehicleFilter,
): MapTarget | undefined {
  const bounds = outsideZones
    ? boundsOf(filterVehicles(vehicles, { outsideZones }, Date.now()))
    : zoneBounds(zones.filter(({ id }) => zoneIds.includes(id)));
  return bounds && { bounds };
}
