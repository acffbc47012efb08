/** How far an edit reaches. A city's boundary is long, and an edit of it mostly short. */
import { area } from '@turf/area';
import type { Position as Vertex } from 'geojson';
import type { Bounds } from './geo';
import type { Zone, ZoneGeometry } from './zone';
import { zoneBounds } from './zone-bounds';
import { boundsOfLines } from './zone-edges';
import { polygonsOf } from './zone-geometry';

export type ZoneEdit = { before?: Zone; after: Zone } | { before: Zone; after?: undefined };

/** Outside this box, every position stays with its zone and its unit. */
export function reachOfEdits(edits: ZoneEdit[], zones: Pick<Zone, 'id' | 'geometry'>[]) {
  const { before, after } = edits[0] ?? {};
  if (edits.length === 1 && after && before?.unitId === after.unitId) {
    // The smaller zone wins an overlap, so passing another in size can matter anywhere.
    const sizes = [area(before.geometry), area(after.geometry)];
    const passesAnother = zones
      .filter(({ id }) => id !== after.id)
      .map(({ geometry }) => area(geometry))
      .some((size) => size > Math.min(...sizes) - 1 && size < Math.max(...sizes) + 1);
    if (!passesAnother) return changedBounds(after.geometry, before.geometry);
  }
  return zoneBounds(edits.flatMap(sidesOf));
}

export const sidesOf = ({ before, after }: ZoneEdit): Zone[] => [before ?? [], after ?? []].flat();

/** Outside this box, the two shapes cover the same ground. */
export function changedBounds(after: ZoneGeometry, before?: ZoneGeometry): Bounds {
  const moved = [...ownStretches(after, before), ...(before ? ownStretches(before, after) : [])];
  return boundsOfLines(moved.map(({ stretch }) => stretch));
}

/** The stretches of a shape's border that the other shape does not have in the same ring. */
export function ownStretches(shape: ZoneGeometry, other?: ZoneGeometry) {
  const otherParts = other ? polygonsOf(other) : [];
  return polygonsOf(shape).flatMap((rings, part) =>
    rings.flatMap((ring, n) => {
      const twin = otherParts[part]?.[n] ?? [];
      const shorter = Math.min(ring.length, twin.length);
      const start = commonStart(ring, twin, shorter);
      if (start === ring.length && start === twin.length) return [];

      const end = commonStart(ring.slice().reverse(), twin.slice().reverse(), shorter - start);
      return { ring, stretch: ring.slice(Math.max(0, start - 1), ring.length - end + 1) };
    }),
  );
}

function commonStart(a: Vertex[], b: Vertex[], most: number): number {
  let n = 0;
  while (n < most && a[n]?.[0] === b[n]?.[0] && a[n]?.[1] === b[n]?.[1]) n++;
  return n;
}

export function isSameShape(a: ZoneGeometry, b: ZoneGeometry): boolean {
  return a === b || (ownStretches(a, b).length === 0 && ownStretches(b, a).length === 0);
}
