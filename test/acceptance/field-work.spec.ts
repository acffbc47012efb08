import { expect } from '@playwright/test';
import { appUrl, openAs, test as base } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { press } from '../support/keys';
import { riderPlatform } from '../support/rider-platform';
import { offset } from '../support/seeder';
import { unloadVan } from '../support/van-steps';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  riders: async ({}, use) => {
    const riders = await riderPlatform();
    await use(riders);
    riders.close();
  },
  serverOptions: ({ riders }, use) => use({ env: riders.env }),
});

test('a lead follows a missing vehicle and a van’s load to the end of a duty', async ({
  server,
  riders,
  page,
  browser,
  open,
}) => {
  const { lead, omar, pia, vehicles, v1, v4, newBatch } = await crewOf(server, { vehicleCount: 4 });
  const { batch } = await newBatch(vehicles, { type: 'collection', assigneeId: omar.id });
  await omar.api.duty.set.mutate({ onDuty: true });
  const desk = await browser.newPage({ viewport: { width: 1440, height: 900 } });
  const vanOf = (name: string) => desk.getByRole('row').filter({ hasText: name });

  await test.step('two failed searches mark it missing, until it reports from elsewhere', async () => {
    await open(omar, `/batches/${batch.id}`);
    for (const key of ['Skip V4', 'Not found', 'Skip vehicle']) await press(page, key);
    await openAs(desk, server, lead, `/vehicles/${v4.id}`);
    await expect(desk.getByText('Omar looked')).toBeVisible();
    for (const key of ['I cannot find it', 'Log the search']) await press(desk, key);
    await expect(desk.getByText('Missing', { exact: true })).toBeVisible();
    await expect(desk.getByText('Blocked for riders')).toBeVisible();

    await iotPlatform(server).report(v4, offset({ north: 400 }));
    await expect(desk.getByText('Missing vehicle V4 has turned up')).toBeVisible();
    await expect(desk.getByText('Missing', { exact: true })).toBeHidden();
  });

  await test.step('a block is confirmed only once the rider platform has it', async () => {
    riders.isDown = true;
    for (const code of ['V1', 'V2', 'V3']) await press(page, `Done: ${code}`);
    await desk.goto(`${appUrl(server)}/vehicles/${v1.id}`);
    await expect(desk.getByText('Riders may still rent it')).toBeVisible();
    riders.isDown = false;
    server.clock.advance({ minutes: 1 });
    await expect(desk.getByText('Blocked for riders')).toBeVisible();
  });

  await test.step('the load is scanned out with no signal', async () => {
    await desk.goto(`${appUrl(server)}/follow-up?view=out`);
    await expect(vanOf('Omar')).toContainText('V1V2V3');
    await page.goto(`${appUrl(server)}/van`);
    await expect(page.getByText('3 vehicles on board')).toBeVisible();
    await page.context().setOffline(true);
    await unloadVan(page, ['V1'], 'Depot');
    await unloadVan(page, ['V2'], 'Street');
    await expect(page.getByText('1 vehicle on board')).toBeVisible();
    await page.context().setOffline(false);
    await expect(vanOf('Omar')).not.toContainText(/V1|V2/);
  });

  await test.step('going off duty asks what becomes of the rest', async () => {
    await page.goto(`${appUrl(server)}/profile`);
    const duty = page.getByRole('switch', { name: 'On duty' });
    await expect(duty).toBeChecked();
    await duty.click();
    await press(page, 'Hand over');
    await page.getByRole('radio', { name: pia.displayName }).click();
    await press(page, 'Hand over');
    await expect(duty).not.toBeChecked();
    await expect(vanOf('Pia')).toContainText('V3');
    await expect(vanOf('Omar')).toBeHidden();
  });
});
