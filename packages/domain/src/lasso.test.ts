import { expect, test } from 'vitest';
import { insideLasso } from './lasso';

const points = (...pairs) => pairs.map(([lon, lat]) => ({ lon, lat }));

test('an open line is closed by joining its ends', () => {
  const things = points([3, 1], [1, 3], [null, null]);
  expect(insideLasso(things, points([0, 0], [4, 0], [4, 4]))).toEqual(points([3, 1]));
});

test('a figure of eight takes both its loops', () => {
  const things = points([1, 2], [3, 2], [2, 1]);
  expect(insideLasso(things, points([0, 0], [4, 4], [4, 0], [0, 4]))).toEqual(things.slice(0, 2));
});

test('a tap takes nothing', () => {
  expect(insideLasso(points([1, 1]), points([1, 1]))).toEqual([]);
});
