import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { test } from '../support/server-test';

test('an assignment reaches its assignee live, and only them', async ({ server }) => {
  const { lead, omar, pia, vehicles, newBatch, newTask } = await crewOf(server);
  const changes = omar.watch(omar.api.live.changes);
  await expect.poll(() => changes.messages).toHaveLength(1);

  await newTask(vehicles[0], { type: 'inspect', assigneeId: omar.id });
  await expect.poll(() => changes.messages.slice(1).flat()).toContain('notifications');
  const { batch } = await newBatch(vehicles.slice(0, 2), { assigneeId: omar.id });
  await lead.api.batches.addVehicles.mutate({ id: batch.id, vehicleIds: [vehicles[2].id] });
  await newTask(vehicles[1], { type: 'repair', assigneeId: lead.id });

  const { items, unreadCount } = await omar.api.notifications.list.query();
  expect(unreadCount).toBe(3);
  expect(items.map(({ notice }) => notice)).toMatchObject([
    { kind: 'batchExtended', batchId: batch.id, count: 1 },
    { kind: 'batchAssigned', batchId: batch.id, batchType: 'charging', count: 2 },
    { kind: 'taskAssigned', taskType: 'inspect', qrCode: 'V1', byName: 'Leyla' },
  ]);
  for (const { api } of [lead, pia])
    expect((await api.notifications.list.query()).items).toEqual([]);

  await pia.api.notifications.markRead.mutate({ upToId: items[0].id });
  await omar.api.notifications.markRead.mutate({ upToId: items[1].id });
  expect((await omar.api.notifications.list.query()).unreadCount).toBe(1);
});

test.for([
  ['fails', () => Promise.reject(new Error('Push is down'))],
  ['hangs', () => new Promise(() => undefined)],
])('nothing breaks when delivery %s', async ([, deliver], { start }) => {
  const { omar, vehicles, newBatch } = await crewOf(
    await start({ ports: { notifier: { deliver } } }),
  );
  const mine = omar.watch(omar.api.tasks.mine);

  await newBatch(vehicles, { assigneeId: omar.id });
  await expect.poll(() => mine.latest).toHaveLength(3);
  expect((await omar.api.notifications.list.query()).unreadCount).toBe(1);
});
