import { beforeEach, jest } from '@jest/globals';
import { WebSocket } from 'ws';
import { installNativeModules } from './device';

installNativeModules();
globalThis.WebSocket = WebSocket;
// The real one asks the phone's renderer.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// The app's request limits and cache timers must not keep Jest waiting.
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (...timer) => startTimer(...timer).unref();

// What Node has and Hermes lacks.
Reflect.deleteProperty(Array.prototype, 'toSorted');
for (const name of Object.getOwnPropertyNames(Intl)) {
  const hermesHasIt = /^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name);
  if (!hermesHasIt) Reflect.deleteProperty(Intl, name);
}

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Under Jest, MMKV keeps its values in memory and never calls this.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
}));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastKnownPositionAsync: jest.fn(async () => ({
    coords: { latitude: 41.011, longitude: 28.976, accuracy: 30 },
  })),
  watchPositionAsync: jest.fn(() => new Promise(() => undefined)),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());
