import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { centre } from './seeder';

const nowAt = (server) => server.clock?.now() ?? new Date();
const secretOf = (server) => server.env.TELEMETRY_SECRET.split(',')[0];

/** The fleet's IoT platform, as a sender. `server` needs only `url` and `env`. */
export function iotPlatform(server) {
  let lastTs = 0;

  const platform = {
    /** Signs with the Standard Webhooks library. A string goes as it is, and the rest as JSON. */
    async post(content, { secret = secretOf(server), at = nowAt(server), headers = {} } = {}) {
      const body = typeof content === 'string' ? content : JSON.stringify(content);
      const id = `msg_${randomUUID()}`;
      const response = await fetch(`${server.url}/telemetry`, {
        method: 'POST',
        body,
        headers: {
          'content-type': 'application/json',
          'webhook-id': id,
          'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
          'webhook-signature': new Webhook(secret).sign(id, at, body),
          ...headers,
        },
      });
      return { status: response.status, headers: response.headers, body: await response.json() };
    },

    /** A parked vehicle at the centre, with a time later than any that this made before. */
    message({ iotDeviceId }, fields = {}) {
      lastTs = Math.max(lastTs + 1, nowAt(server).getTime());
      const ts = new Date(lastTs).toISOString();
      return {
        deviceId: iotDeviceId,
        ts,
        ...centre,
        battery: 42,
        speedKmh: 0,
        locked: true,
        ...fields,
      };
    },

    report: (vehicle, fields = {}) => platform.post(platform.message(vehicle, fields)),

    acknowledge: ({ commandId, deviceId }, fields = {}) =>
      platform.post({ commandId, deviceId, ok: true, ...fields }),
  };
  return platform;
}

/**
 * The same platform, as the receiver of commands. Start the server with `IOT_COMMAND_URL: url`,
 * then call `serve(server)`. Every device acknowledges at once, unless it is in `muted`.
 */
export async function commandReceiver() {
  let server;
  const http = createServer(async (request, response) => {
    const command = new Webhook(secretOf(server)).verify(await text(request), request.headers);
    const status = receiver.nextStatuses.shift() ?? 202;
    receiver.received.push({ ...command, webhookId: request.headers['webhook-id'] });
    if (status === 202 && !receiver.muted.has(command.deviceId)) {
      // A test may end, and its server stop, while a command is on its way.
      await iotPlatform(server)
        .acknowledge(command)
        .catch(() => undefined);
    }
    response.writeHead(status).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const receiver = {
    url: `http://127.0.0.1:${http.address().port}/commands`,
    /** Every command so far. Each one's signature has been verified. */
    received: [],
    /** Device ids. */
    muted: new Set(),
    /** The HTTP statuses of the next replies. */
    nextStatuses: [],
    serve: (fleetServer) => (server = fleetServer),
    close: () => http.close().closeAllConnections(),
  };
  return receiver;
}
