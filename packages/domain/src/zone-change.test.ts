import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithin } from './geo';
import { ownStretches } from './zone-change';
import { boundsOfLines } from './zone-edges';
import { zoneLocator } from './zone-locator';

const polygon = (corners) => ({ type: 'Polygon', coordinates: [[...corners, corners[0]]] });

const changedBox = (a, b) =>
  boundsOfLines([...ownStretches(a, b), ...ownStretches(b, a)].map(({ stretch }) => stretch));

test('moving a corner changes only the stretch between its neighbours', () => {
  const corners = Array.from({ length: 9 }, (_, n) => [n, n * n]);
  const moved = corners.with(4, [4, 17]);
  expect(changedBox(polygon(corners), polygon(moved))).toEqual([3, 9, 5, 25]);
  expect(ownStretches(polygon(corners), polygon(corners))).toEqual([]);
});

test('outside the changed stretches, an edit moves no position in or out', () => {
  const corner = fc.tuple(fc.nat(12), fc.nat(12));
  const edit = fc.tuple(fc.nat(9), fc.nat(2), fc.array(corner, { maxLength: 3 }));
  const positions = Array.from({ length: 144 }, (_, n) => ({
    lon: (n % 12) + 0.371,
    lat: Math.floor(n / 12) + 0.613,
  }));
  fc.assert(
    fc.property(fc.array(corner, { minLength: 5 }), edit, (corners, [start, removed, added]) => {
      const shapes = [polygon(corners), polygon(corners.toSpliced(start, removed, ...added))];
      const box = changedBox(...shapes);
      const outside = positions.filter((position) => !isWithin(box, position));
      const [before, after] = shapes.map((geometry) =>
        outside.filter(zoneLocator([{ id: '1', geometry }])),
      );
      expect(after).toEqual(before);
    }),
  );
});
