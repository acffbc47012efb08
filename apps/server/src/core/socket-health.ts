import type { Socket } from 'node:net';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { App } from '../app';

const checkEveryMs = 5000;
const maxBacklogBytes = 8 * 1024 * 1024;
const goodbyeMs = 1000;

/**
 * A phone takes an open socket to mean that its map is live, so a socket that cannot be kept
 * current is ended. The phone then says that it is offline, and starts again from a snapshot.
 */
export function endStaleSockets(http: FastifyInstance, { changes, log }: App): void {
  const { clients } = http.websocketServer;
  const endAll = () => clients.forEach((socket) => socket.terminate());

  changes.on('lost', endAll);
  http.addHook('onRequest', (request, reply, next) => {
    if (!request.ws || changes.isListening) next();
    else void reply.code(503).send({ message: 'The database is unreachable.' });
  });

  // A WebSocket's own count includes what waits for our compressor, which is not the reader's fault.
  const wires = new WeakMap<WebSocket, Socket>();
  http.websocketServer.on('connection', (socket, request) => wires.set(socket, request.socket));

  // A large snapshot is a large backlog too, but one that shrinks.
  const backlogs = new WeakMap<WebSocket, number>();
  const checks = setInterval(() => {
    for (const socket of clients) {
      const before = backlogs.get(socket) ?? 0;
      const bytes = wires.get(socket)?.writableLength ?? 0;
      backlogs.set(socket, bytes);
      if (before <= maxBacklogBytes || bytes < before) continue;
      log.warn({ bytes }, 'Dropped a socket whose reader has stalled');
      socket.terminate();
    }
  }, checkEveryMs).unref();

  http.addHook('preClose', (done) => {
    clearInterval(checks);
    // A phone with no signal never answers the closing handshake.
    setTimeout(endAll, goodbyeMs).unref();
    done();
  });
}
