import type { Refusal } from '@fleet/domain/refusal';
import type { AppRouter } from '@fleet/server/router';
import { createTRPCClient, httpLink, type TRPCClient, type TRPCLink } from '@trpc/client';
import type { inferRouterOutputs } from '@trpc/server';
import { tap } from '@trpc/server/observable';
import type { Network } from '../ports';
import { endsSession, HttpError, refusalOf, type ErrorBody } from './failure';

export type Api = TRPCClient<AppRouter>;
export type Outputs = inferRouterOutputs<AppRouter>;

type Request = Omit<RequestInit, 'headers'> & { headers?: Record<string, string> };

const callTimeoutMs = 30_000;
/** Enough for a 500 KB photo on the weakest signal. */
const fileTimeoutMs = 180_000;

export interface Credentials {
  token: string;
  onSessionEnd?: (why: Refusal) => void;
}

function noticeSessionEnd(error: unknown, credentials?: Credentials) {
  const refusal = refusalOf(error);
  if (refusal && endsSession(refusal)) credentials?.onSessionEnd?.(refusal);
}

export function sessionLink(credentials?: Credentials): TRPCLink<AppRouter> {
  return () =>
    ({ op, next }) =>
      next(op).pipe(tap({ error: (error) => noticeSessionEnd(error, credentials) }));
}

/** The server over HTTP: `api` for procedures, and `request` for files. */
export function httpAccess(network: Network, credentials?: Credentials) {
  const authorization = credentials && { authorization: `Bearer ${credentials.token}` };

  /** On a weak signal, a request can otherwise hang for ever. */
  function send(url: string, init: Request, timeoutMs: number) {
    const attempt = new AbortController();
    const timer = setTimeout(() => attempt.abort(), timeoutMs);
    init.signal?.addEventListener('abort', () => attempt.abort());
    const headers = { ...init.headers, ...authorization };
    // The timer outlives the headers' arrival, because a body can stall too.
    return network
      .fetch(url, { ...init, headers, signal: attempt.signal })
      .catch((error: unknown) => {
        clearTimeout(timer);
        throw error;
      });
  }

  const api: Api = createTRPCClient({
    links: [
      sessionLink(credentials),
      httpLink({
        url: `${network.serverUrl}/trpc`,
        fetch: (url, init) => send(url as string, init as Request, callTimeoutMs),
      }),
    ],
  });

  /** Throws unless the status is 2xx. A hotspot says 200 too, so check the body as well. */
  async function request(path: string, init: Request = {}): Promise<Response> {
    const response = await send(network.serverUrl + path, init, fileTimeoutMs);
    if (response.ok) return response;
    const error = new HttpError((await response.json()) as ErrorBody);
    noticeSessionEnd(error, credentials);
    throw error;
  }

  return { api, request };
}
