import { bbox } from '@turf/bbox';
import type { Bounds } from './geo';
import type { Zone } from './zone';

type Shape = Pick<Zone, 'geometry'>;

/** The box around all of these zones. With none, a box that meets nothing. */
export function boundsAround(zones: Shape[]): Bounds {
  const geometries = zones.map(({ geometry }) => geometry);
  return bbox({ type: 'GeometryCollection', geometries }) as Bounds;
}

/** The same for a map, which has nothing to show when there are none. */
export function zoneBounds(zones: Shape[]): Bounds | undefined {
  return zones.length ? boundsAround(zones) : undefined;
}

export function boundsMeet(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}
