import { expect, test } from 'vitest';
import { encroaches } from './zone-overlap';

/** A strip from one longitude to another, in hundredths of a degree. */
function strip(west: number, east: number) {
  const lats = [0, 0, 0.01, 0.01, 0];
  return {
    type: 'Polygon',
    coordinates: [[west, east, east, west, west].map((lon, n) => [lon / 100, lats[n]])],
  };
}

const withHole = (outer, hole) => ({
  ...outer,
  coordinates: [...outer.coordinates, ...hole.coordinates],
});

test.each([
  ['a zone that leaves a hole for it', withHole(strip(-2, 6), strip(0, 4)), undefined, false],
  [
    'a hole outside its own ring, which holds vehicles',
    withHole(strip(5, 6), strip(1, 2)),
    undefined,
    true,
  ],
  ['a neighbour with a common border', strip(4, 8), undefined, false],
  ['a new zone that covers some of it', strip(3, 8), undefined, true],
  ['an overlap that stays as it was', strip(3, 9), strip(3, 8), false],
  ['an overlap that grows', strip(2, 8), strip(3, 8), true],
  ['a zone that shrinks until it wins the overlap', strip(3, 5), strip(3, 8), true],
  ['a twin that shrinks out of the tie', strip(0, 3), strip(0, 4), true],
])('%s', (_, after, before, expected) => {
  expect(encroaches([strip(20, 21), strip(0, 4)], after, before)).toBe(expected);
});
