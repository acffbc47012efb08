import { answerLive } from '@fleet/mobile/src/sync/live-answers';
import { zonesQuery } from '@fleet/mobile/src/sync/zones-query';
import { announce } from '@fleet/server/core/changes';
import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished } from 'vitest';
import { crewOf } from '../support/crew';
import { Phone } from '../support/phone';
import { test } from '../support/server-test';

/** As a screen does. */
function show(phone, options) {
  const observer = new QueryObserver(phone.client.queryClient, options);
  onTestFinished(observer.subscribe(() => undefined));
  return () => observer.getCurrentResult();
}

test('news that comes faster than answers holds none of them back', async ({ server }) => {
  const { omar, v1, newTask } = await crewOf(server);
  const phone = await Phone.signedIn(server, omar);
  phone.fetch = async (url, init) => {
    const response = await fetch(url, init);
    await new Promise((resolve) => setTimeout(resolve, 600));
    return response;
  };
  const news = setInterval(() => announce(server.app.db, { topic: 'tasks' }), 100);
  try {
    const tasks = show(phone, phone.client.trpc.tasks.list.queryOptions({}));
    await expect.poll(() => tasks().data?.items).toEqual([]);
    await newTask(v1);
    await expect.poll(() => tasks().data.items).toHaveLength(1);
  } finally {
    clearInterval(news);
  }
});

test('the zones are read again only when they have changed', async ({ server }) => {
  const { omar, lead, zone } = await crewOf(server);
  const phone = await Phone.signedIn(server, omar);
  const zones = show(phone, zonesQuery(phone.client));
  await expect.poll(() => zones().data).toMatchObject([{ id: zone.id }]);
  const asked = [];
  phone.fetch = (url, init) => {
    asked.push(new URL(url).pathname);
    return fetch(url, init);
  };

  phone.networkChanged(false);
  phone.networkChanged(true);
  await expect.poll(() => asked.length > 0 && !zones().isFetching).toBe(true);
  expect(asked).not.toContain('/trpc/zones.list');

  await lead.api.zones.update.mutate({ id: zone.id, name: 'Harbour' });
  await expect.poll(() => zones().data).toMatchObject([{ name: 'Harbour' }]);
});

test('zones and work follow a person out of a unit, and back in', async ({ server }) => {
  const { omar, v1, newTask } = await crewOf(server);
  await newTask(v1);
  const phone = await Phone.signedIn(server, omar);
  const zones = show(phone, zonesQuery(phone.client));
  const tasks = show(phone, phone.client.trpc.tasks.list.queryOptions({}));
  const counts = () => [zones().data?.length, tasks().data?.items.length];
  await expect.poll(counts).toEqual([1, 1]);

  const admin = await server.signedIn('admin');
  await admin.api.staff.update.mutate({ id: omar.id, unitIds: [] });
  await expect.poll(counts).toEqual([0, 0]);
  await admin.api.staff.update.mutate({ id: omar.id, unitIds: [v1.unitId] });
  await expect.poll(counts).toEqual([1, 1]);
});

test('a refused subscription takes its last answer off the device', async ({ server }) => {
  const { omar } = await crewOf(server);
  const phone = await Phone.signedIn(server, omar);
  const key = ['live', 'duty.team'];
  const kept = () => phone.client.queryClient.getQueryData(key);
  phone.client.queryClient.setQueryData(key, [{ displayName: 'Seen as a lead' }]);

  answerLive(phone.client, key, (socket, handlers) =>
    socket.duty.team.subscribe(undefined, handlers),
  );
  await expect.poll(kept).toBeUndefined();
  await phone.restart();
  expect(kept()).toBeUndefined();
});
