import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { answerLive, type Subscribe } from '../sync/live-answers';
import { useClient } from './root';

/**
 * A subscription's latest message as a query result, kept for offline like any other. The name
 * tells subscriptions and their inputs apart. Its query key is `['live', name]`.
 */
export function useLiveQuery<Data>(name: string, subscribe: Subscribe<Data>) {
  const client = useClient();
  const subscribeTo = useEffectEvent(subscribe);
  const [retries, setRetries] = useState(0);
  useEffect(
    () => answerLive<Data>(client, ['live', name], (...args) => subscribeTo(...args)),
    [client, name, retries],
  );

  // The fetch only stands for the wait: the subscription's next message ends it.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['live', name],
    queryFn: () => new Promise<Data>(() => undefined),
  });
  const subscribeAgain = () => {
    void refetch();
    setRetries(retries + 1);
  };
  return { data, error, isFetching, refetch: subscribeAgain };
}
