import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { seedHistory } from '../support/history';
import { iotPlatform } from '../support/iot-platform';
import { centre, offset } from '../support/seeder';
import { refusal, test } from '../support/server-test';

const secondsAgo = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();
const allTime = { from: '0001-01-01T00:00:00Z', to: '9999-01-01T00:00:00+03:00' };

test('the line leaves out strays and reports with no fix, but their battery counts', async ({
  server,
}) => {
  const { omar, vehicles } = await crewOf(server, { vehicleCount: 2 });
  const [vehicle, other] = vehicles;
  const platform = iotPlatform(server);
  const reports = [
    { ts: secondsAgo(7200), battery: 90 },
    { ts: secondsAgo(40), battery: 50 },
    { ts: secondsAgo(30), battery: 49, ...offset({ north: 6000 }) },
    { ts: secondsAgo(25), battery: 48, lat: 0, lon: 0 },
    { ts: secondsAgo(20), battery: 47, ...offset({ east: 20 }) },
  ];
  await platform.post([
    ...reports.map((fields) => platform.message(vehicle, fields)).reverse(),
    platform.message(other, { ts: secondsAgo(35) }),
  ]);

  const question = { id: vehicle.id, from: secondsAgo(3600), to: secondsAgo(0) };
  const { points, battery } = await omar.api.vehicles.history.query(question);
  const named = ({ ts }) => ({ id: `${vehicle.id}-${Date.parse(ts)}`, vehicleId: vehicle.id, ts });
  expect(points).toEqual([
    { ...named(reports[1]), ...centre, batteryPct: 50, speedKmh: 0, locked: true },
    { ...named(reports[4]), ...offset({ east: 20 }), batteryPct: 47, speedKmh: 0, locked: true },
  ]);
  expect(battery.map(({ batteryPct }) => batteryPct)).toEqual([50, 49, 48, 47]);
});

test('a long history comes in pages that miss nothing, or in brief', async ({ server }) => {
  const { omar, vehicles } = await crewOf(server, { vehicleCount: 1 });
  const pace = { startMs: Date.now() - 86_400_000, everyMs: 1001, count: 20_003 };
  await seedHistory(server, vehicles[0], pace, () => centre);

  const question = { id: vehicles[0].id, ...allTime };
  const first = await omar.api.vehicles.history.query(question);
  const rest = await omar.api.vehicles.history.query({ ...question, from: first.nextFrom });
  expect([first.points.length, rest.points.length, rest.nextFrom]).toEqual([20_000, 3, null]);
  const timeOf = (n) => new Date(pace.startMs + n * pace.everyMs).toISOString();
  expect([...first.points, ...rest.points].filter(({ ts }, n) => ts !== timeOf(n))).toEqual([]);

  const brief = await omar.api.vehicles.history.query({ ...question, brief: true });
  expect(brief.points).toEqual([first.points[0], first.points.at(-1)]);
});

test("another unit's vehicle has no history", async ({ server }) => {
  const { vehicles } = await crewOf(server, { vehicleCount: 1 });
  const outsider = await server.signedIn('lead', [await server.seed.unit()]);
  await expect(
    outsider.api.vehicles.history.query({ id: vehicles[0].id, ...allTime }),
  ).rejects.toMatchObject(refusal('notFound'));
});
