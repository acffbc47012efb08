import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, expect } from 'vitest';
import { runFleet } from '../support/server-process';
import { refusal, test } from '../support/server-test';
import { testEnv } from '../support/test-server';
import { allVehicles, cleanUpRuns, privateSettings, runDev, startDev } from './dev-process';

afterAll(cleanUpRuns);

const email = 'ada@fleet.example';
let env, dev, admin;

beforeAll(async () => {
  const settings = await privateSettings();
  const { SESSION_SECRET, TELEMETRY_SECRET } = await testEnv(settings);
  env = { ...settings, SESSION_SECRET, TELEMETRY_SECRET };
  dev = await startDev(['--empty'], env);
  await runFleet(['admin', 'add', email, '--name', 'Ada'], env);
  admin = await dev.signIn(email.toUpperCase());
});

test('--empty loads nothing', async () => {
  expect(await allVehicles(admin)).toEqual([]);
  expect(await admin.api.units.list.query()).toEqual([]);
  expect(await admin.api.staff.list.query()).toMatchObject([{ email }]);
});

test('the signer refuses unknown and deactivated accounts alike', async () => {
  const gone = { email: 'gone@fleet.example', displayName: 'Gone', role: 'admin', unitIds: [] };
  const { id } = await admin.api.staff.create.mutate(gone);
  await admin.api.staff.update.mutate({ id, active: false });

  for (const email of [gone.email, 'nobody@fleet.example']) {
    const response = await dev.post('/dev/session', { email });
    expect(response.status).toBe(401);
    expect((await response.json()).message).toBe('Access restricted to field staff.');
  }
});

test('production has no dev signer, and refuses its tokens even with the same secret', async ({
  start,
}) => {
  const production = await start({ env });
  const { api } = production.client(admin.token);

  await expect(api.staff.me.query()).rejects.toMatchObject(refusal('signedOut'));
  expect((await fetch(`${production.url}/dev/session`, { method: 'POST' })).status).toBe(404);
});

test('an enrolment code shows in the terminal and in the panel', async () => {
  await admin.api.auth.requestCode.mutate({ email });
  const [code] = await dev.printed(/\b\d{8}\b/);
  expect((await dev.panelState()).mails).toContainEqual(
    expect.objectContaining({ to: email, text: expect.stringContaining(code) }),
  );
});

test('the stand-in platform takes only signed commands that have not expired', async () => {
  async function statusFor(secret, expiresInMs) {
    const now = new Date();
    const expiresAt = new Date(now.getTime() + expiresInMs);
    const command = { commandId: '1', deviceId: 'iot-1', kind: 'lock', expiresAt };
    const response = await dev.post('/dev/iot/commands', command, {
      'webhook-id': 'msg_1',
      'webhook-timestamp': Math.floor(now.getTime() / 1000),
      'webhook-signature': new Webhook(secret).sign('msg_1', now, JSON.stringify(command)),
    });
    return response.status;
  }

  expect(await statusFor(env.TELEMETRY_SECRET, 30_000)).toBe(202);
  expect(await statusFor(env.TELEMETRY_SECRET, -1)).toBe(410);
  expect(await statusFor(`whsec_${btoa('some other secret')}`, 30_000)).toBe(401);
});

test.for([
  ['a taken port', () => ({ PORT: new URL(dev.url).port }), /^Port \d+ is taken\..*\n$/],
  [
    'no PostgreSQL',
    () => ({ DATABASE_URL: `postgresql:///fleet?host=${env.DATA_DIR}` }),
    /^Cannot reach PostgreSQL .*\n$/,
  ],
])('%s gets one line of advice', async ([, settings, advice]) => {
  const { exitCode, output } = await runDev(['--empty'], { ...env, ...settings() }).ended;
  expect(output).toMatch(advice);
  expect(exitCode).toBe(1);
});

test("Sampletown is never loaded over someone's own fleet", async () => {
  await admin.api.units.create.mutate({ name: 'Ours' });
  const { exitCode, output } = await runDev([], env).ended;

  expect(output).toMatch(/^This database holds a fleet already\./);
  expect(exitCode).toBe(1);
  expect(await admin.api.units.list.query()).toMatchObject([{ name: 'Ours' }]);
});
