import { expect, type Page } from '@playwright/test';
import { applyWorkRules } from '@fleet/server/features/rules/rules-job';
import { openAs, test as base } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { fill, keysOf, press } from '../support/keys';
import { riderPlatform } from '../support/rider-platform';
import { offset } from '../support/seeder';
import { goOnDuty } from '../support/shift-steps';
import { expectSwap, unloadVan } from '../support/van-steps';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  riders: async ({}, use) => {
    const riders = await riderPlatform();
    await use(riders);
    riders.close();
  },
  serverOptions: ({ riders }, use) => use({ env: riders.env }),
});

const [west, east] = [offset({ east: -1500 }), offset({ east: 1500 })];
const standingAt = ({ lat, lon }) => ({ geolocation: { latitude: lat, longitude: lon } });

async function driveBatch(phone: Page, name: RegExp, codes: string[]) {
  await keysOf(phone)(name).click();
  await press(phone, 'Build route');
  for (const code of codes) {
    await expect(phone.getByRole('region', { name: 'Next stop' })).toContainText(code);
    for (const key of ['Done', 'Mark done']) await press(phone, key);
  }
  await expect(phone.getByText('Route finished')).toBeVisible();
}

test('a night: rules make the work, two crews do it, and the rider platform hears of it all', async ({
  server,
  riders,
  page,
  open,
  browser,
}) => {
  test.slow();
  const { lead, omar, pia, v1, v2, v3, v4, v5 } = await crewOf(server, { vehicleCount: 5 });
  const platform = iotPlatform(server);
  const report = (vehicle, metresEast, battery) =>
    platform.report(vehicle, { ...offset({ east: metresEast }), battery });
  const key = keysOf(page);
  riders.isDown = true;

  await test.step('rules make the work, and close what is no longer needed', async () => {
    await report(v1, -1200, 4);
    await report(v2, -600, 12);
    await report(v5, 0, 18);
    await open(lead, '/rules');
    await key(/^Outside all zones/).click();
    await page.getByRole('switch', { name: 'Make tasks' }).click();
    await press(page, 'Save');
    await key(/^Low battery.*2 vehicles match/).click();
    await page.getByRole('switch', { name: 'Make tasks' }).click();
    await fill(page, 'Battery below (%)', '20');
    await expect(page.getByText('Saving makes 3 new tasks.')).toBeVisible();
    await press(page, 'Save');
    await expect(page.getByRole('switch')).toBeHidden();

    await report(v3, 2200, 60);
    await report(v4, 2600, 60);
    await report(v5, 0, 90);
    await applyWorkRules.run(server.app);
    await expect(key(/^Charge V5.*The battery is no longer low/)).toBeVisible();
  });

  await test.step('the lead plans it for two crews, in three taps from the map', async () => {
    await goOnDuty(omar, west);
    await goOnDuty(pia, east);
    await open(lead);
    await press(page, 'Plan shift');
    await press(page, 'Plan routes');
    await expect(key(/^Omar 2 stops · 900.m · 3.min/)).toBeVisible();
    await expect(key(/^Pia 2 stops · 1\.1.km · 4.min/)).toBeVisible();
    await press(page, 'Publish');
    await expect(page.getByText('4 tasks handed out')).toBeVisible();
  });

  await test.step('one swap is verified, and one is not', async () => {
    const phone = await browser.newPage(standingAt(west));
    await openAs(phone, server, omar, '/inbox');
    await driveBatch(phone, /^Charging batch.*Assigned by Leyla/, ['V1', 'V2']);
    await expect.poll(() => lead.api.batches.active.query()).toHaveLength(1);
    await phone.close();

    await report(v1, -1200, 100);
    server.clock.advance({ minutes: 11 });
    await report(v2, -600, 12);
    await open(lead, '/follow-up?view=swaps');
    await expectSwap(page, 'V1', 'Verified');
    await expectSwap(page, 'V2', 'Unverified');
  });

  await test.step('a van is loaded and unloaded', async () => {
    const holders = () =>
      Promise.all(
        [v3, v4].map(async ({ id }) => (await lead.api.vehicles.get.query({ id })).holderId),
      );
    const phone = await browser.newPage(standingAt(east));
    await openAs(phone, server, pia, '/inbox');
    await driveBatch(phone, /^Collection batch.*Assigned by Leyla/, ['V3', 'V4']);
    await expect.poll(holders).toEqual([pia.id, pia.id]);

    await press(phone, '2 vehicles on board');
    await unloadVan(phone, ['V3'], 'Street');
    await unloadVan(phone, ['V4'], 'Depot');
    await expect.poll(holders).toEqual([null, null]);
    await phone.close();
  });

  await test.step('the rider platform comes back, and verifies every change', async () => {
    expect(riders.turnedAway).not.toEqual([]);
    riders.isDown = false;
    const heard = () => {
      server.clock.advance({ minutes: 5 });
      const events = riders.received.map(
        ({ qrCode, sequence, status, rentable }) => `${qrCode} ${sequence} ${status} ${rentable}`,
      );
      return [...new Set(events)].sort();
    };
    await expect
      .poll(heard)
      .toEqual([
        'V1 1 needs_charging false',
        'V1 2 available true',
        'V2 1 low_battery true',
        'V3 1 collected false',
        'V3 2 available true',
        'V4 1 collected false',
      ]);
  });
});
