import type { Position as Vertex } from 'geojson';
import type { ZoneGeometry } from './zone';
import { polygonsOf } from './zone-geometry';

/**
 * The stretches of a shape's border that the other shape does not have in the same place of the
 * same ring. Outside the box around both shapes' stretches, the two cover the same ground.
 */
export function ownStretches(shape: ZoneGeometry, other?: ZoneGeometry) {
  const otherParts = other ? polygonsOf(other) : [];
  return polygonsOf(shape).flatMap((rings, part) =>
    rings.flatMap((ring, n) => {
      const twin = otherParts[part]?.[n] ?? [];
      const start = commonLength(ring, twin);
      if (start === ring.length && start === twin.length) return [];

      const end = commonLength(ring.slice(start).reverse(), twin.slice(start).reverse());
      return { ring, stretch: ring.slice(Math.max(0, start - 1), ring.length - end + 1) };
    }),
  );
}

function commonLength(a: Vertex[], b: Vertex[]): number {
  const differs = a.findIndex(([lon, lat], n) => lon !== b[n]?.[0] || lat !== b[n]?.[1]);
  return differs < 0 ? a.length : differs;
}
