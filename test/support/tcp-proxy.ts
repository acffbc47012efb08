import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';

/** Stands between a test's own client and server, so that the test can spoil the line. */
export async function tcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let line: 'open' | 'silent' | 'cut' = 'open';

  function track(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  }

  const proxy = createServer((near) => {
    track(near);
    if (line === 'cut') near.destroy();
    if (line !== 'open') return;
    const far = track(connect(target));
    near.pipe(far).pipe(near);
    near.on('close', () => far.destroy());
    far.on('close', () => near.end());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    line = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: proxy.address().port,
    cut,
    /** Connections stay open, and nothing passes through them again. */
    silence() {
      line = 'silent';
      for (const socket of sockets) socket.unpipe();
    },
    restore: () => (line = 'open'),
    close() {
      cut();
      proxy.close();
    },
  };
}
