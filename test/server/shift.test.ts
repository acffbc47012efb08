import { threadShiftSplitter } from '@fleet/server/adapters/thread-shift-splitter';
import { expect } from 'vitest';
import { publicationOf } from '../../apps/mobile/src/features/shift/draft';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { centre, offset } from '../support/seeder';
import { action, refusal, test } from '../support/server-test';
import { goOnDuty } from '../support/shift-steps';

const codes = (visits) => visits.map(({ qrCode }) => qrCode);
const tours = ({ routes }) => routes.map(({ stops }) => codes(stops));

/** Omar is on duty in the west, and Pia in the east. */
async function night(server) {
  const crew = await crewOf(server, { vehicleCount: 0 });
  const { zone, lead, omar, pia, newTask } = crew;
  await goOnDuty(omar, offset({ east: -1500 }));
  await goOnDuty(pia, offset({ east: 1500 }));
  return {
    ...crew,
    async job(qrCode, east, { type = 'charge', dueAt, assigneeId, ...state } = {}) {
      const vehicle = await server.seed.vehicle(zone, { qrCode, ...offset({ east }), ...state });
      return { vehicle, ...(await newTask(vehicle, { type, dueAt, assigneeId })) };
    },
    plan: (people, { capacity = 25, ...fields } = {}) =>
      lead.api.shift.plan.mutate({
        types: ['charge', 'repair', 'collect', 'redeploy', 'inspect'],
        crews: people.map(({ id }) => ({ staffId: id, capacity })),
        ...fields,
      }),
    publish: (plan) => lead.api.shift.publish.mutate(publicationOf(plan)),
    async batches() {
      const active = await lead.api.batches.active.query();
      return active
        .map(({ assigneeName, type, items }) => `${assigneeName} ${type} ${codes(items)}`)
        .sort();
    },
  };
}

const noticesOf = async ({ api }) =>
  (await api.notifications.list.query()).items
    .map(({ notice }) => `${notice.kind} ${notice.count}`)
    .sort();

test('a plan shares the work out, and publishing it makes the batches and tells the crews', async ({
  server,
}) => {
  const { omar, pia, job, newTask, plan, publish, batches } = await night(server);
  await job('W2', -600);
  await job('W1', -1200);
  await job('E2', 600, { type: 'inspect' });
  await newTask((await job('E1', 1200, { type: 'repair' })).vehicle, { type: 'collect' });

  const planned = await plan([omar, pia]);
  expect(tours(planned)).toEqual([
    ['W1', 'W2'],
    ['E1', 'E2'],
  ]);
  expect(await batches()).toEqual([]);

  expect(await publish(planned)).toEqual({ taskCount: 5, passedOverCount: 0 });
  await expect(publish(planned)).rejects.toMatchObject(refusal('planOutdated'));
  expect(await batches()).toEqual([
    'Omar charging W1,W2',
    'Pia collection E1',
    'Pia inspection E2',
  ]);
  const { items } = await pia.api.tasks.list.query();
  expect(items.find(({ type }) => type === 'repair')).toMatchObject({ assigneeId: pia.id });
  expect(await noticesOf(omar)).toEqual(['batchAssigned 2']);
  expect(await noticesOf(pia)).toEqual(['batchAssigned 1', 'batchAssigned 1']);
});

test('when capacity is short, the most urgent work goes first and the rest is listed', async ({
  server,
}) => {
  const { omar, pia, job, newBatch, plan } = await night(server);
  const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  await job('LATER', -1400, { type: 'redeploy', dueAt: inHours(72) });
  await job('LOW', -1300, { batteryPct: 12 });
  await job('EMPTY', 100, { batteryPct: 2 });
  await job('BROKEN', 200, { type: 'repair' });
  await job('DUE', 300, { type: 'redeploy', dueAt: inHours(1) });
  await job('RIDDEN', 0, { status: 'in_use' });
  await newBatch([(await job('BUSY', 0)).vehicle], { type: 'maintenance', assigneeId: pia.id });

  const planned = await plan([omar], { capacity: 3 });
  expect(tours(planned)).toEqual([['EMPTY', 'BROKEN', 'DUE']]);
  expect(codes(planned.waiting)).toEqual(['LOW', 'LATER']);
  expect(planned.hindered).toMatchObject([
    { qrCode: 'RIDDEN', hindrance: 'in_ride' },
    { qrCode: 'BUSY', hindrance: 'in_other_batch' },
  ]);
  expect(tours(await plan([omar], { types: ['repair'], takeOver: true }))).toEqual([
    ['BUSY', 'BROKEN'],
  ]);
  expect(tours(await plan([omar], { types: ['collect'] }))).toEqual([]);
});

test('planning again leaves started work alone, and a crew keeps the batch that it is driving', async ({
  server,
}) => {
  const { lead, omar, pia, job, plan, publish, batches } = await night(server);
  await job('W1', -1200);
  await job('E1', 1200);
  const started = await job('STARTED', 1400);
  await publish(await plan([omar]));
  await omar.api.tasks.update.mutate({ ...action(), id: started.id, status: 'in_progress' });
  await job('W2', -600);
  const snatched = await job('SNATCHED', 900);

  const again = await plan([omar, pia]);
  expect(tours(again)).toEqual([
    ['W1', 'W2'],
    ['E1', 'SNATCHED'],
  ]);
  await lead.api.tasks.update.mutate({ ...action(), id: snatched.id, status: 'accepted' });

  expect(await publish(again)).toEqual({ taskCount: 3, passedOverCount: 1 });
  expect(await batches()).toEqual(['Omar charging W1,STARTED,W2', 'Pia charging E1']);
  expect(await noticesOf(omar)).toEqual(['batchAssigned 3', 'batchExtended 1']);
  expect(await lead.api.shift.work.query()).toContainEqual({
    type: 'charge',
    assigneeId: omar.id,
    begun: true,
    count: 1,
  });

  await publish(await plan([omar], { capacity: 1 }));
  expect(await batches()).toEqual(['Omar charging W1,STARTED', 'Pia charging E1']);
  const { items } = await lead.api.tasks.list.query();
  expect(items.find(({ qrCode }) => qrCode === 'W2')).toMatchObject({ assigneeId: null });
});

test('of two leads who publish at once, one hands the work out', async ({ server }) => {
  const { omar, pia, job, plan, publish, batches } = await night(server);
  for (const code of ['A', 'B', 'C']) await job(code, 0);
  const plans = [await plan([omar]), await plan([pia])];

  const outcomes = await Promise.allSettled(plans.map(publish));
  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([refusal('planOutdated')]);
  expect(await batches()).toHaveLength(1);
});

test('a lead plans only their own work, for their own people who are on duty', async ({
  server,
}) => {
  const { omar, pia, job, plan, publish, batches } = await night(server);
  await job('A', 0);
  const planned = await plan([omar]);
  const stranger = await server.signedIn('lead', [await server.seed.unit()]);
  await stranger.api.duty.set.mutate({ onDuty: true });
  const request = { types: ['charge'], crews: [{ staffId: stranger.id, capacity: 5 }] };
  const [{ tasks }] = publicationOf(planned).routes;

  expect(await stranger.api.shift.work.query()).toEqual([]);
  expect(await stranger.api.shift.plan.mutate(request)).toMatchObject({ routes: [], hindered: [] });
  await expect(
    stranger.api.shift.publish.mutate({ routes: [{ staffId: stranger.id, tasks }] }),
  ).rejects.toMatchObject(refusal('planOutdated'));
  await expect(pia.api.shift.plan.mutate(request)).rejects.toMatchObject(refusal('leadsOnly'));
  await expect(plan([stranger])).rejects.toMatchObject(refusal('assigneeUnavailable'));
  await expect(plan([omar, omar])).rejects.toMatchObject(refusal('repeatedCrew'));

  await omar.api.duty.set.mutate({ onDuty: false });
  await expect(publish(planned)).rejects.toThrow('Omar is not on duty.');
  expect(await batches()).toEqual([]);

  await omar.api.duty.set.mutate({ onDuty: true });
  expect((await plan([omar])).routes[0].start).toEqual(centre);
});

test('telemetry is answered while a shift is being split, and threads are limited', async ({
  server,
}) => {
  const { v1 } = await crewOf(server, { vehicleCount: 1 });
  const splitter = threadShiftSplitter(1);
  const stops = Array.from({ length: 200 }, (_, n) =>
    offset({ east: (n * 7919) % 4000, north: n * 20 }),
  );
  const work = { stops, crews: [100, 100].map((capacity) => ({ start: centre, capacity })) };

  const splitting = splitter.split(work);
  expect(await splitter.split(work)).toMatchObject({ code: 'plannerBusy' });
  const first = await Promise.race([splitting, iotPlatform(server).report(v1)]);
  expect(first).toMatchObject({ status: 200 });
  expect(new Set((await splitting).flat()).size).toBe(200);
});
