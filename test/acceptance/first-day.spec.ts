import { expect } from '@playwright/test';
import { iotPlatform } from '../support/iot-platform';
import { chooseFile, fill, press } from '../support/keys';
import { pinOf, restingPin } from '../support/map-pixels';
import { addAuthenticator, enrol, firstAdmin, fleetMap, test } from '../support/production-test';
import { offset } from '../support/seeder';

const availableGreen = '#15803D';

test('the first day: from an empty database to an operator who sees a pin move', async ({
  page,
  browser,
  production,
}) => {
  const omar = 'omar@fleet.example';
  const scooter = { iotDeviceId: 'iot-7731' };
  await addAuthenticator(page);
  await page.goto(`${production.appUrl}/enrol?email=${firstAdmin}`);
  await enrol(page, production, firstAdmin);
  await page.getByRole('button', { name: 'Set up your city' }).click();

  await test.step('a unit', async () => {
    await press(page, 'Make a unit');
    await press(page, 'New unit');
    await fill(page, 'Name', 'Istanbul');
    await press(page, 'Create unit');
    await expect(page.getByText('0 zones · 0 people · Europe/Istanbul')).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('a zone, drawn around where the admin stands', async () => {
    await press(page, 'Draw a zone');
    const map = page.getByRole('region', { name: 'Zone shape' });
    for (const [n, corner] of ['60 180', '320 180', '320 500', '60 500'].entries()) {
      const [x, y] = corner.split(' ').map(Number);
      await map.click({ position: { x, y } });
      await expect(page.getByText(`${n + 1} corner`)).toBeVisible();
    }
    await press(page, 'Name and save');
    await fill(page, 'Name', 'Old town');
    await press(page, 'Save zone');
  });

  await test.step('vehicles, from a spreadsheet', async () => {
    const sheet = [
      '\uFEFFOur fleet;;;',
      'QR code;IoT device id;Type;Model',
      `k7q2;${scooter.iotDeviceId};Scooter;Glide 3`,
      'B204;027000000123;Bicycle;City 1',
      'B205;3,59001E+14;Bicycle;City 1',
    ];
    await press(page, 'Import vehicles');
    await chooseFile(page, 'fleet.csv', sheet.join('\r\n'));
    await expect(page.getByText('Row 5 · B205')).toBeVisible();
    await press(page, 'Import 2 vehicles');
    await press(page, 'Done');
  });

  await test.step('an operator', async () => {
    await press(page, 'Invite your team');
    await press(page, 'Invite someone');
    await fill(page, 'Name', 'Omar');
    await fill(page, 'Work e-mail', omar);
    await page.getByRole('checkbox', { name: 'Istanbul' }).click();
    await press(page, 'Send invitation');
    await expect(page.getByText('Invitation sent')).toBeVisible();
    await press(page, 'Back');
    await expect(page.getByText('4 of 5 steps done')).toBeVisible();
  });

  const phone = await browser.newPage();
  await addAuthenticator(phone);
  await phone.goto(/http\S+/.exec(production.mailbox.lastTo(omar).text)[0]);
  await enrol(phone, production, omar);

  const platform = iotPlatform(production);
  await platform.report(scooter, offset({ east: 100 }));
  const before = await restingPin(fleetMap(phone), availableGreen);
  await platform.report(scooter, offset({ east: -100 }));
  await expect
    .poll(async () => (await pinOf(fleetMap(phone), availableGreen))?.x)
    .toBeLessThan(before.x - 10);
  await expect(page.getByText('Your city is ready')).toBeVisible();
  await phone.close();
});
