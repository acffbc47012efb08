import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import { execa } from 'execa';
import type { FastifyInstance } from 'fastify';
import { freePort } from './free-port';

const inDevApp = execa({
  cwd: new URL('../mobile', import.meta.url),
  preferLocal: true,
  stdin: 'ignore',
  stderr: 'inherit',
  buffer: false,
  env: {
    // Without these, Expo's CLI calls home, searches the local network and opens a browser.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
    // Or else the map's code is bundled only while the first visitor stares at an empty screen.
    EXPO_NO_METRO_LAZY: '1',
  },
});

/** A proxy for every socket would take the API's too. */
const socketPaths = ['/hot', '/message', '/inspector', '/expo-dev-plugins'];

/** The API's WebSocket plugin assumes that every socket is its own, and warns of each that is not. */
function keepApiToItsSockets({ server }: FastifyInstance): void {
  const listeners = server.listeners('upgrade') as ((...upgrade: unknown[]) => void)[];
  server.removeAllListeners('upgrade').on('upgrade', (request, ...rest) => {
    if (socketPaths.some((path) => request.url?.startsWith(path))) return;
    for (const listener of listeners) listener(request, ...rest);
  });
}

/** Expo's bundler for `dev/mobile`. It ends with this process, and this process with it. */
export class Metro {
  private constructor(
    private readonly url: string,
    private readonly showLog: () => void,
  ) {}

  /** `phoneUrl` is the address from which phones are told to fetch the bundle. */
  static async start(phoneUrl: string): Promise<Metro> {
    await inDevApp`tsx ../../apps/mobile/scripts/copy-vendor-files.mts`;
    const port = await freePort(0, 'localhost');
    const behindProxy = inDevApp({ reject: false, env: { EXPO_PACKAGER_PROXY_URL: phoneUrl } });
    const expo = behindProxy`expo start --dev-client --localhost --port ${port}`;
    void expo.then(({ exitCode = 0 }) => process.exit(exitCode));
    // Its greeting is dropped, as it names an address of its own, where the API is missing.
    expo.stdout.resume();
    return new Metro(`http://localhost:${port}`, () => expo.stdout.pipe(process.stdout));
  }

  /** Passes on whatever the server does not answer, so that the app and the API share an origin. */
  async serveThrough(http: FastifyInstance): Promise<void> {
    const options = { upstream: this.url, undici: { headersTimeout: 0, bodyTimeout: 0 } };
    keepApiToItsSockets(http);
    await http.register(proxy, options);
    for (const prefix of socketPaths) {
      await http.register(proxy, { ...options, prefix, rewritePrefix: prefix, websocket: true });
    }
  }

  /** Resolves when a browser would get the app without waiting. */
  async bundleForWeb(): Promise<void> {
    while (!(await this.read('/status').catch(() => undefined))) await sleep(200);
    const page = await this.read('/');
    for (const [, script = ''] of page.matchAll(/<script[^>]* src="([^"]+)"/g)) {
      await this.read(script);
    }
    this.showLog();
  }

  /** Not `fetch`, which gives up sooner than a slow machine makes its first bundle. */
  private async read(path: string): Promise<string> {
    const [response] = (await once(get(this.url + path), 'response')) as [IncomingMessage];
    const body = await text(response);
    if (response.statusCode !== 200) throw new Error(`The app could not be bundled: ${body}`);
    return body;
  }
}
