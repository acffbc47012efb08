import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { faultMessage } from './procedures';
import { Refused } from './refused';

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
