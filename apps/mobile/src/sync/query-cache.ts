import { sessionHours } from '@fleet/domain/staff';
import {
  matchQuery,
  QueryClient,
  type Query,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { Unsubscribe } from '../ports';
import type { Cache } from './cache';
import { refusalOf } from './failure';
import type { LiveConnection } from './live-connection';

const prefix = 'query/';

/** Answers that are too large, or too many, to keep for offline use. */
const passingPaths = [
  ['vehicles', 'history'],
  ['vehicles', 'nearest'],
  ['geocoder', 'search'],
];

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: hoursToMilliseconds(sessionHours),
        staleTime: 10_000,
        retry: (failures, error) => failures < 2 && !refusalOf(error),
        // The live connection says when to read again.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // What is not queued fails at once when offline, instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });
  for (const path of passingPaths) {
    queryClient.setQueryDefaults([path], { gcTime: 60_000, staleTime: 0, meta: { passing: true } });
  }
  // Large, rarely changed, and always announced when they do.
  queryClient.setQueryDefaults([['zones', 'list']], { staleTime: Infinity });
  return queryClient;
}

/** Restores the answers kept on the device, and keeps each new one. */
export function keepQueries(queryClient: QueryClient, cache: Cache): Unsubscribe {
  for (const key of cache.keys().filter((each) => each.startsWith(prefix))) {
    const queryKey = JSON.parse(key.slice(prefix.length)) as QueryKey;
    queryClient.setQueryData(queryKey, cache.read(key), { updatedAt: 1 });
  }
  return queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (query.meta?.passing) return;
    if (event.type === 'removed') void cache.remove(prefix + query.queryHash);
    if (event.type !== 'updated') return;
    if (event.action.type === 'success')
      void cache.write(prefix + query.queryHash, query.state.data);
    // What the server now refuses to show must not live on here.
    if (event.action.type === 'error' && refusalOf(event.action.error)?.code === 'notFound') {
      query.setState({ data: undefined });
      void cache.remove(prefix + query.queryHash);
    }
  });
}

/** A query is about its router, and about any topic in its `meta.topics`. */
function isAbout(query: Query, topic: string): boolean {
  const { passing, topics } = query.meta ?? {};
  if (Array.isArray(topics) && topics.includes(topic)) return true;
  return !passing && matchQuery({ queryKey: [[topic]] }, query);
}

/** Reads a router's queries again whenever the server announces its topic. */
export function followChanges(queryClient: QueryClient, connection: LiveConnection): Unsubscribe {
  async function readAgain(topic: string) {
    const filter: QueryFilters = { predicate: (query) => isAbout(query, topic) };
    // A first fetch that is still in flight may predate the change, and invalidation spares it.
    await queryClient.cancelQueries({ ...filter, type: 'active' });
    await queryClient.invalidateQueries(filter);
  }
  return connection.whileOnline((socket) =>
    socket.live.changes.subscribe(undefined, {
      onData: (topics) => topics.forEach((topic) => void readAgain(topic)),
      onError: connection.drop,
    }),
  );
}
