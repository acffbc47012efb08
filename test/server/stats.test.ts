import { expect, vi } from 'vitest';
import { centre, offset } from '../support/seeder';
import { refusal, test } from '../support/server-test';

async function statsOf(person, filter?) {
  const stats = person.watch(person.api.stats.byUnit, filter);
  await expect.poll(() => stats.latest ?? stats.error).toBeDefined();
  return stats;
}

test('counts vehicles in zones by status, battery and silence, and strays apart', async ({
  server,
}) => {
  const { unit, zone } = await server.seed.district();
  for (const batteryPct of [0, 10, 11, 20, 21, 50, 51, 100, null]) {
    await server.seed.vehicle(zone, { batteryPct });
  }
  const lastTelemetryAt = new Date(Date.now() - 31 * 60_000);
  await server.seed.vehicle(zone, { status: 'to_collect', lastTelemetryAt });
  await server.seed.vehicle(null, { unitId: unit.id, lastTelemetryAt });
  await server.seed.vehicle(null, { unitId: unit.id, lat: null, lon: null, lastTelemetryAt: null });

  const { latest } = await statsOf(await server.signedIn('operator', [unit]));
  expect(latest).toMatchObject({
    inZones: 10,
    byStatus: { available: 9, to_collect: 1, in_use: 0 },
    byBattery: { '0-10': 2, '11-20': 2, '21-50': 2, '51-100': 3, unknown: 1 },
    offline: 1,
    outsideZones: 1,
  });
});

test('each role counts its own reach, narrowed by unit or zone', async ({ server }) => {
  const city = await server.seed.district();
  const child = await server.seed.district(offset({ east: 5000 }), { parentUnitId: city.unit.id });
  const grandchild = await server.seed.district(offset({ east: 10_000 }), {
    parentUnitId: child.unit.id,
  });
  const other = await server.seed.district(offset({ north: 9000 }));
  for (const { zone } of [city, child, grandchild, other]) await server.seed.vehicle(zone);
  const operator = await server.signedIn('operator', [city.unit]);
  const lead = await server.signedIn('lead', [city.unit]);
  const admin = await server.signedIn('admin');
  await server.seed.vehicle(other.zone, { status: 'collected', holderId: operator.id });
  const counted = async (person, filter?) => (await statsOf(person, filter)).latest.inZones;

  expect(await counted(operator)).toBe(1);
  expect(await counted(operator, { unitId: city.unit.id })).toBe(1);
  expect(await counted(lead)).toBe(3);
  expect(await counted(lead, { unitId: child.unit.id })).toBe(2);
  expect(await counted(lead, { zoneId: child.zone.id })).toBe(1);
  expect(await counted(admin)).toBe(5);

  for (const filter of [{ unitId: other.unit.id }, { zoneId: other.zone.id }, { unitId: '999' }]) {
    expect((await statsOf(lead, filter)).error).toMatchObject(refusal('notFound'));
  }
});

test('follows changes, and silence that nobody announces', async ({ server }) => {
  const { unit, zone } = await server.seed.district();
  const vehicle = await server.seed.vehicle(zone);
  const stats = await statsOf(await server.signedIn('operator', [unit]));
  expect(stats.latest.offline).toBe(0);

  await server.seed.changeVehicle(vehicle, { status: 'needs_charging', batteryPct: 3 });
  server.clock.advance({ minutes: 30 });
  await expect
    .poll(() => stats.latest)
    .toMatchObject({ byStatus: { available: 0, needs_charging: 1 }, offline: 1 });
});

test("counts unresolved reports, and tasks since midnight in each task's own unit", async ({
  server,
}) => {
  vi.spyOn(server.clock, 'now').mockReturnValue(new Date('2040-05-04T22:00:00Z'));
  const istanbul = await server.seed.district(centre, { timeZone: 'Europe/Istanbul' });
  const lisbon = await server.seed.district(offset({ east: -9000 }), { timeZone: 'Europe/Lisbon' });
  const admin = await server.signedIn('admin');
  const { db } = server.app;

  for (const { unit, zone } of [istanbul, lisbon]) {
    const { id: vehicleId } = await server.seed.vehicle(zone);
    const task = { vehicleId, unitId: unit.id, zoneId: zone.id, status: 'done' };
    const report = { vehicleId, staffId: admin.id, category: 'brake' };
    await db
      .insertInto('tasks')
      .values([
        { ...task, type: 'repair', closedAt: '2040-05-04T20:59:00Z' },
        { ...task, type: 'charge', closedAt: '2040-05-04T21:01:00Z' },
        { ...task, type: 'charge', closedAt: '2040-05-04T21:02:00Z', status: 'cancelled' },
      ])
      .execute();
    await db
      .insertInto('reports')
      .values([
        { ...report, severity: 'high' },
        { ...report, severity: 'low', status: 'in_progress' },
        { ...report, severity: 'low', status: 'resolved', resolvedAt: server.clock.now() },
      ])
      .execute();
  }

  expect((await statsOf(admin, { unitId: istanbul.unit.id })).latest).toMatchObject({
    tasksDoneToday: 1,
    tasksDoneTodayByType: { charge: 1, repair: 0 },
    openReports: 2,
    openReportsBySeverity: { high: 1, medium: 0, low: 1 },
  });
  expect((await statsOf(admin, { zoneId: lisbon.zone.id })).latest.tasksDoneToday).toBe(2);
});

test('many readers share one count', async ({ server }) => {
  const counts = await Promise.all(Array.from({ length: 500 }, () => server.app.census.read()));
  expect(new Set(counts).size).toBe(1);
});
