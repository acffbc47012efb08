import { expect, test } from 'vitest';
import { splitShift } from './shift-split';

const depot = { lat: 41, lon: 29 };
const stops = Array.from({ length: 18 }, (_, n) => ({ lat: 41, lon: 29 + (n + 1) / 1000 }));
const sizes = (capacities) =>
  splitShift({ stops, crews: capacities.map((capacity) => ({ start: depot, capacity })) }).map(
    (tour) => tour.length,
  );

test('crews share the stops by their capacities, though one van could take them all', () => {
  expect(sizes([40, 40]).sort((a, b) => a - b)).toEqual([8, 10]);
  expect(sizes([90, 30])).toEqual([15, 3]);
});

test('no crew gets more than its capacity', () => {
  expect(sizes([17, 1])).toEqual([17, 1]);
});
