import { expect } from 'vitest';
import { refusal, test } from '../support/server-test';

test("a unit takes its parent's time zone unless it is given a real one", async ({ server }) => {
  const { create } = (await server.signedIn('admin')).api.units;
  expect(await create.mutate({ name: 'Plain' })).toMatchObject({
    parentUnitId: null,
    timeZone: 'UTC',
  });
  const city = await create.mutate({ name: 'City', timeZone: 'Europe/Istanbul' });
  expect(await create.mutate({ name: 'North', parentUnitId: city.id })).toMatchObject({
    timeZone: 'Europe/Istanbul',
  });
  for (const timeZone of ['Mars/Olympus', '+03:00', 'IST', '']) {
    await expect(create.mutate({ name: 'South', timeZone })).rejects.toMatchObject(
      refusal('invalidTimeZone'),
    );
  }
  await expect(create.mutate({ name: 'South', parentUnitId: '999' })).rejects.toMatchObject(
    refusal('notFound'),
  );
});

test('units never form a cycle, even by moves made at once', async ({ server }) => {
  const { api } = await server.signedIn('admin');
  const units = await Promise.all(Array.from({ length: 4 }, () => server.seed.unit()));
  const move = (unit, parent) => api.units.update.mutate({ id: unit.id, parentUnitId: parent.id });

  await expect(move(units[0], units[0])).rejects.toMatchObject(refusal('unitCycle'));
  const outcomes = await Promise.allSettled(units.map((unit, n) => move(unit, units.at(n - 1))));
  expect(outcomes.filter(({ reason }) => reason)).toMatchObject([{ reason: refusal('unitCycle') }]);
});

test('a lead shapes the tree below their unit, and nothing beside or above it', async ({
  server,
}) => {
  const city = await server.seed.unit();
  const own = await server.seed.unit({ parentUnitId: city.id });
  const second = await server.seed.unit();
  const foreign = await server.seed.unit({ parentUnitId: city.id });
  const { units } = (await server.signedIn('lead', [own, second])).api;

  const depot = await units.create.mutate({ name: 'Depot', parentUnitId: own.id });
  await units.update.mutate({ id: depot.id, parentUnitId: second.id });
  expect(await units.update.mutate({ ...own, name: 'Harbour' })).toEqual({
    ...own,
    name: 'Harbour',
  });
  for (const [procedure, input, code] of [
    ['create', { name: 'Top' }, 'parentUnitRequired'],
    ['create', { name: 'Beside', parentUnitId: city.id }, 'notFound'],
    ['update', { id: foreign.id, parentUnitId: own.id }, 'notFound'],
    ['update', { id: depot.id, parentUnitId: foreign.id }, 'notFound'],
    ['update', { id: depot.id, parentUnitId: null }, 'adminsOnly'],
    ['update', { id: own.id, parentUnitId: second.id }, 'adminsOnly'],
    ['delete', own, 'adminsOnly'],
    ['delete', foreign, 'notFound'],
  ]) {
    await expect(units[procedure].mutate(input)).rejects.toMatchObject(refusal(code));
  }
});

test("moving a unit away removes its vehicles from its old lead's map", async ({ server }) => {
  const city = await server.seed.unit();
  const { unit, zone } = await server.seed.district(undefined, { parentUnitId: city.id });
  const vehicle = await server.seed.vehicle(zone);
  const lead = await server.signedIn('lead', [city]);
  const seen = lead.watch(lead.api.vehicles.inViewport);
  await expect.poll(() => seen.latest?.vehicles).toHaveLength(1);

  const { api } = await server.signedIn('admin');
  await api.units.update.mutate({ id: unit.id, parentUnitId: null });
  await expect.poll(() => seen.latest.removedIds).toEqual([vehicle.id]);
});

test('only a unit with nothing in it and nothing on record can be deleted', async ({ server }) => {
  const { api } = await server.signedIn('admin');
  const { unit, zone } = await server.seed.district();
  const vehicle = await server.seed.vehicle(zone);
  await api.zones.delete.mutate(zone);
  await expect(api.units.delete.mutate(unit)).rejects.toMatchObject(refusal('unitInUse'));
  await api.vehicles.retire.mutate(vehicle);
  await expect(api.units.delete.mutate(unit)).rejects.toMatchObject(refusal('unitHasHistory'));

  const mistake = await server.seed.unit();
  const member = await server.signedIn('operator', [mistake]);
  await api.units.delete.mutate(mistake);
  expect((await member.api.staff.me.query()).unitIds).toEqual([]);
});
