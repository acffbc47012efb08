import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsOffline } from '../../data/connection';
import { useTRPC } from '../../data/root';

const shortestQuery = 3;
const typingPauseMs = 200;

export type AddressSearch = ReturnType<typeof useAddressSearch>;

/** Follows the text as it is typed. The last results stay until the next are in. */
export function useAddressSearch(text: string) {
  const trpc = useTRPC();
  const isOffline = useIsOffline();
  const typed = text.trim().length >= shortestQuery ? text.trim() : '';
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data, isError, isFetching } = useQuery(
    trpc.geocoder.search.queryOptions(q && !isOffline ? { q } : skipToken, {
      placeholderData: keepPreviousData,
      retry: false,
    }),
  );
  const isUnavailable = typed !== '' && (isOffline || isError);
  return {
    addresses: typed && q && !isUnavailable ? (data ?? []) : [],
    isUnavailable,
    isSearching: typed !== '' && !isUnavailable && (typed !== q || isFetching),
  };
}
