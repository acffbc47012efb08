import { describe, expect } from 'vitest';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { fileReport } from '../support/photos';
import { offset } from '../support/seeder';
import { action, refusal, test } from '../support/server-test';

const minutes = (count) => count * 60_000;

const set = (person, { id }, status, { ageMs = 0, ...fields } = {}) =>
  person.api.vehicles.setStatus.mutate({ ...action(ageMs), vehicleId: id, status, ...fields });
const statusOf = async (person, { id }) => (await person.api.vehicles.get.query({ id })).status;
const historyOf = async (person, { id }) =>
  (await person.api.vehicles.statusChanges.query({ id })).items;

describe('status by hand', () => {
  test('records who, where and why, once however often it is sent', async ({ server }) => {
    const { omar, v1 } = await crewOf(server);
    await expect(set(omar, v1, 'in_use')).rejects.toMatchObject(refusal('inUseByTelemetry'));
    await expect(set(omar, v1, 'out_of_service', { note: ' ' })).rejects.toThrow('Note required');

    const input = { ...action(), note: 'In the river' };
    const replies = await Promise.all([1, 2, 3].map(() => set(omar, v1, 'out_of_service', input)));

    const changed = { ...v1, status: 'out_of_service', version: v1.version + 1 };
    expect(replies).toEqual(Array(3).fill({ supersededBy: null, vehicles: [changed] }));
    expect(await historyOf(omar, v1)).toMatchObject([
      {
        from: 'available',
        to: 'out_of_service',
        cause: 'staff',
        staffId: omar.id,
        note: 'In the river',
        lat: v1.lat,
        lon: v1.lon,
        batteryPct: 60,
        superseded: false,
      },
    ]);
  });

  test('collected needs a collection batch or a lead, and records the holder', async ({
    server,
  }) => {
    const { lead, omar, newBatch, v1, v2, v3 } = await crewOf(server);
    await newBatch([v1]);
    await newBatch([v2], { type: 'collection', draft: true });
    for (const vehicle of [v1, v2, v3]) {
      await expect(set(omar, vehicle, 'collected')).rejects.toMatchObject(
        refusal('notInCollectionBatch'),
      );
    }
    expect((await set(lead, v1, 'collected')).vehicles).toMatchObject([{ holderId: lead.id }]);

    const { batch } = await newBatch([v3], { type: 'collection' });
    expect((await set(omar, v3, 'collected')).vehicles).toMatchObject([{ holderId: omar.id }]);
    expect(await lead.api.batches.get.query({ id: batch.id })).toMatchObject({
      status: 'completed',
      items: [{ state: 'done' }],
    });
    expect((await set(omar, v3, 'in_maintenance')).vehicles).toMatchObject([{ holderId: null }]);
  });

  test('a battery status stays until charged, and available returns to the battery rules', async ({
    server,
  }) => {
    const { omar, v1 } = await crewOf(server);
    const platform = iotPlatform(server);
    const report = async (battery) => {
      await platform.report(v1, { battery });
      return statusOf(omar, v1);
    };

    await report(90);
    await set(omar, v1, 'needs_charging');
    expect([await report(89), await report(50), await report(80)]).toEqual([
      'needs_charging',
      'needs_charging',
      'available',
    ]);

    await set(omar, v1, 'to_collect');
    expect(await report(4)).toBe('to_collect');
    await set(omar, v1, 'available');
    expect(await statusOf(omar, v1)).toBe('needs_charging');
    expect((await historyOf(omar, v1)).slice(0, 2)).toMatchObject([
      { from: 'available', to: 'needs_charging', cause: 'telemetry' },
      { from: 'to_collect', to: 'available', cause: 'staff' },
    ]);
  });

  test('late work on a vehicle that has left is accepted, and shows nothing of it', async ({
    server,
  }) => {
    const { omar, v1 } = await crewOf(server);
    const far = await server.seed.district(offset({ east: 9000 }));
    const stranger = await server.signedIn('operator', [far.unit]);
    await expect(set(stranger, v1, 'to_collect')).rejects.toMatchObject(refusal('notFound'));

    await server.seed.changeVehicle(v1, { zoneId: far.zone.id, unitId: far.unit.id });
    expect(await set(omar, v1, 'to_collect')).toEqual({ supersededBy: null, vehicles: [] });
    expect(await statusOf(stranger, v1)).toBe('to_collect');
    await expect(historyOf(omar, v1)).rejects.toMatchObject(refusal('notFound'));
    await expect(omar.api.vehicles.timeline.query({ id: v1.id })).rejects.toMatchObject(
      refusal('notFound'),
    );
  });
});

describe('the last work done wins', () => {
  test('an earlier change that arrives later only joins the history', async ({ server }) => {
    const { lead, omar, v1 } = await crewOf(server);
    await set(lead, v1, 'in_maintenance');

    expect(await set(omar, v1, 'to_collect', { ageMs: minutes(10) })).toMatchObject({
      supersededBy: { status: 'in_maintenance', staffName: 'Leyla' },
      vehicles: [{ status: 'in_maintenance' }],
    });
    expect(await historyOf(omar, v1)).toMatchObject([
      { to: 'in_maintenance', superseded: false },
      { from: 'available', to: 'to_collect', superseded: true },
    ]);
  });

  test('the author of an applied change is told when it loses, and only then', async ({
    server,
  }) => {
    const { lead, omar, v1, v2 } = await crewOf(server);
    await set(lead, v1, 'in_maintenance');
    await set(lead, v2, 'in_maintenance');
    server.clock.advance({ minutes: 20 });

    await set(omar, v1, 'to_collect', { ageMs: minutes(10), seenStatus: 'available' });
    await set(omar, v2, 'to_collect', { seenStatus: 'in_maintenance' });

    expect(await statusOf(omar, v1)).toBe('to_collect');
    expect(await historyOf(omar, v1)).toMatchObject([{ superseded: false }, { superseded: true }]);
    expect(await historyOf(omar, v2)).toMatchObject([{ superseded: false }, { superseded: false }]);
    expect((await lead.api.notifications.list.query()).items).toMatchObject([
      {
        notice: {
          kind: 'statusSuperseded',
          byName: 'Omar',
          qrCode: 'V1',
          laterStatus: 'to_collect',
        },
      },
    ]);
  });

  test('the author of a collection by Done is told when it loses', async ({ server }) => {
    const { lead, omar, v1, newBatch } = await crewOf(server);
    const [{ id }] = (await newBatch([v1], { type: 'collection' })).batch.items;
    await set(lead, v1, 'available');
    await omar.api.batchItems.update.mutate({ ...action(minutes(10)), id, state: 'done' });

    expect(await statusOf(omar, v1)).toBe('available');
    expect((await omar.api.notifications.list.query()).items).toMatchObject([
      { notice: { byName: 'Leyla', qrCode: 'V1', status: 'collected', laterStatus: 'available' } },
    ]);
  });

  test('a clock that jumps cannot reorder one session', async ({ server }) => {
    const { omar, v1 } = await crewOf(server);
    await set(omar, v1, 'to_collect', { ageMs: minutes(5) });
    await set(omar, v1, 'in_maintenance', { ageMs: minutes(600) });

    expect(await statusOf(omar, v1)).toBe('in_maintenance');
    const [second, first] = await historyOf(omar, v1);
    expect(second).toMatchObject({ to: 'in_maintenance', at: first.at, superseded: false });
  });

  test('whatever the order in which changes race in', async ({ server }) => {
    const { lead, omar, pia, vehicles } = await crewOf(server);
    const changes = [
      (vehicle) => set(omar, vehicle, 'to_collect', { ageMs: minutes(30) }),
      (vehicle) => set(pia, vehicle, 'in_maintenance', { ageMs: minutes(10) }),
      (vehicle) => set(lead, vehicle, 'collected', { ageMs: minutes(20) }),
    ];
    for (const vehicle of vehicles) {
      changes.push(changes.shift());
      await Promise.all(changes.map((change) => change(vehicle)));
      expect(await omar.api.vehicles.get.query({ id: vehicle.id })).toMatchObject({
        status: 'in_maintenance',
        holderId: null,
      });
      expect(await historyOf(omar, vehicle)).toHaveLength(3);
    }
  });
});

describe('an open high-severity report', () => {
  test('keeps the vehicle held until a change names and resolves it', async ({ server }) => {
    const { omar, pia, v1, v2 } = await crewOf(server);
    const brake = await fileReport(server, pia, v1);
    const tyre = await fileReport(server, pia, v1, { category: 'tyre' });
    const elsewhere = await fileReport(server, pia, v2);
    const unresolved = async () =>
      (await pia.api.reports.list.query({ status: 'unresolved' })).items.map(({ id }) => id);

    for (const fields of [{ ageMs: minutes(10) }, { resolveReportIds: [brake.id] }]) {
      await expect(set(omar, v1, 'available', fields)).rejects.toMatchObject(
        refusal('seriousReportOpen'),
      );
    }
    expect(await unresolved()).toHaveLength(3);

    const resolveReportIds = [brake.id, tyre.id, elsewhere.id];
    await set(omar, v1, 'available', { resolveReportIds, note: 'New cable' });
    expect(await statusOf(omar, v1)).toBe('available');
    expect(await unresolved()).toEqual([elsewhere.id]);
    expect((await pia.api.reports.get.query({ id: brake.id })).steps).toMatchObject([
      { status: 'resolved', staffName: 'Omar', note: 'New cable' },
    ]);
  });

  test('is named by its id in either case', async ({ server }) => {
    const { omar, v1 } = await crewOf(server);
    const actionId = '7F31B5DD-56C3-4C9F-9E8C-6402E0C5AD3B';
    expect((await fileReport(server, omar, v1, { actionId })).id).toBe(actionId.toLowerCase());

    await set(omar, v1, 'available', { resolveReportIds: [actionId] });
    expect(await statusOf(omar, v1)).toBe('available');
  });

  test('is not resolved by a repair from before it was reopened', async ({ server }) => {
    const { lead, omar, pia, v1 } = await crewOf(server);
    const { id } = await fileReport(server, pia, v1);
    server.clock.advance({ minutes: 20 });
    await lead.api.reports.resolve.mutate({ id });
    await lead.api.reports.reopen.mutate({ id });

    await expect(
      set(omar, v1, 'available', { ageMs: minutes(10), resolveReportIds: [id] }),
    ).rejects.toMatchObject(refusal('seriousReportOpen'));
  });
});

test('the timeline and the history page through entries that share an instant', async ({
  server,
}) => {
  const { omar, pia, v1 } = await crewOf(server);
  const rides = Array.from({ length: 105 }, (_, index) => ({
    vehicleId: v1.id,
    from: 'available',
    to: 'in_use',
    cause: 'telemetry',
    at: `2020-05-04T08:0${Math.floor(index / 45)}:00Z`,
  }));
  await server.app.db.insertInto('statusChanges').values(rides).execute();
  const { id } = await fileReport(server, omar, v1);
  await pia.api.reports.start.mutate({ id });
  await pia.api.commands.send.mutate({ kind: 'alarm', vehicleIds: [v1.id] });

  async function readAll(procedure, input = {}) {
    const { items, nextCursor: cursor } = await procedure.query({ id: v1.id, ...input });
    return cursor ? [...items, ...(await readAll(procedure, { ...input, cursor }))] : items;
  }
  const byStaff = await readAll(omar.api.vehicles.timeline, { staffOnly: true });
  expect(byStaff).toMatchObject([
    { type: 'command', kind: 'alarm', staffName: 'Pia' },
    { type: 'reportStep', status: 'in_progress', staffName: 'Pia' },
    { type: 'status', to: 'needs_maintenance', cause: 'report' },
    { type: 'report', id, staffName: 'Omar' },
  ]);

  const history = (await readAll(omar.api.vehicles.statusChanges)).map((change) => change.id);
  const timeline = await readAll(omar.api.vehicles.timeline);
  expect(new Set(history).size).toBe(106);
  expect(timeline.filter(({ type }) => type === 'status').map((entry) => entry.id)).toEqual(
    history,
  );
});
