import { hasPosition, isWithin, type Bounds } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import type { Zone } from '@fleet/domain/zone';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import { zoneLocator } from '@fleet/domain/zone-locator';
import { encroaches } from '@fleet/domain/zone-overlap';
import { unitInScope, type Reach } from '../../core/scope';
import type { Database } from '../../db/connect';
import { selectVehicles } from '../vehicles/queries';

type Shape = Pick<Zone, 'geometry'>;

export const boundsAround = (shapes: Shape[]): Bounds => zoneBounds(shapes) ?? [0, 0, 0, 0];

const meet = (a: Bounds, b: Bounds) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

/**
 * A zone laid over one outside its author's scope would take that unit's vehicles. This reads the
 * surroundings of all that has changed once, and gives the check for each shape.
 */
export async function overlapCheck(reach: Reach, tx: Database, changed: Bounds) {
  const zones = await tx
    .selectFrom('zones')
    .select('geometry')
    .where((eb) => eb.not(unitInScope(reach, 'unitId')))
    .execute();
  const others = zones.map((zone) => ({ ...zone, bounds: boundsAround([zone]) }));
  const [west, south, east, north] = changed;
  const vehicles = await selectVehicles(tx)
    .clearSelect()
    .select(['lat', 'lon'])
    .where('zoneId', 'is not', null)
    .where((eb) => eb.not(unitInScope(reach, 'unitId')))
    .where((eb) => eb.between('lon', west, east).and(eb.between('lat', south, north)))
    .execute();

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
    const takesGround = others
      .filter((other) => meet(other.bounds, bounds))
      .some(({ geometry }) => encroaches(geometry, after.geometry, before?.geometry));
    return takesGround || coversVehicle(bounds, after, before)
      ? refuse('zoneOverlapsOthers')
      : undefined;
  };
}
