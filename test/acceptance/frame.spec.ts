import { expect } from '@playwright/test';
import { appUrl, test } from '../support/browser-test';

/** `page.goBack` would wait for a navigation that the app may hold back. */
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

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

  await test.step('no part stays light when night falls', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    const fills = () =>
      page
        .locator('div')
        .evaluateAll((all) => all.map((div) => getComputedStyle(div).backgroundColor));
    await expect.poll(fills).not.toContain('rgb(255, 255, 255)');
    expect(await fills()).not.toContain('rgb(233, 239, 238)');
  });

  await page.getByRole('button', { name: 'Back' }).click();
  await at('/');
});

test('typed text is not lost without a question, in a sheet or on a screen', async ({
  server,
  page,
  open,
}) => {
  const { unit, zone } = await server.seed.district();
  const vehicle = await server.seed.vehicle(zone);
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.setViewportSize({ width: 320, height: 568 });
  await open(await server.signedIn('operator', [unit]), `/vehicles/${vehicle.id}`);

  await press('Change status');
  await page.getByRole('textbox').pressSequentially('Bent stand');
  await page.keyboard.press('Escape');
  await press('Keep editing');
  await expect(page.getByRole('textbox')).toHaveValue('Bent stand');
  await expect(page.getByRole('button', { name: 'Save status' })).toBeInViewport({ ratio: 1 });
  await test.step('scrolling to a field leaves the sheet on the bottom edge', async () => {
    const save = page.getByRole('button', { name: 'Save status' });
    await save.evaluate((key) => key.scrollIntoView({ block: 'start' }));
    const { y, height } = await save.boundingBox();
    expect(568 - y - height).toBeLessThan(24);
  });
  await press('Close');
  await press('Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await press('Report issue');
  await page.getByRole('textbox').fill('Loose lever');
  await pressBrowserBack(page);
  await press('Keep editing');
  await expect(page).toHaveURL(/report$/);
  await pressBrowserBack(page);
  await press('Discard');

  await press('Report issue');
  await page.getByRole('textbox').fill('Loose lever');
  await page.setViewportSize({ width: 1440, height: 900 });
  await expect(page.getByRole('textbox')).toHaveValue('Loose lever');
  await page.getByRole('link', { name: 'Stats' }).click();
  await press('Discard');
  await expect(page).toHaveTitle('Stats · Fleet Ops');
});
