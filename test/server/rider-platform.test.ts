import { deliverStatusEvents } from '@fleet/server/features/rider-platform/delivery-sweep';
import { claimEvents } from '@fleet/server/features/rider-platform/outbox';
import { reviewRecording } from '@fleet/server/features/rider-platform/recording';
import { expect, vi } from 'vitest';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { fileReport } from '../support/photos';
import { riderPlatform } from '../support/rider-platform';
import { offset } from '../support/seeder';
import { action, test as base } from '../support/server-test';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  riders: async ({}, use) => {
    const riders = await riderPlatform();
    await use(riders);
    riders.close();
  },
});

const toldOf = ({ received }, { id }) =>
  received
    .filter(({ vehicleId }) => vehicleId === id)
    .map(({ sequence, status, rentable }) => [sequence, status, rentable]);
const setStatus = ({ api }, { id }, status, ageMs = 0) =>
  api.vehicles.setStatus.mutate({ ...action(ageMs), vehicleId: id, status });
const search = ({ api }, { id }, fields = {}) =>
  api.searches.log.mutate({ ...action(), vehicleId: id, found: false, ...fields });
const storedEvents = ({ app }) => app.db.selectFrom('statusEvents').selectAll().execute();

test('every path that changes a status tells the platform, and nothing else does', async ({
  start,
  riders,
}) => {
  const server = await start({ env: riders.env });
  const { lead, omar, pia, v1, v2 } = await crewOf(server);
  const platform = iotPlatform(server);
  const readings = [{ inRide: true }, { inRide: false }, { battery: 40 }, { battery: 9 }];
  for (const reading of readings) await platform.report(v1, reading);
  await lead.api.commands.send.mutate({
    kind: 'set_status',
    payload: 'collected',
    vehicleIds: [v1.id],
  });
  await setStatus(pia, v1, 'to_collect', 60_000);
  for (const to of ['depot', 'street'])
    await omar.api.vehicles.move.mutate({ ...action(), vehicleId: v1.id, to });
  await fileReport(server, omar, v1, { severity: 'high' });
  await (await server.signedIn('admin')).api.vehicles.retire.mutate({ id: v2.id });

  await expect
    .poll(() => toldOf(riders, v1))
    .toEqual([
      [1, 'in_use', false],
      [2, 'available', true],
      [3, 'low_battery', true],
      [4, 'collected', false],
      [5, 'low_battery', true],
      [6, 'needs_maintenance', false],
    ]);
  await expect.poll(() => toldOf(riders, v2)).toEqual([[1, 'available', false]]);
  expect(riders.received[0]).toMatchObject({ qrCode: 'V1', deviceId: v1.iotDeviceId });
  await expect.poll(() => storedEvents(server)).toHaveLength(2);
});

test('a missing vehicle is not rentable until it turns up', async ({ start, riders }) => {
  const server = await start({ env: riders.env });
  const { omar, pia, v1 } = await crewOf(server);
  const platform = iotPlatform(server);
  await search(omar, v1);
  await search(pia, v1, { shownAt: offset({ east: 900 }) });
  expect(await storedEvents(server)).toEqual([]);

  for (const each of [pia, omar]) await search(each, v1);
  await platform.report(v1, { battery: 9 });
  await expect
    .poll(() => omar.api.vehicles.riderPlatform.query(v1))
    .toMatchObject({ confirmed: { status: 'low_battery', missing: true } });
  await platform.report(v1, { battery: 9, ...offset({ north: 300 }) });
  await expect
    .poll(() => toldOf(riders, v1))
    .toEqual([
      [1, 'available', false],
      [2, 'low_battery', false],
      [3, 'low_battery', true],
    ]);
});

test('a new platform is told what is missing', async ({ server, start, riders }) => {
  const { omar, pia, v1 } = await crewOf(server);
  for (const each of [omar, pia]) await search(each, v1);

  await start({ env: { ...server.env, ...riders.env } });
  await expect
    .poll(() => riders.received)
    .toMatchObject([{ qrCode: 'V1', missing: true, rentable: false }]);
});

test('a change that waited behind a retirement leaves the vehicle retired', async ({
  start,
  riders,
}) => {
  const server = await start({ env: riders.env });
  const { id } = await server.seed.vehicle(undefined, { status: 'in_use' });
  await (await server.signedIn('admin')).api.vehicles.retire.mutate({ id });
  const rideEnd = { vehicleId: id, from: 'in_use', to: 'available', cause: 'telemetry' };
  await server.app.db
    .insertInto('statusChanges')
    .values({ ...rideEnd, at: new Date() })
    .execute();

  await expect.poll(() => riders.received[1]).toMatchObject({ retired: true, rentable: false });
});

test('changes that telemetry commits together each go out', async ({ start, riders }) => {
  const server = await start({ env: riders.env });
  const { v1 } = await crewOf(server);
  const platform = iotPlatform(server);
  await platform.post([true, false].map((inRide) => platform.message(v1, { inRide })));

  await expect
    .poll(() => toldOf(riders, v1))
    .toEqual([
      [1, 'in_use', false],
      [2, 'available', true],
    ]);
});

test('two servers deliver all that an outage held back, once and in order', async ({
  start,
  riders,
}) => {
  const server = await start({ env: riders.env });
  const servers = [server, await start({ env: server.env })];
  const { lead, vehicles, v1 } = await crewOf(server, { vehicleCount: 10 });
  const delivery = () => lead.api.vehicles.riderPlatform.query({ id: v1.id });
  const { message } = iotPlatform(server);
  riders.isDown = true;
  for (let turn = 0; turn < 8; turn++) {
    const reports = vehicles.map((vehicle) => message(vehicle, { inRide: turn % 2 === 0 }));
    await iotPlatform(servers[turn % 2]).post(reports);
  }
  await setStatus(lead, v1, 'to_collect');
  await expect.poll(delivery, { timeout: 10_000 }).toEqual({ confirmed: null, failing: true });
  expect(new Set(riders.turnedAway.map(({ sequence }) => sequence))).toEqual(new Set([1]));

  riders.isDown = false;
  await expect.poll(() => riders.received, { timeout: 20_000 }).toHaveLength(81);
  for (const vehicle of vehicles.slice(1)) {
    expect(toldOf(riders, vehicle).map(([sequence]) => sequence)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  }
  expect(riders.received).toEqual(expect.arrayContaining(riders.turnedAway));
  await expect.poll(delivery).toMatchObject({ confirmed: { status: 'to_collect', sequence: 9 } });
});

test('a vehicle that the platform turns down holds up no other', async ({ start, riders }) => {
  const { lead, v1, v2 } = await crewOf(await start({ env: riders.env }));
  riders.unknownCodes.add('V1');
  await setStatus(lead, v1, 'to_collect');
  await expect.poll(() => riders.turnedAway).not.toEqual([]);

  await setStatus(lead, v2, 'to_collect');
  await expect.poll(() => riders.received).toMatchObject([{ qrCode: 'V2' }]);
});

test('a new platform is told what is blocked, and a dead server’s event is taken over', async ({
  server,
  start,
  riders,
}) => {
  const { lead, v1 } = await crewOf(server);
  await setStatus(lead, v1, 'in_maintenance');
  expect(await storedEvents(server)).toEqual([]);
  expect(await lead.api.vehicles.riderPlatform.query({ id: v1.id })).toBeNull();

  // What a server leaves behind when it dies between claiming an event and sending it.
  await reviewRecording.run({ ...server.app, riderPlatform: {} });
  const [claimed] = await claimEvents(server.app.db, new Date(Date.now() + 1000), 10);
  expect(await claimEvents(server.app.db, new Date(Date.now() + 1000), 10)).toEqual([]);

  const survivor = await start({ env: { ...server.env, ...riders.env } });
  survivor.clock.advance({ seconds: 32 });
  await expect
    .poll(() => riders.received)
    .toMatchObject([{ webhookId: `msg_${claimed.id}`, status: 'in_maintenance', sequence: 1 }]);
});

test('a dead platform gets five requests a second, however many events wait', async ({
  server,
}) => {
  const { zone } = await server.seed.district();
  for (let n = 0; n < 40; n++) await server.seed.vehicle(zone, { status: 'to_collect' });
  const tell = vi.fn().mockRejectedValue(new Error('Down'));
  const app = { ...server.app, riderPlatform: { tell } };
  await reviewRecording.run(app);
  server.clock.advance({ seconds: 1 });

  const restMs = await deliverStatusEvents.run(app);
  expect([tell.mock.calls.length, restMs]).toEqual([32, 6400]);
});

test('recording ends once no server has had the address for two days', async ({ server }) => {
  const { v1 } = await crewOf(server);
  await reviewRecording.run({ ...server.app, riderPlatform: {} });
  for (const battery of [10, 3]) {
    server.clock.advance({ hours: 25 });
    await reviewRecording.run(server.app);
    await iotPlatform(server).report(v1, { battery });
  }
  expect(await storedEvents(server)).toMatchObject([{ status: 'low_battery' }]);
});

test('an address without a secret of its own is refused at the start', async ({
  start,
  riders,
}) => {
  const { RIDER_WEBHOOK_URL } = riders.env;
  await expect(start({ env: { RIDER_WEBHOOK_URL } })).rejects.toThrow('RIDER_WEBHOOK_SECRET');
});
