import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { newCluster } from './cluster';
import { everywhere, startLoad } from './load';

/** It reads nothing but keeps talking, so the keep-alive finds no fault with it. */
async function stalledReader({ url }, { token }) {
  const headers = { authorization: `Bearer ${token}` };
  const socket = new WebSocket(`${url}/trpc`, { headers, perMessageDeflate: false });
  await once(socket, 'open');
  socket.on('error', () => undefined).pause();
  const params = { path: 'vehicles.inViewport', input: { viewport: everywhere } };
  for (let id = 1; id <= 5; id++) {
    socket.send(JSON.stringify({ id, method: 'subscription', params }));
  }
  const talking = setInterval(() => socket.send('PING'), 500);
  onTestFinished(() => {
    clearInterval(talking);
    socket.terminate();
  });
  return socket;
}

test('a reader that stalls is dropped, and holds up neither the others nor a stop', async () => {
  const cluster = await newCluster();
  // Their snapshots outgrow both the system's socket buffers and the server's allowance.
  await cluster.register(await cluster.seed.unit(), 15_000);
  const admin = await cluster.signedIn('admin');
  const server = await cluster.start();
  const load = await startLoad(cluster, server);

  const socket = await stalledReader(server, admin);
  await expect.poll(() => socket.readyState).not.toBe(WebSocket.OPEN);
  await expect.poll(server.output).toContain('Dropped a socket whose reader has stalled');
  await load.expectNothingLost();

  await stalledReader(server, load.operator);
  await server.kill('SIGTERM');
  expect(server.child.exitCode).toBe(0);
});
