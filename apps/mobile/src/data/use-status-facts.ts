import { isSerious } from '@fleet/domain/report';
import { canLead } from '@fleet/domain/staff';
import type { StatusFacts } from '@fleet/domain/status-change';
import { useQuery } from '@tanstack/react-query';
import { useIsOffline } from './connection';
import { useMe } from './me';
import { useTRPC } from './root';
import { useOpenReports } from './use-reports';

/** What the status rules need. Where the phone cannot be sure, it leaves the "no" to the server. */
export function useStatusFacts(vehicleId: string | undefined) {
  const me = useMe();
  const isOffline = useIsOffline();
  const seriousReports = useOpenReports(vehicleId).reports.filter(isSerious);
  const batches = useQuery(
    useTRPC().batches.active.queryOptions(undefined, { enabled: !canLead(me) }),
  );

  const isInNoCollection = batches.data
    ?.filter(({ type }) => type === 'collection')
    .flatMap(({ items }) => items)
    .every((item) => item.vehicleId !== vehicleId || item.state === 'skipped');
  const isSure = vehicleId !== undefined && !isOffline && !batches.isFetching;
  const facts: StatusFacts = {
    role: me.role,
    inActiveCollectionBatch: !(isSure && isInNoCollection),
    seriousReportIds: seriousReports.map(({ id }) => id),
  };
  return { facts, seriousReports };
}
