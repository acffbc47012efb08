import { dutyTracker } from '@fleet/mobile/src/adapters/duty-tracker';
import { Account } from '@fleet/mobile/src/sync/account';
import { sendDutyPositions } from '@fleet/mobile/src/sync/duty-positions';
import { expect, vi } from 'vitest';
import { centre, offset } from '../support/seeder';
import { test } from '../support/server-test';

/** Stands in for the phone's system, which outlives the app. */
const system = vi.hoisted(() => ({ task: undefined, isTracking: false }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-task-manager', () => ({
  defineTask: (_name, task) => (system.task = task),
  isTaskRegisteredAsync: async () => system.isTracking,
}));
vi.mock('expo-location', () => ({
  stopLocationUpdatesAsync: async () => (system.isTracking = false),
}));

async function closedAppOnDuty(server) {
  const operator = await server.signedIn('operator');
  await operator.api.duty.set.mutate({ onDuty: true });
  system.isTracking = true;
  const session = { token: operator.token, endsAt: Date.now() + 3_600_000 };
  const network = { serverUrl: server.url, fetch: vi.fn(fetch) };

  /** The system loads the app anew, with no screen, and hands it positions. */
  async function wakeAt(...positions) {
    const sessionStorage = { read: async () => JSON.stringify(session) };
    const ports = { dutyTracker: dutyTracker(), network, sessionStorage };
    const account = new Account(ports);
    sendDutyPositions(ports, account);
    const locations = positions.map(({ lat, lon }) => ({
      coords: { latitude: lat, longitude: lon },
    }));
    await system.task({ data: { locations }, error: null });
    return account;
  }
  return { operator, session, network, wakeAt };
}

test('a closed app sends its latest position, and carries on after a lost one', async ({
  server,
}) => {
  const { operator, network, wakeAt } = await closedAppOnDuty(server);
  network.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await wakeAt(centre);
  expect(system.isTracking).toBe(true);

  const latest = offset({ north: 400 });
  await wakeAt(centre, latest);
  expect(await operator.api.staff.me.query()).toMatchObject({ lastLat: latest.lat });
});

test('tracking stops when the duty was ended on another device', async ({ server }) => {
  const { operator, wakeAt } = await closedAppOnDuty(server);
  await operator.api.duty.set.mutate({ onDuty: false });
  await wakeAt(centre);
  expect(system.isTracking).toBe(false);
});

test("tracking stops at the session's end, and nothing more leaves the phone", async ({
  server,
}) => {
  const { session, network, wakeAt } = await closedAppOnDuty(server);
  session.endsAt = Date.now() - 1;
  await wakeAt(centre);
  expect(system.isTracking).toBe(false);
  expect(network.fetch).not.toHaveBeenCalled();
});

test('tracking stops at sign-out', async ({ server }) => {
  const account = await (await closedAppOnDuty(server)).wakeAt(centre);
  account.state.setState({ status: 'signedOut' });
  await expect.poll(() => system.isTracking).toBe(false);
});
