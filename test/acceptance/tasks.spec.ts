import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { keysOf } from '../support/keys';

test('a lead creates, reassigns and cancels a task', async ({ server, page, open }) => {
  const { lead, pia, vehicles, newTask } = await crewOf(server);
  const dueAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
  await newTask(vehicles[0], { dueAt });
  const key = keysOf(page);

  await open(lead, '/tasks');
  await expect(key(/^Charge V1.*overdue/)).toBeVisible();
  await key('New task').click();
  await key('Create task').click();
  await expect(page.getByText('Choose a vehicle.')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Vehicle code' }).fill('v2');
  await key(/^V2/).click();
  await page.getByRole('radio', { name: 'Inspect' }).click();
  await key(/^Assignee/).click();
  await page.getByRole('radio', { name: 'Omar' }).click();
  await key(/^Due time/).click();
  await key('Tomorrow').click();
  await key('14:00').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Loose stem');
  await key('Create task').click();

  await key(/^Inspect V2.*Omar.*Loose stem.*14:00/).click();
  await key('Reassign').click();
  await page.getByRole('radio', { name: 'Pia' }).click();
  await expect(page.getByText('Assigned to Pia')).toBeVisible();
  expect((await pia.api.notifications.list.query()).unreadCount).toBe(1);

  await key('Cancel task').click();
  await key('Cancel task').last().click();
  await expect(page.getByText('Inspect V2')).toHaveCount(0);
  expect((await lead.api.tasks.list.query()).items).toMatchObject([{ qrCode: 'V1' }]);
});

test('tasks and batch items are worked offline, on screens never opened before', async ({
  server,
  page,
  open,
}) => {
  const { lead, omar, pia, vehicles, newTask, newBatch } = await crewOf(server, {
    vehicleCount: 4,
  });
  const [v1, v2, v3, v4] = vehicles;
  const { batch } = await newBatch([v1, v2], { type: 'collection', assigneeId: omar.id });
  await newTask(v3);
  const contested = await newTask(v4);
  const key = keysOf(page);

  const carried = [/tasks\.list/, /batches\.active/].map((path) => page.waitForResponse(path));
  await open(omar, '/more');
  for (const response of await Promise.all(carried)) await response.finished();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toContainText('2');
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('radio', { name: 'Unit tasks' }).click();
  await key('Accept: Charge V3').click();
  await key('Accept: Charge V4').click();
  await page.getByRole('radio', { name: 'My tasks' }).click();
  await key('Start: Charge V3').click();
  await key('Complete: Charge V3').click();

  await key(/^Collection batch/).click();
  await key('Done: V1').click();
  await key('Skip V2').click();
  await key('Skip vehicle').click();
  await expect(page.getByText('Say why you are skipping it.')).toBeVisible();
  await key('Cannot reach it').click();
  await key('Skip vehicle').click();
  await expect(page.getByText('1 done, 1 skipped')).toBeVisible();
  expect((await lead.api.tasks.list.query()).items).toHaveLength(4);

  await pia.api.tasks.update.mutate({
    actionId: crypto.randomUUID(),
    ageMs: 0,
    id: contested.id,
    status: 'accepted',
  });
  await page.context().setOffline(false);
  await expect(page.getByText('Pia already has this task.')).toBeVisible();
  await expect
    .poll(() => lead.api.batches.get.query({ id: batch.id }))
    .toMatchObject({
      status: 'completed',
      items: [{ state: 'done' }, { skipReason: 'Cannot reach it' }],
    });
  expect((await lead.api.tasks.list.query()).items).toMatchObject([{ assigneeName: 'Pia' }]);
  expect(await lead.api.vehicles.get.query({ id: v1.id })).toMatchObject({
    status: 'collected',
    holderId: omar.id,
  });
  await key('Back').click();
  await expect(page.getByText('Nothing on your list')).toBeVisible();
});
