import { bbox } from '@turf/bbox';
import type { Bounds } from './geo';
import type { Zone } from './zone';

/** The box around all of these zones. */
export function zoneBounds(zones: Pick<Zone, 'geometry'>[]): Bounds | undefined {
  if (!zones.length) return undefined;
  const geometries = zones.map(({ geometry }) => geometry);
  const [west, south, east, north] = bbox({ type: 'GeometryCollection', geometries });
  return [west, south, east, north];
}
