import type { Notice } from '@fleet/domain/notification';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import type { SetStatus } from '@fleet/domain/status-change';
import type { Vehicle, VehicleStatus } from '@fleet/domain/vehicle';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import type { Database } from '../../db/connect';
import type { Notify } from '../notifications/notifying';
import { recordStep } from '../reports/steps';
import { markFound } from '../searches/close-searches';
import { completeCollectTasks } from '../tasks/close-tasks';
import { lockVehicles, toVehicle } from '../vehicles/queries';
import { mayHold, readFacts, type Author } from './facts';
import { planChange, type Choice, type Plan } from './plan-change';
import { vehicleAfter, writeStatuses } from './write-status';

interface StatusRequest extends Choice {
  vehicleIds: string[];
  /** When the person did the work. */
  doneAt: Date;
}

interface StatusOutcome extends Pick<Plan, 'supersededBy' | 'overruled'> {
  /** As it now is. */
  vehicle: Vehicle;
}

/**
 * A person's change of status, with every rule, inside the caller's transaction. The caller has
 * checked the scope. Each vehicle has its own outcome, by id, and a refused one is left untouched.
 */
export async function changeStatus(actor: Author, app: App, tx: Database, request: StatusRequest) {
  const { vehicleIds, status, note, doneAt } = request;
  const outcomes = new Map<string, StatusOutcome | Refusal>(
    vehicleIds.map((id) => [id, refuse('notFound')]),
  );
  const vehicles = (await lockVehicles(tx, vehicleIds).execute()).map(toVehicle);
  const plans: Plan[] = [];
  for (const facts of await readFacts(actor, tx, vehicles, doneAt)) {
    const plan = planChange(actor, request, facts, app.clock.now());
    outcomes.set(
      facts.vehicle.id,
      isRefusal(plan) ? plan : { ...plan, vehicle: vehicleAfter(plan) },
    );
    if (!isRefusal(plan)) plans.push(plan);
  }

  await writeStatuses(tx, plans);
  for (const { vehicle, resolveReportIds, at } of plans) {
    await recordStep(actor, tx, vehicle, resolveReportIds, { status: 'resolved', note, at });
  }
  if (status === 'collected') {
    const collectedIds = plans.filter(({ state }) => state).map(({ vehicle }) => vehicle.id);
    await completeCollectTasks(tx, collectedIds, { at: doneAt, staffId: actor.id });
    await markFound(tx, collectedIds, app.clock.now());
  }
  return outcomes;
}

/** The same for a queued action. Done out of touch, it may overrule a colleague, who is then told. */
export async function changeStatusOf(
  actor: Actor,
  app: App,
  tx: Database,
  { vehicleId, notify, ...request }: SetStatus & { doneAt: Date; notify: Notify },
) {
  const withoutHolder =
    request.status === 'collected' && !(await mayHold(actor, tx, vehicleId, app.clock.now()));
  const change = { ...request, vehicleIds: [vehicleId], withoutHolder };
  const outcomes = await changeStatus(actor, app, tx, change);
  const outcome = outcomes.get(vehicleId) ?? refuse('notFound');
  if (isRefusal(outcome) || !outcome.overruled) return outcome;

  const { id, staffId, to } = outcome.overruled;
  await tx.updateTable('statusChanges').set({ superseded: true }).where('id', '=', id).execute();
  const later = { status: request.status, staffName: actor.displayName };
  await notify(tx, [{ staffId, notice: supersededNotice(outcome.vehicle, to, later) }]);
  return outcome;
}

export function supersededNotice(
  { id: vehicleId, qrCode }: Vehicle,
  status: VehicleStatus,
  later: { status: VehicleStatus; staffName: string },
): Notice {
  const { status: laterStatus, staffName: byName } = later;
  return { kind: 'statusSuperseded', byName, vehicleId, qrCode, status, laterStatus };
}
