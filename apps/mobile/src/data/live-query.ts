import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Unsubscribable } from '@trpc/server/observable';
import { useEffect, useEffectEvent } from 'react';
import type { Api } from '../sync/api';
import { refusalOf } from '../sync/failure';
import { useClient } from './root';

type Subscribe<Data> = (
  socket: Api,
  handlers: { onData: (data: Data) => void; onError: (error: Error) => void },
) => Unsubscribable;

/**
 * A subscription's latest message as a query result, kept for offline like any other. The name
 * tells subscriptions and their inputs apart. Its query key is `['live', name]`.
 */
export function useLiveQuery<Data>(name: string, subscribe: Subscribe<Data>): UseQueryResult<Data> {
  const { connection, queryClient } = useClient();
  const subscribeTo = useEffectEvent(subscribe);

  useEffect(() => {
    const queryKey = ['live', name];
    return connection.whileOnline((socket) =>
      subscribeTo(socket, {
        onData: (data) => {
          void queryClient.cancelQueries({ queryKey });
          queryClient.setQueryData(queryKey, data);
        },
        onError: (error) => {
          if (!refusalOf(error)) return connection.drop();
          void queryClient.cancelQueries({ queryKey });
          const query = queryClient.getQueryCache().find({ queryKey });
          query?.setState({ status: 'error', error, data: undefined });
        },
      }),
    );
  }, [connection, queryClient, name]);

  // The fetch only stands for the wait: the subscription's next message ends it.
  return useQuery({ queryKey: ['live', name], queryFn: () => new Promise<Data>(() => undefined) });
}
