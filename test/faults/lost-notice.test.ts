import { expect, test } from 'vitest';
import { iotPlatform } from '../support/iot-platform';
import { Phone } from '../support/phone';
import { newCluster } from './cluster';

test('SIGKILL between a commit and its notice: phones on another server catch up', async () => {
  const cluster = await newCluster({ DATABASE_TIMEOUT_SECONDS: '20' });
  const { unit, zone } = await cluster.seed.district();
  const vehicle = await cluster.seed.vehicle(zone);
  const [killed, other] = await Promise.all([cluster.startBehindProxy(), cluster.start()]);
  const phone = await Phone.signedIn(other, await cluster.signedIn('operator', [unit]));

  const noticeHeld = killed.line.silenceAt(/pg_notify.*telemetry/s);
  expect((await iotPlatform(killed).report(vehicle, { battery: 3 })).status).toBe(200);
  await noticeHeld;
  await killed.kill('SIGKILL');

  await expect
    .poll(() => phone.client.fleet.get(vehicle.id))
    .toMatchObject({ batteryPct: 3, status: 'needs_charging' });
  // The wait was quiet, which no connection may take for a dead line.
  expect(other.output()).not.toContain('PostgreSQL is silent');
});
