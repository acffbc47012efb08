import type { Network } from '../ports';

export function deviceNetwork(serverUrl = location.origin): Network {
  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    WebSocket,
    onChange(listener) {
      const watching = new AbortController();
      for (const event of ['online', 'offline', 'visibilitychange']) {
        addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
      }
      return () => watching.abort();
    },
  };
}
