import { randomBytes } from 'node:crypto';
import { sessionEndedCloseCode } from '@fleet/domain/fleet-feed';
import { expect } from 'vitest';
import { Authenticator } from '../support/authenticator';
import { refusal } from '../support/server-test';
import { test } from '../support/sign-in-test';

const rejected = refusal('passkeyRejected');

async function openSocket({ api, watch }) {
  const seen = watch(api.live.changes);
  await expect.poll(() => seen.latest).toBeDefined();
}

test('unknown and deactivated accounts get the same answer, before any prompt', async ({
  gate,
}) => {
  const { server, auth, mailbox } = await gate();
  const deactivated = await server.seed.staff('operator', [], { active: false });
  for (const email of [deactivated.email, 'rider@fleet.example']) {
    for (const step of [auth.beginSignIn, auth.requestCode]) {
      await expect(step.mutate({ email })).rejects.toThrow('Access restricted to field staff.');
    }
  }
  expect(mailbox.mails).toEqual([]);
  const newcomer = await server.seed.staff('operator');
  await expect(auth.beginSignIn.mutate(newcomer)).rejects.toMatchObject(refusal('noPasskey'));
});

test('a zero counter never blocks sign-in, and a challenge is single-use', async ({ gate }) => {
  const { server, auth, enrol, signIn } = await gate();
  const person = await server.seed.staff('operator');
  const { device } = await enrol(person);
  for (let time = 0; time < 3; time++) {
    const { api } = await signIn(person, device);
    expect(await api.staff.me.query()).toMatchObject({ id: person.id });
  }

  const other = await gate(server.env);
  const proof = device.get(await auth.beginSignIn.mutate(person));
  await other.auth.finishSignIn.mutate(proof);
  await expect(auth.finishSignIn.mutate(proof)).rejects.toMatchObject(refusal('challengeExpired'));

  const late = device.get(await auth.beginSignIn.mutate(person));
  server.clock.advance({ minutes: 10 });
  await expect(auth.finishSignIn.mutate(late)).rejects.toMatchObject(refusal('challengeExpired'));
});

test("refuses a colleague's passkey, no screen lock, a counter that falls and another site", async ({
  gate,
}) => {
  const { server, enrol, signIn } = await gate();
  const person = await server.seed.staff('operator');
  const { device } = await enrol(person);
  const colleague = await enrol(await server.seed.staff('operator'));

  await expect(signIn(person, colleague.device)).rejects.toMatchObject(rejected);
  await expect(signIn(person, device, { verified: false })).rejects.toMatchObject(rejected);
  await signIn(person, device, { counter: 7 });
  await expect(signIn(person, device, { counter: 6 })).rejects.toMatchObject(rejected);
  device.origin = 'https://rival.example';
  await expect(signIn(person, device, { counter: 8 })).rejects.toMatchObject(rejected);
});

test('the configured phone apps are published, and only their passkeys are accepted', async ({
  gate,
}) => {
  const certificate = randomBytes(32);
  const fingerprint = certificate.toString('hex').match(/../g).join(':');
  const android = (hash) => new Authenticator(`android:apk-key-hash:${hash.toString('base64url')}`);
  const { server, enrol, signIn } = await gate({
    PUBLIC_URL: 'https://fleet.example:8443',
    IOS_APP_ID: 'TEAM123456.example.fleet',
    ANDROID_PACKAGE: 'example.fleet',
    ANDROID_CERT_SHA256: fingerprint,
  });
  const person = await server.seed.staff('operator');
  for (const device of [android(certificate), new Authenticator('https://fleet.example')]) {
    await enrol(person, device);
    await signIn(person, device);
  }
  await expect(enrol(person, android(randomBytes(32)))).rejects.toMatchObject(rejected);

  const published = async (file) => (await fetch(`${server.url}/.well-known/${file}`)).json();
  expect(await published('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.example.fleet'] },
  });
  expect(await published('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'example.fleet',
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    },
  ]);
});

test('sign-out revokes that session alone, and closes its socket', async ({ gate }) => {
  const { server, enrol, signIn } = await gate();
  const person = await server.seed.staff('operator');
  const phone = await enrol(person);
  const desk = await signIn(person, phone.device);
  await openSocket(phone);

  await phone.api.auth.signOut.mutate();
  await expect(phone.api.staff.me.query()).rejects.toMatchObject(refusal('signedOut'));
  await expect.poll(() => phone.closeCodes).toContain(sessionEndedCloseCode);
  expect(await desk.api.staff.me.query()).toMatchObject({ id: person.id });
});

test("removing a lost phone's passkey signs that phone out", async ({ gate }) => {
  const { server, enrol, signIn } = await gate();
  const person = await server.seed.staff('operator');
  const lost = await enrol(person);
  const { auth } = (await signIn(person, lost.device)).api;
  const laptop = new Authenticator();
  await auth.finishAddPasskey.mutate(laptop.create(await auth.beginAddPasskey.mutate(), 'Laptop'));
  const [first, second] = await auth.passkeys.query();
  expect(first.lastUsedAt).not.toBeNull();
  expect(second).toMatchObject({ name: 'Laptop', lastUsedAt: null });

  const admin = await server.signedIn('admin');
  await expect(admin.api.auth.removePasskey.mutate(first)).rejects.toMatchObject(
    refusal('notFound'),
  );
  await auth.removePasskey.mutate(first);
  expect(await auth.passkeys.query()).toEqual([second]);
  await expect(lost.api.staff.me.query()).rejects.toMatchObject(refusal('signedOut'));
  await expect(signIn(person, lost.device)).rejects.toMatchObject(rejected);
  await signIn(person, laptop);
});

test('deactivation ends sessions and sign-ins under way, and reactivation revives none', async ({
  gate,
}) => {
  const { server, auth, enrol, signIn } = await gate();
  const admin = await server.signedIn('admin');
  const person = await server.seed.staff('operator');
  const phone = await enrol(person);
  await openSocket(phone);
  const proof = phone.device.get(await auth.beginSignIn.mutate(person));

  await admin.api.staff.update.mutate({ id: person.id, active: false });
  await expect(phone.api.staff.me.query()).rejects.toMatchObject(refusal('accessRestricted'));
  await expect(auth.finishSignIn.mutate(proof)).rejects.toMatchObject(refusal('challengeExpired'));
  await expect.poll(() => phone.closeCodes).toContain(sessionEndedCloseCode);

  await admin.api.staff.update.mutate({ id: person.id, active: true });
  await expect(phone.api.staff.me.query()).rejects.toMatchObject(refusal('signedOut'));
  await signIn(person, phone.device);
});

test('after a reset of passkeys, the person starts again from a code', async ({ gate }) => {
  const { server, enrol, signIn } = await gate();
  const admin = await server.signedIn('admin');
  const person = await server.seed.staff('operator');
  const phone = await enrol(person);
  expect(await admin.api.staff.unenrolled.query()).not.toContain(person.id);

  await admin.api.staff.resetPasskeys.mutate(person);
  expect(await admin.api.staff.unenrolled.query()).toContain(person.id);
  await expect(phone.api.staff.me.query()).rejects.toMatchObject(refusal('signedOut'));
  await expect(signIn(person, phone.device)).rejects.toMatchObject(refusal('noPasskey'));
  await enrol(person);
});

test('thirty staff behind one address enrol and sign in at once, within its 400 calls', async ({
  gate,
}) => {
  const { server, auth, enrol, signIn } = await gate();
  const times = (length, work) => Promise.all(Array.from({ length }, work));
  await times(30, async () => {
    const person = await server.seed.staff('operator');
    await signIn(person, (await enrol(person)).device);
  });

  const answers = await times(260, () =>
    auth.beginSignIn.mutate({ email: 'rider@fleet.example' }).catch(({ data }) => data.httpStatus),
  );
  expect(answers.filter((status) => status === 429)).toHaveLength(10);
});
