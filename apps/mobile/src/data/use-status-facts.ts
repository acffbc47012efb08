import { isSerious } from '@fleet/domain/report';
import type { StatusFacts } from '@fleet/domain/status-change';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsOffline } from './connection';
import { useMe } from './me';
import { useTRPC } from './root';
import { useCarriedBatches } from './use-carried-work';
import { useOpenReports } from './use-reports';

/** What the status rules need. Where the phone cannot be sure, it leaves the "no" to the server. */
export function useStatusFacts(vehicleId: string | undefined) {
  const seriousReports = useOpenReports(vehicleId).reports.filter(isSerious);
  const facts: StatusFacts = {
    role: useMe().role,
    inActiveCollectionBatch: useMayBeInCollection(vehicleId),
    seriousReportIds: seriousReports.map(({ id }) => id),
  };
  return { facts, seriousReports };
}

function useMayBeInCollection(vehicleId: string | undefined): boolean {
  const isOffline = useIsOffline();
  const tasks = useQuery(useTRPC().tasks.list.queryOptions(vehicleId ? { vehicleId } : skipToken));
  const batches = useCarriedBatches().data ?? [];
  if (isOffline || tasks.isFetching || !tasks.data) return true;

  const isPending = tasks.data.items.some(({ type, batchId }) => type === 'collect' && batchId);
  const isDone = batches
    .flatMap(({ type, items }) => (type === 'collection' ? items : []))
    .some((item) => item.vehicleId === vehicleId && item.state === 'done');
  return isPending || isDone;
}
