import type { RefusalCode } from '@fleet/domain/refusal';
import { sessionHours } from '@fleet/domain/staff';
import { matchQuery, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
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
  return queryClient;
}

interface KeptAnswer {
  data: unknown;
  updatedAt: number;
}

const accessRefusals: (RefusalCode | undefined)[] = ['notFound', 'leadsOnly', 'adminsOnly'];

/** Restores the answers kept on the device, and keeps each new one. */
export function keepQueries(queryClient: QueryClient, cache: Cache): Unsubscribe {
  for (const key of cache.keys().filter((each) => each.startsWith(prefix))) {
    const queryKey = JSON.parse(key.slice(prefix.length)) as QueryKey;
    const { data, updatedAt } = cache.read(key) as KeptAnswer;
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  void queryClient.invalidateQueries();

  return queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    const key = prefix + query.queryHash;
    if (query.meta?.passing) return;
    if (event.type === 'removed') void cache.remove(key);
    if (event.type !== 'updated') return;

    const answer: KeptAnswer = { data: query.state.data, updatedAt: query.state.dataUpdatedAt };
    if (event.action.type === 'success') void cache.write(key, answer);
    // What the server now refuses to show must not live on here.
    if (answer.data !== undefined && accessRefusals.includes(refusalOf(query.state.error)?.code)) {
      query.setState({ data: undefined });
      void cache.remove(key);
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
  async function readAgain(query: Query) {
    // A fetch in flight may predate the change, but it is left to finish: on a weak signal, news
    // can come faster than answers. All the news that has waited for it then shares one new fetch.
    await query.promise?.catch(() => undefined);
    await queryClient.invalidateQueries(
      { predicate: (each) => each === query },
      { cancelRefetch: false },
    );
  }
  const queriesAbout = (topics: string[]) =>
    queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => topics.some((topic) => isAbout(query, topic)) });

  return connection.whileOnline((socket) =>
    socket.live.changes.subscribe(undefined, {
      onData: (topics) => queriesAbout(topics).forEach((query) => void readAgain(query)),
      onError: connection.drop,
    }),
  );
}
