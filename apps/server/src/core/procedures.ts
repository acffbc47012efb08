import { isRefusal, refuse } from '@fleet/domain/refusal';
import { canLead } from '@fleet/domain/staff';
import { initTRPC } from '@trpc/server';
import type { App } from '../app';
import type { Actor } from './actor';
import { follow, type Pace } from './follow';
import { Refused, refusedInput, unlessRefused } from './refused';
import { authenticate } from './sessions';
import type { SocketGuard } from './socket-limits';

export interface Context {
  app: App;
  token: string | undefined;
  /** The caller's network address. */
  ip: string;
  /** Only on a WebSocket. */
  guard?: SocketGuard;
}

export const faultMessage = 'Something went wrong on the server. Try again.';

const trpc = initTRPC.context<Context>().create({
  // Otherwise stack traces are sent whenever NODE_ENV is unset.
  isDev: false,
  // A subscription over HTTP would escape the limits of a socket.
  sse: { enabled: false },
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    message: error.code === 'INTERNAL_SERVER_ERROR' ? faultMessage : shape.message,
    data: {
      ...shape.data,
      refusal:
        error instanceof Refused
          ? { code: error.refusal.code, values: error.refusal.values }
          : undefined,
    },
  }),
});

export const { router, mergeRouters } = trpc;

export const publicProcedure = trpc.procedure.use(async ({ next }) => {
  const result = await next();
  const refused = result.ok ? undefined : refusedInput(result.error);
  if (refused) throw refused;
  return result;
});

const guardedProcedure = publicProcedure.use(async ({ ctx, type, path, signal, next }) => {
  if (type !== 'subscription' || !ctx.guard || !signal) return next();
  // tRPC aborts the signal only of a subscription that has started.
  const ended = new AbortController();
  signal.addEventListener('abort', () => ended.abort());
  const outcome = ctx.guard.admitSubscription(path, ended.signal) ?? (await next());
  if (isRefusal(outcome) || !outcome.ok || signal.aborted) ended.abort();
  return unlessRefused(outcome);
});

export const staffProcedure = guardedProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { actor: unlessRefused(await authenticate(ctx.app, ctx.token)) } }),
);

export const leadProcedure = staffProcedure.use(({ ctx, next }) => {
  if (!canLead(ctx.actor)) throw new Refused(refuse('leadsOnly'));
  return next();
});

export const adminProcedure = staffProcedure.use(({ ctx, next }) => {
  if (ctx.actor.role !== 'admin') throw new Refused(refuse('adminsOnly'));
  return next();
});

type Service<Input, Output> = (actor: Actor, app: App, input: Input) => Output;

interface Call<Input> {
  ctx: { actor: Actor; app: App };
  input: Input;
  signal: AbortSignal | undefined;
}

/** Answers a query or a mutation with a service. */
export function run<Input, Output>(service: Service<Input, Output>) {
  return async ({ ctx, input }: Call<NoInfer<Input>>) =>
    unlessRefused(await service(ctx.actor, ctx.app, input));
}

/** Answers a subscription with a service's result, and again whenever that result changes. */
export function runLive<Input, Output>(service: Service<Input, Output>, pace: Pace) {
  return async function* ({ ctx, input, signal }: Call<NoInfer<Input>>) {
    let sent: string | undefined;
    for await (const { actor } of follow(ctx.actor, ctx.app, signal, pace)) {
      const result = unlessRefused(await service(actor, ctx.app, input));
      const json = JSON.stringify(result);
      if (json !== sent) yield result;
      sent = json;
    }
  };
}
