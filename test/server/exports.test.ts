import Papa from 'papaparse';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { counted, download, upload } from '../support/files';
import { fileReport } from '../support/photos';
import { offset } from '../support/seeder';
import { test } from '../support/server-test';

async function rowsOf(server, person, kind) {
  const text = String(await download(server, person, kind));
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('an export holds only what the person sees, and no cell runs as a formula', async ({
  server,
}) => {
  const { zone, omar, newTask } = await crewOf(server, {
    vehicleCount: 0,
    unit: { name: '@North' },
  });
  const admin = await server.signedIn('admin');
  const mine = await server.seed.vehicle(zone, { qrCode: 'A1', model: '=1+1', lon: -73.9 });
  const theirs = await server.seed.vehicle(
    (await server.seed.district(offset({ east: 9000 }))).zone,
  );
  await newTask(mine, { note: '+90 555' });
  await admin.api.tasks.create.mutate({ vehicleId: theirs.id, type: 'charge' });
  await fileReport(server, omar, mine, { description: '-"Fren", gevşek;=A1\nagain' });
  await fileReport(server, admin, theirs);

  const expected = {
    vehicles: { model: "'=1+1", zone: zone.name, lon: '-73.9', batteryPct: '60' },
    tasks: { note: "'+90 555", type: 'charge', closedAt: '' },
    reports: { description: `'-"Fren", gevşek;'=A1\nagain`, staffName: 'Omar' },
  };
  for (const [kind, row] of Object.entries(expected)) {
    expect(await rowsOf(server, omar, kind)).toMatchObject([
      { qrCode: 'A1', unit: "'@North", ...row },
    ]);
    expect(await rowsOf(server, admin, kind)).toHaveLength(2);
  }
  expect(JSON.parse(await download(server, omar, 'zones')).features).toMatchObject([
    { properties: { name: zone.name }, geometry: zone.geometry },
  ]);
});

test('an export imports again unchanged, and fills another install alike', async ({ start }) => {
  const [server, copy] = [await start(), await start()];
  const [admin, copyAdmin] = [await server.signedIn('admin'), await copy.signedIn('admin')];
  for (const [east, name] of [
    [0, '=North'],
    [9000, 'South, "old"'],
  ]) {
    const { zone } = await server.seed.district(offset({ east }), { name });
    await server.seed.vehicle(zone, { iotDeviceId: `0270${east}`, model: `'${name};-1` });
    await copy.seed.unit({ name });
  }
  for (const kind of ['vehicles', 'zones']) {
    const file = await download(server, admin, kind);
    expect(await upload(server, admin, kind, file)).toMatchObject(counted({ unchanged: 2 }));
    expect(await upload(copy, copyAdmin, kind, file)).toMatchObject(counted({ added: 2 }));
  }

  const registered = async (...who) =>
    (await rowsOf(...who, 'vehicles')).map((row) => Object.values(row).slice(0, 5));
  expect(await registered(copy, copyAdmin)).toEqual(await registered(server, admin));
  expect(await download(copy, copyAdmin, 'zones')).toEqual(await download(server, admin, 'zones'));
});

test('a long export has each row once', async ({ server }) => {
  const admin = await server.signedIn('admin');
  const { id: unitId } = await server.seed.unit();
  const codes = Array.from({ length: 5001 }, (_, n) => `V${10_000 + n}`);
  const sheet = ['code,device,type,model', ...codes.map((code) => `${code},${code},bike,City`)];
  await upload(server, admin, 'vehicles', sheet.join('\n'), { unitId });

  const { db } = server.app;
  const vehicles = await db.selectFrom('vehicles').select('id as vehicleId').execute();
  const onEach = (table, fields) =>
    db
      .insertInto(table)
      .values(vehicles.map((vehicle) => ({ ...vehicle, ...fields })))
      .execute();
  await onEach('tasks', { type: 'charge', unitId });
  await onEach('reports', { category: 'brake', severity: 'low', staffId: admin.id });

  for (const kind of ['vehicles', 'tasks', 'reports']) {
    expect((await rowsOf(server, admin, kind)).map(({ qrCode }) => qrCode).sort()).toEqual(codes);
  }
});
