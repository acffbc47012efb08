import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the exported web app, and its page for every screen's address. */
export async function webAppRoutes(http: FastifyInstance, root: string) {
  await http.register(fastifyStatic, { root, preCompressed: true });
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return wantsPage
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'Not found' });
  });
}
