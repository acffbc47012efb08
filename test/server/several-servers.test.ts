import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { canBuildTiles } from '@fleet/server/features/routes/build-tiles';
import { importArea } from '@fleet/server/features/routes/import-area';
import { expect } from 'vitest';
import { Authenticator } from '../support/authenticator';
import { crewOf } from '../support/crew';
import { commandReceiver, iotPlatform } from '../support/iot-platform';
import { Phone } from '../support/phone';
import { corner, fileOn, riverTown } from '../support/river-town';
import { offset, square } from '../support/seeder';
import { refusal, test as serverTest } from '../support/server-test';

const test = serverTest.extend({
  /** Two servers that share only a database. The crew's own clients talk to `here`. */
  async pair({ start }, use) {
    const receiver = await commandReceiver();
    const here = await start({ env: { IOT_COMMAND_URL: receiver.url } });
    const { DATA_DIR, ...env } = here.env;
    const there = receiver.serve(await start({ env }));
    await use({ here, there, receiver, ...(await crewOf(here)) });
    receiver.close();
  },
});

test('telemetry and zone edits on one server reach a phone on another', async ({ pair }) => {
  const { here, there, omar, v1, zone } = pair;
  const phone = await Phone.signedIn(there, omar);
  const { fleet, feed } = phone.client;
  await expect.poll(fleet.all).toHaveLength(3);
  feed.lookAt({ vehicleIds: [v1.id] });

  const depot = offset({ north: 900 });
  await iotPlatform(here).report(v1, depot);
  await expect.poll(() => fleet.get(v1.id)).toMatchObject({ ...depot, zoneId: zone.id });
  const platformThere = iotPlatform(there);
  await platformThere.report(pair.v2);

  const { api } = await here.signedIn('admin');
  const { id: unitId } = await api.units.create.mutate({ name: 'Workshop' });
  await api.zones.create.mutate({ name: 'Depot', unitId, geometry: square(depot, 100) });
  await expect.poll(() => fleet.get(v1.id)).toBeUndefined();

  await platformThere.report(pair.v2, depot);
  await expect.poll(() => fleet.all().map(({ id }) => id)).toEqual([pair.v3.id]);
});

test('an acknowledgement on one server reaches the sender on another', async ({ pair }) => {
  const { there, receiver, omar, v1 } = pair;
  receiver.muted.add(v1.iotDeviceId);
  const { id } = await omar.api.commands.send.mutate({ kind: 'alarm', vehicleIds: [v1.id] });
  await expect.poll(() => receiver.received).toHaveLength(1);
  const changes = omar.watch(omar.api.live.changes);
  await expect.poll(() => changes.latest).toBeDefined();

  await iotPlatform(there).acknowledge(receiver.received[0]);
  await expect.poll(() => changes.messages.slice(1).flat()).toContain('commands');
  expect((await omar.api.commands.get.query({ id })).results[0].state).toBe('confirmed');
});

test('an Unlock that waits out an outage is not sent after a later Lock', async ({ pair }) => {
  const { receiver, omar, v1, v2 } = pair;
  const send = (kind, ...vehicles) =>
    omar.api.commands.send.mutate({ kind, vehicleIds: vehicles.map(({ id }) => id) });
  const states = async ({ id }) =>
    (await omar.api.commands.get.query({ id })).results.map(({ state }) => state);
  receiver.nextStatuses = Array(1000).fill(503);
  const unlock = await send('unlock', v1, v2);
  const lock = await send('lock', v1);
  const lockTries = () => receiver.received.filter(({ kind }) => kind === 'lock');
  await expect.poll(() => lockTries().length).toBeGreaterThan(1);

  receiver.nextStatuses = [];
  await expect.poll(() => states(lock)).toEqual(['confirmed']);
  await expect.poll(() => states(unlock)).toEqual(['sent', 'confirmed']);
  expect(new Set(lockTries().map(({ webhookId }) => webhookId)).size).toBe(1);
});

test('deactivation and sign-out on one server end the sessions on another', async ({ pair }) => {
  const { here, there, omar, pia } = pair;
  const phones = [await Phone.signedIn(there, omar), await Phone.signedIn(there, pia)];
  const admin = await here.signedIn('admin');

  await admin.api.staff.update.mutate({ id: omar.id, active: false });
  await pia.api.auth.signOut.mutate();
  await expect
    .poll(() => phones.map(({ account }) => account.state.getState().endedBy?.code))
    .toEqual(['accessRestricted', 'signedOut']);
});

test('sign-in steps may change servers, and their limits hold across them', async ({ pair }) => {
  const { here, there, omar } = pair;
  const { email } = omar;
  const [a, b] = [here, there].map((server) => server.client().api.auth);
  const device = new Authenticator();
  await a.requestCode.mutate({ email });
  const [code] = /\b\d{8}\b/.exec(here.app.mailer.sent[0].text);
  await a.finishEnrolment.mutate(device.create(await b.beginEnrolment.mutate({ email, code })));

  const proof = device.get(await a.beginSignIn.mutate({ email }));
  await b.finishSignIn.mutate(proof);
  await expect(a.finishSignIn.mutate(proof)).rejects.toMatchObject(refusal('challengeExpired'));

  const guess = (auth) =>
    auth.beginSignIn.mutate({ email: 'who@fleet.example' }).catch(({ data }) => data.refusal.code);
  const guesses = () => Promise.all(Array.from({ length: 50 }, () => guess(a)));
  await expect.poll(guesses, { timeout: 25_000 }).toContain('tooManyRequests');
  expect(await guess(b)).toBe('tooManyRequests');
});

test('two servers cross midnight together, with no partition made', async ({ pair }) => {
  const { here, there, v1, v2 } = pair;
  const midnight = new Date().setUTCHours(5 * 24, 0, 0, 0);
  async function reportAt(instant: number) {
    for (const { clock } of [here, there])
      clock.advance({ seconds: (instant - clock.now()) / 1000 });
    const answers = [iotPlatform(here).report(v1), iotPlatform(there).report(v2)];
    return (await Promise.all(answers)).map(({ body }) => body.accepted);
  }

  expect(await reportAt(midnight - 60_000)).toEqual([1, 1]);
  expect(await reportAt(midnight)).toEqual([1, 1]);
  expect(await here.app.db.selectFrom('telemetryPoints').select('ts').execute()).toHaveLength(4);
});

test.runIf(await canBuildTiles())(
  'roads reach another server by a copy or an import',
  async ({ pair }) => {
    const { here, there } = pair;
    const file = await fileOn(here, 'town.osm', riverTown());
    const importOn = ({ app, env }) => importArea({ db: app.db, dataDir: env.DATA_DIR }, file);
    const legOn = async ({ app }) =>
      (await app.routePlanner.plan(corner(7, 0), [corner(8, 0)]))[0].leg;
    const roadsOf = ({ env }) => join(env.DATA_DIR, 'roads');

    await importOn(here);
    const onRoads = await legOn(here);
    expect([onRoads.estimated, (await legOn(there)).estimated]).toEqual([false, true]);

    await cp(roadsOf(here), roadsOf(there), { recursive: true });
    expect(await legOn(there)).toEqual(onRoads);
    expect(await importOn(there)).toMatchObject({ addresses: { added: 0 } });
    expect(await legOn(there)).toEqual(onRoads);
  },
);
