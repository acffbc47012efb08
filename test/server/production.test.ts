import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { test } from '../support/server-test';
import { testEnv } from '../support/test-server';

const failedStart = (env) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    env,
  }).catch((failure) => failure);

test('refuses to start, and names every missing or weak setting', async () => {
  const { code, stderr } = await failedStart({
    SESSION_SECRET: 'a'.repeat(40),
    S3_URL: 'https://s3.invalid/photos',
    RIDER_WEBHOOK_URL: 'https://riders.invalid',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1, localhost',
  });
  expect(code).toBe(1);
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'TELEMETRY_SECRET', 'SMTP_URL']) {
    expect(stderr).toContain(`${name} is missing`);
  }
  expect(stderr).toContain('SESSION_SECRET is weak');
  expect(stderr).toContain('S3_SECRET_ACCESS_KEY is missing: S3_URL needs it');
  expect(stderr).toContain('RIDER_WEBHOOK_SECRET is missing');
  expect(stderr.match(/TRUSTED_PROXIES must be IP addresses/g)).toHaveLength(1);
});

test('says in one line what to do without PostgreSQL', async () => {
  const env = await testEnv({
    DATABASE_URL: 'postgresql:///fleet?host=/nowhere',
    DATA_DIR: '.data',
  });
  const { stderr } = await failedStart(env);
  expect(stderr).toMatch(/^Cannot reach PostgreSQL .* set DATABASE_URL to its address\.\n$/);
});

test('logs JSON without query strings, and stops cleanly on SIGTERM', async () => {
  const server = await startServerProcess({ LOG_LEVEL: 'info' });
  onTestFinished(server.stop);
  await fetch(`${server.url}/trpc/geocoder.search?input=private`);
  await server.kill('SIGTERM');

  expect(server.child.exitCode).toBe(0);
  const lines = server.output().trim().split('\n').map(JSON.parse);
  expect(lines).toContainEqual(expect.objectContaining({ route: '/trpc/:path', status: 401 }));
  expect(server.output()).not.toContain('private');
});

test('metrics need the token, and count each procedure', async ({ start }) => {
  const METRICS_TOKEN = 'a-token-for-the-scraper';
  const server = await start({ env: { METRICS_TOKEN } });
  await server.seed.vehicle(undefined, { lastTelemetryAt: null });
  const admin = await server.signedIn('admin');
  await admin.api.zones.list.query();
  const scrape = (token) =>
    fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });

  expect((await scrape(admin.token)).status).toBe(401);
  const text = await (await scrape(METRICS_TOKEN)).text();
  expect(text).toContain('seconds_count{route="/trpc/zones.list",status="200"} 1\n');
  expect(text).toContain('fleet_vehicles_offline 1\n');
});

test('answers carry security headers', async ({ server }) => {
  const { headers } = await fetch(`${server.url}/trpc/staff.me`);
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('no HTTP cache may keep an answer of the API', async ({ server }) => {
  const { token } = await server.signedIn('admin');
  const { status, headers } = await fetch(`${server.url}/trpc/vehicles.list`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
});
