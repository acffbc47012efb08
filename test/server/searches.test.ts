import { watchSoughtVehicles } from '@fleet/server/features/searches/sweep';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { iotPlatform } from '../support/iot-platform';
import { centre, offset } from '../support/seeder';
import { action, refusal, test } from '../support/server-test';

const search = ({ api }, { id }, fields = {}) =>
  api.searches.log.mutate({ ...action(), vehicleId: id, found: false, ...fields });
const sought = ({ api }) => api.searches.list.query();
const notices = async ({ api }) =>
  (await api.notifications.list.query()).items.map(({ notice }) => notice);

test('two failed searches mark a vehicle missing, until it reports from a new place', async ({
  server,
  start,
}) => {
  await start({ env: server.env });
  const { lead, omar, pia, v1 } = await crewOf(server);
  const platform = iotPlatform(server);
  const first = { ...action(60_000), position: offset({ east: 20 }) };
  await search(omar, v1, first);
  await search(omar, v1, first);
  expect(await sought(pia)).toMatchObject([
    {
      qrCode: 'V1',
      missing: false,
      searches: [{ staffName: 'Omar', ...first.position, fromPinM: expect.closeTo(20, 0) }],
    },
  ]);

  await search(pia, v1);
  await platform.report(v1, offset({ north: 60 }));
  await watchSoughtVehicles.run(server.app);
  expect(await sought(lead)).toMatchObject([{ missing: true }]);

  await platform.report(v1, offset({ east: 120 }));
  await expect.poll(() => sought(lead)).toEqual([]);
  expect(await notices(lead)).toEqual([
    { kind: 'missingSignalled', vehicleId: v1.id, qrCode: 'V1' },
  ]);
  expect(await notices(omar)).toEqual([]);
  expect((await omar.api.vehicles.timeline.query({ id: v1.id })).items).toMatchObject([
    { type: 'search', staffName: 'Pia' },
    { type: 'search', staffName: 'Omar' },
  ]);
});

test('searches of a place that the vehicle had already left do not count', async ({ server }) => {
  const { lead, omar, pia, v1 } = await crewOf(server);
  await search(omar, v1);
  await iotPlatform(server).report(v1, offset({ north: 500 }));
  await search(pia, v1, { shownAt: centre });
  await search(pia, v1);

  expect(await sought(lead)).toMatchObject([{ missing: false }]);
  expect(await notices(lead)).toEqual([]);
});

test('a vehicle is found by saying so, by finishing a task on it or by collecting it', async ({
  server,
}) => {
  const { lead, omar, pia, v1, v2, v3, vehicles, newTask } = await crewOf(server);
  for (const vehicle of vehicles) for (const each of [omar, pia]) await search(each, vehicle);
  await search(omar, v1, { found: true, ageMs: 60_000 });
  expect(await sought(lead)).toHaveLength(3);

  await search(omar, v1, { found: true });
  await omar.api.tasks.update.mutate({ ...action(), id: (await newTask(v2)).id, status: 'done' });
  await lead.api.vehicles.setStatus.mutate({ ...action(), vehicleId: v3.id, status: 'collected' });
  await search(omar, v3);
  expect(await sought(lead)).toEqual([]);
});

test('searches that arrive after a task was done on the vehicle do not count', async ({
  server,
}) => {
  const { lead, omar, pia, v1, newTask } = await crewOf(server);
  await pia.api.tasks.update.mutate({ ...action(), id: (await newTask(v1)).id, status: 'done' });
  for (const ageMs of [120_000, 60_000]) await search(omar, v1, { ageMs });
  expect(await sought(lead)).toEqual([]);

  await search(omar, v1);
  expect(await sought(lead)).toMatchObject([{ missing: false }]);
});

test('searches stay within their scope', async ({ server }) => {
  const { omar, v1 } = await crewOf(server);
  const stranger = await server.signedIn('lead', [await server.seed.unit()]);
  await search(omar, v1);

  expect(await sought(stranger)).toEqual([]);
  await expect(search(stranger, v1)).rejects.toMatchObject(refusal('notFound'));
});
