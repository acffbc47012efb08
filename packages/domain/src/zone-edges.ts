import { bbox } from '@turf/bbox';
import Flatbush from 'flatbush';
import type { Position as Vertex } from 'geojson';
import type { Bounds } from './geo';

export type Edge = [lon1: number, lat1: number, lon2: number, lat2: number];

type Corner = [lon: number, lat: number];

export function edgesOf(ring: Vertex[]): Edge[] {
  return ring.slice(1).map((to, n) => [ring[n]?.[0], ring[n]?.[1], to[0], to[1]] as Edge);
}

/** The edges whose own box touches this one. It makes none of the others, which may be very many. */
export function edgesNear(box: Bounds, ring: Vertex[]): Edge[] {
  const [west, south, east, north] = box;
  const edges: Edge[] = [];
  for (let n = 1; n < ring.length; n++) {
    const [from, to] = [ring[n - 1], ring[n]] as [Corner, Corner];
    if (Math.max(from[1], to[1]) < south || Math.min(from[1], to[1]) > north) continue;
    if (Math.max(from[0], to[0]) < west || Math.min(from[0], to[0]) > east) continue;
    edges.push([from[0], from[1], to[0], to[1]]);
  }
  return edges;
}

export function boundsOfEdge([lon1, lat1, lon2, lat2]: Edge): Bounds {
  return [Math.min(lon1, lon2), Math.min(lat1, lat2), Math.max(lon1, lon2), Math.max(lat1, lat2)];
}

/** With no lines, a box that overlaps nothing. */
export function boundsOfLines(coordinates: Vertex[][]): Bounds {
  return bbox({ type: 'MultiLineString', coordinates }) as Bounds;
}

/** Where an edge passes a latitude. A corner right on it counts for one of its two edges. */
export function lonAt([lon1, lat1, lon2, lat2]: Edge, lat: number): number | undefined {
  const passes = lat1 > lat !== lat2 > lat;
  return passes ? lon1 + ((lon2 - lon1) * (lat - lat1)) / (lat2 - lat1) : undefined;
}

export function indexOf(boxes: Bounds[]): Flatbush {
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(...box);
  index.finish();
  return index;
}

/** How many pairs of these rings' edges share some latitude. */
export function sideBySidePairs(rings: Vertex[][]): number {
  const count = rings.reduce((sum, ring) => sum + ring.length - 1, 0);
  const [souths, norths] = [new Float64Array(count), new Float64Array(count)];
  let edge = 0;
  for (const ring of rings) {
    for (let n = 1; n < ring.length; n++, edge++) {
      const [from, to] = [ring[n - 1], ring[n]] as [Corner, Corner];
      souths[edge] = Math.min(from[1], to[1]);
      norths[edge] = Math.max(from[1], to[1]);
    }
  }
  norths.sort();
  let ended = 0;
  return souths.sort().reduce((pairs, south, begun) => {
    while ((norths[ended] ?? Infinity) < south) ended++;
    return pairs + begun - ended;
  }, 0);
}

/** Sorts edges into bands of latitude. A band holds all that pass a latitude in it, and few others. */
export function byLatitude<Item>(items: Item[], edgeOf: (item: Item) => Edge) {
  let [south, north, totalRise] = [Infinity, -Infinity, 0];
  for (const [, lat1, , lat2] of items.map(edgeOf)) {
    south = Math.min(south, lat1, lat2);
    north = Math.max(north, lat1, lat2);
    totalRise += Math.abs(lat2 - lat1);
  }
  // No lower than the mean edge, so that the bands hold each about twice, whatever the shape.
  const bandHeight = Math.max(totalRise, north - south) / items.length || 1;
  const bandOf = (lat: number) => Math.floor((lat - south) / bandHeight);

  const bands = Array.from({ length: bandOf(north) + 1 }, (): Item[] => []);
  for (const item of items) {
    const [, lat1, , lat2] = edgeOf(item);
    const last = bandOf(Math.max(lat1, lat2));
    for (let band = bandOf(Math.min(lat1, lat2)); band <= last; band++) bands[band]?.push(item);
  }
  return (lat: number) => bands[bandOf(lat)] ?? [];
}

/** Every so many corners of a ring, where a rough outline will do. */
export function thinned(ring: Vertex[], mostCorners: number): Vertex[] {
  const step = Math.ceil(ring.length / mostCorners);
  return ring.filter((_, corner) => corner % step === 0);
}
