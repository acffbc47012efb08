import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { iotPlatform } from '../support/iot-platform';
import { fill, press } from '../support/keys';
import { pixelsOf } from '../support/map-pixels';

test("a lead moves, adds and removes a zone's corners, with undo", async ({
  server,
  page,
  open,
}) => {
  const { unit, zone } = await server.seed.district();
  const lead = await server.signedIn('lead', [unit]);
  await open(lead, '/zones');
  await page.getByRole('button', { name: zone.name }).click();

  const map = page.getByRole('region', { name: 'Zone shape' });
  let outline = [];
  await expect
    .poll(async () => (outline = await pixelsOf(map, '#08636F')).length)
    .toBeGreaterThan(2000);
  const span = (axis) =>
    [Math.min, Math.max].map((end) => end(...outline.map((pixel) => pixel[axis])));
  const [left, right] = span('x');
  const [top, bottom] = span('y');
  async function pick(x, y) {
    await page.mouse.click(x, y);
    await expect(page.getByText('Tap where this corner should go')).toBeVisible();
  }

  await pick(left, top);
  await page.mouse.click(left + 100, bottom + 80);
  await expect(page.getByText('The outline crosses itself')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Name and save' })).toBeDisabled();
  await press(page, 'Undo');

  await pick((left + right) / 2, top);
  await page.mouse.click((left + right) / 2, top - 80);
  await expect(page.getByText('5 corners')).toBeVisible();
  await pick(right, top);
  await press(page, 'Remove corner');
  await press(page, 'Name and save');
  await press(page, 'Save zone');
  await expect(page).toHaveURL(/\/zones$/);

  const [southWest, southEast, , northWest] = zone.geometry.coordinates[0];
  const [ring] = (await lead.api.zones.list.query())[0].geometry.coordinates;
  expect(ring).toEqual([southWest, southEast, expect.anything(), northWest, southWest]);
  expect(ring[2][1]).toBeGreaterThan(northWest[1]);
});

test('an admin registers an unknown device, replaces its sticker and retires it, on the record', async ({
  server,
  page,
  open,
}) => {
  await iotPlatform(server).report({ iotDeviceId: 'iot-7731' });
  await server.seed.vehicle(undefined, { qrCode: 'TAKEN' });
  await open(await server.signedIn('admin'), '/admin/vehicles?tab=devices');

  await page.getByRole('button', { name: 'iot-7731' }).click();
  await fill(page, 'Code', 'taken');
  await press(page, 'Glide 3');
  await press(page, 'Register vehicle');
  await expect(page.getByText('Another vehicle already has the code TAKEN.')).toBeVisible();
  await fill(page, 'Code', 'K7Q2');
  await press(page, 'Register vehicle');
  await expect(page.getByText('K7Q2 registered')).toBeVisible();
  await press(page, 'Back');

  await page.getByRole('radio', { name: 'Vehicles' }).click();
  await page.getByRole('button', { name: 'K7Q2' }).click();
  await fill(page, 'Code', 'M3X9');
  await press(page, 'Save');
  await page.getByRole('button', { name: 'M3X9' }).click();
  await press(page, 'Retire vehicle');
  await page.getByRole('dialog').getByRole('button', { name: 'Retire vehicle' }).click();
  await expect(page.getByText('M3X9 retired')).toBeVisible();

  await page.goto(new URL('/admin/audit', page.url()).href);
  await expect(page.getByText('Vehicle M3X9 removed')).toBeVisible();
  await expect(page.getByText('Code: K7Q2 → M3X9')).toBeVisible();
});

test("an admin changes someone's units without undoing a newer edit, then deactivates them", async ({
  server,
  page,
  open,
}) => {
  const north = await server.seed.unit({ name: 'North' });
  const south = await server.seed.unit({ name: 'South' });
  const omar = await server.seed.staff('operator', [north, south], { displayName: 'Omar' });
  const admin = await server.signedIn('admin');
  const row = page.getByRole('button', { name: 'Omar' });
  await open(admin, '/admin/staff');

  await row.click();
  await admin.api.staff.update.mutate({ id: omar.id, role: 'lead' });
  await page.getByRole('checkbox', { name: 'South' }).click();
  await press(page, 'Save');
  await expect(row).toHaveText(/Team lead · North(?!,)/);

  await row.click();
  await press(page, 'Deactivate');
  await expect(page.getByText('Deactivate Omar?')).toBeVisible();
  await press(page, 'Deactivate');
  await expect(row).toContainText('Deactivated');
});
