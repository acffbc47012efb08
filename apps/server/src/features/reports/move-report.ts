import { isRefusal, refuse } from '@fleet/domain/refusal';
import { checkReportStep, type ReportStatus, type ReportStep } from '@fleet/domain/report';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { transaction } from '../../db/transaction';
import { holdForReport } from '../status/hold-for-report';
import { lockVehicles, toVehicle } from '../vehicles/queries';
import { reportsInScope } from './queries';
import { getReport } from './service';
import { recordStep } from './steps';

/** The service that starts, resolves or reopens a report. */
export function moveReportTo(status: ReportStatus) {
  return (actor: Actor, { db, clock }: App, { id, note }: ReportStep) =>
    transaction(db, async (tx) => {
      const found = await reportsInScope(actor, tx)
        .select('reports.vehicleId')
        .where('reports.id', '=', id)
        .executeTakeFirst();
      // The vehicle's lock also guards its reports, because each decides what the other may do.
      const row = found && (await lockVehicles(tx, [found.vehicleId]).executeTakeFirst());
      const report = await getReport(actor, { db: tx }, { id });
      if (!row || isRefusal(report)) return refuse('notFound');

      const lastBy = (report.steps.at(-1) ?? report).staffName;
      const refusal = checkReportStep(report.status, status, lastBy);
      if (refusal) return refusal;

      const vehicle = toVehicle(row);
      const at = clock.now();
      await recordStep(actor, tx, vehicle, [id], { status, note, at });
      if (status === 'open') await holdForReport(actor, tx, vehicle, { ...report, at });
      return getReport(actor, { db: tx }, { id });
    });
}
