import { area } from '@turf/area';
import Flatbush from 'flatbush';
import type { Position as Vertex } from 'geojson';
import type { Bounds, Position } from './geo';
import type { Zone } from './zone';
import { polygonsOf } from './zone-geometry';

export type ZoneLocator<Found> = (position: Position) => Found | undefined;

type Edge = [lon1: number, lat1: number, lon2: number, lat2: number];

/** Finds the zone of a position. Where zones overlap, the smallest wins, then the oldest. */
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
  const edges = rings.flatMap(edgesOf);
  const index = indexOf(edges.map(boundsOf));
  const bounds: Bounds = [index.minX, index.minY, index.maxX, index.maxY];
  const contains = ({ lon, lat }: Position) =>
    index.search(lon, lat, Infinity, lat, (n) => crossesRay(edges[n] as Edge, lon, lat)).length %
      2 ===
    1;
  return { bounds, contains };
}

function edgesOf(ring: Vertex[]): Edge[] {
  return ring.slice(1).map((to, n) => [ring[n]?.[0], ring[n]?.[1], to[0], to[1]] as Edge);
}

function boundsOf([lon1, lat1, lon2, lat2]: Edge): Bounds {
  return [Math.min(lon1, lon2), Math.min(lat1, lat2), Math.max(lon1, lon2), Math.max(lat1, lat2)];
}

function crossesRay([lon1, lat1, lon2, lat2]: Edge, lon: number, lat: number): boolean {
  const spansRay = lat1 > lat !== lat2 > lat;
  return spansRay && lon < lon1 + ((lon2 - lon1) * (lat - lat1)) / (lat2 - lat1);
}

function indexOf(boxes: Bounds[]): Flatbush {
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(...box);
  index.finish();
  return index;
}
