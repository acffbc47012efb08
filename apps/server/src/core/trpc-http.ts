import { refuse } from '@fleet/domain/refusal';
import { getTRPCErrorShape, type AnyTRPCRouter, type TRPCError } from '@trpc/server';
import { fastifyRequestHandler } from '@trpc/server/adapters/fastify';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { App } from '../app';
import { answerError, bearerToken } from './http';
import { checkJsonSize } from './json-size';
import type { Context } from './procedures';
import { Refused } from './refused';
import { asWholeReply } from './whole-reply';

/** The first two leave room for a zone with as many corners as it may have. */
export const requestLimits = { megabytes: 5, values: 500_000, callsPerBatch: 20 };

export interface Served {
  router: AnyTRPCRouter;
  onError: (failure: { error: TRPCError; path: string | undefined }) => void;
}

/** tRPC's own plugin is not used, because it takes form data too, and JSON of any depth. */
export function trpcOverHttp(http: FastifyInstance, app: App, served: Served): void {
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (_, body: string, done) => {
    const refusal = checkJsonSize(body, requestLimits.values);
    done(refusal ? new Refused(refusal) : null, body);
  });

  http.route<{ Params: { path: string } }>({
    method: ['GET', 'POST'],
    url: '/trpc/:path',
    bodyLimit: requestLimits.megabytes * 1024 ** 2,
    onSend: asWholeReply,
    handler: (req, res) =>
      fastifyRequestHandler({
        ...served,
        req,
        res,
        path: req.params.path,
        maxBatchSize: requestLimits.callsPerBatch,
        // A browser's or a phone's HTTP cache would keep the fleet's data after a sign-out.
        responseMeta: () => ({ headers: new Headers({ 'cache-control': 'no-store' }) }),
        createContext: (): Context => ({ app, token: bearerToken(req), ip: req.ip }),
      }),
    // A refused body never reaches tRPC, but its clients understand only its own form of error.
    errorHandler(fault: FastifyError, request, reply) {
      const { megabytes } = requestLimits;
      const error =
        fault.statusCode === 413 ? new Refused(refuse('tooLarge', { megabytes })) : fault;
      if (!(error instanceof Refused)) return void answerError(error, request, reply);
      const call = { type: 'unknown', path: undefined, input: undefined, ctx: undefined } as const;
      const shape: unknown = getTRPCErrorShape({
        config: served.router._def._config,
        error,
        ...call,
      });
      reply.code(getHTTPStatusCodeFromError(error)).send({ error: shape });
    },
  });
}
