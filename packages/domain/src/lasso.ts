import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';
import { boundsOf, hasPosition, lonLat, type MaybePosition, type Position } from './geo';

/** The things inside a line drawn by hand. The line is closed by joining its ends. */
export function insideLasso<T extends MaybePosition>(things: readonly T[], line: Position[]): T[] {
  if (line.length < 3) return [];
  const loop = polygon([[...line, ...line.slice(0, 1)].map(lonLat)], {}, { bbox: boundsOf(line) });
  return things.filter((thing) => hasPosition(thing) && booleanPointInPolygon(lonLat(thing), loop));
}
