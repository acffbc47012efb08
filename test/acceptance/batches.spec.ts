import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { keysOf } from '../support/keys';

test('Check 8: Batch conflict and completion', async ({ server, page, open }) => {
  const { lead, vehicles, newBatch } = await crewOf(server, { vehicleCount: 2 });
  await newBatch([vehicles[0]], { type: 'maintenance' });
  const key = keysOf(page);

  await open(lead, '/batches');
  await key('New batch').click();
  await expect(page.getByRole('radio', { name: 'Charging' })).toBeChecked();
  await key('Show all vehicles').click();
  await page.getByRole('checkbox', { name: 'V1' }).click();
  await page.getByRole('checkbox', { name: 'V2' }).click();
  await key('Continue with 2 vehicles').click();
  await key('Create batch').click();

  await expect(page.getByText('V1 is already in an active batch.')).toBeVisible();
  await expect(key(/^Done: /)).toHaveCount(1);
  await key('Done: V2').click();
  await expect(page.getByText('Batch completed')).toBeVisible();
  await expect
    .poll(async () => (await lead.api.batches.list.query()).items)
    .toMatchObject([
      { type: 'charging', status: 'completed', progress: { done: 1 } },
      { type: 'maintenance', status: 'active' },
    ]);
});

test('a scan list becomes a draft, which is edited, started and cancelled', async ({
  server,
  page,
  open,
}) => {
  const { lead, omar, vehicles } = await crewOf(server);
  const key = keysOf(page);
  const omarsTasks = omar.watch(omar.api.tasks.mine);

  await open(lead, `/batches/new?vehicles=${vehicles[0].id},${vehicles[1].id}`);
  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await key('Continue with 2 vehicles').click();
  await key('Save as draft').click();

  await key('Remove V1').click();
  await expect(key('Remove V1')).toBeHidden();
  await key('Add vehicles').click();
  await key('Show all vehicles').click();
  await page.getByRole('checkbox', { name: 'V3' }).click();
  await key('Add 1 vehicle').click();
  await key('Assign').click();
  await page.getByRole('radio', { name: 'Omar' }).click();
  await expect(key('Reassign')).toBeVisible();
  await key('Start batch').click();
  await expect
    .poll(() => omarsTasks.latest)
    .toMatchObject([
      { qrCode: 'V2', type: 'repair' },
      { qrCode: 'V3', type: 'repair' },
    ]);

  await key('Cancel batch').click();
  await key('Cancel batch').last().click();
  await expect.poll(() => omarsTasks.latest).toEqual([]);
});
