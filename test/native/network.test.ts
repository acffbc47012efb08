import { deviceNetwork } from '@fleet/mobile/src/adapters/network';
import { expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { comeToFront } from './support/device';

test('a build with no server says which setting it lacks', () => {
  expect(() => deviceNetwork()).toThrow('EXPO_PUBLIC_SERVER_URL');
});

test('only our own server is asked whether there is a connection', () => {
  deviceNetwork('https://fleet.example');
  expect(jest.mocked(NetInfo.configure).mock.lastCall).toMatchObject([
    { reachabilityUrl: 'https://fleet.example/healthz' },
  ]);
});

test('a lost link is offline; an unknown one, or coming to the front, is worth a try', () => {
  const heard = [];
  deviceNetwork('https://fleet.example').onChange((mayBeOnline) => heard.push(mayBeOnline));
  const [linkChanged] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  linkChanged({ isConnected: false });
  linkChanged({ isConnected: null });
  comeToFront();
  expect(heard).toEqual([false, true, true]);
});
