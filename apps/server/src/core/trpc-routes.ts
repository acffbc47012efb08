import websocket, { type WebSocket } from '@fastify/websocket';
import { getWSConnectionHandler } from '@trpc/server/adapters/ws';
import type { AnyTRPCRouter } from '@trpc/server';
import { sessionEndedCloseCode } from '@fleet/domain/fleet-feed';
import type { FastifyInstance } from 'fastify';
import type { App } from '../app';
import { bearerToken } from './http';
import { follow } from './follow';
import type { Context } from './procedures';
import { Refused, unlessRefused } from './refused';
import { authenticate } from './sessions';
import { endStaleSockets } from './socket-health';
import { overLimitCloseCode, SocketGuard, socketLimits } from './socket-limits';
import { trpcOverHttp, type Served } from './trpc-http';

/** Serves the router at /trpc, over HTTP and WebSocket. */
export async function trpcRoutes(http: FastifyInstance, app: App, router: AnyTRPCRouter) {
  const onError: Served['onError'] = ({ error, path }) => {
    if (error.code === 'INTERNAL_SERVER_ERROR') app.log.error({ err: error.cause ?? error, path });
  };

  trpcOverHttp(http, app, { router, onError });

  await http.register(websocket, {
    options: {
      maxPayload: socketLimits.messageBytes,
      // Snapshots shrink tenfold and updates by half. Below the threshold it is not worth the time.
      perMessageDeflate: {
        threshold: 1024,
        serverNoContextTakeover: true,
        clientNoContextTakeover: true,
        // Each socket keeps its compressor, which takes 256 kB with the usual settings.
        serverMaxWindowBits: 13,
        zlibDeflateOptions: { level: 3, memLevel: 5 },
      },
    },
  });
  endStaleSockets(http, app);
  http.get('/trpc', { websocket: true }, (socket, request) => {
    const guard = new SocketGuard(socket);
    /* eslint-disable @typescript-eslint/no-unsafe-class-instance-assignment --
       Fastify has ws's CommonJS types and tRPC its ES module types, of the same classes. */
    getWSConnectionHandler({
      wss: http.websocketServer,
      router,
      onError,
      maxBatchSize: socketLimits.callsPerMessage,
      keepAlive: { enabled: true, pingMs: 30_000, pongWaitMs: 30_000 },
      createContext: ({ info }): Context => {
        // Browsers cannot set headers on a WebSocket.
        const token = info.connectionParams?.token ?? bearerToken(request);
        guard.tokenArrived();
        void closeWithSession(app, socket, token);
        return { app, token, ip: request.ip, guard };
      },
    })(socket, request.raw);
    /* eslint-enable @typescript-eslint/no-unsafe-class-instance-assignment */
  });
}

/** Deactivation, sign-out and expiry end the socket itself, whatever it is subscribed to. */
async function closeWithSession(app: App, socket: WebSocket, token: string | undefined) {
  const closed = new AbortController();
  socket.once('close', () => closed.abort());
  try {
    const actor = unlessRefused(await authenticate(app, token));
    unlessRefused(app.allowances.sockets.take(actor.id, closed.signal));
    const turns = follow(actor, app, closed.signal, { everyMs: 1000 });
    while (!(await turns.next()).done);
  } catch (error) {
    const close = () =>
      error instanceof Refused
        ? socket.close(closeCodeOf(error), error.refusal.code)
        : socket.terminate();
    // Gives the socket's calls a moment to deliver their own refusals.
    setTimeout(close, 250);
  }
}

function closeCodeOf({ code }: Refused): number {
  return code === 'UNAUTHORIZED' ? sessionEndedCloseCode : overLimitCloseCode;
}
