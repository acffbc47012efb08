import { auditSubjects } from '@fleet/domain/audit';
import { rm } from 'node:fs/promises';
import { distanceM } from '@fleet/domain/geo';
import { isOffline, vehicleStatuses } from '@fleet/domain/vehicle';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { centre } from '../support/seeder';
import { allVehicles, cleanUpRuns, privateSettings, startDev } from './dev-process';

afterAll(cleanUpRuns);

let env, dev, admin, vehicles;

beforeAll(async () => {
  env = await privateSettings();
  dev = await startDev([], env);
  admin = await dev.signIn('ayse@fleet.example');
  vehicles = await allVehicles(admin);
}, 240_000);

const withStatus = (wanted) => vehicles.filter(({ status }) => status === wanted);
const reread = ({ id }) => admin.api.vehicles.get.query({ id });

/** Held vehicles, which no rider takes away in the middle of a test. */
async function standingAndAnswering() {
  const { mutedIds, deafIds } = await dev.panelState();
  const quiet = new Set([...mutedIds, ...deafIds]);
  return withStatus('to_collect').filter(({ iotDeviceId }) => !quiet.has(iotDeviceId));
}

async function firstPhoto() {
  const { items } = await admin.api.reports.list.query();
  const headers = { authorization: `Bearer ${admin.token}` };
  return fetch(`${dev.url}/photos/${items[0].photoIds[0]}`, { headers });
}

test('2,000 vehicles stand in 8 zones, with every status, some strays and some gone silent', () => {
  expect(vehicles).toHaveLength(2000);
  expect(new Set(vehicles.map(({ status }) => status))).toEqual(new Set(vehicleStatuses));
  expect(new Set(vehicles.map(({ zoneId }) => zoneId).filter(Boolean)).size).toBe(8);
  for (const isOdd of [({ zoneId }) => !zoneId, (vehicle) => isOffline(vehicle, Date.now())]) {
    expect(vehicles.filter(isOdd).length).toBeGreaterThan(0);
    expect(vehicles.filter(isOdd).length).toBeLessThan(100);
  }
});

test('rides move, and vehicles have a day of history', async () => {
  const ridden = withStatus('in_use').slice(0, 5);
  const moved = async (vehicle) => distanceM(vehicle, await reread(vehicle));
  await expect
    .poll(async () => Math.max(...(await Promise.all(ridden.map(moved)))))
    .toBeGreaterThan(3);

  const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
  const yesterday = { id: ridden[0].id, from: hoursAgo(24), to: hoursAgo(21) };
  expect((await admin.api.vehicles.history.query(yesterday)).points.length).toBeGreaterThan(1);
});

test('an operator finds work under way, and reports with photos and addresses', async () => {
  const { api } = await dev.signIn('omar@fleet.example');
  const batches = await api.batches.list.query({ statuses: ['active'] });
  const reports = await api.reports.list.query();

  expect(batches.items.map(({ type }) => type).sort()).toEqual(['charging', 'collection']);
  expect(reports.items.some(({ address }) => /\w \d+/.test(address))).toBe(true);
  expect((await firstPhoto()).headers.get('content-type')).toBe('image/jpeg');
});

test('a lead finds swaps of both kinds, loaded vans and a missing vehicle', async () => {
  const { api } = await dev.signIn('lena@fleet.example');
  const swapStates = async () => (await api.tasks.swaps.query()).map(({ state }) => state);
  await expect.poll(swapStates, { timeout: 20_000 }).toContain('verified');
  expect(await swapStates()).toContain('unverified');
  expect((await api.searches.list.query())[0]).toMatchObject({ missing: true });

  const [{ vehicles }] = await api.vehicles.stillOut.query();
  await expect
    .poll(() => api.vehicles.riderPlatform.query({ id: vehicles[0].id }), { timeout: 20_000 })
    .toMatchObject({ confirmed: { status: 'collected' } });
});

test('a lead finds rules on, and can plan their work for three crews', async () => {
  const { api } = await dev.signIn('lena@fleet.example');
  const [{ id: unitId }] = await api.units.list.query();
  expect(await api.rules.list.query({ unitId })).toMatchObject(Array(5).fill({ enabled: true }));

  const crews = (await api.staff.list.query())
    .filter(({ lastLat }) => lastLat !== null)
    .map(({ id }) => ({ staffId: id, capacity: 10 }));
  const { routes } = await api.shift.plan.mutate({ types: ['charge'], crews });
  expect(routes.map(({ stops }) => stops.length)).toEqual([10, 10, 10]);
});

test('an admin finds every kind of change in the audit log', async () => {
  const { items } = await admin.api.audit.list.query();
  expect(new Set(items.map(({ subject }) => subject))).toEqual(new Set(auditSubjects));
});

test('both base maps are valid, and come wholly from the dev server', async () => {
  const { mapStyleUrls } = await admin.api.settings.get.query();
  for (const path of Object.values(mapStyleUrls)) {
    const style = await (await fetch(dev.url + path)).json();
    expect(validateStyleMin(style)).toEqual([]);
    for (const [url] of JSON.stringify(style).matchAll(/https?:[^"]+/g)) {
      expect(url.startsWith(dev.url)).toBe(true);
      const response = await fetch(url.replace('{z}/{x}/{y}', '14/9510/6142'));
      expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(10_000);
    }
  }
});

test('a device obeys a command, unless it is muted', async () => {
  const [obedient, muted] = await standingAndAnswering();
  await dev.post('/dev/panel/setMuted', { deviceId: muted.iotDeviceId, muted: true });
  const { id } = await admin.api.commands.send.mutate({
    kind: 'unlock',
    vehicleIds: [obedient.id, muted.id],
  });

  await expect.poll(() => reread(obedient)).toMatchObject({ locked: false, status: 'to_collect' });
  const { results } = await admin.api.commands.get.query({ id });
  expect(results.map(({ state }) => state)).toEqual(['confirmed', 'sent']);
  expect(await reread(muted)).toMatchObject({ locked: true });
});

test('the panel moves a vehicle by about 200 m', async () => {
  const [vehicle] = await standingAndAnswering();
  await dev.post('/dev/panel/move', { deviceId: vehicle.iotDeviceId });
  await expect.poll(async () => distanceM(vehicle, await reread(vehicle))).toBeCloseTo(200, -2);
});

test('the panel makes routing fail, and work again', async () => {
  const stops = withStatus('needs_charging')
    .slice(0, 5)
    .map(({ id }) => ({ vehicleId: id }));
  const plan = () => admin.api.routes.plan.mutate({ origin: centre, stops });

  await dev.post('/dev/panel/setFault', { fault: 'routing', on: true });
  await expect(plan()).rejects.toThrow();
  await dev.post('/dev/panel/setFault', { fault: 'routing', on: false });
  expect((await plan()).stops).toHaveLength(5);
});

test('after Ctrl-C, a second run carries on with the same town, even without its files', async () => {
  const [broken] = withStatus('out_of_service');
  const reports = await admin.api.reports.list.query();
  expect(await dev.stop('SIGINT')).toMatchObject({ exitCode: 0 });
  await rm(env.DATA_DIR, { recursive: true });

  dev = await startDev([], env);
  admin = await dev.signIn('ayse@fleet.example');
  vehicles = await allVehicles(admin);

  expect(vehicles).toHaveLength(2000);
  expect(withStatus('in_use').length).toBeGreaterThan(20);
  expect(await reread(broken)).toMatchObject({ lat: broken.lat, lon: broken.lon });
  expect(await admin.api.reports.list.query()).toMatchObject({
    items: { length: reports.items.length },
  });
  expect((await firstPhoto()).status).toBe(200);
}, 120_000);
