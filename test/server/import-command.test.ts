import { expect } from 'vitest';
import { geoJson } from '../support/files';
import { fileOn } from '../support/river-town';
import { square } from '../support/seeder';
import { runFleet } from '../support/server-process';
import { test } from '../support/server-test';

async function fleetImport(server, kind, content, ...flags) {
  const { DATABASE_URL } = server.env;
  return runFleet(['import', kind, await fileOn(server, kind, content), ...flags], {
    DATABASE_URL,
  });
}

test('fleet import zones makes the unit, but not in a dry run', async ({ server }) => {
  const { api } = await server.signedIn('admin');
  const args = ['zones', geoJson(['Old Town', square()]), '--unit', 'Istanbul'];

  expect((await fleetImport(server, ...args, '--dry-run')).stdout).toMatch(/1 added.*\n.*dry run/);
  expect(await api.units.list.query()).toEqual([]);

  expect(await fleetImport(server, ...args)).toMatchObject({ exitCode: 0, stderr: '' });
  const [unit] = await api.units.list.query();
  expect(unit.name).toBe('Istanbul');
  expect(await api.zones.list.query()).toMatchObject([{ name: 'Old Town', unitId: unit.id }]);
});

test('it fails for a refused row or file, and a running server shows the rest', async ({
  server,
}) => {
  const { id: unitId } = await server.seed.unit({ name: 'Istanbul' });
  const sheet = 'Plate;IMEI;Type;Model;Colour\nA1;3,59001E+14;bike;City\nA2;027000000123;bike;City';
  const flags = ['--unit', 'istanbul', '--column', 'qrCode=Plate'];

  const { exitCode, stdout, stderr } = await fleetImport(server, 'vehicles', sheet, ...flags);
  expect([exitCode, stdout]).toEqual([
    1,
    'Vehicles: 1 added, 0 changed, 0 unchanged, 1 refused.\n',
  ]);
  expect(stderr).toMatch(/^Row 2 \(A1\), IMEI: .*Format the column as text.*\n.*not read: Colour/);
  await expect
    .poll(() => [...server.app.fleet.vehicles()])
    .toMatchObject([{ qrCode: 'A2', unitId }]);

  expect(await fleetImport(server, 'staff', sheet, '--dry-run')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/email, displayName, role.*\n.*--column/),
  });
});
