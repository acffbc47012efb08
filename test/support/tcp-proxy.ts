import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { Transform } from 'node:stream';

/** Stands between a test's own client and server, so that the test can spoil the line. */
export async function tcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let line: 'open' | 'silent' | 'cut' = 'open';
  let trap: { pattern: RegExp; sprung(): void } | undefined;

  function track(socket: Socket) {
    sockets.add(socket.setNoDelay());
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  }

  const proxy = createServer((near) => {
    track(near);
    if (line === 'cut') near.destroy();
    if (line !== 'open') return;
    const far = track(connect(target));
    const watch = new Transform({
      transform(chunk, _encoding, pass) {
        if (!trap?.pattern.test(chunk.toString('latin1'))) return pass(null, chunk);
        silence();
        trap.sprung();
        trap = undefined;
      },
    });
    near.pipe(watch).pipe(far).pipe(near);
    near.on('close', () => far.destroy());
    far.on('close', () => near.end());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    line = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  /** Connections stay open, and nothing passes through them again. */
  function silence() {
    line = 'silent';
    for (const socket of sockets) socket.unpipe();
  }

  return {
    port: proxy.address().port,
    cut,
    silence,
    /** Goes silent just before the client's first matching bytes would pass, and then resolves. */
    silenceAt: (pattern: RegExp) => new Promise<void>((sprung) => (trap = { pattern, sprung })),
    restore: () => (line = 'open'),
    close() {
      cut();
      proxy.close();
    },
  };
}
