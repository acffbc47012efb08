import { startSession } from '@fleet/server/core/sessions';
import { forgetExpiredSignIns } from '@fleet/server/features/auth/expiry-job';
import { expect } from 'vitest';
import { centre, offset } from '../support/seeder';
import { refusal, test } from '../support/server-test';

const storedDuties = ({ app }) => app.db.selectFrom('duties').selectAll().execute();
const nowhere = { lastLat: null, lastLon: null, lastSeenAt: null };

async function onDutyIn(server, unit) {
  const operator = await server.signedIn('operator', [unit]);
  await operator.api.duty.set.mutate({ onDuty: true });
  await operator.api.duty.sharePosition.mutate(centre);
  return operator;
}

test('a lead follows the latest position until the person goes off duty', async ({ server }) => {
  const city = await server.seed.unit();
  const operator = await onDutyIn(server, await server.seed.unit({ parentUnitId: city.id }));
  const moved = offset({ north: 300 });
  await operator.api.duty.sharePosition.mutate(moved);

  const lead = await server.signedIn('lead', [city]);
  const team = lead.watch(lead.api.duty.team);
  await expect
    .poll(() => team.latest)
    .toMatchObject([{ id: operator.id, lastLat: moved.lat, lastLon: moved.lon }]);

  await operator.api.duty.set.mutate({ onDuty: false });
  await expect.poll(() => team.latest).toEqual([]);
  await expect(operator.api.duty.sharePosition.mutate(moved)).rejects.toMatchObject(
    refusal('offDuty'),
  );
  expect(await storedDuties(server)).toEqual([]);
});

test("only the person's own leads and the admins see where they are", async ({ server }) => {
  const unit = await server.seed.unit();
  const operator = await onDutyIn(server, unit);
  const colleague = await server.signedIn('operator', [unit]);
  const otherLead = await server.signedIn('lead', [await server.seed.unit()]);
  const admin = await server.signedIn('admin');
  const [byColleague, byOtherLead, byAdmin] = [colleague, otherLead, admin].map((person) =>
    person.watch(person.api.duty.team),
  );

  await expect.poll(() => byAdmin.latest).toMatchObject([{ id: operator.id, lastLat: centre.lat }]);
  await expect.poll(() => byOtherLead.latest).toEqual([]);
  await expect.poll(() => byColleague.error).toMatchObject(refusal('leadsOnly'));
  expect(await colleague.api.staff.list.query()).toContainEqual(
    expect.objectContaining({ id: operator.id, onDuty: true, ...nowhere }),
  );
});

test('one device shares at a time, and another can take over', async ({ server }) => {
  const phone = await onDutyIn(server, await server.seed.unit());
  const desk = server.client((await startSession(server.app, phone)).token);
  expect(await desk.api.duty.mine.query()).toEqual({ onDuty: true, onThisDevice: false });
  await expect(desk.api.duty.sharePosition.mutate(centre)).rejects.toMatchObject(
    refusal('offDuty'),
  );

  await desk.api.duty.set.mutate({ onDuty: true });
  expect(await phone.api.duty.mine.query()).toEqual({ onDuty: true, onThisDevice: false });
  expect(await desk.api.staff.me.query()).toMatchObject({ onDuty: true, ...nowhere });
});

test('signing out and deactivation erase the position', async ({ server }) => {
  const unit = await server.seed.unit();
  const leaving = await onDutyIn(server, unit);
  const dismissed = await onDutyIn(server, unit);
  const admin = await server.signedIn('admin');

  await leaving.api.auth.signOut.mutate();
  await admin.api.staff.update.mutate({ id: dismissed.id, active: false });
  expect(await storedDuties(server)).toEqual([]);
});

test("the session's end hides the position at once, and the job erases it", async ({ server }) => {
  const unit = await server.seed.unit();
  await onDutyIn(server, unit);
  server.clock.advance({ hours: 12, seconds: 1 });
  const nextShift = await onDutyIn(server, unit);
  const lead = await server.signedIn('lead', [unit]);
  const team = lead.watch(lead.api.duty.team);
  await expect.poll(() => team.latest).toMatchObject([{ id: nextShift.id }]);

  await forgetExpiredSignIns.run(server.app);
  expect(await storedDuties(server)).toMatchObject([{ staffId: nextShift.id }]);
});
