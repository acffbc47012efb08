import { waypointsOf, type HistoryQuestion } from '@fleet/domain/history';
import { useQuery } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { useClient } from '../../data/root';
import type { Api } from '../../sync/api';

/** The last 24 hours, or the day that starts at this time. */
export type Period = 'lastDay' | number;

async function readEveryPage(api: Api, question: HistoryQuestion, signal: AbortSignal) {
  const pages = [];
  for (let from: string | null = question.from; from; from = pages.at(-1)?.nextFrom ?? null) {
    pages.push(await api.vehicles.history.query({ ...question, from }, { signal }));
  }
  return pages;
}

export function useHistory(id: string, period: Period) {
  const { api, trpc } = useClient();
  return useQuery({
    queryKey: [...trpc.vehicles.history.pathKey(), id, period],
    queryFn: async ({ signal }) => {
      const end = period === 'lastDay' ? new Date() : addDays(period, 1);
      const start = period === 'lastDay' ? subHours(end, 24) : new Date(period);
      const question = { id, from: start.toISOString(), to: end.toISOString(), brief: true };
      const pages = await readEveryPage(api, question, signal);
      return {
        span: { startMs: start.getTime(), endMs: end.getTime() },
        waypoints: waypointsOf(pages.flatMap(({ points }) => points)),
        battery: pages.flatMap(({ battery }) => battery),
      };
    },
    structuralSharing: false,
  });
}

export type History = NonNullable<ReturnType<typeof useHistory>['data']>;
