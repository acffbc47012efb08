import { expect } from '@playwright/test';
import { appUrl, test } from '../support/browser-test';

test('the tabs and the sidebar reach the sections, from a link or a wrong address too', async ({
  server,
  page,
  open,
}) => {
  const { unit } = await server.seed.district();
  const at = (path) => expect(page).toHaveURL(appUrl(server) + path);

  await open(await server.signedIn('lead', [unit]), '/no/such/page');
  await page.getByRole('button', { name: 'Open the map' }).click();
  await expect(page.getByRole('tab')).toHaveText(['Map', 'Tasks', 'Scan', 'Route', 'More']);

  await page.goto(`${appUrl(server)}/stats`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('More');

  await page.setViewportSize({ width: 1440, height: 900 });
  await expect(page.getByRole('tab')).toHaveCount(0);
  for (const [name, path] of [
    ['Stats', '/stats'],
    ['Vehicles', '/vehicles'],
    ['Map', '/'],
    ['Profile', '/profile'],
  ]) {
    const link = page.getByRole('navigation').getByRole('link', { name, exact: true });
    await link.click();
    await at(path);
    await expect(link).toHaveAttribute('aria-current', 'page');
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await at('/');
});
