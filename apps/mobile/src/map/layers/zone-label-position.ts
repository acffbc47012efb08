import type { Position } from '@fleet/domain/geo';
import type { ZoneGeometry } from '@fleet/domain/zone';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import { boundsOfLines, thinned } from '@fleet/domain/zone-edges';
import { polygonsOf } from '@fleet/domain/zone-geometry';
import polylabel from 'polylabel';
import { cameraFor } from '../camera';

/** Every probe walks every corner, and a city boundary has tens of thousands. */
const cornersPerRing = 200;

const rough = (ring: number[][]) => thinned(ring, cornersPerRing);

/** In degrees. A zone may be a parking bay or a whole borough. */
function precisionFor(coordinates: number[][][]): number {
  const [west, south, east, north] = boundsOfLines(coordinates);
  return Math.max(east - west, north - south) / 100;
}

/** The roomiest spot inside the zone. Its centre of gravity can lie in a hole or in the sea. */
export function zoneLabelPosition(geometry: ZoneGeometry): Position {
  const [lon = 0, lat = 0] = polygonsOf(geometry)
    .map((rings) => polylabel(rings.map(rough), precisionFor(rings)))
    .reduce((best, spot) => (spot.distance > best.distance ? spot : best));
  return { lat, lon };
}

/** From this zoom on, the zone is at least about as wide as a short name. */
export function zoneLabelZoom(geometry: ZoneGeometry): number {
  const bounds = zoneBounds([{ geometry }]);
  return bounds ? Math.floor(cameraFor({ bounds }, { width: 190, height: 190 }).zoom) : 0;
}
