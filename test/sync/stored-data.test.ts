/**
 * What an earlier release left on a server and a phone. Never regenerate the fixture to make these
 * pass: a new format gets a migration, and a new folder beside this one.
 */
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { beforeEach, expect, vi } from 'vitest';
import storedPhone from '../fixtures/stored-1/phone.json';
import passkeyProof from '../fixtures/stored-1/passkey-proof.json';
import { Phone } from '../support/phone';
import { fetchPhoto } from '../support/photos';
import { centre } from '../support/seeder';
import { refusal, test } from '../support/server-test';
import { newDatabase } from '../support/template-database';

const fixture = 'test/fixtures/stored-1';

/** Sessions, points and routes expire, so it is always five minutes after the fixture was made. */
beforeEach(() => {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date('2026-05-04T08:05Z'),
    shouldAdvanceTime: true,
  });
  return () => vi.useRealTimers();
});

async function query(databaseUrl, text) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** The admin signs in with a stored passkey's answer to a stored challenge. */
async function openStored(start, furtherRows = '') {
  const DATABASE_URL = await newDatabase({ migrated: false });
  await query(DATABASE_URL, await readFile(join(fixture, 'database.sql'), 'utf8'));
  await query(DATABASE_URL, furtherRows);
  const env = { DATABASE_URL, SESSION_SECRET: 'the-secret-of-the-stored-data-fixture' };
  const server = await start({ env });
  await cp(join(fixture, 'photos'), join(server.env.DATA_DIR, 'photos'), { recursive: true });
  const { token } = await server.client().api.auth.finishSignIn.mutate(passkeyProof);
  return { server, admin: { token, ...server.client(token) } };
}

async function expectPhotos(server, admin, report, count) {
  const { photos } = await admin.api.reports.get.query(report);
  expect(photos).toHaveLength(count);
  for (const { id, sizeBytes } of photos) {
    expect((await (await fetchPhoto(server, admin, id)).blob()).size).toBe(sizeBytes);
  }
}

const schema = `
  select * from (
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
    from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select concat(conrelid::regclass, ' ', pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace
    union select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    union select regexp_replace(prosrc, '\\s+', ' ', 'g')
    from pg_proc where pronamespace = 'public'::regnamespace
    union select definition from pg_views where schemaname = 'public'
  ) as parts (part)
  where part !~ 'telemetry_points_\\d' order by part`;

test('a stored database migrates to the very schema of a new one', async ({ start }) => {
  const { server } = await openStored(start);
  expect(await query(server.env.DATABASE_URL, schema)).toEqual(
    await query(await newDatabase(), schema),
  );
});

test('the rider platform is told of a vehicle that was stored as missing', async ({ start }) => {
  const { server } = await openStored(
    start,
    `insert into failed_searches (vehicle_id, staff_id, at, shown_lat, shown_lon)
     select vehicle_id, staff_id, at, shown_lat, shown_lon from failed_searches`,
  );
  const waiting = 'select vehicle_id from status_events where missing and delivered_at is null';
  expect(await query(server.env.DATABASE_URL, waiting)).toEqual([{ vehicle_id: '5' }]);
});

test('a stored database and its photos read back through the API', async ({ start }) => {
  const { server, admin } = await openStored(start);
  const { api } = admin;
  const address = 'Işıklı Çeşme Sokağı 12A';

  expect(await api.units.list.query()).toMatchObject([
    { name: 'Harbour', parentUnitId: '1' },
    { name: 'Old Town', timeZone: 'Europe/Istanbul' },
  ]);
  expect(await api.zones.list.query()).toMatchObject([
    { geometry: { type: 'Polygon' } },
    { name: 'Docks', geometry: { type: 'MultiPolygon' } },
  ]);
  expect(await api.staff.list.query()).toMatchObject([
    { displayName: 'Ada', role: 'admin' },
    { displayName: 'Leyla', role: 'lead', unitIds: ['1'] },
    { displayName: 'Omar', onDuty: false },
    { displayName: 'Pia', onDuty: true, lastLat: centre.lat },
  ]);
  expect((await api.vehicles.list.query()).items).toMatchObject([
    { qrCode: 'V1', status: 'available', batteryPct: 97 },
    { qrCode: 'V2', status: 'needs_maintenance' },
    { qrCode: 'V3', status: 'collected', holderId: '3' },
    ...['V4', 'V5', 'V6'].map((qrCode) => ({ qrCode, ...centre })),
  ]);
  const day = { id: '1', from: '2026-05-04T00:00:00Z', to: '2026-05-05T00:00:00Z' };
  const { points } = await api.vehicles.history.query(day);
  expect(points.map(({ batteryPct }) => batteryPct)).toEqual([20, 12, 97]);
  const { items: timeline } = await api.vehicles.timeline.query({ id: '2' });
  expect(timeline.toSorted((a, b) => a.type.localeCompare(b.type))).toMatchObject([
    { type: 'command', kind: 'alarm', state: 'confirmed' },
    { type: 'report', description: 'Rear brake is loose' },
    { type: 'reportStep', note: 'Parts ordered' },
    { type: 'status', cause: 'report', staffName: 'Pia' },
  ]);
  const { items: reports } = await api.reports.list.query();
  expect(reports).toMatchObject([{ status: 'in_progress', address }]);
  await expectPhotos(server, admin, reports[0], 1);

  expect((await api.tasks.list.query()).items).toMatchObject([
    { type: 'repair', note: 'Bring pads', dueAt: '2026-05-04T12:00:00.000Z' },
    { type: 'collect', qrCode: 'V4' },
    { type: 'collect', qrCode: 'V5' },
  ]);
  expect(await api.batches.active.query()).toMatchObject([
    { assigneeName: 'Omar', progress: { done: 1, pending: 2 } },
  ]);
  expect(await api.tasks.swaps.query()).toMatchObject([{ state: 'verified', toPct: 97 }]);
  expect(await api.searches.list.query()).toMatchObject([
    { missing: false, searches: [{ address }] },
  ]);
  expect((await api.rules.list.query({ unitId: '1' }))[0]).toMatchObject({
    enabled: true,
    threshold: 15,
  });
  expect(await api.devices.unregistered.query()).toMatchObject([{ deviceId: 'iot-stranger' }]);
  expect((await api.audit.list.query()).items[0]).toMatchObject({
    subjectName: 'OLD1',
    action: 'removed',
  });
});

test('a stored phone is still signed in, and its queue drains', async ({ start }) => {
  const { server, admin } = await openStored(start);
  const phone = new Phone(server.url);
  for (const store of ['session', 'queue']) {
    for (const [key, value] of Object.entries(storedPhone[store]))
      phone.disk[store].set(key, value);
  }
  for (const photo of storedPhone.photos) {
    const jpeg = Buffer.from(photo.jpeg, 'base64');
    phone.photoFiles.files.set(`${photo.staffId}/${photo.photoId}`, { ...photo, jpeg });
  }
  await phone.restart();
  await phone.drained();

  const { api, queue } = phone.client;
  const [refused, setAside] = phone.queue.needsAttention;
  expect(refused.hold).toMatchObject({ why: 'refused', code: 'notInCollectionBatch' });
  queue.resend(setAside);
  await phone.drained();
  expect(phone.queue.needsAttention).toEqual([refused]);

  expect((await api.vehicles.list.query()).items).toMatchObject([
    { qrCode: 'V1', status: 'to_collect' },
    { qrCode: 'V2' },
    { qrCode: 'V3' },
    { qrCode: 'V4', status: 'collected', holderId: null },
    { qrCode: 'V5' },
    { qrCode: 'V6', status: 'out_of_service' },
  ]);
  await expectPhotos(server, admin, (await api.reports.list.query({ vehicleId: '6' })).items[0], 2);
  expect((await api.tasks.list.query()).items).toEqual([]);
  expect(await api.batches.get.query({ id: '1' })).toMatchObject({
    status: 'completed',
    progress: { done: 2, skipped: 1 },
  });
  expect(await api.searches.list.query()).toMatchObject([{ qrCode: 'V5', missing: true }]);

  // Only their owner can read these rows.
  expect((await api.routes.get.query({ id: '1' })).stops).toMatchObject([{ vehicleId: '2' }]);
  const { items } = await api.notifications.list.query();
  expect(items.map(({ notice }) => notice.kind)).toEqual(['batchAssigned', 'taskAssigned']);
  const repeat = { actionId: refused.id, ageMs: 0, vehicleId: '6', status: 'to_collect' };
  await expect(api.vehicles.setStatus.mutate(repeat)).rejects.toMatchObject(
    refusal('notInCollectionBatch'),
  );
});
