import { expect } from '@playwright/test';
import { openAs, test } from '../support/browser-test';
import { press } from '../support/keys';

test('a lead sees an operator on the map only while that operator is on duty', async ({
  server,
  page,
  browser,
  open,
}) => {
  const { unit } = await server.seed.district();
  const omar = await server.signedIn('operator', [unit], { displayName: 'Omar Aydin' });
  const leadsPage = await browser.newPage();
  await openAs(leadsPage, server, await server.signedIn('lead', [unit]));
  const marker = leadsPage.getByRole('button', { name: 'Omar Aydin, on duty' });
  const toggle = page.getByRole('switch', { name: 'On duty' });

  await open(omar, '/profile');
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(marker).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline – last updated')).toBeVisible();
  await toggle.press('Space');
  await expect(toggle).not.toBeChecked();
  await expect(page.getByText('Sharing has stopped.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(marker).toBeHidden();
  expect(await omar.api.staff.me.query()).toMatchObject({ onDuty: false, lastLat: null });

  await open(omar, '/tasks');
  await press(page, 'Go on duty');
  await expect(marker).toBeVisible();
  await expect(page.getByText('You are off duty')).toBeHidden();
  await leadsPage.close();
});
