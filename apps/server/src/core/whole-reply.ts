import type { FastifyReply, FastifyRequest } from 'fastify';

/**
 * An `onSend` hook. tRPC hands even its shortest answer over as a stream, whose size is unknown.
 * As text, it is compressed only when that pays.
 */
export async function asWholeReply(_: FastifyRequest, reply: FastifyReply, payload: unknown) {
  const isWhole =
    payload instanceof Response &&
    payload.headers.get('content-type') === 'application/json' &&
    !payload.headers.has('transfer-encoding');
  if (!isWhole) return payload;
  reply.code(payload.status).headers(Object.fromEntries(payload.headers));
  return payload.text();
}
