import { expect } from 'vitest';
import { causesOf, counted, upload } from '../support/files';
import { test } from '../support/server-test';

const sheetOf = (...lines) => ['E-mail,Display name,Role,Unit ids,Active', ...lines].join('\n');

test('staff are added to their units and invited, once', async ({ server }) => {
  const admin = await server.signedIn('admin');
  const city = await server.seed.unit({ name: 'Istanbul' });
  const north = await server.seed.unit({ name: 'North', parentUnitId: city.id });
  await server.seed.unit({ name: 'North' });
  const file = sheetOf(
    'Omar@Fleet.example,Omar,Field operator,,',
    'leyla@fleet.example,Leyla,LEAD,istanbul; Istanbul / North,yes',
    `gone@fleet.example,Gül,operator,${north.id},FALSE`,
    'omar@fleet.example,Omar,admin,,',
    'pia@fleet.example,Pia,operator,North,',
    'ravi@fleet.example,Ravi,operator,Nort,',
    'sam at fleet,Sam,operator,,',
    'tia@fleet.example,Tia,,,',
  );
  const load = () => upload(server, admin, 'staff', file, { unitId: city.id, invite: true });

  const report = await load();
  expect(report).toMatchObject({ ...counted({ added: 3, refused: 5 }), uninvited: [] });
  expect(causesOf(report.refused)).toEqual([
    [5, 'omar@fleet.example', 'staffRepeated'],
    [6, 'pia@fleet.example', 'unitAmbiguous'],
    [7, 'ravi@fleet.example', 'unitUnknown'],
    [8, 'sam at fleet', 'invalidEmail'],
    [9, 'tia@fleet.example', 'required'],
  ]);
  const staff = await admin.api.staff.list.query();
  expect(Object.fromEntries(staff.map((person) => [person.displayName, person]))).toMatchObject({
    Omar: { email: 'omar@fleet.example', role: 'operator', unitIds: [city.id], active: true },
    Leyla: { role: 'lead', unitIds: [city.id, north.id] },
    Gül: { unitIds: [north.id], active: false },
  });

  expect(await load()).toMatchObject(counted({ unchanged: 3, refused: 5 }));
  expect(server.app.mailer.sent).toMatchObject([
    { to: 'omar@fleet.example' },
    { to: 'leyla@fleet.example' },
  ]);
});

test('a sheet renames people and adds units, but changes no role and reactivates nobody', async ({
  server,
}) => {
  const admin = await server.signedIn('admin');
  const [north, south] = [await server.seed.unit(), await server.seed.unit()];
  const omar = await server.signedIn('operator', [north]);
  const gone = await server.seed.staff('operator', [], { active: false });
  const file = sheetOf(
    `${omar.email},Omar Kaya,operator,${south.name}`,
    `${admin.email},Ada,operator`,
    `${gone.email},Gül,operator`,
  );
  expect(await upload(server, admin, 'staff', file)).toMatchObject(
    counted({ changed: 1, refused: 2 }),
  );
  expect(await omar.api.staff.me.query()).toMatchObject({
    displayName: 'Omar Kaya',
    unitIds: [north.id, south.id],
  });
});

test('with the mail server down, the accounts are made and the uninvited are named', async ({
  start,
}) => {
  const server = await start({
    ports: { mailer: { send: () => Promise.reject(new Error('Down')) } },
  });
  const emails = [...'abcdefg'].map((letter) => `${letter}@fleet.example`);
  const file = sheetOf(...emails.map((email) => `${email},Someone,operator`));
  const report = await upload(server, await server.signedIn('admin'), 'staff', file, {
    invite: true,
  });
  expect(report).toMatchObject({ ...counted({ added: 7 }), uninvited: emails });
});
