import type { Refusal } from '@fleet/domain/refusal';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../app';
import { faultMessage } from './procedures';
import { Refused, unlessRefused } from './refused';
import { authenticate } from './sessions';

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string | undefined {
  return /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** For the routes outside tRPC. A fault is logged, and its details stay on the server. */
export function answerError(
  error: FastifyError | Refused,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  if (error instanceof Refused) {
    const { message, code, values } = error.refusal;
    return reply
      .code(getHTTPStatusCodeFromError(error))
      .send({ message, refusal: { code, values } });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  request.log.error({ err: error });
  return reply.code(500).send({ message: faultMessage });
}

/** For a scope of routes that take files. */
export function readBodiesAsBytes(http: FastifyInstance, tooLarge: Refusal): void {
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  // A phone tries again for ever, unless it is given a refusal.
  http.setErrorHandler((error: FastifyError, request, reply) =>
    answerError(error.statusCode === 413 ? new Refused(tooLarge) : error, request, reply),
  );
}

/** Who calls a route outside tRPC. Without a session, it throws the refusal. */
export async function callerOf(app: App, request: Pick<FastifyRequest, 'headers'>) {
  return unlessRefused(await authenticate(app, bearerToken(request)));
}
