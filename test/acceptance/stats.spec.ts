import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { offset, square } from '../support/seeder';

test("Check 12: an operator's stats count only the vehicles in their unit's zones", async ({
  server,
  page,
  open,
}) => {
  const { seed } = server;
  const a = await seed.district();
  const harbour = await seed.zone(a.unit, {
    name: 'Harbour',
    geometry: square(offset({ north: 5000 })),
  });
  const b = await seed.district(offset({ east: 9000 }));
  const parked = await seed.vehicle(a.zone);
  const flat = { status: 'needs_charging', batteryPct: 3 };
  const inCentre = await seed.vehicle(a.zone, { ...flat, qrCode: 'CENTRE1' });
  const inHarbour = await seed.vehicle(harbour, { ...flat, qrCode: 'HARBOUR1' });
  await seed.vehicle(null, { unitId: a.unit.id });
  const inB = await seed.vehicle(b.zone, flat);
  await seed.vehicle(b.zone, { lastTelemetryAt: new Date(Date.now() - 3_600_000) });
  const operator = await server.signedIn('operator', [a.unit]);
  for (const { id: vehicleId, unitId, zoneId } of [inCentre, inHarbour, inB]) {
    const report = { vehicleId, staffId: operator.id, category: 'tyre', severity: 'low' };
    const task = {
      vehicleId,
      unitId,
      zoneId,
      type: 'inspect',
      status: 'done',
      closedAt: new Date(),
    };
    await server.app.db.insertInto('reports').values(report).execute();
    await server.app.db.insertInto('tasks').values(task).execute();
  }
  const figure = (name) => page.getByRole('button', { name, exact: true });

  await open(operator, '/more');
  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByText('3 vehicles in zones')).toBeVisible();
  for (const name of [
    'Available: 1',
    'Needs charging: 2',
    'Battery 0–10%: 2',
    'Battery 51–100%: 1',
    'Offline over 30 min: 0',
    'Outside zones: 1',
    'Open reports: 2',
    'Tasks done today: 2',
  ]) {
    await expect(figure(name)).toBeVisible();
  }
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );

  await test.step('the figures are live', async () => {
    await seed.changeVehicle(parked, { status: 'to_collect' });
    await expect(figure('To collect: 1')).toBeVisible();
  });

  await test.step('a zone narrows them, and survives a reload', async () => {
    await page.getByRole('button', { name: 'All zones' }).click();
    await expect(page.getByRole('radio')).toHaveCount(3);
    await page.getByRole('radio', { name: 'Harbour' }).click();
    await expect(page).toHaveURL(/zoneId=/);
    await page.reload();
    await expect(page.getByText('1 vehicle in zones')).toBeVisible();
  });

  await test.step('each figure opens the list behind it', async () => {
    for (const name of ['Needs charging: 1', 'Open reports: 1', 'Tasks done today: 1']) {
      await figure(name).click();
      await expect(page.getByRole('button', { name: /HARBOUR1|CENTRE1/ })).toHaveText([/HARBOUR1/]);
      await page.goBack();
    }
  });
});
