import { expect } from '@playwright/test';
import { FakeGeocoder } from '../fakes/geocoder';
import { UnreachableRoutePlanner } from '../fakes/route-planner';
import { test } from '../support/browser-test';
import { phone } from '../support/chromium';
import { crewOf } from '../support/crew';
import { offset } from '../support/seeder';

/** Omar's batch of V1, V2 and so on, which stand so many metres east of him. */
async function batchAlongAStreet(server, metresEast: number[]) {
  const crew = await crewOf(server, { vehicleCount: metresEast.length });
  for (const [index, east] of metresEast.entries()) {
    await server.seed.changeVehicle(crew.vehicles[index], offset({ east }));
  }
  const { batch } = await crew.newBatch(crew.vehicles, { assigneeId: crew.omar.id });
  const items = async () => (await crew.lead.api.batches.get.query({ id: batch.id })).items;
  return { ...crew, items, path: `/route?batch=${batch.id}` };
}

const key = (page, name: string) => page.getByRole('button', { name, exact: true });
const nextStop = (page) => page.getByRole('region', { name: 'Next stop' });
const stops = (page) => page.getByRole('list', { name: 'Stops' }).getByRole('listitem');
const inOrder = (...codes: string[]) => codes.map((code) => new RegExp(code));

test.use({ locale: 'en-IE' });

test.describe('with the routing provider unreachable', () => {
  test.use({
    serverOptions: {
      env: { LOG_LEVEL: 'silent' },
      ports: { routePlanner: new UnreachableRoutePlanner() },
    },
  });

  test('Check 9: Route fallback', async ({ server, page, open }) => {
    const { omar, path } = await batchAlongAStreet(server, [900, 300, 1500, 600, 1200]);
    await open(omar, path);

    await expect(stops(page)).toHaveText(inOrder('V2', 'V4', 'V1', 'V5', 'V3'));
    await expect(page.getByText('estimated', { exact: true })).toBeVisible();
    await expect(page.getByText('1.5 km · 5 min')).toBeVisible();
    await expect(key(page, 'Stop 5: V3')).toBeVisible();
  });
});

test.describe('with addresses', () => {
  test.use({
    viewport: { ...phone, height: 1400 },
    serverOptions: { ports: { geocoder: new FakeGeocoder() } },
  });

  test('a route is reordered, followed live, and finished with no signal', async ({
    server,
    page,
    context,
    open,
  }) => {
    const { omar, pia, vehicles, items, path } = await batchAlongAStreet(
      server,
      [300, 600, 900, 1200],
    );
    await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
    await open(omar, path);
    await expect(nextStop(page)).toContainText(/V1.*Sample Street 1/);

    await key(page, 'Navigate').click();
    const { lon } = offset({ east: 300 });
    expect(await page.evaluate(() => window.opened)).toContain(`destination=41.012000,${lon}`);

    await page.getByRole('img', { name: 'Drag to move V1' }).hover();
    const target = await page.getByRole('img', { name: 'Drag to move V2' }).boundingBox();
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(target.x + 20, target.y + 30, { steps: 10 });
      await page.mouse.move(target.x + 20, target.y + 40, { steps: 2 });
      const now = await page.getByRole('img', { name: 'Drag to move V2' }).boundingBox();
      expect(now.y).toBeLessThan(target.y - 20);
    }).toPass({ timeout: 20_000 });
    await page.mouse.up();
    await expect(page.getByText('1.8 km · 6 min')).toBeVisible();

    await stops(page).getByRole('button', { name: 'V4' }).click();
    await key(page, 'Go here next').click();
    await expect(page.getByText('2.7 km · 9 min')).toBeVisible();
    await page.reload();
    await expect(stops(page)).toHaveText(inOrder('V4', 'V2', 'V1', 'V3'));

    const done = { actionId: crypto.randomUUID(), ageMs: 0, state: 'done' };
    await pia.api.batchItems.update.mutate({ ...done, id: (await items())[3].id });
    await server.seed.changeVehicle(vehicles[0], offset({ east: 1500 }));
    await server.seed.changeVehicle(vehicles[2], { status: 'in_use' });
    await expect(stops(page)).toHaveText([
      /V4.*No longer needed/s,
      /V2/,
      /V1.*Moved/s,
      /V3.*Rented/s,
    ]);
    await page.getByRole('status').getByRole('button', { name: 'Plan again' }).click();
    await expect(stops(page)).toHaveText(inOrder('V2', 'V1'));

    await context.setOffline(true);
    await key(page, 'Done').click();
    await expect(page.getByRole('dialog')).toContainText('You are 600 m from it.');
    await key(page, 'Cancel').click();
    await expect(nextStop(page)).toContainText('V2');
    await key(page, 'Done').click();
    await key(page, 'Mark done').click();
    await expect(nextStop(page)).toContainText('V1');
    await key(page, 'Skip').click();
    await page.getByRole('dialog').getByRole('textbox').fill('Behind a gate');
    await page.getByRole('dialog').getByRole('button', { name: /^Skip/ }).click();
    await expect(page.getByText('1 done, 1 skipped. 1 vehicle is being ridden')).toBeVisible();

    await context.setOffline(false);
    await expect
      .poll(async () => (await items()).map(({ state }) => state))
      .toEqual(['skipped', 'done', 'pending', 'done']);
    await server.seed.changeVehicle(vehicles[2], { status: 'available' });
    await key(page, 'Plan the next route').click();
    await expect(nextStop(page)).toContainText('V3');
  });
});

test('Route waits for location to be allowed, and a skipped task can be put back', async ({
  server,
  page,
  context,
  open,
}) => {
  const { omar, zone, newTask } = await batchAlongAStreet(server, [600, 300]);
  await newTask(await server.seed.vehicle(zone, { qrCode: 'LONE' }), { assigneeId: omar.id });
  await context.clearPermissions();
  await context.grantPermissions([]);
  await open(omar, '/route');
  await expect(key(page, 'Route through my tasks')).toBeDisabled();
  await expect(page.getByRole('status').filter({ hasText: /location/i })).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await page.reload();
  await key(page, 'Route through my tasks').click();
  await expect(stops(page)).toHaveText(inOrder('LONE', 'V2', 'V1'));

  await key(page, 'Skip').click();
  await expect(stops(page)).toHaveText(inOrder('V2', 'V1'));
  await key(page, 'Put back LONE').click();
  await expect(stops(page)).toHaveText(inOrder('LONE', 'V2', 'V1'));
});
