import { expect } from '@playwright/test';
import { applyWorkRules } from '@fleet/server/features/rules/rules-job';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { fill, keysOf, press } from '../support/keys';
import { offset } from '../support/seeder';
import { goOnDuty } from '../support/shift-steps';

test('through an outage, a lead with too little room moves a stop and publishes', async ({
  server,
  page,
  open,
}) => {
  const { zone, lead, omar, pia, v1, newTask } = await crewOf(server, { vehicleCount: 1 });
  const places = { WEST: [-900, 2], EAST: [900, 3], FULLEST: [0, 14] };
  for (const [qrCode, [east, batteryPct]] of Object.entries(places)) {
    await newTask(await server.seed.vehicle(zone, { qrCode, batteryPct, ...offset({ east }) }));
  }
  const key = keysOf(page);
  await open(lead, '/shift');
  await expect(page.getByText('Nobody is on duty.')).toBeVisible();

  const banner = page.getByText('No vehicle has reported since');
  server.clock.advance({ minutes: 10 });
  await applyWorkRules.run(server.app);
  await expect(banner).toBeVisible();

  await goOnDuty(omar, offset({ east: -1500 }));
  await goOnDuty(pia, offset({ east: 1500 }));
  await fill(page, 'Most stops for Omar', '');
  await expect(page.getByText('Enter a whole number, 1 or more.')).toBeVisible();
  for (const name of ['Omar', 'Pia']) await fill(page, `Most stops for ${name}`, '1');
  await press(page, 'Plan routes');
  await expect(page.getByText('1 stop is left for later')).toBeVisible();
  await expect(key(/^FULLEST/)).toBeVisible();

  await key(/^Omar 1 stop.*estimated/).click();
  await key(/WEST/).click();
  await page.getByRole('radio', { name: 'Pia' }).click();
  await expect(key(/^Pia 2 stops.*1 over capacity/)).toBeVisible();
  await page.reload();
  await press(page, 'Publish');
  await expect(page.getByText('2 tasks handed out')).toBeVisible();
  await expect(page).toHaveURL(/\/batches$/);
  await open(lead, '/shift');
  await expect(key('Plan routes')).toBeVisible();
  expect(await lead.api.batches.active.query()).toMatchObject([
    { assigneeId: pia.id, items: [{ qrCode: 'EAST' }, { qrCode: 'WEST' }] },
  ]);

  await iotPlatform(server).report(v1);
  await applyWorkRules.run(server.app);
  await expect(banner).toBeHidden();
});
