import { area } from '@turf/area';
import type { Position as Vertex } from 'geojson';
import type { Position } from './geo';
import type { Zone } from './zone';
import { boundsOfLines, byLatitude, edgesOf, indexOf, lonAt, type Edge } from './zone-edges';
import { polygonsOf } from './zone-geometry';

export type ZoneLocator<Found> = (position: Position) => Found | undefined;

/** Finds the smallest zone that holds a position. A tie goes to the older one. */
export function zoneLocator<Found extends Pick<Zone, 'id' | 'geometry'>>(
  zones: readonly Found[],
): ZoneLocator<Found> {
  const parts = zones
    .map((zone) => ({ zone, size: area(zone.geometry) }))
    .sort((a, b) => Math.round(a.size - b.size) || Number(a.zone.id) - Number(b.zone.id))
    .flatMap(({ zone }) => polygonsOf(zone.geometry).map((rings) => ({ zone, ...outline(rings) })));
  if (parts.length === 0) return () => undefined;

  const index = indexOf(parts.map(({ bounds }) => bounds));
  return (position) => {
    let best = parts.length;
    for (const rank of index.search(position.lon, position.lat, position.lon, position.lat)) {
      if (rank < best && parts[rank]?.contains(position)) best = rank;
    }
    return parts[best]?.zone;
  };
}

/**
 * The even-odd rule: a position is inside when a ray to the east crosses an odd number of edges.
 * Turf tries every edge. With an index of edges, a city's boundary costs little more than a square.
 */
function outline(rings: Vertex[][]) {
  let edgesNear: ((lat: number) => Edge[]) | undefined;
  function contains({ lon, lat }: Position): boolean {
    // Indexed on first use, because the edit of one zone asks about few of the others.
    edgesNear ??= byLatitude(rings.flatMap(edgesOf), (edge) => edge);
    let isInside = false;
    for (const edge of edgesNear(lat)) {
      if (lon < (lonAt(edge, lat) ?? -Infinity)) isInside = !isInside;
    }
    return isInside;
  }
  return { bounds: boundsOfLines(rings), contains };
}
