import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from './geo';
import { nearestVehicle } from './nearest';

const here = { lat: 60, lon: 25 };
const vehicle = (id, fields) => ({
  id,
  status: 'low_battery',
  batteryPct: 10,
  lat: 60.001,
  lon: 25,
  lastTelemetryAt: '2026-05-04T08:00:00Z',
  ...fields,
});
const nearest = (vehicles, filter = {}) => nearestVehicle(vehicles, { ...here, filter }, 0);

test('distance follows the great circle, not degrees', () => {
  const fleet = [vehicle('1', { lat: 60.002 }), vehicle('2', { lat: 60, lon: 25.003 })];
  expect(nearest(fleet)).toMatchObject({ vehicle: { id: '2' }, distanceM: 167 });
});

test.each([
  [{ statuses: ['low_battery', 'needs_charging'] }, 'emptier'],
  [{ batteryMax: 14 }, 'emptier'],
  [{}, 'older'],
  [{ statuses: ['low_battery', 'to_collect'] }, 'older'],
])('under %j a tie goes to the %s vehicle', (filter, id) => {
  const fleet = [
    vehicle('emptier', { batteryPct: 6, lat: 60.001001 }),
    vehicle('older', { lastTelemetryAt: '2026-05-04T07:00:00Z' }),
  ];
  expect(nearest(fleet, filter).vehicle.id).toBe(id);
  expect(nearest(fleet.reverse(), filter).vehicle.id).toBe(id);
});

test('a vehicle with no position is never the nearest', () => {
  expect(nearest([vehicle('1', { lat: null, lon: null })])).toBeNull();
});

test.each(['in_use', 'collected'])('a vehicle that is %s counts only if asked for', (status) => {
  const fleet = [vehicle('1', { status }), vehicle('2', { lat: 60.01 })];
  expect(nearest(fleet).vehicle.id).toBe('2');
  expect(nearest(fleet, { batteryMax: 14 }).vehicle.id).toBe('2');
  expect(nearest(fleet, { statuses: [status, 'low_battery'] }).vehicle.id).toBe('1');
});

test('no vehicle anywhere is closer than the answer', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const places = fc.array(fc.record({ lat: degrees(90), lon: degrees(180) }), { minLength: 1 });
  fc.assert(
    fc.property(places, (all) => {
      const least = Math.min(...all.map((place) => Math.round(distanceM(here, place))));
      expect(nearest(all.map((place, id) => vehicle(String(id), place))).distanceM).toBe(least);
    }),
  );
});
