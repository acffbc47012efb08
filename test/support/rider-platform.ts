import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

/** The receiver of status webhooks. Start the server with its `env`. */
export async function riderPlatform() {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const http = createServer(async (request, response) => {
    const body = new Webhook(secret).verify(await text(request), request.headers);
    const event = { ...body, webhookId: request.headers['webhook-id'] };
    if (platform.isSilent) return platform.unanswered.push({ ...event, path: request.url });
    const isTaken = !platform.isDown && !platform.unknownCodes.has(event.qrCode);
    (isTaken ? platform.received : platform.turnedAway).push(event);
    response.writeHead(isTaken ? 204 : platform.isDown ? 503 : 404).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const platform = {
    env: {
      RIDER_WEBHOOK_URL: `http://127.0.0.1:${http.address().port}/fleet`,
      RIDER_WEBHOOK_SECRET: secret,
    },
    isDown: false,
    /** It reads each request, and never answers. */
    isSilent: false,
    /** Vehicles whose events it answers with 404. */
    unknownCodes: new Set(),
    /** What it has accepted, in order. The Standard Webhooks library has verified each. */
    received: [],
    turnedAway: [],
    unanswered: [],
    close: () => http.close().closeAllConnections(),
  };
  return platform;
}
