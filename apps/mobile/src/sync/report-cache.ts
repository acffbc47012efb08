/** Stores what an action did to reports, so that no screen goes back a step as its entry leaves. */
import type { ActionContext } from './actions/action-kind';
import type { Outputs } from './api';

export type ListedReport = Outputs['reports']['list']['items'][number];

export function storeNewReport(context: ActionContext, report: ListedReport): void {
  const { queryClient, trpc } = context;
  queryClient.setQueryData(
    trpc.reports.get.queryKey({ id: report.id }),
    (known) => known ?? { ...report, photos: [], steps: [] },
  );
  editUnresolvedLists(context, report.vehicleId, (items, page) => {
    const isNew = page === 0 && !items.some(({ id }) => id === report.id);
    return isNew ? [report, ...items] : items;
  });
}

export function storeResolved(context: ActionContext, vehicleId: string, reportIds: string[]) {
  editUnresolvedLists(context, vehicleId, (items) =>
    items.filter(({ id }) => !reportIds.includes(id)),
  );
}

function editUnresolvedLists(
  { queryClient, trpc }: ActionContext,
  vehicleId: string,
  edit: (items: ListedReport[], page: number) => ListedReport[],
) {
  for (const filter of [{}, { vehicleId }]) {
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
