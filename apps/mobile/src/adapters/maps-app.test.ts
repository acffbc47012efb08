import { Linking, Platform } from 'react-native';
import { afterEach, expect, test, vi } from 'vitest';
import { mapsApp } from './maps-app';

vi.mock('react-native', () => ({
  Platform: { OS: '' },
  Linking: { canOpenURL: async () => false, openURL: vi.fn() },
}));
afterEach(() => vi.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?daddr=51.477900,-0.000001&dirflg=w'],
  ['android', 'geo:51.477900,-0.000001?q=51.477900,-0.000001'],
  [
    'web',
    'https://www.google.com/maps/dir/?api=1&destination=51.477900,-0.000001&travelmode=walking',
  ],
])('%s opens the right point with decimal commas, though canOpenURL says no', async (os, link) => {
  const german = new Intl.NumberFormat('de-DE');
  vi.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function (this: number) {
    return german.format(this);
  });
  Object.assign(Platform, { OS: os });

  await mapsApp.navigateTo({ lat: 51.4779, lon: -9e-7 }, 'foot');

  expect(Linking.openURL).toHaveBeenLastCalledWith(link);
});
