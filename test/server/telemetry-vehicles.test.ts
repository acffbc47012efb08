import { selectPoints } from '@fleet/server/features/telemetry/points';
import { reassignVehicles } from '@fleet/server/features/telemetry/reassign-vehicles';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { iotPlatform } from '../support/iot-platform';
import { centre, offset, square } from '../support/seeder';
import { test as serverTest } from '../support/server-test';

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
const east = offset({ east: 6000 });

const test = serverTest.extend({
  /** An available vehicle at 60%, last heard two hours ago, and a second district to the east. */
  async street({ server }, use) {
    const [home, other] = [await server.seed.district(), await server.seed.district(east)];
    const vehicle = await server.seed.vehicle(home.zone, {
      iotDeviceId: '7731',
      lastTelemetryAt: inMinutes(-120),
    });
    const { id } = vehicle;
    const { api } = await server.signedIn('admin');
    const platform = iotPlatform(server);
    const [from, to] = [inMinutes(-180), inMinutes(10)];
    await use({
      home,
      other,
      vehicle,
      send: (...changes) => platform.post(changes.map((each) => platform.message(vehicle, each))),
      current: () => api.vehicles.get.query({ id }),
      points: () => selectPoints(server.app.db, id, from, to).execute(),
      line: async () => (await api.vehicles.history.query({ id, from, to })).points,
      changes: async () => (await api.vehicles.statusChanges.query({ id })).items,
    });
  },
});

test('a report reaches the vehicle, its history and a watching operator', async ({
  server,
  street,
}) => {
  const operator = await server.signedIn('operator', [street.home.unit]);
  const feed = operator.watch(operator.api.vehicles.inViewport, {});
  await expect.poll(() => feed.latest).toBeDefined();

  const [place, ts] = [offset({ north: 200 }), inMinutes(0)];
  await street.send({ ...place, ts, speedKmh: 1.5 });

  const current = await street.current();
  expect(current).toMatchObject({ ...place, batteryPct: 42, rangeKm: 16.8, lastTelemetryAt: ts });
  expect([...server.app.fleet.vehicles()]).toEqual([current]);
  expect(await street.points()).toEqual([
    { ...place, ts, batteryPct: 42, speedKmh: 1.5, locked: true },
  ]);
  await expect.poll(() => feed.latest.updates?.[0]).toContain(place.lat);
});

test.for([0, null, undefined])(
  'a position of %s keeps the last good one',
  async (none, { street }) => {
    const ts = inMinutes(0);
    await street.send({ lat: none, lon: none, ts });
    expect(await street.current()).toMatchObject({
      ...centre,
      zoneId: street.home.zone.id,
      batteryPct: 42,
      lastTelemetryAt: ts,
    });
    expect(await street.line()).toEqual([]);
  },
);

test('a wrong clock is rejected, and does not freeze the pin', async ({ street }) => {
  const place = offset({ north: 300 });
  const { body } = await street.send(
    { ts: inMinutes(10 * 365 * 24 * 60) },
    { ts: inMinutes(-7 * 24 * 60 - 1) },
    place,
  );
  expect(body.rejected).toEqual([
    { index: 0, reason: expect.stringContaining('clock') },
    { index: 1, reason: expect.stringContaining('7 days') },
  ]);
  expect(await street.current()).toMatchObject(place);
  expect((await street.send({ ts: inMinutes(4.9) })).status).toBe(200);
});

test('a late message joins the history and changes nothing else', async ({ street }) => {
  await street.send({ battery: 90 });
  const before = await street.current();
  await street.send({ ...east, battery: 4, ts: inMinutes(-52) });

  expect(await street.current()).toEqual(before);
  expect(await street.points()).toMatchObject([{ batteryPct: 4 }, { batteryPct: 90 }]);
  expect(await street.changes()).toEqual([]);
});

test('repeats succeed, and the first stays', async ({ street }) => {
  const ts = inMinutes(0);
  expect((await street.send({ ts, battery: 50 }, { ts, battery: 3 })).body.accepted).toBe(2);
  expect((await street.send({ ts, battery: 2 })).body.accepted).toBe(1);

  expect(await street.points()).toMatchObject([{ batteryPct: 50 }]);
  expect(await street.current()).toMatchObject({ batteryPct: 50, status: 'available' });
});

test('the pin follows a jump of 6 km and back, and the line leaves it out', async ({ street }) => {
  await street.send({ ts: inMinutes(-1) }, { ...east, ts: inMinutes(-50 / 60) });
  expect(await street.current()).toMatchObject({ ...east, unitId: street.other.unit.id });

  await street.send({ ts: inMinutes(-40 / 60) });
  expect(await street.current()).toMatchObject({ ...centre, zoneId: street.home.zone.id });
  expect(await street.line()).toMatchObject([centre, centre]);
});

test('loose types are read as they are meant', async ({ street }) => {
  const seconds = Math.floor(Date.now() / 1000);
  await street.send({ deviceId: 7731, ts: seconds, lat: '41.013', battery: '43', locked: 0 });
  expect(await street.current()).toMatchObject({
    lat: 41.013,
    batteryPct: 43,
    locked: false,
    lastTelemetryAt: new Date(seconds * 1000).toISOString(),
  });
});

test('numbers at the edge of what a double holds cannot fail their group', async ({ street }) => {
  const { body } = await street.send(
    { lat: 5e-324, lon: -180, speedKmh: 1e-300, battery: 1e-300 },
    { lat: 90, lon: 180, speedKmh: 1e308, battery: 1e308 },
  );
  expect(body).toEqual({ accepted: 2, rejected: [] });
});

test('without a usable battery level, the last one and the status stay', async ({ street }) => {
  for (const [n, battery] of [undefined, null, -1, 101, 255].entries()) {
    const place = offset({ north: 100 * (n + 1) });
    await street.send({ ...place, battery });
    expect(await street.current()).toMatchObject({ ...place, batteryPct: 60, status: 'available' });
  }
});

test('what was never reported stays unknown', async ({ server, street }) => {
  const unknown = { lat: null, lon: null, batteryPct: null, locked: null, zoneId: null };
  await server.seed.changeVehicle(street.vehicle, unknown);
  await street.send({ lat: undefined, lon: undefined, battery: undefined, locked: undefined });
  expect(await street.current()).toMatchObject({ ...unknown, rangeKm: null, status: 'available' });
});

test('every message of a group counts, and each change keeps its facts', async ({ street }) => {
  const [place, at] = [offset({ north: 500 }), inMinutes(-1)];
  await street.send({ ...place, ts: at, battery: 4 }, { battery: 50 });

  expect(await street.current()).toMatchObject({ batteryPct: 50, status: 'needs_charging' });
  expect(await street.changes()).toMatchObject([
    { from: 'available', to: 'needs_charging', cause: 'telemetry', batteryPct: 4, at, ...place },
  ]);
});

test('a large group keeps each device’s messages in order', async ({ server, street }) => {
  const platform = iotPlatform(server);
  const fleet = [street.vehicle, await server.seed.vehicle(), await server.seed.vehicle()];
  const levels = [...Array(400).fill(50), 14, 4, 90];
  await platform.post(
    levels.flatMap((battery) => fleet.map((each) => platform.message(each, { battery }))),
  );
  expect((await street.changes()).map(({ to }) => to)).toEqual([
    'available',
    'needs_charging',
    'low_battery',
  ]);
});

test('outside every zone, a vehicle stays with its last unit', async ({ street }) => {
  await street.send(east, offset({ north: 20_000 }));
  expect(await street.current()).toMatchObject({ zoneId: null, unitId: street.other.unit.id });
});

test('telemetry that arrives during a zone edit is placed by the edited zones', async ({
  server,
  street,
}) => {
  const { db } = server.app;
  const north = offset({ north: 9000 });
  await street.send({});

  const { sending } = await db.transaction().execute(async (tx) => {
    const geometry = JSON.stringify(square(north));
    await tx
      .updateTable('zones')
      .set({ geometry })
      .where('id', '=', street.other.zone.id)
      .execute();
    await reassignVehicles(tx);
    const sending = street.send(north);
    const waiting = sql`select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`;
    await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(1);
    return { sending };
  });
  await sending;
  expect(await street.current()).toMatchObject({ zoneId: street.other.zone.id });
});

test('a zone cannot go without its vehicles being reassigned', async ({ server, street }) => {
  const { db, fleet } = server.app;
  const remove = (tx) => tx.deleteFrom('zones').where('id', '=', street.home.zone.id).execute();
  await expect(remove(db)).rejects.toThrow('foreign key');

  await db.transaction().execute((tx) => remove(tx).then(() => reassignVehicles(tx)));
  await expect
    .poll(() => [...fleet.vehicles()])
    .toMatchObject([{ zoneId: null, unitId: street.home.unit.id }]);
});
