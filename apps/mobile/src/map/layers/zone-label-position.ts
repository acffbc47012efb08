import type { Position } from '@fleet/domain/geo';
import type { ZoneGeometry } from '@fleet/domain/zone';
import { polygonsOf } from '@fleet/domain/zone-geometry';
import polylabel from 'polylabel';

/** About 50 m. */
const precisionDegrees = 0.0005;
/** Every probe walks every corner, and a city boundary has tens of thousands. */
const cornersPerRing = 200;

function thinned<Corner>(ring: Corner[]): Corner[] {
  const step = Math.ceil(ring.length / cornersPerRing);
  return ring.filter((_, corner) => corner % step === 0);
}

/** The roomiest spot inside the zone. Its centre of gravity can lie in a hole or in the sea. */
export function zoneLabelPosition(geometry: ZoneGeometry): Position {
  const [lon = 0, lat = 0] = polygonsOf(geometry)
    .map((rings) => polylabel(rings.map(thinned), precisionDegrees))
    .reduce((best, spot) => (spot.distance > best.distance ? spot : best));
  return { lat, lon };
}
