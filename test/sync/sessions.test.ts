import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { Phone } from '../support/phone';
import { test } from '../support/server-test';

const isRevoked = (person) =>
  person.api.staff.me.query().then(
    () => false,
    () => true,
  );

test('a sign-out with no signal is revoked when the signal returns', async ({ server }) => {
  const { omar } = await crewOf(server);
  const phone = await Phone.signedIn(server, omar);
  phone.loseHttp();
  await phone.account.signOut();
  await phone.restart();
  expect(phone.account.state.getState().status).toBe('signedOut');
  expect(phone.disk.cache.size).toBe(0);
  expect(await isRevoked(omar)).toBe(false);

  phone.regainHttp();
  phone.networkChanged(true);
  await expect.poll(() => isRevoked(omar)).toBe(true);
  await expect.poll(() => phone.disk.session.size).toBe(0);
});

test('a reply that comes after sign-out never reaches the next person', async ({ server }) => {
  const { omar, v1 } = await crewOf(server);
  const phone = await Phone.signedIn(server, omar);
  let deliver;
  phone.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.includes('reports.create')) await new Promise((resolve) => (deliver = resolve));
    return response;
  };
  await phone.report(v1, { description: 'Cable cut' });
  await expect.poll(() => deliver).toBeDefined();

  await phone.account.signOut();
  await phone.account.signIn((await server.signedIn('operator')).token);
  deliver();
  await expect.poll(() => phone.disk.queue.size).toBe(0);
  expect(phone.client.queryClient.getQueryCache().getAll()).toEqual([]);
  expect([...phone.disk.cache.values()].join()).not.toContain('Cable cut');
});

test('a tab that slept through a handover neither leaks nor signs out', async ({ server }) => {
  const { omar } = await crewOf(server);
  const stranger = await server.signedIn('operator');
  const sleeper = await Phone.signedIn(server, omar);
  const tab = Object.assign(new Phone(server.url), { disk: sleeper.disk });
  await tab.restart();
  await tab.account.signIn(stranger.token);
  await expect.poll(() => tab.client.fleet.isLoaded).toBe(true);

  await sleeper.client.feed.save();
  await tab.restart();
  expect(tab.client.fleet.all()).toEqual([]);

  await omar.api.auth.signOut.mutate();
  await expect.poll(() => sleeper.client.session.me.id).toBe(stranger.id);
  expect(JSON.parse(tab.disk.session.get('session')).token).toBe(stranger.token);
});
