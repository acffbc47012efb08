import { expect, test } from 'vitest';
import { neighbourFinder } from '../city/neighbours';
import { sampletown } from '../city/sampletown';
import { offset, shifted } from '../town/metres';
import { pairs, subdivided } from '../town/plane';
import { StreetLife } from './street-life';

const town = sampletown();
const city = { ...town, devices: town.devices.slice(0, 40) };
const pace = { stepMs: 2000, heartbeatMs: 60_000, riddenShare: 0.5 };
const start = Date.parse('2026-05-04T08:00:00Z');

function simulate(recorded = {}) {
  const reports = [];
  const life = new StreetLife(city, (report) => reports.push(report));
  let now = start;
  function play(minutes, changes = {}) {
    const records = city.devices.map(({ deviceId }) => ({
      ...{ iotDeviceId: deviceId, status: 'available', lat: null, lon: null },
      ...{ lastTelemetryAt: null, ...recorded, ...changes },
    }));
    reports.length = 0;
    life.follow(records, now);
    for (const end = now + minutes * 60_000; now < end;) life.advanceTo((now += pace.stepMs), pace);
    return [...reports];
  }
  return Object.assign(play, { life });
}

test('rides keep to the streets and drain batteries', () => {
  const tarmac = town.town.roads
    .flatMap(({ nodes }) => pairs(nodes))
    .flatMap(([a, b]) => subdivided([[0, 0], offset(a, b)], 5).map((point) => shifted(a, point)));
  const tarmacNear = neighbourFinder(tarmac);
  const riding = simulate()(20).filter(({ inRide }) => inRide);
  const strayM = riding.map((report) => Math.hypot(...offset(report, tarmacNear(report, 1)[0])));
  const levels = riding.filter(({ deviceId }) => deviceId === riding[0].deviceId);

  expect(riding.length).toBeGreaterThan(5000);
  expect(Math.max(...strayM)).toBeLessThan(10);
  expect(levels.at(-1).battery).toBeLessThan(levels[0].battery);
});

test('a vehicle that staff hold stops, and is not ridden again', () => {
  const play = simulate();
  expect(play(1).some(({ inRide }) => inRide)).toBe(true);
  const reports = play(10, { status: 'needs_maintenance' });

  expect(reports.length).toBeGreaterThan(0);
  expect(reports.filter(({ inRide, locked }) => inRide || !locked)).toEqual([]);
});

test('an opened battery is replaced a little later', () => {
  const play = simulate({ hasOpenTask: true, isAssigned: true });
  const device = [...play.life.devices.values()].find(({ batteryPct }) => batteryPct < 50);
  play.life.openBattery(device, start);
  expect(device.batteryPct).toBeLessThan(50);
  expect(play(1).findLast(({ deviceId }) => deviceId === device.id).battery).toBe(100);
});

test('flat batteries do not pile up behind tasks that nobody has been given', () => {
  const play = simulate({ hasOpenTask: true, isAssigned: true });
  for (const device of play.life.devices.values()) device.batteryPct = 3;
  const isFresh = ({ battery }) => battery === 100;
  expect(play(2).some(isFresh)).toBe(false);
  expect(play(2, { isAssigned: false }).some(isFresh)).toBe(true);
});

test('a second run starts from what the server last heard, and ends the rides it finds', () => {
  const last = { lat: 41.02, lon: 28.98, batteryPct: 33, locked: false, inRide: true };
  const reports = simulate({ ...last, lastTelemetryAt: new Date(start - 5000).toISOString() })(0);

  expect(reports).toHaveLength(40);
  expect(reports[0]).toMatchObject({
    lat: 41.02,
    lon: 28.98,
    battery: 33,
    locked: true,
    inRide: false,
  });
});
