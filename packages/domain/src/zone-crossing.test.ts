import { expect, test } from 'vitest';
import { findCrossing } from './zone-crossing';

const polygon = (corners: string) => ({
  type: 'Polygon',
  coordinates: [JSON.parse(`[${corners}]`)],
});
const bowTie = polygon('[0,0],[4,4],[4,0],[0,4],[0,0]');

test('finds where a ring crosses itself', () => {
  expect(findCrossing(bowTie)).toEqual({ lon: 2, lat: 2 });
});

test('a ring may touch itself and repeat a corner', () => {
  expect(findCrossing(polygon('[0,0],[4,0],[4,0],[4,4],[2,0],[0,4],[0,0]'))).toBeUndefined();
});

test('a flaw that was imported does not block an edit elsewhere', () => {
  expect(findCrossing(polygon('[0,0],[4,4],[5,2],[4,0],[0,4],[0,0]'), bowTie)).toBeUndefined();
  expect(findCrossing(polygon('[0,0],[5,5],[4,0],[0,4],[0,0]'), bowTie)).toBeDefined();
});
