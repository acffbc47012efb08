import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

export async function securityHeaders(http: FastifyInstance, config: Config): Promise<void> {
  // A map style may name tiles, sprites and fonts on any secure host.
  const mapHosts = [config.MAP_STYLE_URL, config.MAP_STYLE_DARK_URL]
    .flatMap((url) => (url?.startsWith('http:') ? new URL(url).origin : []))
    .concat('https:');

  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...mapHosts],
        imgSrc: ["'self'", 'data:', 'blob:', ...mapHosts],
        upgradeInsecureRequests: null,
      },
    },
  });
}
