import { area } from '@turf/area';
import { feature, featureCollection } from '@turf/helpers';
import { intersect } from '@turf/intersect';
import { bbox } from '@turf/bbox';
import type { ZoneGeometry } from './zone';

/** Neighbours that share a border overlap by rounding errors. No vehicle fits in this. */
const sliverM2 = 1;

/**
 * Whether a zone that goes from `before` to `after` encroaches on `other`. It does so by covering
 * more of it, or by shrinking until it wins an overlap that it used to lose.
 */
export function encroaches(other: ZoneGeometry, after: ZoneGeometry, before?: ZoneGeometry) {
  const overlap = common(other, after);
  if (!overlap) return false;
  const startsWinning = before && area(before) >= area(other) && area(after) < area(other);
  const alreadyCovered = before && !startsWinning ? common(overlap, before) : undefined;
  return area(overlap) - (alreadyCovered ? area(alreadyCovered) : 0) > sliverM2;
}

function common(a: ZoneGeometry, b: ZoneGeometry): ZoneGeometry | undefined {
  const [boxA, boxB] = [bbox(a), bbox(b)];
  const apart = boxA[0] > boxB[2] || boxB[0] > boxA[2] || boxA[1] > boxB[3] || boxB[1] > boxA[3];
  return apart ? undefined : intersect(featureCollection([feature(a), feature(b)]))?.geometry;
}
