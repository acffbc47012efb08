import { hasPosition, isWithin, type Bounds } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import type { Zone } from '@fleet/domain/zone';
import { boundsAround, boundsMeet } from '@fleet/domain/zone-bounds';
import { zoneLocator } from '@fleet/domain/zone-locator';
import { encroaches } from '@fleet/domain/zone-overlap';
import { seesUnit, unitInScope, type Reach } from '../../core/scope';
import type { Database } from '../../db/connect';
import { selectVehicles } from '../vehicles/queries';

type Shape = Pick<Zone, 'geometry'>;

/**
 * A zone laid over one outside its author's scope would take that unit's vehicles. This reads the
 * surroundings of all that has changed once, and gives the check for each shape.
 */
export async function overlapCheck(reach: Reach, tx: Database, zones: Zone[], changed: Bounds) {
  const others = zones
    .filter(({ unitId }) => !seesUnit(reach, unitId))
    .map((zone) => ({ ...zone, bounds: boundsAround([zone]) }));
  const isNearOthers = others.some(({ bounds }) => boundsMeet(bounds, changed));
  const vehicles = isNearOthers ? await readOthersVehicles(reach, tx, changed) : [];

  /** An overlap may be too small to count as one, and still hold the point where a vehicle stands. */
  function coversVehicle(bounds: Bounds, after: Shape, before?: Zone) {
    const near = vehicles.filter((vehicle) => isWithin(bounds, vehicle)).filter(hasPosition);
    if (near.length === 0) return false;
    const inAfter = zoneLocator([{ ...after, id: '' }]);
    const inBefore = zoneLocator(before ? [before] : []);
    return near.some((vehicle) => inAfter(vehicle) && !inBefore(vehicle));
  }

  return (after: Shape, before?: Zone) => {
    const bounds = boundsAround([after]);
    const near = others.filter((other) => boundsMeet(other.bounds, bounds));
    const shapes = near.map(({ geometry }) => geometry);
    const takesGround = encroaches(shapes, after.geometry, before?.geometry);
    return takesGround || coversVehicle(bounds, after, before)
      ? refuse('zoneOverlapsOthers')
      : undefined;
  };
}

function readOthersVehicles(reach: Reach, tx: Database, [west, south, east, north]: Bounds) {
  return selectVehicles(tx)
    .clearSelect()
    .select(['lat', 'lon'])
    .where((eb) => eb.between('lat', south, north).and(eb.between('lon', west, east)))
    .where((eb) => eb.not(unitInScope(reach, 'unitId')))
    .where('zoneId', 'is not', null)
    .execute();
}
