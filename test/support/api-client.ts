import type { AppRouter } from '@fleet/server/router';
import { createTRPCClient, createWSClient, httpLink, splitLink, wsLink } from '@trpc/client';
import { WebSocket } from 'ws';

/** Calls the API as an outside program would: HTTP, and a WebSocket for subscriptions. */
export function apiClient(serverUrl: string, token?: string) {
  const url = `${serverUrl}/trpc`;
  const closeCodes: number[] = [];
  const socket = createWSClient({
    url: url.replace('http', 'ws'),
    WebSocket,
    connectionParams: { token },
    lazy: { enabled: true, closeMs: 60_000 },
    onClose: (cause) => closeCodes.push(cause?.code),
  });
  const api = createTRPCClient<AppRouter>({
    links: [
      splitLink({
        condition: ({ type }) => type === 'subscription',
        true: wsLink({ client: socket }),
        false: httpLink({ url, headers: token ? { authorization: `Bearer ${token}` } : {} }),
      }),
    ],
  });
  return { api, watch, closeCodes, close: () => socket.close() };
}

/** Collects a subscription's messages: `watch(api.tasks.mine)`, then poll `.latest`. */
function watch(procedure, input = undefined) {
  const seen = { messages: [], latest: undefined, error: undefined };
  procedure.subscribe(input, {
    onData(message) {
      seen.messages.push(message);
      seen.latest = message;
    },
    onError: (error) => (seen.error = error),
  });
  return seen;
}
