import { expect } from 'vitest';
import { FakeGeocoder } from '../fakes/geocoder';
import { crewOf } from '../support/crew';
import { fileReport, uploadedPhotos } from '../support/photos';
import { centre, offset } from '../support/seeder';
import { action, refusal, test } from '../support/server-test';

const statusOf = async (person, { id }) => (await person.api.vehicles.get.query({ id })).status;

test('a report keeps its photos in order, and only a serious one holds the vehicle', async ({
  server,
}) => {
  const { omar, pia, v1 } = await crewOf(server);
  const changes = pia.watch(pia.api.live.changes);
  await expect.poll(() => changes.messages).toHaveLength(1);

  const photoIds = await uploadedPhotos(server, omar, 5);
  const description = `<b>Frame</b>'); drop table reports; --`;
  const { id } = await fileReport(server, omar, v1, { severity: 'medium', photoIds, description });
  expect(await pia.api.reports.get.query({ id })).toMatchObject({
    status: 'open',
    description,
    photoIds,
    staffId: omar.id,
    resolvedAt: null,
    photos: photoIds.map((photoId) => ({ id: photoId, width: 64, height: 48 })),
  });
  expect(await statusOf(omar, v1)).toBe('available');
  await expect.poll(() => changes.messages.slice(1).flat()).toContain('reports');

  await fileReport(server, omar, v1, { ageMs: 3_600_000 });
  expect(await statusOf(omar, v1)).toBe('needs_maintenance');
});

test('a report outside the limits is refused, and leaves nothing behind', async ({ server }) => {
  const { omar, pia, v1, v2 } = await crewOf(server);
  const { photoIds: used } = await fileReport(server, omar, v2);
  for (const [fields, code] of [
    [{ photoIds: [] }, 'photoRequired'],
    [{ photoIds: await uploadedPhotos(server, omar, 6) }, 'tooMany'],
    [{ photoIds: [crypto.randomUUID()] }, 'photoMissing'],
    [{ photoIds: await uploadedPhotos(server, pia) }, 'photoMissing'],
    [{ photoIds: used }, 'photoMissing'],
    [{ description: 'x'.repeat(501) }, 'tooLong'],
    [{ category: 'bell' }, 'categoryRequired'],
    [{ vehicleId: '999' }, 'notFound'],
  ]) {
    await expect(fileReport(server, omar, v1, fields)).rejects.toMatchObject(refusal(code));
  }
  expect((await omar.api.reports.list.query({ vehicleId: v1.id })).items).toEqual([]);
  expect(await statusOf(omar, v1)).toBe('available');
});

test('a retry after a lost reply makes one report, and leaves a later status alone', async ({
  server,
}) => {
  const { lead, omar, v1 } = await crewOf(server);
  const fields = { ...action(), photoIds: await uploadedPhotos(server, omar, 2) };
  const first = await fileReport(server, omar, v1, fields);
  await lead.api.vehicles.setStatus.mutate({
    ...action(),
    vehicleId: v1.id,
    status: 'in_maintenance',
  });

  expect(await omar.api.reports.reservePhotos.mutate(fields)).toEqual({ missing: [] });
  expect(await fileReport(server, omar, v1, fields)).toEqual(first);

  expect((await lead.api.reports.list.query()).items).toEqual([first]);
  expect(await server.app.db.selectFrom('photos').select('id').execute()).toHaveLength(2);
  expect(await statusOf(lead, v1)).toBe('in_maintenance');
});

test('the place is the person’s, or the vehicle’s, with an address if the geocoder has one', async ({
  start,
}) => {
  const geocoder = new FakeGeocoder();
  const server = await start({ ports: { geocoder } });
  const { omar, zone, v1 } = await crewOf(server);
  const kerb = offset({ north: 12 });
  const address = expect.stringContaining('Sample Street');

  expect(await fileReport(server, omar, v1, kerb)).toMatchObject({ ...kerb, address });
  expect(await fileReport(server, omar, v1)).toMatchObject({ ...centre, address });
  const unseen = await server.seed.vehicle(zone, { lat: null, lon: null });
  expect(await fileReport(server, omar, unseen)).toMatchObject({ lat: null, address: null });
  geocoder.failing = true;
  expect(await fileReport(server, omar, v1, kerb)).toMatchObject({ ...kerb, address: null });
});

test('a report is started, resolved and reopened, each by one person', async ({ server }) => {
  const { omar, pia, v1 } = await crewOf(server);
  const { id } = await fileReport(server, omar, v1);
  await expect(omar.api.reports.reopen.mutate({ id })).rejects.toMatchObject(
    refusal('reportNotResolved'),
  );

  await pia.api.reports.start.mutate({ id });
  await expect(omar.api.reports.start.mutate({ id })).rejects.toThrow('Pia has already started');
  expect(await pia.api.reports.resolve.mutate({ id, note: 'New pads' })).toMatchObject({
    status: 'resolved',
    resolvedAt: expect.any(String),
  });
  await expect(omar.api.reports.resolve.mutate({ id })).rejects.toThrow('Pia has already resolved');
  expect(await statusOf(omar, v1)).toBe('needs_maintenance');

  await pia.api.vehicles.setStatus.mutate({ ...action(), vehicleId: v1.id, status: 'available' });
  expect(await omar.api.reports.reopen.mutate({ id, note: 'Still soft' })).toMatchObject({
    status: 'open',
    resolvedAt: null,
    steps: [
      { status: 'in_progress', staffName: 'Pia' },
      { status: 'resolved', note: 'New pads' },
      { status: 'open', staffName: 'Omar', note: 'Still soft' },
    ],
  });
  expect(await statusOf(omar, v1)).toBe('needs_maintenance');
});

test('the list is scoped, filtered and paged', async ({ server }) => {
  const { unit, zone, lead, omar, v1, v2 } = await crewOf(server);
  const child = await server.seed.district(offset({ east: 9000 }), { parentUnitId: unit.id });
  const yonder = await fileReport(server, lead, await server.seed.vehicle(child.zone));
  const slight = await fileReport(server, omar, v1, { severity: 'low' });
  const at = '2020-05-04T08:00:00Z';
  const old = {
    vehicleId: v2.id,
    staffId: omar.id,
    category: 'tyre',
    severity: 'medium',
    status: 'resolved',
    createdAt: at,
    resolvedAt: at,
  };
  await server.app.db.insertInto('reports').values(Array(60).fill(old)).execute();

  async function ids(person, filter) {
    const { items, nextCursor: cursor } = await person.api.reports.list.query(filter);
    return [
      ...items.map(({ id }) => id),
      ...(cursor ? await ids(person, { ...filter, cursor }) : []),
    ];
  }
  const status = 'unresolved';
  expect(await ids(omar, { status })).toEqual([slight.id]);
  expect(await ids(lead, { status, unitId: unit.id })).toEqual([slight.id, yonder.id]);
  expect(await ids(lead, { status, zoneId: zone.id })).toEqual([slight.id]);
  expect(await ids(lead, { unitId: child.unit.id })).toEqual([yonder.id]);
  expect(await ids(lead, { severity: 'high' })).toEqual([yonder.id]);
  expect(await ids(omar, { unitId: child.unit.id })).toEqual([]);
  const resolved = await ids(omar, { status: 'resolved' });
  expect([resolved.length, new Set(resolved).size]).toEqual([60, 60]);

  await expect(omar.api.reports.get.query(yonder)).rejects.toMatchObject(refusal('notFound'));
  await expect(omar.api.reports.resolve.mutate(yonder)).rejects.toMatchObject(refusal('notFound'));
});
