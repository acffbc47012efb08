import { maxListedTasks } from '@fleet/domain/task';
import { startSession } from '@fleet/server/core/sessions';
import { moveTasksWithVehicles } from '@fleet/server/features/tasks/follow-vehicles-job';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { action, refusal, test } from '../support/server-test';

const step = ({ api }, { id }, status, ageMs = 0) =>
  api.tasks.update.mutate({ ...action(ageMs), id, status });
const listed = async ({ api }, filter) =>
  (await api.tasks.list.query(filter)).items.map(({ qrCode }) => qrCode);

test('tasks.mine follows a task from one person to another and to its end', async ({ server }) => {
  const { lead, omar, pia, vehicles, newTask } = await crewOf(server);
  const [his, hers] = [omar, pia].map(({ api, watch }) => watch(api.tasks.mine));
  await expect.poll(() => his.latest).toEqual([]);

  const task = await newTask(vehicles[0], { assigneeId: omar.id, note: 'Behind the kiosk' });
  await expect.poll(() => his.latest).toEqual([task]);
  await step(omar, task, 'accepted');
  await step(omar, task, 'in_progress');
  await expect.poll(() => his.latest).toMatchObject([{ status: 'in_progress' }]);

  await lead.api.tasks.assign.mutate({ id: task.id, assigneeId: pia.id });
  await expect.poll(() => [his.latest, hers.latest]).toMatchObject([[], [{ status: 'open' }]]);
  await step(pia, task, 'done');
  await expect.poll(() => hers.latest).toEqual([]);
  await expect(lead.api.tasks.cancel.mutate({ id: task.id })).rejects.toMatchObject(
    refusal('taskDone'),
  );
});

test('a second Accept is refused with the holder’s name', async ({ server }) => {
  const { omar, pia, vehicles, newTask } = await crewOf(server);
  const task = await newTask(vehicles[0]);
  const race = await Promise.allSettled([omar, pia].map((each) => step(each, task, 'accepted')));

  const [won, lost] = race[0].value ? race : race.toReversed();
  expect(lost.reason.message).toBe(`${won.value.task.assigneeName} already has this task.`);
});

test('a vehicle has one open task of a type', async ({ server }) => {
  const { omar, vehicles, newTask } = await crewOf(server);
  const task = await newTask(vehicles[0]);
  await newTask(vehicles[0], { type: 'repair' });
  await expect(newTask(vehicles[0])).rejects.toMatchObject(refusal('taskExists'));
  await step(omar, task, 'done');
  expect(await newTask(vehicles[0])).toMatchObject({ status: 'open' });
});

test('a collect task outside a batch marks the vehicle collected only for a lead', async ({
  server,
}) => {
  const { lead, omar, vehicles, newTask } = await crewOf(server);
  const collect = async (who, vehicle) => {
    await step(who, await newTask(vehicle, { type: 'collect' }), 'done');
    return (await lead.api.vehicles.get.query({ id: vehicle.id })).status;
  };
  expect(await collect(omar, vehicles[0])).toBe('available');
  expect(await collect(lead, vehicles[1])).toBe('collected');
});

test('work done offline still counts for 24 hours after the task is taken away', async ({
  server,
}) => {
  const { pia, vehicles } = await crewOf(server, { vehicleCount: 2 });
  const admin = await server.signedIn('admin');
  const visitor = await server.seed.staff('operator');
  const tasks = [];
  for (const { id: vehicleId } of vehicles) {
    const task = await admin.api.tasks.create.mutate({
      vehicleId,
      type: 'repair',
      assigneeId: visitor.id,
    });
    tasks.push(await admin.api.tasks.assign.mutate({ id: task.id, assigneeId: pia.id }));
  }
  const backOnline = async () => server.client((await startSession(server.app, visitor)).token);

  server.clock.advance({ hours: 23 });
  expect((await step(await backOnline(), tasks[0], 'done')).task.assigneeId).toBe(visitor.id);
  server.clock.advance({ hours: 2 });
  await expect(step(await backOnline(), tasks[1], 'done', 26 * 3_600_000)).rejects.toMatchObject(
    refusal('notFound'),
  );
});

test('a task that nobody has goes with its vehicle into another unit', async ({ server }) => {
  const { omar, vehicles, v1, v2, v3, v4, newTask, newBatch } = await crewOf(server, {
    vehicleCount: 4,
  });
  const theirs = await crewOf(server, { vehicleCount: 0 });
  const free = await newTask(v1);
  await newTask(v2, { assigneeId: omar.id });
  await newBatch([v3]);
  await newTask(v4);
  const there = { unitId: theirs.unit.id, zoneId: theirs.zone.id };
  await server.seed.changeVehicle(v4, { status: 'in_use' });
  for (const vehicle of vehicles) await server.seed.changeVehicle(vehicle, there);

  await moveTasksWithVehicles.run(server.app);
  await expect.poll(() => listed(theirs.omar, { zoneId: theirs.zone.id })).toEqual(['V1']);
  expect(await theirs.lead.api.shift.work.query()).toMatchObject([{ count: 1 }]);
  expect(await listed(omar, {})).toEqual(['V2', 'V3', 'V4']);
  expect((await step(omar, free, 'done', 60_000)).task.status).toBe('done');
});

test('unit tasks come most urgent first, by vehicle, zone or unit', async ({ server }) => {
  const { unit, zone, lead, omar, vehicles, newTask } = await crewOf(server, { vehicleCount: 2 });
  const child = await server.seed.district(undefined, { parentUnitId: unit.id });
  await newTask(vehicles[0]);
  await newTask(await server.seed.vehicle(child.zone, { qrCode: 'CHILD' }));
  const { id } = await newTask(vehicles[1]);
  await lead.api.tasks.setDue.mutate({ id, dueAt: server.clock.now().toISOString() });

  expect(await listed(lead, { unitId: unit.id })).toEqual(['V2', 'V1', 'CHILD']);
  expect(await listed(lead, { unitId: child.unit.id })).toEqual(['CHILD']);
  expect(await listed(lead, { zoneId: zone.id })).toEqual(['V2', 'V1']);
  expect(await listed(lead, { vehicleId: vehicles[0].id })).toEqual(['V1']);
  expect(await listed(omar, {})).toEqual(['V2', 'V1']);
  expect(await listed(omar, { unitId: child.unit.id })).toEqual([]);
});

test('a list that is cut short still shows what a colleague has begun', async ({ server }) => {
  const { unit, omar, pia, v1, v2, newTask } = await crewOf(server);
  await sql`
    with added as (
      insert into vehicles (qr_code, iot_device_id, type, model)
      select n, n, 'scooter', ${v1.model} from generate_series(1, ${maxListedTasks}::integer) as n
      returning id
    )
    insert into tasks (vehicle_id, type, unit_id) select id, 'charge', ${unit.id} from added
  `.execute(server.app.db);
  await newTask(v1);
  await step(pia, await newTask(v2), 'accepted');

  const { items, truncated } = await omar.api.tasks.list.query();
  expect(truncated).toBe(true);
  expect(items.slice(maxListedTasks)).toMatchObject([{ qrCode: 'V2', assigneeName: 'Pia' }]);
});

test('“done today” follows the unit’s time zone and the time of the work', async ({ server }) => {
  // Ten past midnight in Tokyo.
  const tomorrow = new Date(server.clock.now().getTime() + 86_400_000).setUTCHours(15, 10, 0, 0);
  server.clock.advance({ seconds: Math.round((tomorrow - server.clock.now().getTime()) / 1000) });
  const { omar, vehicles, newTask } = await crewOf(server, { unit: { timeZone: 'Asia/Tokyo' } });

  await step(omar, await newTask(vehicles[0]), 'done', 20 * 60_000);
  await step(omar, await newTask(vehicles[1]), 'done', 5 * 60_000);
  expect(await listed(omar, { doneToday: true })).toEqual(['V2']);
});
