import { expect, test } from 'vitest';
import {
  appendCorner,
  draftOf,
  emptyDraft,
  geometryOf,
  handleAt,
  handlesWithin,
  insertCorner,
  moveCorner,
  removeCorner,
} from './zone-draft';

const ring = (corners: string) => corners.split(', ').map((pair) => pair.split(' ').map(Number));
const outer = ring('0 0, 4 0, 4 4, 0 4, 0 0');
const hole = ring('1 1, 2 1, 1 2, 1 1');
const island = ring('6 0, 7 0, 7 1, 6 0');
const geometry = { type: 'MultiPolygon', coordinates: [[outer, hole], [island]] };
const draft = draftOf(geometry);
const handle = (lon, lat) => handleAt(handlesWithin(draft, [-9, -9, 9, 9]), { lon, lat }, 1000);

test('three taps make a closed polygon', () => {
  const taps = ring('0 0, 1 0, 1 1.00000004').map(([lon, lat]) => ({ lon, lat }));
  expect(geometryOf(taps.slice(0, 2).reduce(appendCorner, emptyDraft))).toBeUndefined();
  expect(geometryOf(taps.reduce(appendCorner, emptyDraft))).toEqual({
    type: 'Polygon',
    coordinates: [ring('0 0, 1 0, 1 1, 0 0')],
  });
});

test('an edit keeps the ring closed, the other rings as they were, and the old draft whole', () => {
  const moved = moveCorner(draft, handle(0, 0), { lon: -1, lat: -1 });
  const added = insertCorner(moved, handle(0, 2), { lon: -2, lat: 2 });
  expect(geometryOf(added).coordinates).toEqual([
    [ring('-1 -1, 4 0, 4 4, 0 4, -2 2, -1 -1'), hole],
    [island],
  ]);
  expect(geometryOf(draft)).toEqual(geometry);
});

test('a hole or a part that is no longer an area goes', () => {
  expect(geometryOf(removeCorner(draft, handle(1, 1))).coordinates).toEqual([[outer], [island]]);
  expect(geometryOf(removeCorner(draft, handle(6, 0)))).toEqual({
    type: 'Polygon',
    coordinates: [outer, hole],
  });
});
