import { isBatteryStatus } from '@fleet/domain/battery';
import type { Refusal } from '@fleet/domain/refusal';
import { isSerious } from '@fleet/domain/report';
import {
  checkStatusChange,
  losesTo,
  overrules,
  statusByHand,
  type SetStatus,
} from '@fleet/domain/status-change';
import type { VehicleStatus } from '@fleet/domain/vehicle';
import type { Author, Facts } from './facts';
import type { StatusWrite } from './write-status';

export interface Plan extends StatusWrite {
  at: string;
  resolveReportIds: string[];
  /** A change that was done later. It stands, and this one only joins the history. */
  supersededBy: { status: VehicleStatus; staffName: string; at: string } | null;
  /** A colleague's change that this one undoes unseen. */
  overruled?: Facts['standing'];
}

/** What one person's choice does to one vehicle. It writes nothing. */
export function planChange(
  actor: Author,
  { status, note, seenStatus, resolveReportIds: named = [] }: Omit<SetStatus, 'vehicleId'>,
  { vehicle, at, standing, inActiveCollectionBatch, openReports }: Facts,
  receivedAt: Date,
): Plan | Refusal {
  const winner = standing && losesTo({ at }, standing) ? standing : undefined;
  // A repair says nothing about a fault that somebody found again after it.
  const resolveReportIds = openReports
    .filter(({ id, reopenedAt }) => named.includes(id) && (reopenedAt === null || reopenedAt <= at))
    .map(({ id }) => id);
  // A change that loses puts nothing back on the street.
  const seriousReportIds = winner ? [] : openReports.filter(isSerious).map(({ id }) => id);
  const refusal = checkStatusChange(
    { status, note, resolveReportIds },
    { role: actor.role, inActiveCollectionBatch, seriousReportIds },
  );
  if (refusal) return refusal;

  const change = {
    from: vehicle.status,
    to: status,
    cause: 'staff' as const,
    staffId: actor.id,
    sessionId: actor.sessionId,
    note: note || null,
    at,
    receivedAt,
  };
  const plan = { vehicle, at, resolveReportIds };
  if (winner) {
    return {
      ...plan,
      history: [{ ...change, from: seenStatus ?? winner.from, superseded: true }],
      supersededBy: { status: winner.to, staffName: winner.staffName, at: winner.at },
    };
  }

  const state = statusByHand(vehicle, status, actor.id);
  const byBattery = { from: status, to: state.status, cause: 'telemetry' as const, at };
  return {
    ...plan,
    history: state.status === status ? [change] : [change, byBattery],
    state: { ...state, batteryStatusByHand: isBatteryStatus(status) },
    supersededBy: null,
    overruled: standing && overrules({ ...change, seenStatus }, standing) ? standing : undefined,
  };
}
