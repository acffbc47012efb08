import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { App } from '../../app';

export function healthRoutes(http: FastifyInstance, { db }: App): void {
  http.get('/healthz', () => ({ status: 'alive' }));
  http.get('/readyz', (_request, reply) =>
    sql`select 1`.execute(db).then(
      () => ({ status: 'ready' }),
      () => reply.code(503).send({ status: 'database unreachable' }),
    ),
  );
}
