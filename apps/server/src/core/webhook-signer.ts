import { createHmac, createSecretKey, timingSafeEqual, type KeyObject } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { getUnixTime } from 'date-fns/getUnixTime';

const toleranceSeconds = 5 * 60;

const keyOf = (secret: string) => createSecretKey(secret.slice('whsec_'.length), 'base64');

function signatureOf(key: KeyObject, id: string, timestamp: string, body: Buffer | string) {
  return `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.`).update(body).digest('base64')}`;
}

/**
 * The Standard Webhooks signature, both ways. Its reference library hashes in JavaScript, which is
 * too slow for telemetry, so the tests use that library as the other party instead.
 */
export class WebhookSigner {
  private readonly keys: [KeyObject, ...KeyObject[]];

  /** The first secret signs. Any of them verifies, so a rotation needs no pause. */
  constructor([current, ...others]: readonly [string, ...string[]]) {
    this.keys = [keyOf(current), ...others.map(keyOf)];
  }

  headersFor(id: string, body: string, now: Date) {
    const timestamp = String(getUnixTime(now));
    return {
      'webhook-id': id,
      'webhook-timestamp': timestamp,
      'webhook-signature': signatureOf(this.keys[0], id, timestamp, body),
    };
  }

  /** Says what is wrong with a request's signature, if anything is. */
  faultIn(headers: IncomingHttpHeaders, body: Buffer, now: Date): string | undefined {
    const { 'webhook-id': id, 'webhook-timestamp': timestamp, 'webhook-signature': list } = headers;
    if (typeof id !== 'string' || typeof timestamp !== 'string' || typeof list !== 'string') {
      return 'Send the webhook-id, webhook-timestamp and webhook-signature headers.';
    }
    const isFresh = Math.abs(getUnixTime(now) - Number(timestamp)) <= toleranceSeconds;
    if (!isFresh) return "webhook-timestamp must be within 5 minutes of the server's clock.";

    const offered = list.split(' ').map((signature) => Buffer.from(signature));
    const isSigned = this.keys.some((key) => {
      const right = Buffer.from(signatureOf(key, id, timestamp, body));
      return offered.some((each) => each.length === right.length && timingSafeEqual(each, right));
    });
    return isSigned ? undefined : 'webhook-signature does not match the body and the secret.';
  }
}
