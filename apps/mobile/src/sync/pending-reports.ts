import type { Client } from './client';
import type { QueuedAction } from './queue/queue-store';
import type { ListedReport } from './report-cache';

export type ShownReport = ListedReport & {
  /** Only this device has it, and its photos. */
  isUnsent?: boolean;
};

/** The reports in the queue as the server will list them, newest first. */
export function unsentReports(
  unsent: QueuedAction[],
  { fleet, session: { me } }: Pick<Client, 'fleet' | 'session'>,
): ShownReport[] {
  return unsent
    .filter((action) => action.kind === 'reports.create')
    .map(({ id, body, qrCode, createdAt }) => ({
      ...body,
      id,
      qrCode: fleet.get(body.vehicleId)?.qrCode ?? qrCode ?? '',
      lat: body.lat ?? null,
      lon: body.lon ?? null,
      address: null,
      staffId: me.id,
      staffName: me.displayName,
      status: 'open' as const,
      createdAt: new Date(createdAt).toISOString(),
      resolvedAt: null,
      isUnsent: true,
    }))
    .reverse();
}

/** A report counts as resolved as soon as a status change that names it is queued. */
export function withPendingResolution<Report extends ShownReport>(
  report: Report,
  unsent: QueuedAction[],
): Report {
  const isResolved = unsent.some(
    ({ kind, body }) => kind === 'vehicles.setStatus' && body.resolveReportIds?.includes(report.id),
  );
  return isResolved ? { ...report, status: 'resolved' } : report;
}
