import type { Vehicle } from '@fleet/domain/vehicle';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUnsentActions } from '../../data/queue';
import { useClient } from '../../data/root';
import type { Outputs } from '../../sync/api';

type Sent = Outputs['vehicles']['timeline']['items'][number];
type Of<Type> = Extract<Sent, { type: Type }>;
type Basics = 'type' | 'id' | 'at' | 'staffName';

/** The phone knows less about its own unsent work than the server will. */
export type TimelineEntry = { isUnsent?: boolean } & (
  | (Pick<Of<'status'>, Basics | 'to'> & Partial<Of<'status'>>)
  | Pick<Of<'report'>, Basics | 'category' | 'severity' | 'description'>
  | Of<'reportStep' | 'command' | 'search'>
);

export function useTimeline({ id, status }: Vehicle, staffOnly: boolean) {
  const { trpc, session } = useClient();
  const query = useInfiniteQuery(
    trpc.vehicles.timeline.infiniteQueryOptions(
      { id, staffOnly },
      {
        getNextPageParam: ({ nextCursor }) => nextCursor,
        // The effect below reads it again.
        refetchOnMount: false,
        meta: { topics: ['reports', 'commands', 'searches'] },
      },
    ),
  );
  // What telemetry does is not announced. It shows only as a new status.
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch, status]);

  const unsent = useUnsentActions()
    .filter(({ body }) => body.vehicleId === id)
    .flatMap((action): TimelineEntry[] => {
      const { kind, body } = action;
      const at = new Date(action.createdAt).toISOString();
      const basics = { id: action.id, at, staffName: session.me.displayName, isUnsent: true };
      if (kind === 'reports.create') return [{ ...body, ...basics, type: 'report' }];
      if (kind !== 'vehicles.setStatus') return [];
      return [
        { ...basics, type: 'status', from: body.seenStatus, to: body.status, note: body.note },
      ];
    })
    .reverse();
  const sent = query.data?.pages.flatMap(({ items }) => items);
  const isKnown = sent !== undefined || unsent.length > 0;
  const waiting = unsent.filter((entry) => !sent?.some((other) => other.id === entry.id));
  return { query, entries: isKnown ? [...waiting, ...(sent ?? [])] : undefined };
}
