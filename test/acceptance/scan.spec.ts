import { expect } from '@playwright/test';
import { test as browserTest } from '../support/browser-test';
import { chromiumOptions } from '../support/chromium';
import { commandReceiver } from '../support/iot-platform';
import { fillReport } from '../support/kerb-steps';
import { writeQrVideo } from '../support/qr-video';
import { offset } from '../support/seeder';

const sticker = (code: string) => `https://go.fleet.example/v/${code}`;

const test = browserTest.extend({
  /** What the camera sees from the next time that it starts. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  film: ({}, use, info) => use((...scenes) => writeQrVideo(info.outputPath('camera.y4m'), scenes)),

  /** The video's path is a launch option, so each test has a browser of its own. */
  async context({ playwright, film }, use, info) {
    await film([null, 1]);
    const video = `--use-file-for-fake-video-capture=${info.outputPath('camera.y4m')}`;
    const browser = await playwright.chromium.launch(chromiumOptions([video]));
    await use(await browser.newContext());
    await browser.close();
  },

  // eslint-disable-next-line no-empty-pattern -- As above.
  async platform({}, use) {
    const receiver = await commandReceiver();
    await use(receiver);
    receiver.close();
  },

  serverOptions: ({ platform }, use) =>
    use({ env: { IOT_COMMAND_URL: platform.url, QR_PATTERNS: sticker('{code}') } }),

  async street({ server, platform }, use) {
    platform.serve(server);
    const { unit, zone } = await server.seed.district();
    const vehicle = (qrCode, batteryPct) => server.seed.vehicle(zone, { qrCode, batteryPct });
    await use({
      operator: await server.signedIn('operator', [unit]),
      lead: await server.signedIn('lead', [unit]),
      a: await vehicle('K7Q2', 82),
      b: await vehicle('M4X8', 47),
      c: await vehicle('R9T5', 23),
    });
  },
});

const key = (scope, name) => scope.getByRole('button', { name, exact: true });
const scanned = (page) =>
  page.getByRole('list', { name: 'Scanned vehicles' }).getByRole('listitem');
const detailsOf = ({ id }) => new RegExp(`/vehicles/${id}$`);

async function enter(page, code) {
  await page.getByLabel('Vehicle code').fill(code);
  await page.keyboard.press('Enter');
}

async function type(page, code) {
  await key(page, 'Type a code').click();
  await expect(page.getByLabel('Vehicle code')).toBeFocused();
  await enter(page, code);
}

test('Check 4: a single scan opens its vehicle, once', async ({ page, open, film, street }) => {
  await film([`${sticker('K7Q2')}/?src=sticker`, 1]);
  await open(street.operator, '/scan');
  await expect(page).toHaveURL(detailsOf(street.a));
  await expect(page.getByRole('heading', { name: 'K7Q2' })).toBeVisible();

  await key(page, 'Unlock').click();
  await key(page.getByRole('dialog'), 'Unlock').click();
  await expect(page.getByText('Unlock: Confirmed')).toBeVisible();

  await film(['https://rival.example/K7Q2', 2], [sticker('ZZ99'), 2]);
  await key(page, 'Back').click();
  await expect(page.getByText('Not a fleet vehicle').first()).toBeVisible();
  await expect(page.getByText('Vehicle not registered', { exact: true }).first()).toBeVisible();
  await expect(page).toHaveURL(/\/scan$/);
});

test('Check 5: bulk lock with a device that does not respond', async ({
  page,
  open,
  film,
  server,
  platform,
  street,
}) => {
  platform.muted.add(street.b.iotDeviceId);
  await open(street.operator, '/scan');
  await page.getByRole('radio', { name: 'Bulk' }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.locator('video')).toHaveCount(0);
  await film(['K7Q2', 3], ['M4X8', 2], ['R9T5', 2], ['K7Q2', 2]);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByText('K7Q2 is already in the list')).toBeVisible();
  await expect(scanned(page)).toHaveCount(3);

  await key(page, 'Lock').click();
  await expect(page.getByText('2 confirmed · 1 waiting')).toBeVisible();
  await expect(scanned(page).filter({ hasText: 'M4X8' })).toContainText('Sent');

  server.clock.advance({ seconds: 30 });
  await expect(scanned(page)).toHaveText([/M4X8.*no response.*Failed/, /Confirmed/, /Confirmed/]);

  await page.reload();
  platform.muted.clear();
  await key(page, 'Retry').click();
  await expect(page.getByText('3 confirmed')).toBeVisible();
  expect(platform.received.slice(3)).toMatchObject([{ deviceId: street.b.iotDeviceId }]);
});

test('a sticker in a damage photo opens nothing, and the next scan works', async ({
  page,
  open,
  film,
  street,
}) => {
  await film(['K7Q2', 1]);
  await open(street.operator, '/scan');
  await expect(page).toHaveURL(detailsOf(street.a));
  await expect(page.locator('video')).toHaveCount(0);

  await film(['M4X8', 1]);
  await fillReport(page);
  await expect(page).toHaveURL(/\/report$/);

  await key(page, 'Back').click();
  await key(page, 'Discard').click();
  await expect(page).toHaveURL(detailsOf(street.a));
  await film(['R9T5', 1]);
  await key(page, 'Back').click();
  await expect(page).toHaveURL(detailsOf(street.c));
});

test('offline, codes still resolve, commands are refused and a status can be queued', async ({
  page,
  context,
  open,
  platform,
  street,
}) => {
  const statusOf = async ({ id }) => (await street.lead.api.vehicles.get.query({ id })).status;
  await open(street.lead, '/scan');
  await page.getByRole('radio', { name: 'Bulk' }).click();
  await type(page, 'k7q2 ');
  await key(page, 'Set status').click();
  await page.getByRole('radio', { name: 'To collect' }).click();
  await key(page, 'Save status').click();
  await expect(scanned(page)).toHaveText([/To collect.*Confirmed/]);

  await context.setOffline(true);
  await expect(page.getByText(/Offline – last updated/)).toBeVisible();
  await key(page, 'Scan more').click();
  await type(page, sticker('M4X8'));
  await expect(scanned(page)).toHaveText([/K7Q2/, /M4X8/]);
  await key(page, 'Lock').click();
  await expect(page.getByText('Commands need a connection.')).toBeVisible();
  await key(page, 'Mark collected').click();
  await key(page, 'Queue instead').click();
  await expect(scanned(page)).toHaveText([/Collected/, /Collected/]);
  await expect(page.getByText('Confirmed')).toHaveCount(0);
  expect(await statusOf(street.b)).toBe('available');

  await context.setOffline(false);
  await expect.poll(() => statusOf(street.b)).toBe('collected');
  expect(await statusOf(street.a)).toBe('collected');
  expect(platform.received).toEqual([]);
});

test('a lead adds the list to a batch, and is told what was left out', async ({
  page,
  open,
  street,
}) => {
  const { lead, a, b, c } = street;
  const batchOf = (type, { id, unitId }) =>
    lead.api.batches.create.mutate({ type, unitId, vehicleIds: [id] });
  await batchOf('maintenance', a);
  const { batch } = await batchOf('charging', c);

  await open(lead, '/scan?mode=bulk');
  await type(page, 'K7Q2');
  await type(page, 'M4X8');
  await key(page, 'Add to batch').click();
  await key(page.getByRole('dialog'), /Charging/).click();

  await expect(page.getByText('K7Q2 is already in an active batch.')).toBeVisible();
  const { items } = await lead.api.batches.get.query({ id: batch.id });
  expect(items.map(({ vehicleId }) => vehicleId)).toEqual([c.id, b.id]);
});

test.describe('with the camera denied', () => {
  test.use({ permissions: ['geolocation'] });

  test('Scan explains, and takes a typed code', async ({ page, open, server, street }) => {
    const elsewhere = await server.seed.district(offset({ east: 9000 }));
    await server.seed.vehicle(elsewhere.zone, { qrCode: 'FAR1' });
    await open(street.operator, '/scan');
    await expect(page.getByText('Camera access is off')).toBeVisible();

    await type(page, 'far1');
    await expect(page.getByText('This vehicle is outside your zones')).toBeVisible();
    await enter(page, 'r9t5');
    await expect(page).toHaveURL(detailsOf(street.c));
  });
});
