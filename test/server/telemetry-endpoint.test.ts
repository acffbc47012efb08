import { randomBytes } from 'node:crypto';
import { cleanUpTelemetry } from '@fleet/server/features/telemetry/cleanup-job';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { iotPlatform } from '../support/iot-platform';
import { centre } from '../support/seeder';
import { refusal, test } from '../support/server-test';

const newSecret = () => `whsec_${randomBytes(32).toString('base64')}`;
const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000);
const storedPoints = ({ app }) => app.db.selectFrom('telemetryPoints').selectAll().execute();

test('takes any current secret, and nothing unsigned, altered or stale', async ({ start }) => {
  const secrets = [newSecret(), newSecret()];
  const server = await start({ env: { TELEMETRY_SECRET: secrets.join() } });
  const platform = iotPlatform(server);
  const message = platform.message(await server.seed.vehicle());

  for (const options of [
    { secret: newSecret() },
    { at: minutesAgo(6) },
    { at: minutesAgo(-6) },
    { headers: { 'webhook-id': 'another' } },
    { headers: { 'webhook-timestamp': 'soon' } },
    { headers: { 'webhook-signature': 'v1,' } },
  ]) {
    expect((await platform.post(message, options)).status).toBe(401);
  }
  expect((await fetch(`${server.url}/telemetry`, { method: 'POST' })).status).toBe(401);
  expect(await storedPoints(server)).toEqual([]);

  for (const secret of secrets) {
    const answer = await platform.post(message, { secret });
    expect(answer).toMatchObject({ status: 200, body: { accepted: 1, rejected: [] } });
  }
});

test('answers each kind of bad body with its own status', async ({ server }) => {
  const platform = iotPlatform(server);
  const message = platform.message(await server.seed.vehicle());
  const statusOf = async (body) => (await platform.post(body)).status;

  expect(await statusOf('{"deviceId":')).toBe(400);
  expect(await statusOf('')).toBe(400);
  expect(await statusOf('null')).toBe(422);
  expect(await statusOf([])).toBe(200);
  expect(await statusOf(Array(5000).fill(message))).toBe(200);
  expect(await statusOf(Array(5001).fill(message))).toBe(413);
  const tooLong = { method: 'POST', url: '/telemetry', body: Buffer.alloc(2 * 1024 * 1024 + 1) };
  expect((await server.http.inject(tooLong)).statusCode).toBe(413);
});

test('one bad message among 500 leaves the other 499 committed', async ({ server }) => {
  const platform = iotPlatform(server);
  const vehicle = await server.seed.vehicle();
  const messages = Array.from({ length: 500 }, () => platform.message(vehicle));
  messages[123].lat = 'north';

  expect(await platform.post(messages)).toMatchObject({
    status: 200,
    body: { accepted: 499, rejected: [{ index: 123, reason: 'lat: must be a number' }] },
  });
  expect(await storedPoints(server)).toHaveLength(499);
});

test('requests that share a commit each get their own answer, on two servers', async ({
  start,
}) => {
  const first = await start();
  const platforms = [first, await start({ env: first.env })].map(iotPlatform);
  const vehicles = [await first.seed.vehicle(), await first.seed.vehicle()];
  const stranger = { iotDeviceId: 'stranger' };

  const answers = await Promise.all(
    Array.from({ length: 60 }, (_, n) => {
      const senders = (n % 2 ? vehicles : vehicles.toReversed()).toSpliced(n % 3, 0, stranger);
      return platforms[n % 2].post(senders.map((sender) => platforms[0].message(sender)));
    }),
  );
  answers.forEach(({ body }, n) =>
    expect(body).toMatchObject({ accepted: 2, rejected: [{ index: n % 3 }] }),
  );
  expect(await storedPoints(first)).toHaveLength(120);
});

test('asks for a retry when its queue is full, and loses nothing that waited', async ({
  server,
}) => {
  const platform = iotPlatform(server);
  const vehicle = await server.seed.vehicle();
  const newBatch = () => Array.from({ length: 5000 }, () => platform.message(vehicle));

  const { posts } = await server.app.db.transaction().execute(async (tx) => {
    await tx.selectFrom('vehicleStates').selectAll().forUpdate().execute();
    const posts = Array.from({ length: 7 }, () => platform.post(newBatch()));
    const turnedAway = await Promise.race(posts);
    expect([turnedAway.status, turnedAway.headers.get('retry-after')]).toEqual([503, '1']);
    return { posts };
  });
  expect((await Promise.all(posts)).filter(({ status }) => status === 200)).toHaveLength(6);
  expect(await storedPoints(server)).toHaveLength(30_000);
});

test('acknowledges nothing that the database did not take', async ({ start }) => {
  const server = await start({ env: { LOG_LEVEL: 'silent' } });
  const platform = iotPlatform(server);
  const message = platform.message(await server.seed.vehicle(), { battery: 3 });

  await sql`alter table status_changes rename to hidden`.execute(server.app.db);
  expect((await platform.post(message)).status).toBe(503);
  expect(await storedPoints(server)).toEqual([]);

  await sql`alter table hidden rename to status_changes`.execute(server.app.db);
  expect((await platform.post(message)).status).toBe(200);
});

test('the cleanup drops the days that are over 7 days old, and no others', async ({ server }) => {
  const platform = iotPlatform(server);
  const vehicle = await server.seed.vehicle();
  const [old, kept] = [6.9, 4.9].map((days) => minutesAgo(days * 24 * 60).toISOString());
  await platform.post([old, kept].map((ts) => platform.message(vehicle, { ts })));

  await cleanUpTelemetry.run(server.app);
  expect(await storedPoints(server)).toHaveLength(2);

  server.clock.advance({ hours: 48 + 1 });
  await cleanUpTelemetry.run(server.app);
  expect(await storedPoints(server)).toMatchObject([{ ts: kept }]);

  server.clock.advance({ hours: 24 * 30 });
  expect((await platform.report(vehicle)).status).toBe(200);
});

test('admins see the last 1,000 unregistered devices, until they are registered', async ({
  server,
}) => {
  const platform = iotPlatform(server);
  const { api } = await server.signedIn('admin');
  await platform.post(
    Array.from({ length: 1200 }, (_, n) => platform.message({ iotDeviceId: `stray-${n}` })),
  );
  const device = { iotDeviceId: `new "{one}", 'x'\\` };
  await platform.report(device);
  expect(await platform.report(device, { lat: 0, lon: 0, battery: 77 })).toMatchObject({
    status: 422,
    body: {
      accepted: 0,
      rejected: [{ index: 0, reason: 'deviceId: not registered to a vehicle' }],
    },
  });

  const devices = await api.devices.unregistered.query();
  expect(devices).toHaveLength(1000);
  expect(devices[0]).toMatchObject({ deviceId: device.iotDeviceId, ...centre, batteryPct: 77 });

  await server.seed.vehicle(undefined, device);
  expect(await api.devices.unregistered.query()).toHaveLength(999);
  expect((await platform.report(device)).status).toBe(200);

  const lead = await server.signedIn('lead');
  await expect(lead.api.devices.unregistered.query()).rejects.toMatchObject(refusal('adminsOnly'));
});
