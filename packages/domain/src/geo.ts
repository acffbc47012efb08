import { distance } from '@turf/distance';
import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** West, south, east, north, as in GeoJSON. */
export const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bounds = z.infer<typeof boundsSchema>;

export interface MaybePosition {
  lat: number | null;
  lon: number | null;
}

export function hasPosition<T extends MaybePosition>(thing: T): thing is T & Position {
  return thing.lat !== null && thing.lon !== null;
}

export function lonLat({ lat, lon }: Position): [lon: number, lat: number] {
  return [lon, lat];
}

/** Along the great circle. */
export function distanceM(from: Position, to: Position): number {
  return distance(lonLat(from), lonLat(to), { units: 'meters' });
}

export function isWithin([west, south, east, north]: Bounds, { lat, lon }: MaybePosition): boolean {
  if (lat === null || lon === null) return false;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** The box around those that have a position. */
export function boundsOf(things: Iterable<MaybePosition>): Bounds | undefined {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const thing of things) {
    if (!hasPosition(thing)) continue;
    west = Math.min(west, thing.lon);
    south = Math.min(south, thing.lat);
    east = Math.max(east, thing.lon);
    north = Math.max(north, thing.lat);
  }
  return west <= east ? [west, south, east, north] : undefined;
}

/** Along a meridian, on the sphere that `distanceM` uses. */
export const metresPerDegree = 111_195;
