/** The work that the phone carries, so that it is there without a signal. */
import type { Task } from '@fleet/domain/task';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { pendingWork } from '../sync/pending-work';
import { seriousReportsQuery } from '../sync/report-cache';
import { myTasksKey } from '../sync/work-cache';
import { useIsOffline } from './connection';
import { useLiveQuery } from './live-query';
import { useMe } from './me';
import { useUnsentActions } from './queue';
import { useClient, useTRPC } from './root';

/** Every colleague's every tap changes the unit's work, so unseen lists are read again at leisure. */
const refreshEveryMs = 20_000;
/** When no change has been announced. */
const trustedForMs = 600_000;
/** The newest 1,000. For an older one, the server's refusal is the first that the phone hears. */
const mostReportPages = 20;

/** Mounted once, from sign-in on. */
export function useKeepWorkCarried(): void {
  const { queryClient, trpc } = useClient();
  const isOffline = useIsOffline();
  const { data: mine = [] } = useLiveQuery<Task[]>(myTasksKey[1], (socket, handlers) =>
    socket.tasks.mine.subscribe(undefined, handlers),
  );
  // New work of one's own cannot wait: the signal may end at the depot's gate.
  const myBatchIds = [...new Set(mine.map(({ batchId }) => batchId))].sort().join();
  const myNewestTask = Math.max(...mine.map(({ id }) => Number(id)));
  const lastRead = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    if (isOffline) return;
    // One after another: a read that joined one in flight could miss what it was made for.
    const refresh = (staleTime: number) => {
      lastRead.current = lastRead.current.then(() =>
        Promise.allSettled([
          queryClient.query(trpc.tasks.list.queryOptions({}, { staleTime })),
          queryClient.query(trpc.batches.active.queryOptions(undefined, { staleTime })),
          // The colleagues to whom a load can be handed over.
          queryClient.query(trpc.staff.list.queryOptions(undefined, { staleTime: trustedForMs })),
          queryClient.infiniteQuery({
            ...seriousReportsQuery(trpc),
            staleTime,
            pages: mostReportPages,
          }),
        ]),
      );
    };
    refresh(0);
    const timer = setInterval(() => refresh(trustedForMs), refreshEveryMs);
    return () => clearInterval(timer);
  }, [queryClient, trpc, isOffline, myBatchIds, myNewestTask]);
}

const asCached = { enabled: false };

export const useCarriedMine = () => useQuery<Task[]>({ queryKey: myTasksKey, queryFn: skipToken });
export const useCarriedTasks = () => useQuery(useTRPC().tasks.list.queryOptions({}, asCached));
export const useCarriedBatches = () =>
  useQuery(useTRPC().batches.active.queryOptions(undefined, asCached));
export const useCarriedReports = () =>
  useInfiniteQuery({ ...seriousReportsQuery(useTRPC()), ...asCached });

export function usePendingWork() {
  const unsent = useUnsentActions();
  const { id, displayName } = useMe();
  return useMemo(() => pendingWork(unsent, { id, displayName }), [unsent, id, displayName]);
}

interface Answer {
  data: unknown;
  dataUpdatedAt: number;
  error: unknown;
}

/** The carried copy stands in while a screen's own answer is awaited, and offline if it is newer. */
export function useStandsIn(carried: Answer, own: Answer): boolean {
  const isOffline = useIsOffline();
  if (carried.data === undefined) return false;
  if (isOffline) return own.data === undefined || carried.dataUpdatedAt >= own.dataUpdatedAt;
  return own.data === undefined && !own.error;
}
