import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { desk } from '../support/chromium';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { pinOf, pixelsOf, restingPin } from '../support/map-pixels';
import { offset } from '../support/seeder';

const green = '#15803D';
const red = '#D1281F';
const grey = '#76858A';
const badgeInk = '#082429';

/** At the zoom that the map opens with, at the centre's latitude. */
const metresPerPixel = 0.901;

const fleetMap = (page) => page.getByRole('region', { name: 'Fleet map' });
const summaryOf = (page, code) => page.getByRole('region', { name: `Vehicle ${code}` });
const key = (page, name) => page.getByRole('button', { name, exact: true });

test('Check 2: telemetry that moves a vehicle by 200 m moves its pin', async ({
  server,
  page,
  open,
}) => {
  const { zone, omar } = await crewOf(server, { vehicleCount: 0 });
  const start = offset({ north: 60, east: -100 });
  const v1 = await server.seed.vehicle(zone, { qrCode: 'V1', ...start });
  await open(omar);
  await expect(key(page, 'Nearest')).toBeEnabled();
  const before = await restingPin(fleetMap(page), green);

  await iotPlatform(server).report(v1, offset({ east: 200 }, start));
  const movedM = async () => ((await pinOf(fleetMap(page), green))?.x - before.x) * metresPerPixel;
  await expect.poll(movedM, { timeout: 5000, intervals: [100] }).toBeCloseTo(200, -1);

  await page.mouse.click(before.x + 200 / metresPerPixel, before.y);
  await expect(summaryOf(page, 'V1')).toContainText('42%');
  await page.reload();
  await key(summaryOf(page, 'V1'), 'Details').click();
  await expect(page).toHaveURL(new RegExp(`/vehicles/${v1.id}$`));
});

test('Check 3: Nearest highlights the closest match with its distance, offline too', async ({
  server,
  page,
  open,
}) => {
  const { zone, omar, pia, newTask } = await crewOf(server, { vehicleCount: 0 });
  await server.seed.vehicle(zone, { qrCode: 'V300', ...offset({ east: 300 }) });
  await server.seed.vehicle(zone, { qrCode: 'V1200', ...offset({ north: -1200 }) });
  const flat = await server.seed.vehicle(zone, {
    qrCode: 'V800',
    ...offset({ north: 800 }),
    status: 'needs_charging',
    batteryPct: 3,
  });
  const task = await newTask(flat, { assigneeId: pia.id });
  await server.app.db
    .updateTable('tasks')
    .set({ status: 'accepted' })
    .where('id', '=', task.id)
    .execute();
  await open(omar);

  await key(page, 'Status').click();
  await page.getByRole('checkbox', { name: 'Needs charging' }).click();
  await key(page, 'Done').click();
  await key(page, 'Nearest').click();
  await expect(page.getByRole('img', { name: 'Selected vehicle V800' })).toBeInViewport();
  await expect(summaryOf(page, 'V800')).toContainText('800 m away');
  await expect(summaryOf(page, 'V800')).toContainText('Claimed by Pia');

  await page.context().setOffline(true);
  await key(page, 'Close').click();
  await key(page, 'Clear filters').click();
  await key(page, 'Nearest').click();
  await expect(summaryOf(page, 'V300')).toContainText('300 m away');

  await page.getByRole('searchbox').fill(' v8');
  await page.keyboard.press('Enter');
  const toRoute = page.waitForURL(`**/route?vehicle=${flat.id}`);
  await key(summaryOf(page, 'V800'), 'Navigate').click();
  await toRoute;
});

test.describe('with location denied and no base map', () => {
  test.use({ permissions: [], serverOptions: { env: { MAP_STYLE_URL: '/no-such-style.json' } } });

  test('pins and badges are drawn on the first zone, and Nearest says why it is off', async ({
    server,
    page,
    open,
  }) => {
    const suburb = offset({ north: 30_000 });
    const { unit, zone } = await server.seed.district(suburb);
    await server.seed.vehicle(await server.seed.zone(unit));
    await server.seed.vehicle(zone, { ...suburb, status: 'needs_charging', batteryPct: 4 });
    await server.seed.vehicle(zone, {
      qrCode: 'SILENT',
      ...offset({ east: 1500 }, suburb),
      lastTelemetryAt: '2026-05-04T05:12:00Z',
    });
    await open(await server.signedIn('operator', [unit]));

    await expect(page.getByText('Location is turned off')).toBeVisible();
    await expect(key(page, 'Nearest')).toBeDisabled();
    const silent = await restingPin(fleetMap(page), grey);
    expect((await pinOf(fleetMap(page), red)).x).toBeCloseTo(390 / 2, -1);
    expect(await pinOf(fleetMap(page), green)).toBeUndefined();
    await expect.poll(() => pixelsOf(fleetMap(page), badgeInk)).not.toEqual([]);

    await page.context().grantPermissions(['geolocation']);
    await expect(key(page, 'Nearest')).toBeEnabled();
    await page.getByRole('searchbox').fill('silent');
    await page.keyboard.press('Enter');
    await expect(summaryOf(page, 'SILENT')).toContainText(/Offline since 4 May.* 0?8:12/);
    expect(silent.x).toBeGreaterThan(390 / 2);
  });
});

test('a fix that is long in coming is explained, and never takes the map from the person', async ({
  server,
  page,
  open,
}) => {
  const { omar } = await crewOf(server, { vehicleCount: 1 });
  await page.addInitScript(() => {
    navigator.geolocation.watchPosition = (hear) => (window.hearFix = hear);
  });
  await open(omar);

  const pin = await restingPin(fleetMap(page), green);
  await expect(page.getByText('Your position is not known')).toBeVisible();
  await expect(key(page, 'Nearest')).toBeDisabled();

  await page.mouse.move(pin.x, pin.y - 80);
  await page.mouse.down();
  await page.mouse.move(pin.x - 90, pin.y - 120, { steps: 4 });
  const dragged = await restingPin(fleetMap(page), green);
  const { lat, lon } = offset({ north: 300 });
  await page.evaluate((coords) => window.hearFix({ coords }), { latitude: lat, longitude: lon });
  await expect(key(page, 'Nearest')).toBeEnabled();
  expect(await restingPin(fleetMap(page), green)).toEqual(dragged);
});

test('at a desk, the list follows each filter, and a pile of vehicles opens as a list', async ({
  server,
  page,
  open,
}) => {
  const { unit, zone, lead } = await crewOf(server, { vehicleCount: 0 });
  const pile = { ...offset({ east: 150 }), status: 'needs_charging' };
  await server.seed.vehicle(zone, { qrCode: 'PILE1', ...pile, batteryPct: 2 });
  await server.seed.vehicle(zone, { qrCode: 'PILE2', ...pile, batteryPct: 20 });
  await server.seed.vehicle(zone, { qrCode: 'BIKE1', type: 'bicycle', batteryPct: 19 });
  await server.seed.vehicle(null, { qrCode: 'STRAY1', unitId: unit.id, ...offset({ east: 5000 }) });
  await page.setViewportSize(desk);
  await open(lead);
  const rows = page.getByRole('region', { name: 'Vehicles in view' }).getByRole('button');
  await expect(key(page, 'Nearest')).toBeEnabled();
  await expect(rows).toHaveText([/PILE1/, /BIKE1/, /PILE2/]);

  const cluster = await restingPin(fleetMap(page), red);
  await page.mouse.click(cluster.x, cluster.y);
  await page.getByRole('dialog').getByRole('button', { name: /PILE2/ }).click();
  await key(summaryOf(page, 'PILE2'), 'Close').click();

  await key(page, 'Battery').click();
  await page.getByRole('radio', { name: 'Below 20%' }).click();
  await expect(rows).toHaveText([/PILE1/, /BIKE1/]);
  await key(page, 'Type').click();
  await page.getByRole('radio', { name: 'Bicycle' }).click();
  await expect(rows).toHaveText([/BIKE1/]);

  await key(page, 'Outside zones').click();
  await expect(page.getByText('No vehicle matches these filters')).toBeVisible();
  await key(page, 'Clear filters').click();
  await key(page, 'Outside zones').click();
  await expect(rows).toHaveText([/STRAY1/]);

  await key(page, 'Zone').click();
  await page.getByRole('checkbox', { name: zone.name }).click();
  await key(page, 'Done').click();
  await expect(rows).toHaveText([/PILE1/, /BIKE1/, /PILE2/]);
});
