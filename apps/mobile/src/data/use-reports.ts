import { isSerious, type ReportFilter } from '@fleet/domain/report';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Outputs } from '../sync/api';
import { unsentReports, withPendingResolution, type ShownReport } from '../sync/pending-reports';
import { reportFromLists } from '../sync/report-cache';
import { useUnsentActions } from './queue';
import { useClient, useTRPC } from './root';
import { useCarriedReports, useStandsIn } from './use-carried-work';

export type ReportWithSteps = ShownReport & Pick<Outputs['reports']['get'], 'steps'>;

function useListed(filter: ReportFilter, enabled = true) {
  const query = useInfiniteQuery(
    useTRPC().reports.list.infiniteQueryOptions(filter, {
      enabled,
      getNextPageParam: ({ nextCursor }) => nextCursor,
    }),
  );
  return { query, listed: query.data?.pages.flatMap(({ items }) => items) ?? [] };
}

function useWithQueue(sent: ShownReport[], filter: ReportFilter): ShownReport[] {
  const client = useClient();
  const unsent = useUnsentActions();
  const waiting = unsentReports(unsent, client).filter(({ id }) =>
    sent.every((report) => report.id !== id),
  );
  return [...waiting, ...sent]
    .map((report) => withPendingResolution(report, unsent))
    .filter((report) => hasStatus(report, filter))
    .filter(
      (report) => !report.isUnsent || isOf(report, client.fleet.get(report.vehicleId), filter),
    );
}

/** `reports` has the queue laid over it, and holds unsent reports even if nothing has loaded. */
export function useReports(filter: ReportFilter) {
  const { query, listed } = useListed(filter);
  return { query, reports: useWithQueue(listed, filter) };
}

/** Offline, the serious ones are known even of a vehicle that was never opened. */
export function useOpenReports(vehicleId: string | undefined) {
  const filter = { status: 'unresolved', vehicleId } as const;
  const { query, listed } = useListed(filter, Boolean(vehicleId));
  const carried = useCarriedReports();
  const serious = carried.data?.pages.flatMap(({ items }) => items) ?? [];
  const known = useStandsIn(carried, query)
    ? [...serious, ...listed.filter((report) => !isSerious(report))]
    : listed;
  const reports = useWithQueue(known, filter).filter((report) => report.vehicleId === vehicleId);
  return { query, reports };
}

export function useReport(id: string) {
  const client = useClient();
  const unsent = useUnsentActions();
  const waiting = unsentReports(unsent, client).find((report) => report.id === id);
  const { data, error, isFetching, refetch } = useQuery(
    client.trpc.reports.get.queryOptions(
      { id },
      { enabled: !waiting, placeholderData: () => reportFromLists(client, id) },
    ),
  );
  const report: ReportWithSteps | undefined = waiting ? { ...waiting, steps: [] } : data;
  return { data: report && withPendingResolution(report, unsent), error, isFetching, refetch };
}

function hasStatus(report: ShownReport, { status }: ReportFilter): boolean {
  if (status === 'unresolved') return report.status !== 'resolved';
  return status === undefined || report.status === status;
}

function isOf(report: ShownReport, vehicle: Vehicle | undefined, filter: ReportFilter): boolean {
  const facts = { ...report, zoneId: vehicle?.zoneId, unitId: vehicle?.unitId };
  return (['severity', 'vehicleId', 'zoneId', 'unitId'] as const).every(
    (key) => filter[key] === undefined || filter[key] === facts[key],
  );
}
