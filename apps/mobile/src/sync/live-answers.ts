import type { QueryKey } from '@tanstack/react-query';
import type { Unsubscribable } from '@trpc/server/observable';
import type { Unsubscribe } from '../ports';
import type { Api } from './api';
import type { Client } from './client';
import { refusalOf } from './failure';

export type Subscribe<Data> = (
  socket: Api,
  handlers: { onData: (data: Data) => void; onError: (error: Error) => void },
) => Unsubscribable;

/** Makes each message of a subscription the answer of a query, and its refusal the error. */
export function answerLive<Data>(
  { connection, queryClient }: Pick<Client, 'connection' | 'queryClient'>,
  queryKey: QueryKey,
  subscribe: Subscribe<Data>,
): Unsubscribe {
  return connection.whileOnline((socket) =>
    subscribe(socket, {
      onData: (data) => {
        void queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, data);
      },
      onError: (error) => {
        const refusal = refusalOf(error);
        if (!refusal || refusal.code === 'tooManyRequests') {
          connection.drop();
          return;
        }
        void queryClient.cancelQueries({ queryKey });
        queryClient.getQueryCache().find({ queryKey })?.setState({ status: 'error', error });
      },
    }),
  );
}
