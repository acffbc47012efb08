import { releaseWorkOf } from '@fleet/server/features/batches/release';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { refusal, test } from '../support/server-test';

test('an admin invites and changes staff, and the audit log says so', async ({ server }) => {
  const { api } = await server.signedIn('admin', [], {
    displayName: 'Ada',
    email: 'ada@fleet.example',
  });
  const north = await server.seed.unit({ name: 'North' });
  const fields = {
    email: 'omar@fleet.example',
    displayName: 'Omar',
    role: 'operator',
    unitIds: [north.id],
  };
  const omar = await api.staff.create.mutate({ ...fields, unitIds: [north.id, north.id] });
  expect(omar).toMatchObject({ ...fields, active: true, onDuty: false, invitationSent: true });

  await expect(
    api.staff.create.mutate({ ...fields, email: 'OMAR@fleet.example' }),
  ).rejects.toMatchObject(refusal('emailTaken'));
  await expect(api.staff.create.mutate({ ...fields, unitIds: ['999'] })).rejects.toMatchObject(
    refusal('notFound'),
  );
  const update = (change) => api.staff.update.mutate({ id: omar.id, ...change });
  await expect(update({ email: 'ada@fleet.example' })).rejects.toMatchObject(refusal('emailTaken'));
  await expect(update({ unitIds: ['999'] })).rejects.toMatchObject(refusal('notFound'));
  await update({ displayName: 'Omar' });
  expect(await update({ role: 'lead', unitIds: [] })).toMatchObject({
    displayName: 'Omar',
    role: 'lead',
    unitIds: [],
  });

  expect((await api.audit.list.query()).items).toMatchObject([
    {
      staffName: 'Ada',
      subjectName: 'Omar',
      changes: [
        { field: 'role', from: 'operator', to: 'lead' },
        { field: 'units', from: 'North', to: null },
      ],
    },
    { subject: 'staff', action: 'created' },
  ]);
});

test('the last active admin stays, even when all of them step down at once', async ({ server }) => {
  const admins = await Promise.all(Array.from({ length: 6 }, () => server.signedIn('admin')));
  const outcomes = await Promise.allSettled(
    admins.map(({ id, api }, n) =>
      api.staff.update.mutate({ id, ...(n % 2 ? { role: 'lead' } : { active: false }) }),
    ),
  );
  expect(outcomes.filter(({ reason }) => reason)).toMatchObject([{ reason: refusal('lastAdmin') }]);
});

test('a lead moves people between their own units, and can do no more', async ({ server }) => {
  const own = await server.seed.unit();
  const child = await server.seed.unit({ parentUnitId: own.id });
  const foreign = await server.seed.unit();
  const lead = await server.signedIn('lead', [own]);
  const shared = await server.seed.staff('operator', [own, foreign]);
  const member = await server.signedIn('operator', [own]);
  const stranger = await server.seed.staff('operator', [foreign]);
  const admin = await server.seed.staff('admin', [own]);
  const update = ({ id }, change) => lead.api.staff.update.mutate({ id, ...change });

  expect((await update(shared, { unitIds: [child.id] })).unitIds).toEqual([child.id, foreign.id]);
  expect((await update(shared, { unitIds: [] })).unitIds).toEqual([foreign.id]);
  for (const [person, change, code] of [
    [member, { unitIds: [foreign.id] }, 'notFound'],
    [stranger, { unitIds: [own.id] }, 'notFound'],
    [member, { role: 'lead' }, 'adminsOnly'],
    [member, { email: 'mine@fleet.example' }, 'adminsOnly'],
    [member, { active: false }, 'adminsOnly'],
    [admin, { unitIds: [] }, 'adminsOnly'],
    [lead, { role: 'admin' }, 'adminsOnly'],
    [lead, { unitIds: [own.id, foreign.id] }, 'ownUnits'],
  ]) {
    await expect(update(person, change)).rejects.toMatchObject(refusal(code));
  }
  await expect(
    member.api.staff.update.mutate({ id: member.id, unitIds: [child.id] }),
  ).rejects.toMatchObject(refusal('leadsOnly'));
});

test('deactivation takes a person off duty and frees their work', async ({ server }) => {
  const { lead, omar, vehicles, newTask } = await crewOf(server);
  const { api } = await server.signedIn('admin');
  await newTask(vehicles[0], { assigneeId: omar.id });
  await omar.api.duty.set.mutate({ onDuty: true });

  expect(await api.staff.update.mutate({ id: omar.id, active: false })).toMatchObject({
    active: false,
    onDuty: false,
  });
  expect((await lead.api.tasks.list.query({})).items).toMatchObject([
    { assigneeId: null, status: 'open' },
  ]);
});

test('a change of units has that person read everything again', async ({ server }) => {
  const { unit } = await server.seed.district();
  const { api } = await server.signedIn('admin');
  const omar = await server.signedIn('operator');
  const seen = omar.watch(omar.api.live.changes);
  await expect.poll(() => seen.latest).toBeDefined();

  await api.staff.update.mutate({ id: omar.id, unitIds: [unit.id] });
  await expect
    .poll(() => seen.messages.slice(1).flat())
    .toEqual(expect.arrayContaining(['zones', 'units', 'tasks', 'staff']));
});

test('no work goes to someone whose deactivation is under way', async ({ server }) => {
  const { db } = server.app;
  const { lead, omar, v1, v2, v3, newTask } = await crewOf(server);
  await omar.api.duty.set.mutate({ onDuty: true });
  const routes = [{ staffId: omar.id, tasks: [await newTask(v2)] }];
  const { id } = await newTask(v3);
  const claim = { actionId: crypto.randomUUID(), ageMs: 0, id, status: 'accepted' };
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const attempts = await db.transaction().execute(async (tx) => {
    await tx.updateTable('staff').set({ active: false }).where('id', '=', omar.id).execute();
    await releaseWorkOf(tx, [omar.id]);
    const calls = [
      newTask(v1, { assigneeId: omar.id }),
      lead.api.shift.publish.mutate({ routes }),
      omar.api.tasks.update.mutate(claim),
    ];
    await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(3);
    return calls.map((call) => call.catch(({ data }) => data.refusal.code));
  });
  expect(await Promise.all(attempts)).toEqual(Array(3).fill('assigneeUnavailable'));
});
