import type { FastifyInstance, RouteHandlerMethod } from 'fastify';
import { Webhook } from 'standardwebhooks';

/** A platform's end of a webhook. It checks signatures as a real one would, with the standard's library. */
export async function signedRoute(
  http: FastifyInstance,
  { path, secret }: Record<'path' | 'secret', string>,
  answer: RouteHandlerMethod,
): Promise<void> {
  const webhook = new Webhook(secret);
  await http.register((scope, _, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      (request, body, parsed) => {
        try {
          parsed(null, webhook.verify(body, request.headers as Record<string, string>));
        } catch (error) {
          parsed(Object.assign(error as Error, { statusCode: 401 }));
        }
      },
    );
    scope.post(path, answer);
    done();
  });
}
