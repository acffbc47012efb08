import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { locator } from './locator';

vi.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: vi.fn(async () => ({
    coords: { latitude: 41, longitude: 29, accuracy: 30 },
  })),
  watchPositionAsync: vi.fn(() => new Promise(() => undefined)),
}));
vi.mock('react-native', () => ({
  AppState: { addEventListener: vi.fn(() => ({ remove: () => undefined })) },
}));
beforeEach(() => void vi.clearAllMocks());

const lastFix = { lat: 41, lon: 29, accuracyM: 30 };

function watch() {
  const readings = [];
  return { readings, stop: locator.watch((reading) => readings.push(reading)) };
}

test("a request that never returns still gives the phone's last fix", async () => {
  const { readings } = watch();
  await expect.poll(() => readings).toEqual([lastFix]);
});

test('a permission given in Settings is noticed on return, with no second prompt', async () => {
  vi.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
  const { readings } = watch();
  await expect.poll(() => readings).toEqual(['denied']);

  vi.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await expect.poll(() => readings).toEqual(['denied', lastFix]);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledOnce();
});

test('a watch that starts after it was stopped does not keep the GPS on', async () => {
  const remove = vi.fn();
  vi.mocked(Location.watchPositionAsync).mockResolvedValueOnce({ remove });
  const { readings, stop } = watch();
  stop();
  await expect.poll(() => remove.mock.calls).toHaveLength(1);
  expect(readings).toEqual([]);
});
