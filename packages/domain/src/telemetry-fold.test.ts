import { expect, test } from 'vitest';
import { applyReading } from './telemetry-fold';
import { isHeld, vehicleStatuses } from './vehicle';

const still = { lat: 41, lon: 29, batteryPct: 60, speedKmh: 0, locked: true, inRide: null };
const riding = { locked: false, speedKmh: 18 };
const parked = {
  ...still,
  status: 'available',
  batteryStatusByHand: false,
  zoneId: null,
  unitId: null,
  unlockedByStaff: false,
  unlockExpiresAt: null,
  lastTelemetryAt: 0,
  lastMovingAt: null,
  parkedSince: 0,
};

/** The state after each reading. They come at the times 1, 2, 3 and so on. */
function states(start, readings) {
  let state = { ...parked, ...start };
  return readings.map(
    (fields, n) =>
      (state = applyReading(state, { ...still, ts: n + 1, ...fields }, () => undefined)),
  );
}
const statuses = (start, ...readings) =>
  states(start, readings)
    .map(({ status }) => status)
    .join(' ');
const levels = (...percents) => percents.map((batteryPct) => ({ batteryPct }));

test('the battery rules turn at 15%, 5% and 80%', () => {
  expect(statuses({}, ...levels(15, 14, 5, 4, 14, 79, 80, 4))).toBe(
    'available low_battery low_battery needs_charging needs_charging needs_charging available needs_charging',
  );
});

test.for(vehicleStatuses.filter(isHeld))('nothing changes %s', (status) => {
  const readings = [...levels(2, 100), riding, { inRide: true }, { inRide: false }];
  for (const state of states({ status }, readings)) expect(state.status).toBe(status);
});

test('only a charge past 80% ends a battery status that staff chose', () => {
  const byHand = { status: 'low_battery', batteryStatusByHand: true, batteryPct: 90 };
  expect(statuses(byHand, ...levels(95, 3, null, 80, 3))).toBe(
    'low_battery low_battery low_battery available needs_charging',
  );
});

test('a ride lasts from moving unlocked until the lock, and then the battery decides', () => {
  const carried = { locked: true, speedKmh: 50 };
  const pushed = { locked: false, speedKmh: 3 };
  const atRedLight = { locked: false, batteryPct: 12 };
  expect(statuses({}, carried, pushed, riding, atRedLight, { batteryPct: null })).toBe(
    'available available in_use in_use low_battery',
  );
});

test('inRide decides whenever it is present', () => {
  expect(statuses({}, { inRide: true }, { ...riding, inRide: false })).toBe('in_use available');
});

test('an unlock that staff have sent is no ride, whichever report comes first', () => {
  expect(
    statuses({ unlockExpiresAt: 30 }, { locked: true }, riding, { locked: true }, riding),
  ).toBe('available available available in_use');
  expect(statuses({ unlockExpiresAt: 30 }, { ...riding, ts: 31 })).toBe('in_use');
});

test('a vehicle is parked since it arrived, whatever its GPS wanders', () => {
  const readings = [{ lat: 41.0001 }, { lat: null, lon: null }, { lat: 41.01 }, { lat: 41.0101 }];
  expect(states({}, readings).map(({ parkedSince }) => parkedSince)).toEqual([0, 0, 3, 3]);
});
