/** Roundabout ways to widen one's own scope. The direct ones are in the tests of staff, units and zones. */
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { centre, square } from '../support/seeder';
import { action, refusal, test } from '../support/server-test';

const notFound = refusal('notFound');

test('someone who has left a unit delivers late work, and gains nothing by it', async ({
  server,
}) => {
  const { lead, omar, pia, v1, v2, v3, newTask, newBatch } = await crewOf(server);
  const step = (person, { id }, status) =>
    person.api.tasks.update.mutate({ ...action(), id, status });
  const open = await newTask(v1);
  const pias = await newTask(v2, { note: 'Gate code 4711' });
  await lead.api.staff.update.mutate({ id: omar.id, unitIds: [] });
  await step(pia, pias, 'done');
  const { batch } = await newBatch([v3], { type: 'collection' });

  await expect(step(omar, open, 'accepted')).rejects.toMatchObject(notFound);
  await expect(step(omar, open, 'in_progress')).rejects.toMatchObject(notFound);
  await expect(step(omar, { id: batch.items[0].taskId }, 'done')).rejects.toMatchObject(notFound);
  expect(await step(omar, pias, 'done')).toEqual({
    task: null,
    item: null,
    batch: null,
    vehicle: null,
  });
  expect((await step(omar, open, 'done')).task.status).toBe('done');
  expect((await omar.api.vehicles.list.query()).items).toEqual([]);
});

test('someone who has left a unit holds none of its vehicles by late work', async ({ server }) => {
  const { lead, omar, v1, v2 } = await crewOf(server);
  const { api } = await server.signedIn('admin');
  await server.seed.changeVehicle(v2, { status: 'collected', holderId: omar.id });
  await api.staff.update.mutate({ id: lead.id, unitIds: [] });

  await lead.api.vehicles.setStatus.mutate({ ...action(), vehicleId: v1.id, status: 'collected' });
  await expect(
    lead.api.vehicles.move.mutate({ ...action(), vehicleId: v2.id, to: 'van' }),
  ).rejects.toMatchObject(notFound);

  expect((await lead.api.vehicles.list.query()).items).toEqual([]);
  expect((await omar.api.vehicles.list.query()).items.slice(0, 2)).toMatchObject([
    { status: 'collected', holderId: null },
    { status: 'collected', holderId: omar.id },
  ]);
});

test("a lead who helps with another unit's task cannot batch its vehicle", async ({ server }) => {
  const [ours, theirs] = [await crewOf(server, { vehicleCount: 0 }), await crewOf(server)];
  const { api } = await server.signedIn('admin');
  await api.tasks.create.mutate({
    vehicleId: theirs.v1.id,
    type: 'charge',
    assigneeId: ours.lead.id,
  });

  await expect(ours.newBatch([theirs.v1])).rejects.toMatchObject(notFound);
  await expect(ours.newTask(theirs.v1, { type: 'repair' })).rejects.toMatchObject(notFound);
});

test("a speck of a zone does not take another unit's vehicle", async ({ server }) => {
  await crewOf(server);
  const unit = await server.seed.unit();
  const { api } = await server.signedIn('lead', [unit]);

  await expect(
    api.zones.create.mutate({ name: 'Speck', unitId: unit.id, geometry: square(centre, 0.3) }),
  ).rejects.toMatchObject(refusal('zoneOverlapsOthers'));
});

test("an action's id does not fetch its receipt for anyone else", async ({ server }) => {
  const { omar, v1 } = await crewOf(server);
  const change = { ...action(), vehicleId: v1.id, status: 'to_collect' };
  await omar.api.vehicles.setStatus.mutate(change);

  const { api } = await server.signedIn('operator');
  await expect(api.vehicles.setStatus.mutate(change)).rejects.toMatchObject(notFound);
});
