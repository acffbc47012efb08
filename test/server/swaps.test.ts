import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { commandReceiver, iotPlatform } from '../support/iot-platform';
import { action, test } from '../support/server-test';

async function flatVehicleWithTask(server) {
  const crew = await crewOf(server);
  const { lead, omar, v1, newTask } = crew;
  const platform = iotPlatform(server);
  const report = (battery) => platform.report(v1, { battery });
  await report(4);
  const { id } = await newTask(v1);
  return {
    ...crew,
    report,
    done: (ageMs = 0) => omar.api.tasks.update.mutate({ ...action(ageMs), id, status: 'done' }),
    swaps: () => lead.api.tasks.swaps.query(),
    history: async () => (await lead.api.vehicles.statusChanges.query({ id: v1.id })).items,
    status: async () => (await lead.api.vehicles.get.query({ id: v1.id })).status,
  };
}

test('a rise before Done verifies the swap at once, as the operator’s change', async ({
  server,
}) => {
  const { omar, report, done, swaps, history, status } = await flatVehicleWithTask(server);
  await report(60);
  expect(await status()).toBe('needs_charging');

  expect((await done()).task.swapVerified).toBe(true);
  expect(await swaps()).toMatchObject([{ state: 'verified', fromPct: 4, toPct: 60 }]);
  expect((await history())[0]).toMatchObject({ to: 'available', cause: 'staff', staffId: omar.id });
});

test('a rise after Done does too, once, with two servers and the operator gone', async ({
  server,
  start,
}) => {
  await start({ env: server.env });
  const { omar, report, done, swaps, history, status } = await flatVehicleWithTask(server);
  await done();
  expect(await swaps()).toMatchObject([{ state: 'waiting', staffName: 'Omar' }]);
  await omar.api.auth.signOut.mutate();

  await report(24);
  await expect.poll(status).toBe('available');
  expect(await swaps()).toMatchObject([{ state: 'verified' }]);
  expect((await history()).filter(({ staffId }) => staffId === omar.id)).toHaveLength(1);
});

test.for(['before', 'after'])(
  'a full battery reported %s Done is the operator’s change too, listed once',
  async (when, { server }) => {
    const { omar, report, done, history } = await flatVehicleWithTask(server);
    if (when === 'after') await done();
    await report(100);
    if (when === 'before') await done();

    await expect.poll(history).toMatchObject([
      { from: 'needs_charging', to: 'available', cause: 'staff', staffId: omar.id },
      { to: 'needs_charging', cause: 'telemetry' },
    ]);
  },
);

test('a swap proved by a fast device clock does not beat the next change', async ({ server }) => {
  const { lead, omar, v1, done, history, status } = await flatVehicleWithTask(server);
  await done();
  const ts = server.clock.now().getTime() + 240_000;
  await iotPlatform(server).report(v1, { battery: 100, ts });
  await expect.poll(async () => (await history())[0].staffId).toBe(omar.id);

  await lead.api.vehicles.setStatus.mutate({ ...action(), vehicleId: v1.id, status: 'to_collect' });
  expect(await status()).toBe('to_collect');
});

test('without a rise the lead sees it as unverified, and a later rise proves nothing', async ({
  server,
}) => {
  const { report, done, swaps, status } = await flatVehicleWithTask(server);
  await done(1000);
  await report(23);
  server.clock.advance({ minutes: 40 });
  await report(70);

  const stored = () => server.app.db.selectFrom('batterySwaps').selectAll().execute();
  await expect.poll(stored).toMatchObject([{ isFinal: true }]);
  expect(await swaps()).toMatchObject([{ state: 'unverified', fromPct: 4, toPct: 23 }]);
  expect(await status()).toBe('needs_charging');
  const stranger = await server.signedIn('lead', [await server.seed.unit()]);
  expect(await stranger.api.tasks.swaps.query()).toEqual([]);
});

test('a Done that was queued for hours is judged by the reports of its own time', async ({
  server,
}) => {
  const { report, done, swaps, status } = await flatVehicleWithTask(server);
  server.clock.advance({ minutes: 5 });
  await report(70);
  server.clock.advance({ hours: 5 });
  await report(3);

  await done(5 * 3_600_000);
  expect(await swaps()).toMatchObject([{ state: 'verified', toPct: 70 }]);
  expect(await status()).toBe('needs_charging');
});

test.for(['to_collect', 'needs_charging'])(
  'a swap does not undo %s, set after it',
  async (set, { server }) => {
    const { lead, v1, report, done, swaps, status } = await flatVehicleWithTask(server);
    await done(1000);
    await lead.api.vehicles.setStatus.mutate({ ...action(), vehicleId: v1.id, status: set });
    await report(60);

    await expect.poll(swaps).toMatchObject([{ state: 'verified' }]);
    expect(await status()).toBe(set);
  },
);

test('open_battery reaches the device, but never under a rider', async ({
  start,
  onTestFinished,
}) => {
  const receiver = await commandReceiver();
  onTestFinished(receiver.close);
  const server = receiver.serve(await start({ env: { IOT_COMMAND_URL: receiver.url } }));
  const { omar, v1, v2 } = await crewOf(server);
  await iotPlatform(server).report(v2, { inRide: true });

  const { id } = await omar.api.commands.send.mutate({
    kind: 'open_battery',
    vehicleIds: [v1.id, v2.id],
  });
  await expect
    .poll(async () => (await omar.api.commands.get.query({ id })).results)
    .toMatchObject([{ state: 'confirmed' }, { failure: { code: 'beingRidden' } }]);
  expect(receiver.received).toMatchObject([{ kind: 'open_battery', deviceId: v1.iotDeviceId }]);
});
