import type { FastifyInstance } from 'fastify';
import { signedRoute } from './signed-route';

export const riderPlatformPath = '/dev/riders';

const eventsKept = 200;

/** Receives status webhooks, and shows the latest to a GET of the same address. */
export async function riderPlatformRoutes(
  http: FastifyInstance,
  secret: string,
  isDown: () => boolean,
): Promise<void> {
  let events: unknown[] = [];
  http.get(riderPlatformPath, () => events);
  await signedRoute(http, { path: riderPlatformPath, secret }, (request, reply) => {
    if (isDown()) return reply.code(503).send();
    events = [request.body, ...events].slice(0, eventsKept);
    return reply.code(204).send();
  });
}
