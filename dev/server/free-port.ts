import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Throws if the port is taken. Given 0, it picks one. */
export async function freePort(port: number, host: string): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}
