import { expect } from '@playwright/test';
import { appUrl, test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { changeStatus, reportIssue } from '../support/kerb-steps';
import { fileReport } from '../support/photos';

const offlineBanner = /^Offline – last updated \d\d:\d\d$/;

const cachedKeys = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('cache'));
    return resultOf(database.transaction('values').objectStore('values').getAllKeys());
  });

test('Check 10: offline work arrives in order, and a command is refused', async ({
  server,
  page,
  context,
  open,
}) => {
  const { omar, vehicles } = await crewOf(server);
  const { id } = vehicles[0];
  const rows = (table) => server.app.db.selectFrom(table).selectAll().orderBy('id').execute();
  await open(omar, `/vehicles/${id}`);
  await expect(page.getByRole('heading', { name: 'Available' })).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(offlineBanner)).toBeVisible();
  await page.getByRole('button', { name: 'Lock', exact: true }).click();
  await expect(page.getByText('Commands need a connection.')).toBeVisible();
  await changeStatus(page, 'To collect');
  await expect(page.getByRole('heading', { name: 'To collect' })).toBeVisible();
  await reportIssue(page);
  await expect(page.getByRole('heading', { name: 'Needs maintenance' })).toBeVisible();
  await page.getByRole('button', { name: '2 unsent' }).click();
  await expect(page.getByText(/^(Status|Report): /)).toHaveText([/To collect/, /Brake/]);
  expect(await rows('statusChanges')).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await rows('statusChanges')).toMatchObject([
    { from: 'available', to: 'to_collect', cause: 'staff' },
    { from: 'to_collect', to: 'needs_maintenance', cause: 'report' },
  ]);
  expect(await rows('reports')).toHaveLength(1);
  expect(await rows('commands')).toEqual([]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('The app starts with no connection, and keeps work that is then refused', async ({
    server,
    page,
    context,
    open,
  }) => {
    const { omar, pia, vehicles, newTask } = await crewOf(server);
    const task = await newTask(vehicles[0]);
    await open(omar, `/vehicles/${vehicles[0].id}`);
    await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await context.setOffline(true);
    await page.getByRole('button', { name: 'Accept' }).click();
    await pia.api.tasks.update.mutate({
      id: task.id,
      status: 'accepted',
      actionId: crypto.randomUUID(),
      ageMs: 0,
    });
    await page.reload();
    await expect(page.getByText(offlineBanner)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'V1' })).toBeVisible();
    await expect(page.getByRole('button', { name: '1 unsent' })).toBeVisible();

    await context.setOffline(false);
    await page.getByRole('button', { name: '1 needs attention' }).click();
    await expect(page.getByRole('main').getByRole('alert')).toContainText('Pia');
  });

  test('Work, serious reports and colleagues that were never opened are there offline', async ({
    server,
    page,
    context,
    open,
  }) => {
    const { omar, pia, v1, v2, v3, newTask, newBatch } = await crewOf(server);
    const { batch } = await newBatch([v1], { type: 'collection', assigneeId: omar.id });
    await newTask(v2);
    await fileReport(server, pia, v3);
    await open(omar, '/more');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await expect
      .poll(() => cachedKeys(page))
      .toEqual(
        expect.arrayContaining(
          [/fleet$/, /tasks\.mine/, /"tasks"/, /"batches"/, /"reports"/, /"staff","list"/].map(
            expect.stringMatching,
          ),
        ),
      );
    await context.setOffline(true);
    const restartAt = (path) => page.goto(appUrl(server) + path);

    await restartAt('/tasks');
    await expect(page.getByText('Collect V1')).toBeVisible();
    await page.getByRole('radio', { name: 'Unit tasks' }).click();
    await expect(page.getByText('Charge V2')).toBeVisible();

    await restartAt(`/batches/${batch.id}`);
    await page.getByRole('button').getByText('Done', { exact: true }).click();
    await expect(page.getByText('1 of 1')).toBeVisible();

    await restartAt('/van');
    await page.getByRole('button', { name: 'Hand over' }).click();
    await expect(page.getByRole('radio', { name: 'Pia' })).toBeVisible();

    await restartAt(`/vehicles/${v3.id}`);
    await changeStatus(page, 'Available');
    await expect(page.getByText('Resolve the high-severity report')).toBeVisible();
    await page.getByRole('checkbox').click();
    await page.getByRole('button', { name: 'Resolve and save' }).click();
    await page.getByRole('button', { name: '2 unsent' }).click();

    await context.setOffline(false);
    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await omar.api.vehicles.get.query({ id: v3.id })).toMatchObject({ status: 'available' });
  });
});
