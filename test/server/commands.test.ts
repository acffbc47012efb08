import { expect } from 'vitest';
import { commandReceiver, iotPlatform } from '../support/iot-platform';
import { offset } from '../support/seeder';
import { refusal, test as serverTest } from '../support/server-test';

const riding = { locked: false, speedKmh: 18 };

const test = serverTest.extend({
  /** Two vehicles and their operator. The first device answers commands, and the second is mute. */
  async kerb({ start }, use) {
    const receiver = await commandReceiver();
    const server = receiver.serve(await start({ env: { IOT_COMMAND_URL: receiver.url } }));
    const { unit, zone } = await server.seed.district();
    const [answering, mute] = [await server.seed.vehicle(zone), await server.seed.vehicle(zone)];
    receiver.muted.add(mute.iotDeviceId);
    const operator = await server.signedIn('operator', [unit]);
    const { commands, vehicles } = operator.api;
    const platform = iotPlatform(server);
    await use({
      ...{ server, receiver, platform, unit, operator, answering, mute },
      send: (kind, targets, fields = {}) =>
        commands.send.mutate({ kind, vehicleIds: targets.map(({ id }) => id), ...fields }),
      answer: ({ id }, vehicle, fields = {}) =>
        platform.acknowledge({ commandId: id, deviceId: vehicle.iotDeviceId }, fields),
      outcomes: async ({ id }) =>
        (await commands.get.query({ id })).results.map(({ state, error }) => error ?? state),
      statusOf: async ({ id }) => (await vehicles.get.query({ id })).status,
    });
    receiver.close();
  },
});

test('a vehicle stays Sent until its acknowledgement or the deadline', async ({ kerb }) => {
  const { server, receiver, operator, answering, mute } = kerb;
  const command = await kerb.send('alarm', [answering, mute, answering]);
  expect(command).toMatchObject({ kind: 'alarm', vehicleIds: [answering.id, mute.id] });
  expect(Date.parse(command.expiresAt) - Date.parse(command.createdAt)).toBe(30_000);

  await expect.poll(() => receiver.received).toHaveLength(2);
  expect(receiver.received).toContainEqual({
    commandId: command.id,
    deviceId: mute.iotDeviceId,
    kind: 'alarm',
    expiresAt: command.expiresAt,
    webhookId: expect.any(String),
  });
  await expect.poll(() => kerb.outcomes(command)).toEqual(['confirmed', 'sent']);

  const changes = operator.watch(operator.api.live.changes);
  await expect.poll(() => changes.latest).toBeDefined();
  server.clock.advance({ seconds: 30 });
  await expect.poll(() => changes.messages.slice(1).flat()).toContain('commands');
  expect(await kerb.outcomes(command)).toEqual(['confirmed', 'no response']);
});

test('the deadline survives a restart', async ({ kerb, start }) => {
  const { id } = await kerb.send('lock', [kerb.mute]);
  await kerb.server.http.close();

  const restarted = await start({ env: kerb.server.env });
  const { api } = restarted.client(kerb.operator.token);
  const result = async () => (await api.commands.get.query({ id })).results[0];
  expect(await result()).toMatchObject({ state: 'sent' });
  restarted.clock.advance({ seconds: 30 });
  await expect.poll(result).toMatchObject({ state: 'failed', error: 'no response' });
});

test('a late acknowledgement is recorded, and confirms neither the command nor its retry', async ({
  kerb,
}) => {
  const command = await kerb.send('lock', [kerb.mute]);
  kerb.server.clock.advance({ minutes: 28 });
  const retry = await kerb.send('lock', [kerb.mute]);
  expect((await kerb.answer(command, kerb.mute)).status).toBe(200);

  await expect.poll(() => kerb.outcomes(command)).toEqual(['no response']);
  const { results } = await kerb.operator.api.commands.get.query(command);
  expect(results[0].acknowledgedAt).toEqual(expect.any(String));
  expect(await kerb.outcomes(retry)).toEqual(['sent']);

  await kerb.answer(retry, kerb.mute);
  expect(await kerb.outcomes(retry)).toEqual(['confirmed']);
});

test('only the named device can answer, and its first answer stands', async ({ kerb }) => {
  const command = await kerb.send('lock', [kerb.mute]);
  expect((await kerb.answer(command, kerb.answering)).status).toBe(422);
  expect((await kerb.answer({ id: 'c1' }, kerb.mute)).status).toBe(422);
  expect(await kerb.outcomes(command)).toEqual(['sent']);

  await kerb.answer(command, kerb.mute, { ok: false, error: 'bolt jammed' });
  expect((await kerb.answer(command, kerb.mute)).status).toBe(200);
  expect(await kerb.outcomes(command)).toEqual(['The vehicle could not do it: bolt jammed']);
});

test('Lock spares a ridden vehicle, also at a red light, but not an abandoned one', async ({
  kerb,
}) => {
  const { server, receiver, platform, answering, mute: ridden } = kerb;
  const lock = async () => (await kerb.outcomes(await kerb.send('lock', [ridden])))[0];

  await platform.report(ridden, riding);
  const both = await kerb.send('lock', [ridden, answering]);
  await expect.poll(() => kerb.outcomes(both)).toEqual(['Vehicle is being ridden', 'confirmed']);

  server.clock.advance({ minutes: 10 });
  expect(await lock()).toBe('Vehicle is being ridden');

  await platform.report(ridden, riding);
  await platform.report(ridden, { locked: false });
  expect(await lock()).toBe('Vehicle is being ridden');

  server.clock.advance({ minutes: 3 });
  await platform.report(ridden, { locked: false, inRide: true });
  expect(await lock()).toBe('Vehicle is being ridden');
  expect(receiver.received).toMatchObject([{ deviceId: answering.iotDeviceId }]);

  await platform.report(ridden, { locked: false });
  expect(await lock()).toBe('sent');
});

test('a Lock that waits out an outage is not sent once a ride has begun', async ({ kerb }) => {
  const { server, receiver, platform, answering, mute: ridden } = kerb;
  const triesFor = ({ iotDeviceId }) =>
    receiver.received.filter(({ deviceId }) => deviceId === iotDeviceId).length;
  receiver.nextStatuses = Array(1000).fill(503);
  const command = await kerb.send('lock', [ridden, answering]);
  await platform.report(ridden, riding);
  // Lets a try that began before the report arrive.
  const triesSoFar = triesFor(answering);
  await expect.poll(() => triesFor(answering)).toBeGreaterThan(triesSoFar);
  await server.app.courier.close();

  const triesBeforeRide = triesFor(ridden);
  receiver.nextStatuses = [];
  await expect.poll(() => kerb.outcomes(command)).toEqual(['sent', 'confirmed']);
  server.clock.advance({ seconds: 30 });
  await expect.poll(() => kerb.outcomes(command)).toEqual(['no response', 'confirmed']);
  expect(triesFor(ridden)).toBe(triesBeforeRide);
});

test('a vehicle that staff unlocked is not in use until it has locked again', async ({ kerb }) => {
  const { platform, answering: vehicle } = kerb;
  const command = await kerb.send('unlock', [vehicle]);
  await expect.poll(() => kerb.outcomes(command)).toEqual(['confirmed']);
  kerb.server.clock.advance({ minutes: 1 });

  await platform.report(vehicle, riding);
  expect(await kerb.statusOf(vehicle)).toBe('available');

  await platform.report(vehicle, { locked: true });
  await platform.report(vehicle, riding);
  expect(await kerb.statusOf(vehicle)).toBe('in_use');
});

test('an unlock that failed does not hide the next ride', async ({ kerb }) => {
  await kerb.answer(await kerb.send('unlock', [kerb.mute]), kerb.mute, { ok: false });
  await kerb.platform.report(kerb.mute, riding);
  expect(await kerb.statusOf(kerb.mute)).toBe('in_use');
});

test('a busy platform gets the same message again, and a refusal fails at once', async ({
  kerb,
}) => {
  const { receiver, answering } = kerb;
  receiver.nextStatuses.push(503);
  const delayed = await kerb.send('alarm', [answering]);
  await expect.poll(() => kerb.outcomes(delayed)).toEqual(['confirmed']);
  expect(receiver.received[1]).toEqual(receiver.received[0]);

  receiver.nextStatuses.push(404);
  const refused = await kerb.send('alarm', [answering]);
  await expect
    .poll(() => kerb.outcomes(refused))
    .toEqual(['The IoT platform refused it (HTTP 404)']);
});

test('says so when no platform is set up', async ({ server }) => {
  const { api } = await server.signedIn('admin');
  const vehicleIds = [(await server.seed.vehicle()).id];
  const { id } = await api.commands.send.mutate({ kind: 'lock', vehicleIds });
  await expect
    .poll(async () => (await api.commands.get.query({ id })).results)
    .toMatchObject([{ state: 'failed', failure: { code: 'platformNotSetUp' } }]);
});

test('Set status needs no device, and follows the rules of a status change', async ({ kerb }) => {
  const targets = [kerb.answering, kerb.mute];
  const set = async (fields) => (await kerb.send('set_status', targets, fields)).results;
  const both = (result) => [result, result];

  expect(await set({ payload: 'to_collect' })).toMatchObject(both({ state: 'confirmed' }));
  expect(await set({ payload: 'out_of_service' })).toMatchObject(both({ error: 'Note required' }));
  expect(await set({ payload: 'collected' })).toMatchObject(both({ state: 'failed' }));
  expect(await kerb.statusOf(kerb.mute)).toBe('to_collect');
  expect(kerb.receiver.received).toEqual([]);
});

test('reaches at most 50 vehicles, and none outside the scope', async ({ kerb }) => {
  const { server, receiver, answering } = kerb;
  const many = Array.from({ length: 51 }, (_, n) => ({ id: String(n + 1) }));
  await expect(kerb.send('alarm', many)).rejects.toThrow('A command takes at most 50 vehicles.');

  const elsewhere = await server.seed.district(offset({ east: 9000 }));
  const foreign = await server.seed.vehicle(elsewhere.zone);
  await expect(kerb.send('unlock', [foreign])).rejects.toMatchObject(refusal('notFound'));

  const command = await kerb.send('unlock', [foreign, { id: '999' }, answering]);
  const [forbidden, missing] = command.results;
  expect({ ...forbidden, vehicleId: '999' }).toEqual(missing);
  await expect.poll(() => kerb.outcomes(command)).toContain('confirmed');
  expect(receiver.received).toMatchObject([{ deviceId: answering.iotDeviceId }]);

  const colleague = await server.signedIn('lead', [kerb.unit]);
  expect((await colleague.api.commands.get.query(command)).vehicleIds).toEqual([answering.id]);
  const { api } = await server.signedIn('lead', [elsewhere.unit]);
  await expect(api.commands.get.query(command)).rejects.toMatchObject(refusal('notFound'));
  expect((await api.vehicles.timeline.query(foreign)).items).toEqual([]);
});
