import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { appUrl, test } from '../support/browser-test';
import { desk, phone } from '../support/chromium';
import { crewOf } from '../support/crew';
import { fileReport } from '../support/photos';
import { centre } from '../support/seeder';
import { goOnDuty } from '../support/shift-steps';

const routes = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replaceAll(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

/** For each route, words that it shows once it has loaded, and its address if that differs. */
type Screens = Record<string, [words: string, address?: string]>;

const signedOutScreens: Screens = {
  '/sign-in': ['Sign in with passkey'],
  '/enrol': ['Set up a passkey'],
};

const signedInScreens = ({ vehicle, batch, report, zone }): Screens => ({
  '/': ['Details', `/?vehicle=${vehicle.id}`],
  '/tasks': ['V2'],
  '/scan': ['Scan one after another', '/scan?mode=bulk'],
  '/route': ['Next stop', `/route?batch=${batch.id}`],
  '/more': ['Ada'],
  '/shift': ['Omar'],
  '/van': ['V4'],
  '/van/scan': ['Type a code'],
  '/tasks/new': ['V1', `/tasks/new?vehicle=${vehicle.id}`],
  '/batches': ['Charging'],
  '/batches/new': ['Choose vehicles'],
  '/batches/[id]': ['V2', `/batches/${batch.id}`],
  '/batches/[id]/add': ['Add vehicles', `/batches/${batch.id}/add`],
  '/follow-up': ['V4', '/follow-up?view=out'],
  '/reports': ['Brake'],
  '/reports/[id]': ['Brake', `/reports/${report.id}`],
  '/vehicles': ['V3'],
  '/vehicles/[id]': ['Brake', `/vehicles/${vehicle.id}`],
  '/vehicles/[id]/report': ['Add photo', `/vehicles/${vehicle.id}/report`],
  '/stats': ['Available'],
  '/rules': ['battery'],
  '/zones': [zone.name],
  '/zones/new': ['Name and save'],
  '/zones/[id]': [zone.name, `/zones/${zone.id}`],
  '/units': ['Harbour'],
  '/admin/setup': ['Register'],
  '/admin/staff': ['Omar'],
  '/admin/vehicles': ['V3'],
  '/admin/vehicles/new': ['Register vehicle'],
  '/admin/vehicles/[id]': ['Retire vehicle', `/admin/vehicles/${vehicle.id}`],
  '/admin/audit': ['Harbour'],
  '/files': ['GeoJSON'],
  '/files/[kind]': ['Choose a file', '/files/vehicles'],
  '/inbox': ['Leyla'],
  '/queue': ['sent'],
  '/profile': ['Sign out'],
  '/+not-found': ['Open the map', '/no/such/page'],
});

/** An admin in the middle of a shift, so that every list has something in it. */
async function busyNight(server) {
  const { unit, zone, omar, v1, v2, v3, v4, newBatch, newTask } = await crewOf(server, {
    vehicleCount: 4,
  });
  const ada = await server.signedIn('admin', [unit], { displayName: 'Ada' });
  const { batch } = await newBatch([v1, v2], { assigneeId: ada.id });
  await newTask(v3);
  await goOnDuty(omar, centre);
  const now = { actionId: crypto.randomUUID(), ageMs: 0 };
  await ada.api.vehicles.setStatus.mutate({ ...now, vehicleId: v4.id, status: 'collected' });
  // Enough for the audit log to scroll.
  for (let n = 1; n <= 15; n++) {
    await ada.api.units.create.mutate({ name: `Harbour ${n}` });
  }
  return { ada, zone, batch, vehicle: v1, report: await fileReport(server, omar, v1) };
}

async function check(page: Page, screens: Screens) {
  for (const [route, [words, address = route]] of Object.entries(screens)) {
    // As the browser's Forward would. Loading the app anew for each screen takes far longer.
    await page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
    const outsideSidebar = page.locator(':not(nav *):visible');
    await expect.soft(page.getByText(words).and(outsideSidebar).first(), route).toBeVisible();
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      // The app has no frames, for whose sake axe would open a second page each time.
      .setLegacyMode()
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(findings, route).toEqual([]);
  }
}

for (const [where, viewport, colorScheme] of [
  ['on a phone by day', phone, 'light'],
  ['at a desk by night', desk, 'dark'],
] as const) {
  test.describe(where, () => {
    test.use({ viewport, colorScheme });

    test('axe finds nothing serious on any screen', async ({ server, page, open }) => {
      test.slow();
      const night = await busyNight(server);
      const screens = signedInScreens(night);
      expect(Object.keys({ ...signedOutScreens, ...screens }).sort()).toEqual(routes.toSorted());

      await page.goto(appUrl(server));
      await expect(page).toHaveURL(/sign-in/);
      await check(page, signedOutScreens);
      await open(night.ada);
      await expect(page.getByRole('main')).toBeVisible();
      for (const link of await page.getByRole('navigation').getByRole('link').all()) {
        await expect.soft(link).toBeInViewport({ ratio: 1 });
      }
      await check(page, screens);
    });
  });
}
