import { randomUUID } from 'node:crypto';
import { sessionEndedCloseCode, withUpdate } from '@fleet/domain/fleet-feed';
import { announce } from '@fleet/server/core/changes';
import { expect } from 'vitest';
import { offset } from '../support/seeder';
import { refusal, test } from '../support/server-test';

const around = ({ lat, lon }) => [lon - 0.003, lat - 0.003, lon + 0.003, lat + 0.003];
const updatedIds = (feed) => feed.messages.flatMap(({ updates = [] }) => updates.map(([id]) => id));

async function watching(server, input = {}) {
  const { unit, zone } = await server.seed.district();
  const near = await server.seed.vehicle(zone);
  const far = await server.seed.vehicle(zone, offset({ north: 1500 }));
  const operator = await server.signedIn('operator', [unit]);
  const watchId = randomUUID();
  const feed = operator.watch(operator.api.vehicles.inViewport, {
    viewport: around(near),
    watchId,
    ...input,
  });
  await expect.poll(() => feed.latest).toBeDefined();
  return { unit, zone, near, far, operator, feed, watchId };
}

test('sends the whole scope, then the moves inside the viewport', async ({ server }) => {
  await server.seed.vehicle((await server.seed.district(offset({ east: 9000 }))).zone);
  const { near, far, feed } = await watching(server);
  expect(feed.latest).toEqual({ type: 'snapshot', vehicles: [near, far] });

  await server.seed.changeVehicle(far, offset({ north: 1600 }));
  const moved = await server.seed.changeVehicle(near, {
    ...offset({ east: 200 }),
    batteryPct: 41,
    lastTelemetryAt: '2026-05-04T08:12:00Z',
  });
  await expect.poll(() => updatedIds(feed)).toEqual([near.id]);
  expect(withUpdate(near, feed.latest.updates[0])).toEqual(moved);
});

test('the digest carries real changes from outside the viewport, and no jitter', async ({
  server,
}) => {
  const { zone, far, feed } = await watching(server);
  const parked = await server.seed.vehicle(zone, offset({ north: -1500 }));
  await server.seed.changeVehicle(parked, offset({ north: -1503 }));
  await server.seed.changeVehicle(far, offset({ north: 1600 }));

  server.app.fleet.sendDigest();
  await expect.poll(() => updatedIds(feed)).toEqual([far.id]);
});

test('a parked vehicle that keeps reporting never looks offline', async ({ server }) => {
  const { far, feed } = await watching(server);
  server.clock.advance({ minutes: 28 });
  await server.seed.changeVehicle(far, { lastTelemetryAt: server.clock.now() });

  server.app.fleet.sendDigest();
  await expect.poll(() => updatedIds(feed)).toEqual([far.id]);
});

test('moving the viewport brings its vehicles up to date without a snapshot', async ({
  server,
}) => {
  const { far, operator, feed, watchId } = await watching(server);
  await server.seed.changeVehicle(far, { batteryPct: 30 });

  await operator.api.vehicles.refocus.mutate({ watchId, viewport: around(far) });
  await expect.poll(() => updatedIds(feed)).toEqual([far.id]);
  expect(feed.messages.map(({ type }) => type)).toEqual(['snapshot', 'changes']);
});

test('a vehicle that enters another unit is removed, wherever it is', async ({ server }) => {
  const { far, feed } = await watching(server);
  const { unit, zone } = await server.seed.district(offset({ east: 9000 }));

  await server.seed.changeVehicle(far, { unitId: unit.id, zoneId: zone.id });
  await expect.poll(() => feed.latest).toEqual({ type: 'changes', removedIds: [far.id] });
});

test('losing a unit removes its vehicles', async ({ server }) => {
  const { near, far, operator, feed } = await watching(server);

  await server.app.db.deleteFrom('staffUnits').execute();
  await announce(server.app.db, { topic: 'staff', staffIds: [operator.id] });
  await expect.poll(() => feed.latest).toEqual({ type: 'changes', removedIds: [near.id, far.id] });
});

test('the end of the 12 hours closes the socket', async ({ server }) => {
  const { operator, feed } = await watching(server);

  server.clock.advance({ hours: 12 });
  await expect.poll(() => feed.error).toMatchObject(refusal('signedOut'));
  await expect.poll(() => operator.closeCodes).toContain(sessionEndedCloseCode);
});
