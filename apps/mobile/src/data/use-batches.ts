import type { Batch } from '@fleet/domain/batch';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTRPC } from './root';
import { useCarriedBatches, usePendingWork, useStandsIn } from './use-carried-work';

/** With its items, and pending actions laid over them. */
export function useBatch(id: string | null | undefined) {
  const query = useQuery(useTRPC().batches.get.queryOptions(id ? { id } : skipToken));
  const carried = useCarriedBatches();
  const standsIn = useStandsIn(carried, query);
  const batch = (standsIn && carried.data?.find((each) => each.id === id)) || query.data;
  const pending = usePendingWork();

  const data = useMemo(() => batch && pending.onBatch(batch), [batch, pending]);
  return { data, error: query.error, isFetching: query.isFetching, refetch: query.refetch };
}

/** As the phone carries them, so colleagues' progress may be some seconds old. */
export function useActiveBatches() {
  const { data } = useCarriedBatches();
  const pending = usePendingWork();
  return useMemo(
    () => data?.map(pending.onBatch).filter(({ status }) => status === 'active') ?? [],
    [data, pending],
  );
}

/** Newest first, a page at a time. */
export function useBatches(which: 'open' | 'finished') {
  const query = useInfiniteQuery(
    useTRPC().batches.list.infiniteQueryOptions(
      { statuses: which === 'open' ? ['draft', 'active'] : ['completed', 'cancelled'] },
      { getNextPageParam: ({ nextCursor }) => nextCursor },
    ),
  );
  const carried = useCarriedBatches();
  const standsIn = useStandsIn(carried, query) && which === 'open';
  const pending = usePendingWork();

  const data = useMemo((): Batch[] | undefined => {
    const listed = query.data?.pages.flatMap(({ items }) => items);
    const active = carried.data?.map(pending.onBatch) ?? [];
    const isStillDraft = ({ id, status }: Batch) =>
      status === 'draft' && !active.some((batch) => batch.id === id);
    if (standsIn) return [...active, ...(listed?.filter(isStillDraft) ?? [])];

    const touched = active.filter(({ items }) =>
      items.some(({ taskId }) => pending.touches(taskId)),
    );
    return listed?.map((batch) => touched.find(({ id }) => id === batch.id) ?? batch);
  }, [query.data, carried.data, standsIn, pending]);

  return {
    data,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}
