import { decodeLine } from '@fleet/domain/route';
import { forgetRoutes } from '@fleet/server/features/routes/forget-routes-job';
import { expect } from 'vitest';
import { FakeGeocoder } from '../fakes/geocoder';
import { crewOf } from '../support/crew';
import { centre, offset } from '../support/seeder';
import { refusal, test } from '../support/server-test';

async function streetOf(server, metresEast: number[]) {
  const crew = await crewOf(server, { vehicleCount: 0 });
  const vehicles = [];
  for (const east of metresEast)
    vehicles.push(await server.seed.vehicle(crew.zone, offset({ east })));
  const plan = (chosen = vehicles, fields = {}) =>
    crew.omar.api.routes.plan.mutate({
      origin: centre,
      stops: chosen.map(({ id, taskId }) => ({ vehicleId: id, taskId })),
      ...fields,
    });
  return { ...crew, vehicles, plan };
}

test('with no area imported, a route is the best straight-line order, and estimated', async ({
  server,
}) => {
  // Nearest neighbour would go to 100, -300 and back to 1000, which is 1,800 m.
  const { omar, vehicles, plan } = await streetOf(server, [100, 1000, -300]);
  const route = await plan();

  expect(route).toMatchObject({
    staffId: omar.id,
    mode: 'van',
    distanceM: 1600,
    durationS: 320,
    estimated: true,
  });
  expect(route.stops).toMatchObject(
    [2, 0, 1].map((index, order) => ({
      vehicleId: vehicles[index].id,
      lon: vehicles[index].lon,
      order,
    })),
  );
  expect(decodeLine(route.polyline)[0]).toEqual(centre);
  expect(decodeLine(route.polyline).at(-1).lon).toBeCloseTo(vehicles[1].lon, 4);
});

test('a given order is kept, and measured for the travel mode', async ({ server }) => {
  const { vehicles, plan } = await streetOf(server, [100, 1000, -300]);
  const route = await plan(vehicles, { keepOrder: true, mode: 'foot' });

  expect(route.stops.map(({ vehicleId }) => vehicleId)).toEqual(vehicles.map(({ id }) => id));
  expect(route).toMatchObject({ distanceM: 2300, durationS: 2070 });
});

test('stops have the nearest address, or none while the geocoder fails', async ({ start }) => {
  const geocoder = new FakeGeocoder();
  const { plan } = await streetOf(await start({ ports: { geocoder } }), [100]);

  expect((await plan()).stops[0].address).toBe('Sample Street 1');
  geocoder.failing = true;
  expect((await plan()).stops[0].address).toBeNull();
});

test('a route is kept for its author alone, and only for 12 hours', async ({ server }) => {
  const { omar, lead, vehicles, newTask, plan } = await streetOf(server, [100]);
  const task = await newTask(vehicles[0]);
  const route = await plan([{ ...vehicles[0], taskId: task.id }]);

  await forgetRoutes.run(server.app);
  expect(await omar.api.routes.get.query({ id: route.id })).toEqual(route);
  expect(route.stops[0].taskId).toBe(task.id);
  await expect(lead.api.routes.get.query({ id: route.id })).rejects.toMatchObject(
    refusal('notFound'),
  );

  const later = new Date(server.clock.now().getTime() + 13 * 3_600_000);
  await forgetRoutes.run({ ...server.app, clock: { now: () => later } });
  expect(await server.app.db.selectFrom('routes').selectAll().execute()).toEqual([]);
});

test('stops that cannot be routed are refused', async ({ server }) => {
  const { zone, vehicles, newTask, plan } = await streetOf(server, [100, 200]);
  const elsewhere = await server.seed.district(offset({ north: 9000 }));
  const foreign = await server.seed.vehicle(elsewhere.zone);
  const silent = await server.seed.vehicle(zone, { qrCode: 'NEW1', lat: null, lon: null });
  const otherTask = await newTask(vehicles[1]);
  const many = Array.from({ length: 26 }, (_, index) => ({ id: String(index + 1) }));

  await expect(plan([foreign])).rejects.toMatchObject(refusal('notFound'));
  await expect(plan([{ ...vehicles[0], taskId: otherTask.id }])).rejects.toMatchObject(
    refusal('notFound'),
  );
  await expect(plan([silent])).rejects.toThrow('NEW1 has not reported a position yet.');
  await expect(plan([vehicles[0], vehicles[0]])).rejects.toMatchObject(refusal('repeatedStop'));
  await expect(plan([])).rejects.toMatchObject(refusal('noStops'));
  await expect(plan(many)).rejects.toThrow('A route has at most 25 stops.');
});
