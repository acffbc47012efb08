import type { Refusal } from '@fleet/domain/refusal';
import type { Staff } from '@fleet/domain/staff';
import type { AppRouter } from '@fleet/server/router';
import type { QueryClient } from '@tanstack/react-query';
import { createTRPCOptionsProxy, type TRPCOptionsProxy } from '@trpc/tanstack-react-query';
import type { Ports } from '../ports';
import { httpAccess } from './api';
import { Cache } from './cache';
import { FleetFeed } from './fleet-feed';
import { FleetStore } from './fleet-store';
import { LiveConnection } from './live-connection';
import { MyPositionStore } from './my-position';
import { createQueryClient, followChanges, keepQueries } from './query-cache';
import { ActionQueue } from './queue/action-queue';
import { RouteStore } from './route/route-store';

export interface Session {
  token: string;
  /** The person as they were at sign-in. */
  me: Staff;
  /** By the phone's own clock, so that it holds however wrong that clock is. */
  endsAt: number;
}

/** Everything that one signed-in person's app knows, and its ways to the server. */
export interface Client extends ReturnType<typeof httpAccess> {
  ports: Ports;
  session: Session;
  queryClient: QueryClient;
  trpc: TRPCOptionsProxy<AppRouter>;
  cache: Cache;
  connection: LiveConnection;
  fleet: FleetStore;
  feed: FleetFeed;
  myPosition: MyPositionStore;
  queue: ActionQueue;
  routes: RouteStore;
  close(): void;
}

export async function openClient(
  parts: Pick<Client, 'ports' | 'session'>,
  onSessionEnd: (why: Refusal) => void,
): Promise<Client> {
  const { ports, session } = parts;
  // Of its own, so that a reply that comes after sign-out cannot reach the next person's screens.
  const queryClient = createQueryClient();
  const credentials = { token: session.token, onSessionEnd };
  const http = httpAccess(ports.network, credentials);
  const trpc = createTRPCOptionsProxy<AppRouter>({ client: http.api, queryClient });
  const cache = await Cache.open(ports.cacheStorage, session.me.id);
  const connection = new LiveConnection(ports.network, credentials);
  const fleet = new FleetStore();
  const feed = new FleetFeed(fleet, cache, connection);
  const myPosition = new MyPositionStore(ports.locator);
  const context = {
    ...parts,
    ...http,
    queryClient,
    trpc,
    cache,
    connection,
    fleet,
    feed,
    myPosition,
  };
  const queue = new ActionQueue(context);
  const routes = new RouteStore({ ...context, queue });

  const stops = [
    () => cache.close(),
    keepQueries(queryClient, cache),
    followChanges(queryClient, connection),
    feed.follow(ports.newId),
    routes.open(),
    queue.open(),
    () => connection.close(),
    () => queryClient.getQueryCache().clear(),
  ];
  connection.open();
  return { ...context, queue, routes, close: () => stops.forEach((stop) => stop()) };
}
