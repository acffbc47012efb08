import fc from 'fast-check';
import { expect, test } from 'vitest';
import { positionAt, project, viewportOf } from '../camera';
import { groupPins, pinWindow } from './group-pins';
import { ringOf } from './pin-looks';

const phone = { width: 390, height: 770 };
/** From the top of a pin to the far corner of its badge. */
const pinSpan = 49;

const isMoving = ({ moving }) => moving;

test('every vehicle in view is in one group, and no two groups overlap', () => {
  const point = fc.record({ x: fc.nat(phone.width), y: fc.nat(phone.height) });
  const points = fc.array(point, { maxLength: 150, size: 'max' });
  fc.assert(
    fc.property(points, fc.double({ min: 3, max: 20, noNaN: true }), (all, zoom) => {
      const camera = { center: { lat: 41.012, lon: 28.976 }, zoom };
      const viewport = viewportOf(camera, phone);
      const vehicles = all.map((each) => positionAt(camera, phone, each));
      const groups = groupPins(vehicles, pinWindow(viewport), isMoving);

      expect(new Set(groups.flat()).size).toBe(vehicles.length);
      expect(groups.flat()).toHaveLength(vehicles.length);
      const drawn = groups.map(([first]) => project(first, zoom));
      const gaps = drawn.flatMap((a, at) =>
        drawn.slice(at + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(pinSpan);
    }),
  );
});

test('what is far out of view, or nowhere, is not drawn', () => {
  const viewport = viewportOf({ center: { lat: 41, lon: 29 }, zoom: 16 }, phone);
  const vehicles = [
    { lat: 41.1, lon: 29 },
    { lat: null, lon: null },
  ];
  expect(groupPins(vehicles, pinWindow(viewport), isMoving)).toEqual([]);
});

test('a group stands on a vehicle that is parked', () => {
  const viewport = viewportOf({ center: { lat: 41, lon: 29 }, zoom: 16 }, phone);
  const ridden = { lat: 41, lon: 29, moving: true };
  const parked = { lat: 41.0001, lon: 29 };
  expect(groupPins([ridden, parked], pinWindow(viewport), isMoving)).toEqual([[parked, ridden]]);
});

test("a cluster's ring shows each status's share", () => {
  const ring = ringOf(['offline', 'available', 'needs_charging', 'available']);
  const times = (count, look) => Array(count).fill(look);
  expect(ring).toEqual([
    ...times(6, 'available'),
    ...times(3, 'needs_charging'),
    ...times(3, 'offline'),
  ]);
});
