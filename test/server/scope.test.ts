import { vehicleLatelyInScope } from '@fleet/server/core/scope';
import { authenticate, startSession } from '@fleet/server/core/sessions';
import { selectVehicles } from '@fleet/server/features/vehicles/queries';
import { describe, expect } from 'vitest';
import { centre } from '../support/seeder';
import { refusal, test } from '../support/server-test';

/** One vehicle in each of a unit, its child, its grandchild and a stranger, and one with no unit. */
async function city({ seed }) {
  const top = await seed.district();
  const child = await seed.district(centre, { parentUnitId: top.unit.id });
  const grandchild = await seed.district(centre, { parentUnitId: child.unit.id });
  const other = await seed.district();
  const vehicles = {};
  for (const [name, { zone }] of Object.entries({ top, child, grandchild, other, none: {} })) {
    vehicles[name] = await seed.vehicle(zone, { qrCode: name.toUpperCase() });
  }
  return { top: top.unit, other: other.unit, vehicles };
}

/** Asks the database and the live feed, which must agree. */
async function codesSeenBy({ api, watch }) {
  const { items } = await api.vehicles.list.query();
  const feed = watch(api.vehicles.inViewport);
  await expect.poll(() => feed.messages[0]?.vehicles).toEqual(items);
  return items.map(({ qrCode }) => qrCode);
}

test.for([
  ['operator', ['TOP']],
  ['lead', ['TOP', 'CHILD', 'GRANDCHILD']],
  ['admin', ['TOP', 'CHILD', 'GRANDCHILD', 'OTHER', 'NONE']],
])('%s sees %j', async ([role, codes], { server }) => {
  const { top } = await city(server);
  expect(await codesSeenBy(await server.signedIn(role, [top]))).toEqual(codes);
});

test('an operator also sees what they hold and what they have a task for', async ({ server }) => {
  const { other, vehicles } = await city(server);
  const operator = await server.signedIn('operator');
  await server.seed.changeVehicle(vehicles.child, { holderId: operator.id });
  const task = {
    vehicleId: vehicles.other.id,
    unitId: other.id,
    type: 'repair',
    assigneeId: operator.id,
  };
  await server.app.db.insertInto('tasks').values(task).execute();

  expect(await codesSeenBy(operator)).toEqual(['CHILD', 'OTHER']);
});

test('missing, malformed and forbidden ids get the same answer', async ({ server }) => {
  const { top, vehicles } = await city(server);
  const { api } = await server.signedIn('operator', [top]);
  for (const id of ['999', 'nonsense', vehicles.other.id]) {
    await expect(api.vehicles.get.query({ id })).rejects.toMatchObject({
      message: 'This does not exist, or is outside your zones.',
      data: { httpStatus: 404 },
    });
  }
});

test('nothing is shown without a valid session', async ({ server }) => {
  for (const token of [undefined, 'nonsense']) {
    const { api } = server.client(token);
    await expect(api.vehicles.list.query()).rejects.toMatchObject(refusal('signedOut'));
  }
});

describe('queued work reaches a vehicle for 24 hours after', () => {
  async function expectGrace({ app, clock }, staff, code) {
    const reachable = async () => {
      const actor = await authenticate(app, (await startSession(app, staff)).token);
      const rows = await selectVehicles(app.db)
        .where(vehicleLatelyInScope(actor, clock.now()))
        .execute();
      return rows.map(({ qrCode }) => qrCode);
    };
    clock.advance({ hours: 23 });
    expect(await reachable()).toEqual([code]);
    clock.advance({ hours: 2 });
    expect(await reachable()).toEqual([]);
  }

  test('it enters another unit', async ({ server }) => {
    const { top, other, vehicles } = await city(server);
    const operator = await server.seed.staff('operator', [top]);
    await server.seed.changeVehicle(vehicles.top, { unitId: other.id });
    await expectGrace(server, operator, 'TOP');
  });

  test('the person leaves its unit', async ({ server }) => {
    const operator = await server.seed.staff('operator', [(await city(server)).top]);
    await server.app.db.deleteFrom('staffUnits').execute();
    await expectGrace(server, operator, 'TOP');
  });

  test('its unit is moved from under the lead', async ({ server }) => {
    const top = await server.seed.unit();
    const { unit, zone } = await server.seed.district(centre, { parentUnitId: top.id });
    await server.seed.vehicle(zone, { qrCode: 'CHILD' });
    const lead = await server.seed.staff('lead', [top]);
    const { api } = await server.signedIn('admin');
    await api.units.update.mutate({ id: unit.id, parentUnitId: null });
    await expectGrace(server, lead, 'CHILD');
  });

  test.for(['lead', 'admin'])('the %s becomes an operator', async (role, { server }) => {
    const top = await server.seed.unit();
    const { zone } = await server.seed.district(centre, { parentUnitId: top.id });
    await server.seed.vehicle(zone, { qrCode: 'CHILD' });
    const person = await server.seed.staff(role, [top]);
    const { api } = await server.signedIn('admin');
    await api.staff.update.mutate({ id: person.id, role: 'operator' });
    await expectGrace(server, person, 'CHILD');
  });

  test('the person hands it over', async ({ server }) => {
    const { vehicles } = await city(server);
    const operator = await server.seed.staff('operator');
    await server.seed.changeVehicle(vehicles.other, { holderId: operator.id });
    await server.seed.changeVehicle(vehicles.other, { holderId: null });
    await expectGrace(server, operator, 'OTHER');
  });
});
