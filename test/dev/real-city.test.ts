import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { offset, square } from '../support/seeder';
import { allVehicles, cleanUpRuns, privateSettings, runDev, startDev } from './dev-process';

afterAll(cleanUpRuns);

const zone = (name, geometry) => ({ type: 'Feature', properties: { name }, geometry });
const zones = {
  type: 'FeatureCollection',
  features: [
    zone('West', square()),
    zone('East', square(offset({ east: 5000 }))),
    zone('Blank', null),
  ],
};
const bikes = [0, 300, 600, 5000, 5300, 20_000].map((east, index) => ({
  bike_id: `bike-${index}`,
  ...offset({ east }),
}));

async function cityFiles({ DATA_DIR }) {
  const [zonesFile, fleetFile] = [join(DATA_DIR, 'zones.geojson'), join(DATA_DIR, 'fleet.json')];
  await writeFile(zonesFile, JSON.stringify(zones));
  await writeFile(fleetFile, JSON.stringify({ version: '2.3', data: { bikes } }));
  return { zonesFile, fleetFile };
}

test('a real city loads whole, even after a load that was killed', async () => {
  const env = await privateSettings();
  const { zonesFile, fleetFile } = await cityFiles(env);
  const args = ['--zones', zonesFile, '--fleet', fleetFile];
  const killed = runDev(args, env);
  await killed.printed(/Loading/);
  const { output } = await killed.stop('SIGKILL');
  expect(output).toContain('Entry 3 (Blank) is left out. The shape is missing.');

  const operator = await (await startDev(args, env)).signIn('omar@fleet.example');
  const names = new Map((await operator.api.zones.list.query()).map(({ id, name }) => [id, name]));
  const vehicles = await allVehicles(operator);

  expect(names.size).toBe(2);
  expect(vehicles.map(({ zoneId }) => names.get(zoneId) ?? 'outside').join()).toBe(
    'West,West,West,East,East,outside',
  );
  expect(vehicles.every(({ batteryPct }) => batteryPct === null)).toBe(true);
}, 90_000);

test('the wrong file is named with its fault', async () => {
  const env = await privateSettings();
  const { fleetFile } = await cityFiles(env);
  const { exitCode, output } = await runDev(['--zones', fleetFile, '--fleet', fleetFile], env)
    .ended;

  expect(output).toMatch(/fleet\.json: The file holds no zones\..*\n$/);
  expect(exitCode).toBe(1);
});
