import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { settings } from '@fleet/server/config';
import { expect } from 'vitest';
import { codeUnder, docsPage } from '../support/docs';
import { test } from '../support/server-test';

test('the signed example moves a vehicle, and prints what its page says', async ({ server }) => {
  const { id } = await server.seed.vehicle(undefined, { iotDeviceId: 'sc-0412' });
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', codeUnder('iot-platform', 'Send a reading')],
    { env: { PUBLIC_URL: server.url, TELEMETRY_SECRET: server.env.TELEMETRY_SECRET } },
  );

  expect(stdout).toBe(codeUnder('iot-platform', 'The answer'));
  const { api } = await server.signedIn('admin');
  expect(await api.vehicles.get.query({ id })).toMatchObject({ lat: 52.5208, batteryPct: 67 });
});

test('the settings reference has every setting, and no other', () => {
  const firstCells = docsPage('production').match(/^\|[^|]+/gm);
  const documented = firstCells.join().match(/(?<=`)[A-Z][A-Z\d_]+(?=`)/g);
  expect(documented.sort()).toEqual(Object.keys(settings.shape).sort());
});
