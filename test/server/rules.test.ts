import { applyWorkRules } from '@fleet/server/features/rules/rules-job';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { fileReport } from '../support/photos';
import { offset } from '../support/seeder';
import { action, refusal, test } from '../support/server-test';

const usual = { charge: 15, repair: null, collect: null, inspect: 6, redeploy: 3 };

async function unitWithRules(server, types = Object.keys(usual)) {
  const crew = await crewOf(server, { vehicleCount: 1 });
  const { unit, zone, lead, v1 } = crew;
  const rule = (type, fields) => ({
    unitId: unit.id,
    type,
    enabled: true,
    threshold: usual[type],
    ...fields,
  });
  for (const type of types) await lead.api.rules.set.mutate(rule(type));
  const platform = iotPlatform(server);
  const openTasks = async () => (await lead.api.tasks.list.query()).items;
  const work = async () =>
    (await openTasks()).map(({ type, qrCode }) => `${type} ${qrCode}`).sort();

  return {
    ...crew,
    rule,
    platform,
    openTasks,
    work,
    place: (qrCode, state) => server.seed.vehicle(zone, { qrCode, ...state }),
    hoursAgo: (hours) => new Date(server.clock.now() - hours * 3_600_000),
    /** One turn of the job, with the feed alive. Gives the open work. */
    async turn() {
      await platform.report(v1);
      await applyWorkRules.run(server.app);
      return work();
    },
    async selfClosed() {
      const tasks = await lead.api.rules.selfClosed.query({ unitId: unit.id });
      return Object.fromEntries(tasks.map(({ qrCode, reason }) => [qrCode, reason]));
    },
  };
}

test('each rule makes its task once, and closes it with the reason when the cause is gone', async ({
  server,
}) => {
  const { lead, omar, place, hoursAgo, platform, turn, selfClosed } = await unitWithRules(server);
  const others = [
    await place('FLAT', { batteryPct: 14 }),
    await place('STRAY', { zoneId: null, ...offset({ east: 3000 }) }),
    await place('SILENT', { lastTelemetryAt: hoursAgo(7) }),
    await place('IDLE', { parkedSince: hoursAgo(73) }),
  ];
  const report = await fileReport(server, omar, await place('BROKEN'), { severity: 'high' });
  await fileReport(server, omar, await place('SCUFFED'), { severity: 'medium' });
  await place('NEARLY', {
    batteryPct: 15,
    lastTelemetryAt: hoursAgo(5),
    parkedSince: hoursAgo(74),
  });

  const all = ['charge FLAT', 'collect STRAY', 'inspect SILENT', 'redeploy IDLE', 'repair BROKEN'];
  expect(await turn()).toEqual(all);
  expect(await turn()).toEqual(all);

  for (const vehicle of others) await platform.report(vehicle, offset({ north: 300 }));
  await lead.api.reports.resolve.mutate({ id: report.id, note: 'New cable.' });
  expect(await turn()).toEqual([]);
  expect(await selfClosed()).toEqual({
    FLAT: 'charged',
    STRAY: 'back_in_zone',
    SILENT: 'reporting_again',
    IDLE: 'moved',
    BROKEN: 'report_resolved',
  });
});

test('rules pass over vehicles in use, off the street, never heard from or of another unit', async ({
  server,
}) => {
  const { omar, place, turn } = await unitWithRules(server);
  for (const status of ['in_use', 'in_maintenance', 'collected', 'out_of_service']) {
    await place(status.toUpperCase(), { status, batteryPct: 3, zoneId: null });
  }
  const unheard = { lat: null, lon: null, zoneId: null, batteryPct: null, lastTelemetryAt: null };
  await fileReport(server, omar, await place('NEW', unheard), { severity: 'high' });
  const elsewhere = await server.seed.district(offset({ east: 9000 }));
  await server.seed.vehicle(elsewhere.zone, { batteryPct: 3 });

  expect(await turn()).toEqual([]);
});

test('a missing vehicle gets no task, and loses those that wait for it', async ({ server }) => {
  const { omar, pia, place, turn, selfClosed } = await unitWithRules(server);
  const lost = await place('LOST', { batteryPct: 3 });
  expect(await turn()).toEqual(['charge LOST']);

  for (const { api } of [omar, pia]) {
    await api.searches.log.mutate({ ...action(), vehicleId: lost.id, found: false });
  }
  expect(await turn()).toEqual([]);
  expect(await selfClosed()).toEqual({ LOST: 'missing' });
});

test('a task that is started, in a batch or a lead’s own outlives its cause', async ({
  server,
}) => {
  const { omar, place, newBatch, newTask, platform, openTasks, turn, selfClosed } =
    await unitWithRules(server);
  const vehicles = {};
  for (const code of ['OWN', 'BATCHED', 'STARTED', 'ACCEPTED', 'DRIFTED', 'TAKEN']) {
    vehicles[code] = await place(code, { batteryPct: 14 });
  }
  await newTask(vehicles.OWN);
  await turn();
  const ids = Object.fromEntries((await openTasks()).map(({ qrCode, id }) => [qrCode, id]));
  const step = (code, status) =>
    omar.api.tasks.update.mutate({ ...action(), id: ids[code], status });
  await newBatch([vehicles.BATCHED]);
  await step('STARTED', 'in_progress');
  await step('ACCEPTED', 'accepted');

  const { DRIFTED, TAKEN, ...charged } = vehicles;
  for (const vehicle of Object.values(charged)) await platform.report(vehicle, { battery: 95 });
  await platform.report(DRIFTED, { battery: 17 });
  await server.seed.changeVehicle(TAKEN, { status: 'in_maintenance' });

  expect(await turn()).toEqual([
    'charge BATCHED',
    'charge DRIFTED',
    'charge OWN',
    'charge STARTED',
  ]);
  expect(await selfClosed()).toEqual({ ACCEPTED: 'charged', TAKEN: 'off_the_street' });
  // It was Omar's swap that ended the cause, and his Done was still on its way.
  expect((await step('ACCEPTED', 'done')).task).toMatchObject({
    status: 'done',
    assigneeId: omar.id,
  });
  expect(await selfClosed()).toEqual({ TAKEN: 'off_the_street' });
});

test('what a person finished or cancelled comes back only with a new cause, or the next day', async ({
  server,
}) => {
  const { unit, lead, omar, v1, place, platform, openTasks, turn } = await unitWithRules(server, [
    'charge',
  ]);
  const swapped = await place('SWAPPED', { batteryPct: 3 });
  for (const code of ['CLAIMED', 'CANCELLED']) await place(code, { batteryPct: 3 });
  await turn();
  for (const { id, qrCode } of await openTasks()) {
    if (qrCode === 'CANCELLED') await lead.api.tasks.cancel.mutate({ id });
    else await omar.api.tasks.update.mutate({ ...action(), id, status: 'done' });
  }
  expect(await turn()).toEqual([]);

  await platform.report(swapped, { battery: 100 });
  await turn();
  server.clock.advance({ hours: 8 });
  await platform.report(swapped, { battery: 9 });
  expect(await turn()).toEqual(['charge SWAPPED']);

  server.clock.advance({ hours: 13 });
  await platform.report(v1);
  await applyWorkRules.run(server.app);
  const nextLead = await server.signedIn('lead', [unit]);
  expect((await nextLead.api.tasks.list.query()).items).toHaveLength(3);
});

test('the preview says what saving does, and an edit takes back what no longer matches', async ({
  server,
}) => {
  const { unit, lead, rule, place, newTask, work, selfClosed } = await unitWithRules(server, []);
  await newTask(await place('B5', { batteryPct: 5 }));
  for (const batteryPct of [10, 22]) await place(`B${batteryPct}`, { batteryPct });
  const wide = rule('charge', { threshold: 30 });

  expect((await lead.api.rules.list.query({ unitId: unit.id }))[0]).toEqual({
    ...rule('charge', { enabled: false }),
    matchCount: 2,
  });
  expect(await lead.api.rules.preview.query(wide)).toEqual({ matchCount: 3, newCount: 2 });
  await lead.api.rules.set.mutate(wide);
  expect(await work()).toEqual(['charge B10', 'charge B22', 'charge B5']);

  await lead.api.rules.set.mutate({ ...wide, threshold: 20 });
  expect(await selfClosed()).toEqual({ B22: 'rule_changed' });
  await lead.api.rules.set.mutate({ ...wide, enabled: false });
  expect(await work()).toEqual(['charge B5']);
});

test('only the unit’s leads reach its rules, and a bad number is refused', async ({ server }) => {
  const { lead, omar, rule } = await unitWithRules(server, []);
  const { rules } = (await server.signedIn('lead', [await server.seed.unit()])).api;
  for (const call of [
    rules.list.query,
    rules.preview.query,
    rules.selfClosed.query,
    rules.set.mutate,
  ]) {
    await expect(call(rule('charge'))).rejects.toMatchObject(refusal('notFound'));
  }
  await expect(omar.api.rules.set.mutate(rule('charge'))).rejects.toMatchObject(
    refusal('leadsOnly'),
  );

  const set = (threshold) => lead.api.rules.set.mutate(rule('charge', { threshold }));
  for (const threshold of [null, 0, 1.5]) {
    await expect(set(threshold)).rejects.toMatchObject(refusal('wholeNumber'));
  }
  await expect(set(76)).rejects.toThrow('Enter at most 75.');
});

test.for([
  ['the servers see', true],
  ['takes the servers with it', false],
])(
  'an outage that %s makes no tasks, and vehicles get time to report again',
  async ([, isSeen], { server }) => {
    const { omar, place, platform, turn, work } = await unitWithRules(server);
    const slow = await place('SLOW');
    await place('DEAD');
    await turn();
    await place('FLAT', { batteryPct: 3 });
    server.clock.advance({ hours: 7 });
    if (isSeen) {
      await applyWorkRules.run(server.app);
      expect(await work()).toEqual([]);
      expect(await omar.api.rules.outage.query()).toEqual({ since: expect.any(String) });
    }

    for (let minute = 0; minute < 30; minute += 8) {
      expect(await turn()).toEqual(['charge FLAT']);
      server.clock.advance({ minutes: 8 });
    }
    await platform.report(slow);
    expect(await turn()).toEqual(['charge FLAT', 'inspect DEAD', 'inspect FLAT']);
    expect(await omar.api.rules.outage.query()).toEqual({ since: null });
  },
);

test('two servers that take a turn at the same moment make each task once', async ({
  server,
  start,
}) => {
  const second = await start({ env: server.env });
  const { place, work } = await unitWithRules(server);
  for (const code of ['A', 'B', 'C']) await place(code, { batteryPct: 3 });

  await Promise.all([server, second].map(({ app }) => applyWorkRules.run(app)));
  expect(await work()).toEqual(['charge A', 'charge B', 'charge C']);
});
