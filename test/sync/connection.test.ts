import { announce } from '@fleet/server/core/changes';
import { registerVehicles } from '@fleet/server/features/registry/register-vehicles';
import { expect, onTestFinished, vi } from 'vitest';
import { crewOf } from '../support/crew';
import { Phone } from '../support/phone';
import { test } from '../support/server-test';
import { tcpProxy } from '../support/tcp-proxy';

async function behindProxy(server) {
  const proxy = await tcpProxy({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
  onTestFinished(proxy.close);
  const crew = await crewOf(server);
  const phone = await Phone.signedIn({ url: `http://127.0.0.1:${proxy.port}` }, crew.omar);
  const status = () => phone.client.connection.state.getState().status;
  return { ...crew, vehicle: crew.vehicles[0], proxy, phone, status };
}

test('a silent socket is noticed, and the foreground reconnects', async ({ server }) => {
  const { proxy, phone, status, vehicle } = await behindProxy(server);
  proxy.silence();
  await server.seed.changeVehicle(vehicle, { batteryPct: 33 });
  await expect.poll(status, { timeout: 20_000 }).toBe('offline');

  proxy.cut();
  proxy.restore();
  phone.networkChanged(true);
  await expect.poll(() => phone.client.fleet.get(vehicle.id).batteryPct).toBe(33);
  expect(status()).toBe('online');
});

test('the app starts with no connection, on what it last saw', async ({ server }) => {
  const { proxy, phone, status, vehicles, zone } = await behindProxy(server);
  const zones = phone.client.trpc.zones.list;
  await phone.client.queryClient.prefetchQuery(zones.queryOptions());
  proxy.cut();
  await phone.restart();

  expect(phone.client.fleet.all()).toEqual(vehicles);
  expect(phone.client.queryClient.getQueryData(zones.queryKey())).toMatchObject([{ id: zone.id }]);
  await expect.poll(status).toBe('offline');
});

test('after a sleep, the fleet is as old as the last word from the server', async ({ server }) => {
  const { phone } = await behindProxy(server);
  const fellAsleepAt = Date.now();
  const clock = vi.spyOn(Date, 'now').mockReturnValue(fellAsleepAt + 3_600_000);
  phone.networkChanged(false);
  clock.mockRestore();
  expect(phone.client.feed.updatedAt).toBeLessThanOrEqual(fellAsleepAt);
});

test('a large scope arrives whole', async ({ server }) => {
  const rows = Array.from({ length: 2500 }, (_, n) => ({
    qrCode: `K${1000 + n}`,
    iotDeviceId: `iot-${n}`,
    type: 'scooter',
    model: 'Glide 3',
  }));
  await server.app.db.transaction().execute((tx) => registerVehicles(tx, rows));
  await server.app.fleet.reconcile();

  const phone = await Phone.signedIn(server, await server.signedIn('admin'));
  expect(phone.client.fleet.all()).toHaveLength(2500);
});

test('a followed vehicle stays current outside any viewport', async ({ server }) => {
  const { phone, vehicle } = await behindProxy(server);
  phone.client.feed.lookAt({ vehicleIds: [vehicle.id, 'mistyped'] });

  await server.seed.changeVehicle(vehicle, { batteryPct: 33 });
  await expect.poll(() => phone.client.fleet.get(vehicle.id).batteryPct).toBe(33);
});

test('deactivation signs an idle phone out and wipes it', async ({ server }) => {
  const { phone, omar } = await behindProxy(server);
  await server.app.db.updateTable('staff').set({ active: false }).execute();
  await announce(server.app.db, { topic: 'staff', staffIds: [omar.id] });

  await expect.poll(() => phone.account.state.getState().endedBy?.code).toBe('accessRestricted');
  expect([phone.disk.session.size, phone.disk.cache.size]).toEqual([0, 0]);
});
