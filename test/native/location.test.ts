import { sharePositionEveryMs } from '@fleet/domain/duty';
import { dutyTracker } from '@fleet/mobile/src/adapters/duty-tracker';
import { locator } from '@fleet/mobile/src/adapters/locator';
import { mapsApp } from '@fleet/mobile/src/adapters/maps-app';
import { describe, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { comeToFront } from './support/device';

const settled = () => new Promise((resolve) => setTimeout(resolve));

describe('the locator', () => {
  const lastFix = { lat: 41.011, lon: 28.976, accuracyM: 30 };

  function watch() {
    const readings = [];
    return { readings, stop: locator.watch((reading) => readings.push(reading)) };
  }

  test("a request that never returns still gives the phone's last fix", async () => {
    const { readings } = watch();
    await settled();
    expect(readings).toEqual([lastFix]);
  });

  test('a permission given in Settings is noticed on return, with no second prompt', async () => {
    const prompt = jest.mocked(Location.requestForegroundPermissionsAsync);
    prompt.mockResolvedValueOnce({ granted: false });
    const { readings } = watch();
    await settled();
    comeToFront();
    await settled();
    expect(readings).toEqual(['denied', lastFix]);
    expect(prompt).toHaveBeenCalledTimes(1);
  });

  test('a watch that starts after it was stopped does not keep the GPS on', async () => {
    const remove = jest.fn();
    jest.mocked(Location.watchPositionAsync).mockResolvedValueOnce({ remove });
    const { readings, stop } = watch();
    stop();
    await settled();
    expect(remove).toHaveBeenCalledTimes(1);
    expect(readings).toEqual([]);
  });
});

describe('the duty tracker', () => {
  test("starts though the platform's further permission is refused", async () => {
    const notifications = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await dutyTracker().start({ title: 'On duty', body: 'Sharing' });

    const asked = [Location.requestBackgroundPermissionsAsync, notifications].map(
      (prompt) => jest.mocked(prompt).mock.calls.length,
    );
    expect(asked).toEqual(Platform.select({ ios: [1, 0], android: [0, 1] }));
    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall[1]).toMatchObject({
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'On duty', killServiceOnDestroy: false },
    });
  });

  test('does not start when the duty has ended during the prompt', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    const tracker = dutyTracker();
    await Promise.all([tracker.start({ title: 'On duty', body: 'Sharing' }), tracker.stop()]);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('delivers the newest position, and not every second', async () => {
    const deliver = jest.fn();
    dutyTracker().deliverTo(deliver);
    const [, task] = jest.mocked(TaskManager.defineTask).mock.lastCall;
    const report = (...latitudes) =>
      task({ data: { locations: latitudes.map((latitude) => ({ coords: { latitude } })) } });

    await task({ data: null, error: { message: 'No signal' } });
    await report(1, 2);
    await report(3);
    const later = jest.spyOn(Date, 'now').mockReturnValue(+new Date() + sharePositionEveryMs);
    await report(4);
    later.mockRestore();
    expect(deliver.mock.calls).toEqual([[{ lat: 2 }], [{ lat: 4 }]]);
  });

  test('stops only a task that is running, because the library throws for another', async () => {
    await dutyTracker().stop();
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValueOnce(true);
    await dutyTracker().stop();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

test('the maps app gets the right point with decimal commas, though canOpenURL says no', async () => {
  const german = new Intl.NumberFormat('de-DE');
  jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function (this: number) {
    return german.format(this);
  });
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await mapsApp.navigateTo({ lat: 51.4779, lon: -9e-7 }, 'foot');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.477900,-0.000001&dirflg=w',
      android: 'geo:51.477900,-0.000001?q=51.477900,-0.000001',
    }),
  );
});
