import { releaseWorkOf } from '@fleet/server/features/batches/release';
import { cancelWorkOn } from '@fleet/server/features/tasks/close-tasks';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { action, refusal, test } from '../support/server-test';

const codes = (rows) => rows.map(({ qrCode }) => qrCode);
const done = ({ api }, { id }) => api.batchItems.update.mutate({ ...action(), id, state: 'done' });
const openTasks = async ({ api }) => (await api.tasks.list.query()).items;

test('a vehicle in an active batch is skipped, until that batch ends', async ({ server }) => {
  const { lead, omar, vehicles, newBatch } = await crewOf(server);
  const [v1, v2, v3] = vehicles;
  const first = await newBatch([v1]);

  const second = await newBatch([v3, v1, v2, v3]);
  expect(second.conflicts).toEqual([{ vehicleId: v1.id, qrCode: 'V1', batchId: first.batch.id }]);
  expect(codes(second.batch.items)).toEqual(['V3', 'V2']);
  expect(await newBatch([v1], { type: 'collection' })).toMatchObject({ batch: null });
  expect((await lead.api.batches.list.query()).items).toHaveLength(2);

  expect((await done(omar, first.batch.items[0])).batch.status).toBe('completed');
  const added = await lead.api.batches.addVehicles.mutate({
    id: second.batch.id,
    vehicleIds: [v1.id, v2.id],
  });
  expect(codes(added.batch.items)).toEqual(['V3', 'V2', 'V1']);
  expect(codes(added.conflicts)).toEqual(['V2']);
});

test('the database itself holds a vehicle to one active batch', async ({ server }) => {
  const { vehicles, newBatch } = await crewOf(server, { vehicleCount: 6 });
  const race = await Promise.all(
    [0, 1, 2, 3].map((n) => newBatch(n % 2 ? vehicles : vehicles.toReversed())),
  );
  expect(race.flatMap(({ batch }) => batch?.items ?? [])).toHaveLength(6);

  const { batch: draft } = await newBatch(vehicles, { draft: true });
  const force = server.app.db
    .updateTable('batches')
    .set({ status: 'active' })
    .where('id', '=', draft.id);
  await expect(force.execute()).rejects.toMatchObject({ constraint: 'batch_items_one_active' });
});

test('a batch completes when its last items are finished at the same moment', async ({
  server,
}) => {
  const { omar, pia, vehicles, newBatch } = await crewOf(server, { vehicleCount: 6 });
  const { batch } = await newBatch(vehicles);
  await Promise.all(batch.items.map((item, n) => done(n % 2 ? omar : pia, item)));

  expect(await omar.api.batches.get.query({ id: batch.id })).toMatchObject({
    status: 'completed',
    progress: { pending: 0, done: 6, skipped: 0 },
  });
});

test('an item and its task end together, from either side', async ({ server }) => {
  const { lead, omar, vehicles, newBatch } = await crewOf(server);
  const { batch } = await newBatch(vehicles, { assigneeId: omar.id });
  const [first, second, third] = batch.items;

  const byTask = await omar.api.tasks.update.mutate({
    ...action(),
    id: first.taskId,
    status: 'done',
  });
  expect(byTask).toMatchObject({ item: { state: 'done' }, batch: { progress: { pending: 2 } } });

  const skip = { batchId: batch.id, vehicleId: second.vehicleId, state: 'skipped' };
  await expect(
    omar.api.batchItems.update.mutate({ ...action(), ...skip, skipReason: ' ' }),
  ).rejects.toMatchObject(refusal('reasonRequired'));
  expect(
    await omar.api.batchItems.update.mutate({ ...action(), ...skip, skipReason: 'Locked yard' }),
  ).toMatchObject({ task: { status: 'cancelled' }, item: { skipReason: 'Locked yard' } });

  await lead.api.tasks.cancel.mutate({ id: third.taskId });
  const { status, items } = await omar.api.batches.get.query({ id: batch.id });
  expect([status, ...items.map(({ state }) => state)]).toEqual([
    'completed',
    'done',
    'skipped',
    'skipped',
  ]);
  await expect(done(omar, third)).rejects.toMatchObject(refusal('taskCancelled'));
});

test('an update that names no item is refused', async ({ server }) => {
  const { omar, vehicles, newBatch } = await crewOf(server);
  const { batch } = await newBatch(vehicles);
  await expect(
    omar.api.batchItems.update.mutate({ ...action(), batchId: batch.id, state: 'done' }),
  ).rejects.toMatchObject(refusal('invalidInput'));
});

test('Done on a collection item collects the vehicle, exactly once', async ({ server }) => {
  const { omar, pia, vehicles, newBatch } = await crewOf(server, { vehicleCount: 1 });
  const { batch } = await newBatch(vehicles, { type: 'collection' });
  const update = { ...action(), id: batch.items[0].id, state: 'done' };

  const first = await omar.api.batchItems.update.mutate(update);
  expect(first).toMatchObject({
    vehicle: { status: 'collected', holderId: omar.id },
    batch: { status: 'completed' },
  });
  expect(await omar.api.batchItems.update.mutate(update)).toEqual(first);
  expect(await done(pia, batch.items[0])).toMatchObject({ task: { assigneeName: 'Omar' } });
  expect((await omar.api.vehicles.statusChanges.query({ id: vehicles[0].id })).items).toHaveLength(
    1,
  );
});

test('a draft reserves nothing, and meets its conflicts when it starts', async ({ server }) => {
  const { lead, omar, vehicles, newBatch } = await crewOf(server);
  const { batch: draft } = await newBatch(vehicles, { draft: true, assigneeId: omar.id });
  const { batch: hopeless } = await newBatch([vehicles[0]], { draft: true });
  expect(await openTasks(lead)).toEqual([]);
  expect((await omar.api.notifications.list.query()).items).toEqual([]);
  await expect(done(omar, draft.items[0])).rejects.toMatchObject(refusal('batchNotActive'));
  await newBatch([vehicles[0]]);
  await lead.api.batches.removeVehicle.mutate({ id: draft.id, vehicleId: vehicles[2].id });

  const { batch, conflicts } = await lead.api.batches.activate.mutate({ id: draft.id });
  expect([batch.status, codes(batch.items), codes(conflicts)]).toEqual(['active', ['V2'], ['V1']]);
  expect((await omar.api.notifications.list.query()).items).toMatchObject([
    { notice: { kind: 'batchAssigned', count: 1 } },
  ]);
  await expect(lead.api.batches.activate.mutate({ id: hopeless.id })).rejects.toMatchObject(
    refusal('batchHasNoFreeVehicle'),
  );
  expect(await lead.api.batches.get.query({ id: hopeless.id })).toEqual(hopeless);
});

test('cancelling a batch ends the tasks that it made and frees those it adopted', async ({
  server,
}) => {
  const { lead, omar, vehicles, newBatch, newTask } = await crewOf(server);
  const task = await newTask(vehicles[0]);
  const { batch } = await newBatch(vehicles, { assigneeId: omar.id });
  expect(batch.items[0].taskId).toBe(task.id);

  await lead.api.batches.cancel.mutate({ id: batch.id });
  expect(await openTasks(lead)).toEqual([task]);
  expect((await newBatch(vehicles)).conflicts).toEqual([]);
});

test('a batch’s tasks follow its assignee, and one given to another leaves it', async ({
  server,
}) => {
  const { lead, omar, pia, vehicles, newBatch } = await crewOf(server, { vehicleCount: 2 });
  const { batch } = await newBatch(vehicles, { type: 'collection', assigneeId: omar.id });
  const { taskId } = batch.items[0];
  await omar.api.tasks.update.mutate({ ...action(), id: taskId, status: 'in_progress' });

  const dueAt = server.clock.now().toISOString();
  await lead.api.batches.setDue.mutate({ id: batch.id, dueAt });
  await lead.api.batches.assign.mutate({ id: batch.id, assigneeId: pia.id });
  expect(await openTasks(lead)).toMatchObject(
    Array(2).fill({ assigneeId: pia.id, status: 'open', dueAt }),
  );

  await lead.api.tasks.assign.mutate({ id: taskId, assigneeId: omar.id });
  expect(codes((await pia.api.batches.get.query({ id: batch.id })).items)).toEqual(['V2']);
  expect(
    await omar.api.tasks.update.mutate({ ...action(), id: taskId, status: 'done' }),
  ).toMatchObject({ vehicle: { status: 'collected', holderId: omar.id } });
});

test('a late Done counts after its task has been given to someone else', async ({ server }) => {
  const { lead, omar, pia, vehicles, newBatch } = await crewOf(server);
  const { batch } = await newBatch(vehicles, { type: 'collection', assigneeId: omar.id });
  const { id, taskId } = batch.items[0];
  await lead.api.tasks.assign.mutate({ id: taskId, assigneeId: pia.id });

  expect(
    await omar.api.batchItems.update.mutate({ ...action(), id, taskId, state: 'done' }),
  ).toMatchObject({
    task: { status: 'done', assigneeId: omar.id },
    vehicle: { holderId: omar.id },
  });
});

test('batches stay inside the scope of whoever asks', async ({ server }) => {
  const ours = await crewOf(server, { vehicleCount: 1 });
  const theirs = await crewOf(server, { vehicleCount: 0 });
  const { batch } = await ours.newBatch(ours.vehicles);
  const { id } = batch;

  for (const call of [
    () => theirs.lead.api.batches.get.query({ id }),
    () => theirs.lead.api.batches.cancel.mutate({ id }),
    () => theirs.lead.api.batches.activate.mutate({ id }),
    () => theirs.lead.api.batches.assign.mutate({ id, assigneeId: theirs.omar.id }),
    () => done(theirs.omar, batch.items[0]),
    () => theirs.newBatch(ours.vehicles),
    () => ours.newBatch(ours.vehicles, { unitId: theirs.unit.id }),
  ]) {
    await expect(call()).rejects.toMatchObject(refusal('notFound'));
  }
  expect(await theirs.lead.api.batches.active.query()).toEqual([]);
  expect(await ours.omar.api.batches.active.query()).toEqual([batch]);
  await expect(ours.omar.api.batches.cancel.mutate({ id })).rejects.toMatchObject(
    refusal('leadsOnly'),
  );
  await expect(
    ours.lead.api.batches.assign.mutate({ id, assigneeId: theirs.omar.id }),
  ).rejects.toMatchObject(refusal('assigneeUnavailable'));
});

test('work survives the loss of a vehicle and of its assignee', async ({ server }) => {
  const { lead, omar, vehicles, newBatch, newTask } = await crewOf(server, { vehicleCount: 2 });
  const { batch } = await newBatch(vehicles, { assigneeId: omar.id });
  await newTask(vehicles[0], { type: 'inspect' });

  await cancelWorkOn(server.app.db, [vehicles[0].id], { at: server.clock.now(), staffId: lead.id });
  await releaseWorkOf(server.app.db, [omar.id]);
  expect(await openTasks(lead)).toMatchObject([{ qrCode: 'V2', assigneeId: null }]);
  expect(await lead.api.batches.get.query({ id: batch.id })).toMatchObject({
    assigneeId: null,
    progress: { pending: 1, skipped: 1 },
  });
});
