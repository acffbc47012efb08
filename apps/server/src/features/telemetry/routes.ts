import {
  readMessage,
  type Rejection,
  type TelemetryMessage,
} from '@fleet/domain/telemetry-message';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { App } from '../../app';
import { checkJsonSize } from '../../core/json-size';
import { WebhookSigner } from '../../core/webhook-signer';
import { GroupCommit } from './group-commit';
import { telemetryWriter } from './service';

const maxBodyBytes = 2 * 1024 * 1024;
const maxMessages = 5000;
const maxValues = 100 * maxMessages;

type Queue = GroupCommit<TelemetryMessage, Rejection | undefined>;

/** Register it in a scope of its own: it takes every body as raw bytes, which is what is signed. */
export function telemetryRoutes(http: FastifyInstance, app: App): Promise<void> {
  const signer = new WebhookSigner(app.config.TELEMETRY_SECRET);
  const queue: Queue = new GroupCommit({
    keyOf: ({ deviceId }) => deviceId,
    write: telemetryWriter(app),
  });
  http.addHook('onClose', () => queue.idle());
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  http.post<{ Body: Buffer | undefined }>(
    '/telemetry',
    { bodyLimit: maxBodyBytes },
    async (request, reply) => {
      const { headers, body = Buffer.alloc(0) } = request;
      const now = app.clock.now();
      const fault = signer.faultIn(headers, body, now);
      if (fault) return turnAway(reply, 401, fault);
      if (queue.isFull) return askToRetry(reply, 'The server is overloaded.');

      const text = body.toString();
      const excess = checkJsonSize(text, maxValues);
      if (excess) return turnAway(reply, 413, excess.message);
      const sent = listIn(text);
      if (!sent) return turnAway(reply, 400, 'The body is not JSON.');
      if (sent.length > maxMessages) {
        return turnAway(reply, 413, `Send at most ${maxMessages} messages in a request.`);
      }

      const rejected = await store(queue, sent, now).catch(() => undefined);
      if (!rejected) return askToRetry(reply, 'The messages could not be stored.');
      const accepted = sent.length - rejected.length;
      reply.code(accepted === 0 && rejected.length > 0 ? 422 : 200);
      return { accepted, rejected };
    },
  );
  return Promise.resolve();
}

function listIn(text: string): unknown[] | undefined {
  try {
    const json: unknown = JSON.parse(text);
    return Array.isArray(json) ? (json as unknown[]) : [json];
  } catch {
    return undefined;
  }
}

/** Resolves after the commit, with the messages that were left out. */
async function store(queue: Queue, sent: unknown[], now: Date) {
  const read = sent.map((raw) => readMessage(raw, now.getTime()));
  const outcomes = await queue.add(read.filter((each) => 'deviceId' in each));

  const rejected: (Rejection & { index: number })[] = [];
  let next = 0;
  read.forEach((each, index) => {
    const rejection = 'reason' in each ? each : outcomes[next++];
    if (rejection) rejected.push({ index, ...rejection });
  });
  return rejected;
}

function turnAway(reply: FastifyReply, status: number, message: string) {
  reply.code(status);
  return { message };
}

function askToRetry(reply: FastifyReply, why: string) {
  return turnAway(reply.header('retry-after', 1), 503, `${why} Send the request again.`);
}
