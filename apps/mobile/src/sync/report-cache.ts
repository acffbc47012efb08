import type { InfiniteData } from '@tanstack/react-query';
import type { ActionContext } from './actions/action-kind';
import type { Outputs } from './api';

export type ListedReport = Outputs['reports']['list']['items'][number];

const asDetailed = (report: ListedReport) => ({ ...report, photos: [], steps: [] });

/** The reports that keep a vehicle off the street. The status rules need them without a signal. */
export const seriousReportsQuery = (trpc: ActionContext['trpc']) =>
  trpc.reports.list.infiniteQueryOptions(
    { status: 'unresolved', severity: 'high' },
    { getNextPageParam: ({ nextCursor }) => nextCursor },
  );

/** A report that a list has shown opens at once, and offline. */
export function reportFromLists({ queryClient, trpc }: ActionContext, id: string) {
  const listed = queryClient
    .getQueriesData<InfiniteData<Outputs['reports']['list']>>(
      trpc.reports.list.infiniteQueryFilter(),
    )
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find((report) => report.id === id);
  return listed && asDetailed(listed);
}

/** Stored before its entry leaves the queue, so that the report never drops off a screen. */
export function storeNewReport(context: ActionContext, report: ListedReport): void {
  const { queryClient, trpc } = context;
  queryClient.setQueryData(
    trpc.reports.get.queryKey({ id: report.id }),
    (known) => known ?? asDetailed(report),
  );
  editUnresolvedLists(context, report, (items, page) => {
    const isNew = page === 0 && !items.some(({ id }) => id === report.id);
    return isNew ? [report, ...items] : items;
  });
}

export function storeResolved(context: ActionContext, vehicleId: string, reportIds: string[]) {
  editUnresolvedLists(context, { vehicleId, severity: 'high' }, (items) =>
    items.filter(({ id }) => !reportIds.includes(id)),
  );
}

function editUnresolvedLists(
  { queryClient, trpc }: ActionContext,
  { vehicleId, severity }: Pick<ListedReport, 'vehicleId' | 'severity'>,
  edit: (items: ListedReport[], page: number) => ListedReport[],
) {
  for (const filter of [{}, { vehicleId }, { severity }]) {
    queryClient.setQueryData(
      trpc.reports.list.infiniteQueryKey({ status: 'unresolved', ...filter }),
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
        },
    );
  }
  // The reply to a repeated action may be old.
  void queryClient.invalidateQueries(trpc.reports.pathFilter());
}
