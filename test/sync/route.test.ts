import { stopsAhead } from '@fleet/mobile/src/sync/route/active-route';
import { expect, onTestFinished, vi } from 'vitest';
import { FakeGeocoder } from '../fakes/geocoder';
import { UnreachableRoutePlanner } from '../fakes/route-planner';
import { crewOf } from '../support/crew';
import { Phone } from '../support/phone';
import { centre, offset } from '../support/seeder';
import { test } from '../support/server-test';

const myTasks = { kind: 'tasks' };

/** Omar has a task for V1, V2 and so on, which stand so many metres east of him. */
async function shiftOf(server, metresEast: number[]) {
  const { zone, omar, newTask } = await crewOf(server, { vehicleCount: 0 });
  const jobs = [];
  for (const east of metresEast) {
    const vehicle = await server.seed.vehicle(zone, {
      qrCode: `V${jobs.length + 1}`,
      ...offset({ east }),
    });
    const task = await newTask(vehicle, { assigneeId: omar.id });
    jobs.push({ vehicleId: vehicle.id, qrCode: vehicle.qrCode, task });
  }
  const phone = await Phone.signedIn(server, omar);
  const ahead = (openJobs = undefined) =>
    stopsAhead(phone.client.routes.state.getState().route, {
      vehicleOf: phone.client.fleet.get,
      openJobs,
      staffId: omar.id,
    });
  return {
    phone,
    jobs,
    ahead,
    codes: () =>
      ahead()
        .map(({ job }) => job.qrCode)
        .join(' '),
    complete: ({ task: { id, vehicleId } }) =>
      phone.client.queue.add({ kind: 'tasks.update', body: { id, vehicleId, status: 'done' } }),
  };
}

test('after 8 s without an answer, the phone orders the stops by nearest neighbour', async ({
  start,
}) => {
  const routePlanner = Object.assign(new UnreachableRoutePlanner(), { stalling: true });
  const server = await start({ ports: { routePlanner }, env: { LOG_LEVEL: 'silent' } });
  const { phone, jobs, ahead, codes } = await shiftOf(server, [1000, -300, 100]);
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());

  const planning = phone.client.routes.plan(myTasks, jobs, centre);
  await expect.poll(() => routePlanner.giveUp).toBeDefined();
  const [afterEightSeconds] = timers.mock.calls.find(([, ms]) => ms === 8000);
  afterEightSeconds();
  await planning;
  routePlanner.giveUp();

  expect(codes()).toBe('V3 V2 V1');
  expect(ahead().map(({ leg }) => leg)).toMatchObject(
    [100, 400, 1300].map((distanceM) => ({ distanceM, estimated: true })),
  );
});

test('a route is reordered and advanced with no signal, and survives a restart', async ({
  server,
}) => {
  const { phone, jobs, ahead, codes, complete } = await shiftOf(server, [1000, -300, 100]);
  await phone.client.routes.plan(myTasks, jobs, centre);
  expect(codes()).toBe('V2 V3 V1');

  phone.loseHttp();
  await phone.client.routes.reorder(
    jobs.map(({ vehicleId }) => vehicleId),
    null,
  );
  expect(ahead().map(({ leg }) => leg.distanceM)).toEqual([1000, 1300, 400]);
  complete(jobs[0]);
  await phone.restart();
  expect(codes()).toBe('V2 V3');

  phone.regainHttp();
  await phone.drained();
  expect(codes()).toBe('V2 V3');
});

test('planned again with no signal, a stop keeps its address unless it has moved', async ({
  start,
}) => {
  const server = await start({ ports: { geocoder: new FakeGeocoder() } });
  const { phone, jobs, ahead } = await shiftOf(server, [100, 200]);
  await phone.client.routes.plan(myTasks, jobs, centre);
  phone.client.feed.lookAt({ vehicleIds: [jobs[1].vehicleId] });
  await server.seed.changeVehicle({ id: jobs[1].vehicleId }, offset({ east: 900 }));
  await expect.poll(() => ahead()[1].flag).toBe('moved');

  phone.loseHttp();
  await phone.client.routes.plan(myTasks, jobs, centre);
  expect(ahead().map(({ address }) => address)).toEqual(['Sample Street 1', null]);
});

test('a stop that is done while the route is planned again stays done', async ({ server }) => {
  const { phone, jobs, codes } = await shiftOf(server, [100, 200]);
  await phone.client.routes.plan(myTasks, jobs, centre);
  const planning = phone.client.routes.plan(myTasks, jobs, centre);
  phone.client.routes.pass(jobs[0], 'done');
  await planning;
  expect(codes()).toBe('V2');
});

test('changed stops are flagged, and keep their order until the person plans again', async ({
  server,
}) => {
  const { phone, jobs, ahead, codes } = await shiftOf(server, [100, 200, 300, 400]);
  await phone.client.routes.plan(myTasks, jobs, centre);
  phone.client.feed.lookAt({ vehicleIds: jobs.map(({ vehicleId }) => vehicleId) });

  await server.seed.changeVehicle({ id: jobs[3].vehicleId }, offset({ east: 420 }));
  await server.seed.changeVehicle({ id: jobs[0].vehicleId }, offset({ east: 900 }));
  await server.seed.changeVehicle({ id: jobs[1].vehicleId }, { status: 'in_use' });
  const openJobs = jobs.toSpliced(2, 1);
  await expect
    .poll(() => ahead(openJobs).map(({ flag }) => flag))
    .toEqual(['moved', 'rented', 'served', undefined]);

  await phone.client.routes.plan(myTasks, openJobs, centre);
  expect(codes()).toBe('V4 V1');
});

test('27 stops make two routes, and a detour to one vehicle returns to the first', async ({
  server,
}) => {
  const { phone, jobs, ahead, codes } = await shiftOf(
    server,
    Array.from({ length: 27 }, (_, index) => 50 * (index + 1)),
  );
  const { routes } = phone.client;
  await routes.plan(myTasks, jobs, centre);
  expect(ahead().map(({ job }) => job)).toEqual(jobs.slice(0, 25));

  const { vehicleId, qrCode } = jobs[26];
  await routes.plan({ kind: 'vehicle', id: vehicleId }, [{ vehicleId, qrCode }], centre);
  expect(codes()).toBe('V27');
  routes.end();
  expect(ahead()).toHaveLength(25);

  await routes.plan(myTasks, jobs.slice(25), offset({ east: 1250 }));
  expect(codes()).toBe('V26 V27');
});
