import { expect, test } from 'vitest';
import { batteryCurve, stopSeconds, waypointsOf, withoutStrays } from './history';

const ts = (seconds) => new Date(seconds * 1000).toISOString();

/** From kilometres north, by second. */
const trail = (kmAt) =>
  Object.entries(kmAt).map(([second, km]) => ({
    ts: ts(second),
    epochMs: second * 1000,
    lat: 41 + km / 111,
    lon: 29,
    km,
  }));

test.each([
  ['6 km away and back within 20 s', { 0: 0, 10: 6, 20: 0 }, [0, 0]],
  ['three strays in a row', { 0: 0, 5: 6, 10: 6, 15: 7, 20: 0.1 }, [0, 0.1]],
  ['a stray after a long silence', { 0: 0, 3600: 6, 3610: 0 }, [0, 0]],
  ['strays among good fixes', { 0: 0, 10: 6, 20: 0, 30: 6, 40: 0 }, [0, 0, 0]],
  ['a van that drives there and back', { 0: 0, 600: 6, 1200: 0 }, [0, 6, 0]],
  ['a jump that stays', { 0: 0, 10: 6, 20: 6, 30: 6 }, [0, 6, 6, 6]],
])('the line for %s', (_, kmAt, kept) => {
  expect(withoutStrays(trail(kmAt)).map(({ km }) => km)).toEqual(kept);
});

test('reports from one spot become one waypoint that knows how long it lasted', () => {
  const waypoints = waypointsOf(trail({ 0: 0, 60: 0.005, 120: -0.005, 180: 0.1, 240: 0.1 }));
  expect(waypoints).toMatchObject([
    { ts: ts(0), until: ts(120) },
    { ts: ts(180), until: ts(240) },
  ]);
  expect(waypoints.map(stopSeconds)).toEqual([120, undefined]);
});

test('the battery curve keeps both ends of each level, and skips unknown ones', () => {
  const points = [50, 50, null, 50, 0].map((batteryPct, at) => ({ ts: ts(at), batteryPct }));
  expect(batteryCurve(points)).toEqual([points[0], points[3], points[4]]);
});
