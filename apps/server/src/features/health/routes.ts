import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { App } from '../../app';

export function healthRoutes(http: FastifyInstance, { db, changes }: App): void {
  http.get('/healthz', () => ({ status: 'alive' }));
  http.get('/readyz', async (_request, reply) => {
    const isReady = changes.isListening && (await sql`select`.execute(db).catch(() => false));
    return isReady ? { status: 'ready' } : reply.code(503).send({ status: 'database unreachable' });
  });
}
