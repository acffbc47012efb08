import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../ports';

export function deviceNetwork(serverUrl?: string): Network {
  if (!serverUrl) throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set.');
  // The default address is Google's.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    WebSocket,
    onChange(listener) {
      const stopWatchingLink = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      const foreground = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener(true);
      });
      return () => {
        stopWatchingLink();
        foreground.remove();
      };
    },
  };
}
