import { expect } from 'vitest';
import { centre, offset, square } from '../support/seeder';
import { refusal, test } from '../support/server-test';

test('making, reshaping, handing over and deleting a zone reassign vehicles at once', async ({
  server,
}) => {
  const { id: adminId, api } = await server.signedIn('admin');
  const city = await server.seed.district();
  const vehicle = await server.seed.vehicle(city.zone);
  const depot = await server.seed.unit({ name: 'Depot' });
  const place = async () => {
    const { zoneId, unitId } = await api.vehicles.get.query({ id: vehicle.id });
    return [zoneId, unitId];
  };

  const geometry = square(centre, 200);
  const zone = await api.zones.create.mutate({
    name: 'Yard',
    unitId: city.unit.id,
    polygon: geometry.coordinates[0],
  });
  expect(zone).toMatchObject({ name: 'Yard', geometry, createdBy: adminId });
  expect(await place()).toEqual([zone.id, city.unit.id]);
  await api.zones.update.mutate({ id: zone.id, unitId: depot.id });
  expect(await place()).toEqual([zone.id, depot.id]);
  await api.zones.update.mutate({ id: zone.id, geometry: square(offset({ north: 900 }), 200) });
  expect(await place()).toEqual([city.zone.id, city.unit.id]);
  await api.zones.delete.mutate(city.zone);
  expect(await place()).toEqual([null, city.unit.id]);

  expect((await api.audit.list.query({ subject: 'zone' })).items).toMatchObject([
    { action: 'removed' },
    { subjectName: 'Yard', changes: [{ field: 'shape' }] },
    { changes: [{ field: 'unit', to: 'Depot' }] },
    { action: 'created' },
  ]);
});

test('a shape that is missing, no area, projected or crosses itself is refused', async ({
  server,
}) => {
  const { api } = await server.signedIn('admin');
  const unit = await server.seed.unit();
  const [a, b, c, d] = square().coordinates[0];
  for (const [shape, code] of [
    [{}, 'shapeMissing'],
    [{ polygon: [a, b] }, 'shapeTooFewCorners'],
    [{ polygon: [a, b, [29, '41']] }, 'invalidInput'],
    [{ polygon: [a, b, null] }, 'invalidInput'],
    [{ polygon: [a, b, [500_000, 4_500_000]] }, 'shapeProjected'],
    [{ geometry: { type: 'Point', coordinates: a } }, 'shapeNotAnArea'],
    [{ polygon: [a, c, b, d, a] }, 'zoneCrossesItself'],
  ]) {
    await expect(
      api.zones.create.mutate({ name: 'Bad', unitId: unit.id, ...shape }),
    ).rejects.toMatchObject(refusal(code));
  }
});

test("a lead draws up to another unit's border, but not over it", async ({ server }) => {
  const foreign = await server.seed.district();
  const own = await server.seed.unit();
  const { zones } = (await server.signedIn('lead', [own])).api;
  const [, southEast, northEast] = foreign.zone.geometry.coordinates[0];
  const east = offset({ east: 4000 });
  const draw = (fields) => zones.create.mutate({ name: 'Ours', unitId: own.id, ...fields });

  const polygon = [southEast, [east.lon, east.lat], northEast];
  const neighbour = await draw({ polygon });
  const overlaps = refusal('zoneOverlapsOthers');
  await expect(draw({ geometry: square(centre, 100) })).rejects.toMatchObject(overlaps);
  await expect(
    zones.update.mutate({ id: neighbour.id, geometry: square(east, 2500) }),
  ).rejects.toMatchObject(overlaps);
  for (const attempt of [
    () => draw({ polygon, unitId: foreign.unit.id }),
    () => zones.update.mutate({ id: neighbour.id, unitId: foreign.unit.id }),
    () => zones.update.mutate({ id: foreign.zone.id, unitId: own.id }),
    () => zones.delete.mutate(foreign.zone),
  ]) {
    await expect(attempt()).rejects.toMatchObject(refusal('notFound'));
  }

  const laidByAdmin = await server.seed.zone(own, { geometry: square(centre, 500) });
  await zones.update.mutate({ id: laidByAdmin.id, name: 'Smaller', geometry: square(centre, 400) });
});

test("a deleted zone's tasks stay, and name no zone", async ({ server }) => {
  const { api } = await server.signedIn('admin');
  const { zone } = await server.seed.district();
  const { id: vehicleId } = await server.seed.vehicle(zone);
  const task = await api.tasks.create.mutate({ vehicleId, type: 'repair' });
  expect(task.zoneId).toBe(zone.id);

  await api.zones.delete.mutate(zone);
  expect((await api.tasks.list.query()).items).toEqual([{ ...task, zoneId: null }]);
});

test('a shape that was listed before is not listed once it has been changed elsewhere', async ({
  server,
}) => {
  const { api } = await server.signedIn('admin');
  const { zone } = await server.seed.district();
  expect(await api.zones.list.query()).toEqual([zone]);

  const geometry = square(centre, 300);
  await server.app.db
    .updateTable('zones')
    .set({ geometry: JSON.stringify(geometry) })
    .execute();
  expect(await api.zones.list.query()).toEqual([{ ...zone, geometry }]);
});
