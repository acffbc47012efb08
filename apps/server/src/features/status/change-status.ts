import { isBatteryStatus } from '@fleet/domain/battery';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { isSerious } from '@fleet/domain/report';
import {
  checkStatusChange,
  losesTo,
  overrules,
  statusByHand,
  type SetStatus,
} from '@fleet/domain/status-change';
import type { Vehicle, VehicleStatus } from '@fleet/domain/vehicle';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import type { Database } from '../../db/connect';
import type { Notify } from '../notifications/notifying';
import { recordStep } from '../reports/steps';
import { completeCollectTasks } from '../tasks/close-tasks';
import { announceVehicles, lockVehicles, toVehicle } from '../vehicles/queries';
import { readFacts, type Facts } from './facts';
import { addToHistory, markSuperseded, writeStatus } from './write-status';

interface StatusRequest extends Omit<SetStatus, 'vehicleId'> {
  vehicleIds: string[];
  /** When the person did the work. */
  doneAt: Date;
  /** For queued work, which may overrule a colleague's change that its author never saw. */
  notify?: Notify;
}

interface StatusOutcome {
  /** As it now is. */
  vehicle: Vehicle;
  /** A change that was done later. It stands, and this one only joined the history. */
  supersededBy: { status: VehicleStatus; staffName: string; at: string } | null;
}

/**
 * A person's change of status, with every rule, inside the caller's transaction. The caller has
 * checked the scope. Each vehicle has its own outcome, by id, and a refused one is left untouched.
 */
export async function changeStatus(actor: Actor, app: App, tx: Database, request: StatusRequest) {
  const outcomes = new Map<string, StatusOutcome | Refusal>(
    request.vehicleIds.map((id) => [id, refuse('notFound')]),
  );
  const vehicles = (await lockVehicles(tx, request.vehicleIds).execute()).map(toVehicle);
  const changedIds: string[] = [];
  for (const facts of await readFacts(actor, tx, vehicles, request.doneAt)) {
    const outcome = await changeOne(actor, app, tx, request, facts);
    outcomes.set(facts.vehicle.id, outcome);
    if (!isRefusal(outcome) && !outcome.supersededBy) changedIds.push(facts.vehicle.id);
  }
  if (request.status === 'collected') {
    await completeCollectTasks(tx, changedIds, { at: request.doneAt, staffId: actor.id });
  }
  return outcomes;
}

/** `changeStatus` for a queued action on one vehicle. */
export async function changeStatusOf(
  actor: Actor,
  app: App,
  tx: Database,
  { vehicleId, ...request }: SetStatus & { doneAt: Date; notify: Notify },
) {
  const outcomes = await changeStatus(actor, app, tx, { ...request, vehicleIds: [vehicleId] });
  return outcomes.get(vehicleId) ?? refuse('notFound');
}

async function changeOne(
  actor: Actor,
  app: App,
  tx: Database,
  { status, note, seenStatus, resolveReportIds: named = [], notify }: StatusRequest,
  { vehicle, at, standing, inActiveCollectionBatch, openReports }: Facts,
): Promise<StatusOutcome | Refusal> {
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

  await recordStep(actor, tx, vehicle, resolveReportIds, { status: 'resolved', note, at });
  const change = {
    from: winner ? (seenStatus ?? winner.from) : vehicle.status,
    to: status,
    cause: 'staff' as const,
    staffId: actor.id,
    sessionId: actor.sessionId,
    note: note || null,
    at,
    receivedAt: app.clock.now(),
    superseded: winner !== undefined,
  };
  await addToHistory(tx, vehicle, change);
  if (winner) {
    await announceVehicles(tx, [vehicle]);
    const { to, staffName } = winner;
    return { vehicle, supersededBy: { status: to, staffName, at: winner.at } };
  }

  if (notify && standing && overrules({ ...change, seenStatus }, standing)) {
    await markSuperseded(tx, standing.id);
    const notice = {
      kind: 'statusSuperseded' as const,
      byName: actor.displayName,
      vehicleId: vehicle.id,
      qrCode: vehicle.qrCode,
      status: standing.to,
      laterStatus: status,
    };
    await notify(tx, [{ staffId: standing.staffId, notice }]);
  }
  const state = statusByHand(vehicle, status, actor.id);
  if (state.status !== status) {
    await addToHistory(tx, vehicle, { from: status, to: state.status, cause: 'telemetry', at });
  }
  const batteryStatusByHand = isBatteryStatus(status);
  return {
    vehicle: await writeStatus(tx, vehicle, { ...state, batteryStatusByHand }),
    supersededBy: null,
  };
}
