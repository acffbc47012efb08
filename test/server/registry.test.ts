import { registerVehicles } from '@fleet/server/features/registry/register-vehicles';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { refusal, test } from '../support/server-test';

const scooter = (qrCode, iotDeviceId) => ({
  qrCode,
  iotDeviceId,
  type: 'scooter',
  model: 'Glide 3',
});

test('a new vehicle is available, unknown until it reports, and seen by its home unit', async ({
  start,
}) => {
  const server = await start({ env: { QR_PATTERNS: 'https://go.fleet.example/v/{code}' } });
  const { register } = (await server.signedIn('admin')).api.vehicles;
  const unit = await server.seed.unit();
  const lead = await server.signedIn('lead', [unit]);

  const vehicle = await register.mutate({
    ...scooter('https://go.fleet.example/v/k7q2', '027000000123'),
    unitId: unit.id,
  });
  expect(vehicle).toMatchObject({
    qrCode: 'K7Q2',
    iotDeviceId: '027000000123',
    status: 'available',
    batteryPct: null,
    lat: null,
  });
  expect(await lead.api.vehicles.get.query({ id: vehicle.id })).toEqual(vehicle);
  await expect(register.mutate({ ...scooter('B', 'b'), unitId: '999' })).rejects.toMatchObject(
    refusal('notFound'),
  );
  await expect(lead.api.vehicles.register.mutate(scooter('B', 'b'))).rejects.toMatchObject(
    refusal('adminsOnly'),
  );
});

test('in a set, each row whose code or device is taken is refused alone', async ({ server }) => {
  const rows = [
    scooter('a', '1'),
    scooter('A', '1'),
    scooter('A', '2'),
    scooter('B', '1'),
    scooter('C', '{"3",\\}'),
  ];
  expect(await registerVehicles(server.app.db, rows)).toMatchObject([
    { qrCode: 'A' },
    { code: 'alreadyRegistered' },
    { code: 'codeTaken' },
    { code: 'deviceTaken', values: { code: 'A' } },
    { qrCode: 'C', iotDeviceId: '{"3",\\}' },
  ]);
});

test('after a device is replaced, only the new one moves the vehicle', async ({ server }) => {
  const { api } = await server.signedIn('admin');
  const [vehicle, other] = (await crewOf(server)).vehicles;
  const platform = iotPlatform(server);
  const correct = (change) => api.vehicles.correct.mutate({ id: vehicle.id, ...change });
  await platform.report(vehicle, { battery: 50 });

  await expect(correct({ qrCode: 'v2' })).rejects.toMatchObject(refusal('codeTaken'));
  await expect(correct({ iotDeviceId: other.iotDeviceId })).rejects.toMatchObject(
    refusal('deviceTaken'),
  );
  await expect(correct({ unitId: null })).rejects.toMatchObject(refusal('unitFollowsZone'));
  const refitted = await correct({ qrCode: 'new1', iotDeviceId: 'spare' });
  await platform.report(refitted, { battery: 70 });
  await platform.report(vehicle, { battery: 20 });

  expect(await api.vehicles.get.query({ id: vehicle.id })).toMatchObject({
    qrCode: 'NEW1',
    batteryPct: 70,
  });
  expect(await api.devices.unregistered.query()).toMatchObject([{ deviceId: vehicle.iotDeviceId }]);
});

test('retiring cancels its work, takes it off the map, and frees its code and device', async ({
  server,
}) => {
  const { api } = await server.signedIn('admin');
  const { omar, vehicles, newBatch } = await crewOf(server, { vehicleCount: 1 });
  const [vehicle] = vehicles;
  const { batch } = await newBatch(vehicles);
  const seen = omar.watch(omar.api.vehicles.inViewport);
  await expect.poll(() => seen.latest).toBeDefined();

  await api.vehicles.retire.mutate(vehicle);
  await expect.poll(() => seen.latest.removedIds).toEqual([vehicle.id]);
  expect(await api.batches.get.query({ id: batch.id })).toMatchObject({
    status: 'completed',
    items: [{ state: 'skipped' }],
  });
  await expect(api.vehicles.retire.mutate(vehicle)).rejects.toMatchObject(refusal('notFound'));
  const successor = await api.vehicles.register.mutate(
    scooter(vehicle.qrCode, vehicle.iotDeviceId),
  );
  expect(successor.id).not.toBe(vehicle.id);
});

test("a model's full range reaches its vehicles live", async ({ server }) => {
  const { api, watch } = await server.signedIn('admin');
  await server.seed.vehicle(undefined, { model: 'Glide 3', batteryPct: 50 });
  const seen = watch(api.vehicles.inViewport);
  await expect.poll(() => seen.latest).toBeDefined();

  await expect(
    api.vehicles.setModelRange.mutate({ name: 'Glide 3', fullRangeKm: 0 }),
  ).rejects.toMatchObject(refusal('invalidFullRange'));
  await api.vehicles.setModelRange.mutate({ name: 'Glide 3', fullRangeKm: 65 });
  await expect.poll(() => seen.latest.vehicles).toMatchObject([{ rangeKm: 32.5 }]);
  expect(await api.vehicles.models.query()).toEqual([{ name: 'Glide 3', fullRangeKm: 65 }]);
});

test('a new range reaches all of a large fleet, also when its server stops', async ({ start }) => {
  const first = await start();
  const fleet = Array.from({ length: 2100 }, (_, n) => scooter(`V${n}`, `iot-${n}`));
  await registerVehicles(first.app.db, fleet.with(7, { ...fleet[7], model: 'Other' }));
  const { api } = await first.signedIn('admin');
  const second = await start({ env: first.env });

  await api.vehicles.setModelRange.mutate({ name: 'Glide 3', fullRangeKm: 65 });
  expect(await api.vehicles.get.query({ id: '2100' })).toMatchObject({ fullRangeKm: 65 });
  await first.stop();
  const unchanged = () => [...second.app.fleet.vehicles()].filter((each) => each.fullRangeKm < 65);
  await expect.poll(() => unchanged().length).toBe(1);
  expect(unchanged()).toMatchObject([{ model: 'Other', version: 1 }]);
});
