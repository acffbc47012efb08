import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithin } from './geo';
import { changedBounds, ownStretches, reachOfEdits } from './zone-change';
import { zoneLocator } from './zone-locator';

const polygon = (corners) => ({ type: 'Polygon', coordinates: [[...corners, corners[0]]] });

test('moving a corner changes only the stretch between its neighbours', () => {
  const corners = Array.from({ length: 9 }, (_, n) => [n, n * n]);
  const moved = corners.with(4, [4, 17]);
  expect(changedBounds(polygon(corners), polygon(moved))).toEqual([3, 9, 5, 25]);
  expect(ownStretches(polygon(corners), polygon(corners))).toEqual([]);
});

test('an edit reaches the whole zone when it changes its unit, or passes another in size', () => {
  const corners = Array.from({ length: 9 }, (_, n) => [n, n * n]);
  const zone = (id, lat, unitId = '1') => ({
    id,
    unitId,
    geometry: polygon(corners.with(4, [4, lat])),
  });
  const reach = (after, other) => reachOfEdits([{ before: zone('1', 16), after }], [after, other]);

  expect(reach(zone('1', 18), zone('2', 19))).toEqual([3, 9, 5, 25]);
  expect(reach(zone('1', 18), zone('2', 17))).toEqual([0, 0, 8, 64]);
  expect(reach(zone('1', 18, '2'), zone('2', 19))).toEqual([0, 0, 8, 64]);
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
      const box = changedBounds(...shapes);
      const outside = positions.filter((position) => !isWithin(box, position));
      const [before, after] = shapes.map((geometry) =>
        outside.filter(zoneLocator([{ id: '1', geometry }])),
      );
      expect(after).toEqual(before);
    }),
  );
});
