import { isBatteryStatus } from '@fleet/domain/battery';
import type { Refusal } from '@fleet/domain/refusal';
import { isSerious } from '@fleet/domain/report';
import {
  checkStatusChange,
  overrules,
  statusByHand,
  type SetStatus,
} from '@fleet/domain/status-change';
import { laterChange, type Author, type Facts } from './facts';
import type { StatusWrite } from './write-status';

export interface Choice extends Omit<SetStatus, 'vehicleId'> {
  /** A collection counts, but its author does not become the holder. */
  withoutHolder?: boolean;
}

export interface Plan extends StatusWrite {
  at: string;
  resolveReportIds: string[];
  supersededBy: ReturnType<typeof laterChange>;
  /** A colleague's change that this one undoes unseen. */
  overruled?: Facts['standing'];
}

/** What one person's choice does to one vehicle. It writes nothing. */
export function planChange(
  actor: Author,
  { status, note, seenStatus, resolveReportIds: named = [], withoutHolder }: Choice,
  facts: Facts,
  receivedAt: Date,
): Plan | Refusal {
  const { vehicle, at, standing, inActiveCollectionBatch, openReports } = facts;
  const supersededBy = laterChange(facts);
  // A repair says nothing about a fault that somebody found again after it.
  const resolveReportIds = openReports
    .filter(({ id, reopenedAt }) => named.includes(id) && (reopenedAt === null || reopenedAt <= at))
    .map(({ id }) => id);
  // A change that loses puts nothing back on the street.
  const seriousReportIds = supersededBy ? [] : openReports.filter(isSerious).map(({ id }) => id);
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
  const plan = { vehicle, at, resolveReportIds, supersededBy };
  if (standing && supersededBy) {
    return {
      ...plan,
      history: [{ ...change, from: seenStatus ?? standing.from, superseded: true }],
    };
  }

  const state = statusByHand(vehicle, status, withoutHolder ? null : actor.id);
  const byBattery = { from: status, to: state.status, cause: 'telemetry' as const, at };
  return {
    ...plan,
    history: state.status === status ? [change] : [change, byBattery],
    state: { ...state, batteryStatusByHand: isBatteryStatus(status) },
    overruled: standing && overrules({ ...change, seenStatus }, standing) ? standing : undefined,
  };
}
