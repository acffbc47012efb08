import { expect, type Page } from '@playwright/test';
import { openAs, test } from '../support/browser-test';
import { desk } from '../support/chromium';
import { crewOf } from '../support/crew';
import { keysOf } from '../support/keys';
import { offset } from '../support/seeder';

async function lassoWesternHalf(page: Page) {
  await keysOf(page)('Draw lasso').click();
  const { x, y, width, height } = await page
    .getByRole('img', { name: 'Drawing area' })
    .boundingBox();
  const moveTo = (across, down) =>
    page.mouse.move(x + across * width, y + down * height, { steps: 3 });
  await moveTo(0.5, 0.02);
  await page.mouse.down();
  await moveTo(0.01, 0.02);
  await moveTo(0.01, 0.98);
  await moveTo(0.5, 0.98);
  await page.mouse.up();
}

test('a lead lassos a batch, and an operator is notified and drives it', async ({
  server,
  page,
  open,
  browser,
}) => {
  const { zone, lead, omar } = await crewOf(server, { vehicleCount: 0 });
  const place = (qrCode, east, status = 'needs_charging') =>
    server.seed.vehicle(zone, { qrCode, status, ...offset({ east }) });
  await place('FAR', -900);
  await place('NEAR', -300);
  await place('MID', -600);
  await place('CHARGED', -500, 'available');
  await place('EAST', 900);

  const phone = await (await browser.newContext()).newPage();
  const [onDesk, onPhone] = [keysOf(page), keysOf(phone)];
  await openAs(phone, server, omar, '/inbox');
  await onPhone('Open tasks').click();

  await page.setViewportSize(desk);
  await open(lead, '/batches/new');
  await page.getByRole('radio', { name: 'Lasso' }).click();
  await lassoWesternHalf(page);
  await onDesk('Continue with 3 vehicles').click();
  await onDesk(/^Assignee/).click();
  await page.getByRole('radio', { name: 'Omar' }).click();
  await onDesk('Create batch').click();

  await expect(
    phone.getByRole('listitem').getByText('Charging batch: 3 vehicles for you'),
  ).toBeVisible();
  const more = phone.getByRole('tab', { name: 'More' });
  await expect(more).toContainText('1');
  await more.click();
  await onPhone(/^Inbox/).click();
  await onPhone(/^Charging batch.*Assigned by Leyla/).click();
  await onPhone('Build route').click();

  const nextStop = phone.getByRole('region', { name: 'Next stop' });
  for (const [index, code] of ['NEAR', 'MID', 'FAR'].entries()) {
    await expect(nextStop).toContainText(code);
    await onPhone('Done').click();
    await onPhone('Mark done').click();
    await expect(page.getByText(`${index + 1} of 3`)).toBeVisible();
  }
  await expect(phone.getByText('Route finished')).toBeVisible();
  await expect(page.getByText('Batch completed')).toBeVisible();
  expect((await omar.api.notifications.list.query()).unreadCount).toBe(0);
  await phone.context().close();
});
