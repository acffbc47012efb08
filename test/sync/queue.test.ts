import { startSession } from '@fleet/server/core/sessions';
import { expect, vi } from 'vitest';
import { crewOf } from '../support/crew';
import { Phone } from '../support/phone';
import { test } from '../support/server-test';

async function atTheKerb(server) {
  const crew = await crewOf(server);
  const [vehicle, other] = crew.vehicles;
  const statusOnServer = async ({ id }) => (await crew.lead.api.vehicles.get.query({ id })).status;
  return {
    ...crew,
    vehicle,
    other,
    statusOnServer,
    phone: await Phone.signedIn(server, crew.omar),
  };
}

test('unsent work shows at once, survives a restart, and never enters the cache', async ({
  server,
}) => {
  const { phone, vehicle, statusOnServer } = await atTheKerb(server);
  phone.loseHttp();
  phone.setStatus(vehicle, 'to_collect');
  await phone.client.feed.save();
  await phone.restart();

  expect(phone.client.fleet.get(vehicle.id).status).toBe('to_collect');
  expect([...phone.disk.cache.values()].join()).toContain(vehicle.qrCode);
  expect([...phone.disk.cache.values()].join()).not.toContain('to_collect');

  phone.regainHttp();
  await phone.drained();
  expect(await statusOnServer(vehicle)).toBe('to_collect');
});

test('work that cannot be stored is refused, and neither shown nor sent', async ({ server }) => {
  const { phone, vehicle } = await atTheKerb(server);
  phone.disk.queue.set = () => {
    throw new Error('The disk is full');
  };

  expect(phone.setStatus(vehicle, 'to_collect').code).toBe('notSaved');
  expect(phone.queue.unsent).toEqual([]);
  expect(phone.client.fleet.get(vehicle.id).status).toBe('available');
});

test('a full cache does not stop the queue', async ({ server }) => {
  const { phone, vehicle, statusOnServer } = await atTheKerb(server);
  vi.spyOn(console, 'warn').mockReturnValue();
  phone.disk.cache.set = () => Promise.reject(new Error('The cache is full'));

  phone.setStatus(vehicle, 'to_collect');
  await phone.drained();
  expect(await statusOnServer(vehicle)).toBe('to_collect');
});

test('a refusal frees the queue, and the work can be resent later', async ({ server }) => {
  const { phone, vehicle, other, newBatch, statusOnServer } = await atTheKerb(server);
  phone.setStatus(vehicle, 'collected');
  phone.setStatus(other, 'to_collect');
  await phone.drained();

  expect(await statusOnServer(other)).toBe('to_collect');
  expect(phone.client.fleet.get(vehicle.id).status).toBe('available');
  await phone.restart();
  expect(phone.queue.needsAttention).toMatchObject([{ hold: { code: 'notInCollectionBatch' } }]);

  await newBatch([vehicle], { type: 'collection' });
  phone.client.queue.resend(phone.queue.needsAttention[0]);
  await phone.drained();
  expect(await statusOnServer(vehicle)).toBe('collected');
  expect(phone.disk.queue.size).toBe(0);
});

test('refused work still names a vehicle that has left the person’s scope', async ({ server }) => {
  const { phone, vehicle } = await atTheKerb(server);
  phone.setStatus(vehicle, 'collected');
  await phone.drained();
  await (await server.signedIn('admin')).api.vehicles.retire.mutate({ id: vehicle.id });
  await phone.restart();
  await expect.poll(() => phone.client.fleet.get(vehicle.id)).toBeUndefined();

  phone.client.queue.resend(phone.queue.needsAttention[0]);
  await phone.drained();
  expect(phone.queue.needsAttention).toMatchObject([{ qrCode: 'V1' }]);
});

test('work that is resent twice is sent once', async ({ server }) => {
  const { phone, vehicle } = await atTheKerb(server);
  phone.setStatus(vehicle, 'collected');
  await phone.drained();

  const [refused] = phone.queue.needsAttention;
  phone.client.queue.resend(refused);
  phone.client.queue.resend(refused);
  expect(phone.queue.unsent).toHaveLength(1);
});

test('a stuck report holds the queue until its author sets it aside', async ({ server }) => {
  const { phone, vehicle, other, statusOnServer } = await atTheKerb(server);
  phone.fetch = async (url, init) =>
    url.includes('/photos/') ? new Response('', { status: 500 }) : fetch(url, init);
  await phone.report(vehicle);
  phone.setStatus(other, 'to_collect');
  await expect.poll(() => phone.queue.unsent[0].attempts).toBeGreaterThan(1);
  expect(await statusOnServer(other)).toBe('available');

  phone.client.queue.setAside(phone.queue.unsent[0]);
  await phone.drained();
  expect(await statusOnServer(other)).toBe('to_collect');
  expect(phone.photoFiles.files.size).toBe(2);

  await phone.client.queue.dismiss(phone.queue.needsAttention[0]);
  expect(phone.photoFiles.files.size).toBe(0);
});

test('a try that hangs until the link is back is not followed by a long wait', async ({
  server,
}) => {
  const { phone, vehicle, statusOnServer } = await atTheKerb(server);
  const { queue, connection } = phone.client;
  let [tries, timeOut] = [0, undefined];
  phone.fetch = () => new Promise((_, reject) => (++tries < 10 ? reject() : (timeOut = reject)));
  phone.setStatus(vehicle, 'to_collect');
  await expect.poll(() => timeOut ?? queue.sendNow(), { interval: 10 }).toBeDefined();

  phone.networkChanged(false);
  phone.networkChanged(true);
  await expect.poll(() => connection.state.getState().status).toBe('online');
  phone.regainHttp();
  timeOut(new Error('Timed out'));
  await expect.poll(() => statusOnServer(vehicle)).toBe('to_collect');
});

test('at expiry the cache is wiped, and the work waits for its author', async ({ server }) => {
  const { phone, omar, pia, vehicle } = await atTheKerb(server);
  const changes = () => server.app.db.selectFrom('statusChanges').selectAll().execute();
  server.clock.advance({ hours: 12 });
  phone.setStatus(vehicle, 'to_collect');
  await expect.poll(() => phone.account.state.getState().endedBy?.code).toBe('signedOut');
  expect(phone.disk.cache.size).toBe(0);

  await phone.account.signIn((await startSession(server.app, pia)).token);
  await expect.poll(() => phone.client.fleet.get(vehicle.id)?.status).toBe('available');
  expect(await changes()).toEqual([]);

  await phone.account.signIn((await startSession(server.app, omar)).token);
  await phone.drained();
  expect(await changes()).toMatchObject([{ to: 'to_collect', staffId: omar.id }]);
});
