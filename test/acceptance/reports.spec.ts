import { refuse } from '@fleet/domain/refusal';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { changeStatus, fillReport, reportIssue } from '../support/kerb-steps';
import { fetchPhoto, fileReport, grainyImage } from '../support/photos';
import { centre, offset } from '../support/seeder';

const reportsOf = async (person) => (await person.api.reports.list.query()).items;

/** Calls a method of one of the app's IndexedDB stores. */
function onStore(page, database: string, method: 'count' | 'clear') {
  return page.evaluate(
    async ([name, call]) => {
      const opening = indexedDB.open(name);
      await new Promise((opened) => (opening.onsuccess = opened));
      const store = opening.result.transaction('values', 'readwrite').objectStore('values');
      const request = store[call]();
      await new Promise((done) => (request.onsuccess = done));
      return request.result;
    },
    [database, method],
  );
}

test('Check 6: a high-severity report with 2 photos sets needs_maintenance', async ({
  server,
  page,
  open,
}) => {
  const { omar, zone } = await crewOf(server);
  const { id } = await server.seed.vehicle(zone, offset({ north: 30 }));
  const status = async () => (await omar.api.vehicles.get.query({ id })).status;
  await open(omar, `/vehicles/${id}`);

  await fillReport(page, { category: 'Brake', severity: 'High', photos: 2 });
  await page.getByRole('textbox', { name: 'Description' }).fill('The lever reaches the bar');
  await page.getByRole('button', { name: 'Save report' }).click();

  await expect(page.getByRole('heading', { name: 'Needs maintenance' })).toBeVisible();
  const photoIds = [expect.any(String), expect.any(String)];
  await expect
    .poll(() => reportsOf(omar))
    .toMatchObject([{ status: 'open', category: 'brake', severity: 'high', photoIds, ...centre }]);
  expect(await status()).toBe('needs_maintenance');

  await test.step('the photos come back from the server', async () => {
    await expect.poll(() => onStore(page, 'photos', 'count')).toBe(0);
    await page.getByRole('button', { name: /The lever reaches the bar/ }).click();
    await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
    await page.getByRole('button', { name: 'Next' }).click();
    const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' });
    await expect(photo).toHaveJSProperty('naturalWidth', 640);
    await page.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('one step resolves it and returns the vehicle to service', async () => {
    await page.getByRole('button', { name: 'Start repair' }).click();
    await expect(page.getByText('Started')).toBeVisible();
    await page.getByRole('button', { name: 'Resolve' }).click();
    await page.getByRole('textbox', { name: 'What was done?' }).fill('New cable');
    await page.getByRole('button', { name: 'Resolve and return to service' }).click();
    await expect.poll(status).toBe('available');
    await expect(page.getByText('New cable')).toBeVisible();
  });
});

test('A queued report outlasts an emptied cache, a restart and a missing fix', async ({
  server,
  page,
  open,
}) => {
  const { omar, zone } = await crewOf(server);
  const place = offset({ north: 300 });
  const { id } = await server.seed.vehicle(zone, place);
  await page.addInitScript(() => {
    navigator.geolocation.watchPosition = () => 0;
    navigator.geolocation.getCurrentPosition = () => undefined;
  });
  await open(omar, `/vehicles/${id}`);
  await page.route('**/photos/*', (route) => route.fulfill({ body: '<h1>Hotspot sign-in</h1>' }));

  await fillReport(page, { photos: 5 });
  await page.getByRole('button', { name: 'Photo 3 of 5' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await test.step('a full device says so, and the form stays filled', async () => {
    await page.evaluate(() => {
      let filler = '';
      for (let step = 2 ** 23; step >= 1; step /= 2) {
        try {
          localStorage.setItem('filler', filler + 'x'.repeat(step));
          filler += 'x'.repeat(step);
        } catch {
          // Too much: try half.
        }
      }
    });
    await page.getByRole('button', { name: 'Save report' }).click();
    await expect(page.getByText(refuse('notSaved').message)).toBeVisible();
    await page.evaluate(() => localStorage.removeItem('filler'));
  });
  await page.getByRole('button', { name: 'Save report' }).click();
  await expect(page.getByRole('heading', { name: 'Needs maintenance' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Brake.*Not sent yet/ })).toBeVisible();

  await test.step('the unsent report already guards the vehicle, and can be resolved', async () => {
    await changeStatus(page, 'Available');
    await expect(page.getByText('Resolve the high-severity report before')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Brake: fixed' }).click();
    await page.getByRole('button', { name: 'Resolve and save' }).click();
    await expect(page.getByRole('heading', { name: 'Available' })).toBeVisible();
  });

  await onStore(page, 'cache', 'clear');
  expect(await reportsOf(omar)).toEqual([]);
  await page.goto('about:blank');
  await page.unrouteAll();
  await open(omar, `/vehicles/${id}`);

  const photoIds = Array(4).fill(expect.any(String));
  await expect
    .poll(() => reportsOf(omar))
    .toMatchObject([{ status: 'resolved', photoIds, ...place }]);
  await expect.poll(() => onStore(page, 'photos', 'count')).toBe(0);
});

test('A listed report is opened and resolved with no connection', async ({
  server,
  page,
  context,
  open,
}) => {
  const { omar, pia, v1 } = await crewOf(server);
  await open(omar, '/reports');
  await expect(page.getByText('No reports here')).toBeVisible();
  await fileReport(server, pia, v1);
  const row = page.getByRole('button', { name: /V1 · Brake/ });
  await expect(row).toBeVisible();
  await page.reload();
  await expect(row).toBeVisible();
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await row.click();
  await expect(page.getByRole('img', { name: 'This photo did not load' })).toBeVisible();
  await page.getByRole('button', { name: 'Start repair' }).click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await page.getByRole('button', { name: 'Resolve' }).click();
  await page.getByRole('button', { name: 'Resolve and return to service' }).click();
  await expect(page.getByRole('button', { name: /V1.*Available/ })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => reportsOf(pia)).toMatchObject([{ status: 'resolved' }]);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    320,
  );
});

test('A 4000×3000 shot with EXIF orientation 6 arrives upright at 1200×1600', async ({
  server,
  page,
  open,
}) => {
  const { omar, v1 } = await crewOf(server);
  const { id } = v1;
  // Orientation 6 turns the stored left edge into the top.
  const redEdge = { create: { width: 400, height: 3000, channels: 3, background: 'red' } };
  const shot = await grainyImage(4000, 3000)
    .composite([{ input: redEdge, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 50 })
    .toBuffer();
  await open(omar, `/vehicles/${id}`);
  // Chromium's camera writes no EXIF, so a phone's shot takes the place of its frame.
  await page.evaluate(
    (uri) => {
      HTMLCanvasElement.prototype.toDataURL = () => uri;
    },
    `data:image/jpeg;base64,${shot.toString('base64')}`,
  );

  await reportIssue(page);

  await expect.poll(() => reportsOf(omar)).toHaveLength(1);
  const [report] = await reportsOf(omar);
  const jpeg = await (await fetchPhoto(server, omar, report.photoIds[0])).arrayBuffer();
  expect(jpeg.byteLength).toBeLessThanOrEqual(500_000);
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1200, height: 1600 });
  const topRight = sharp(jpeg).extract({ left: 1150, top: 50, width: 1, height: 1 });
  const [red, green] = await topRight.raw().toBuffer();
  expect(red - green).toBeGreaterThan(200);
});
