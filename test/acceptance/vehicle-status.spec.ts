import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { changeStatus } from '../support/kerb-steps';
import { offset } from '../support/seeder';

test('Check 7: out of service is blocked without a note', async ({ server, page, open }) => {
  const { omar, zone, v1 } = await crewOf(server);
  const { id } = v1;
  const history = async () => (await omar.api.vehicles.statusChanges.query({ id })).items;
  await open(omar, `/vehicles/${id}`);
  for (const fact of ['Scooter · Glide 3', '60%', zone.name]) {
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  }

  await changeStatus(page, 'Out of service');
  await expect(page.getByText('Note required')).toBeVisible();
  expect(await history()).toEqual([]);

  await page.getByRole('textbox', { name: 'Note' }).fill('Found in the river');
  await page.getByRole('button', { name: 'Save status' }).click();
  await expect(page.getByRole('heading', { name: 'Out of service' })).toBeVisible();
  await expect.poll(history).toMatchObject([{ to: 'out_of_service', note: 'Found in the river' }]);

  await page.getByRole('radio', { name: 'Timeline' }).click();
  await expect(page).toHaveURL(/tab=timeline/);
  await page.reload();
  await expect(page.getByText('Omar · was Available')).toBeVisible();
  await expect(page.getByText('Found in the river')).toBeVisible();
});

test('A vehicle that has never reported says unknown, not 0', async ({ server, page, open }) => {
  const { omar, unit } = await crewOf(server);
  const silent = { lat: null, lon: null, batteryPct: null, locked: null, lastTelemetryAt: null };
  const { id } = await server.seed.vehicle(undefined, { ...silent, unitId: unit.id });
  await open(omar, `/vehicles/${id}`);

  for (const fact of ['Battery', 'Estimated range', 'Zone']) {
    await expect(page.getByRole('listitem').filter({ hasText: fact })).toHaveText(`${fact}Unknown`);
  }
  await expect(page.getByText('Never reported')).toBeVisible();

  await server.seed.changeVehicle({ id }, { unitId: null });
  await expect(page.getByText('This does not exist, or is outside your zones.')).toBeVisible();
});

test('A note outlasts a ride out of the zones', async ({ server, page, open }) => {
  const { omar, v1 } = await crewOf(server);
  const elsewhere = offset({ east: 9000 });
  await server.seed.district(elsewhere);
  await open(omar, `/vehicles/${v1.id}`);
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('radio', { name: 'Out of service' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Loose stem');

  await iotPlatform(server).report(v1, elsewhere);
  await expect(page.getByText('This does not exist, or is outside your zones.')).toBeAttached();
  await page.getByRole('button', { name: 'Save status' }).click();
  await expect
    .poll(() => server.app.db.selectFrom('statusChanges').select('note').execute())
    .toContainEqual({ note: 'Loose stem' });
});
