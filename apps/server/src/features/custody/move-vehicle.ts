import type { ActionEnvelope } from '@fleet/domain/action';
import { at } from '@fleet/domain/at';
import { checkMove, stateAfterMove, type Move } from '@fleet/domain/custody';
import { isRefusal, refuse } from '@fleet/domain/refusal';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesVehicle } from '../../core/scope';
import type { Database } from '../../db/connect';
import { performNotifying, type Notify } from '../notifications/notifying';
import { changeStatusOf } from '../status/change-status';
import { laterChange, mayHold, readFacts, type Facts } from '../status/facts';
import { vehicleAfter, writeStatuses, type StatusWrite } from '../status/write-status';
import { checkAssignee } from '../tasks/assignee';
import { lockActedOn, toVehicle } from '../vehicles/queries';

/** A load is handed over vehicle by vehicle, and its receiver is told once. */
const oneHandoverMinutes = 5;

/** A move is a staff change like any other: it joins the history, and the last one done wins. */
export function moveVehicle(actor: Actor, app: App, move: Move & ActionEnvelope) {
  return performNotifying(actor, app, move, async (tx, doneAt, notify) => {
    const { vehicleId } = move;
    const reached = await lockActedOn(actor, tx, vehicleId, app.clock.now());
    if (!reached) return refuse('notFound');
    const facts = at(await readFacts(actor, tx, [toVehicle(reached)], doneAt), 0);
    const refusal = laterChange(facts) ? undefined : checkMove(reached, move, actor);
    if (refusal) return refusal;

    const outcome =
      move.to === 'street'
        ? await changeStatusOf(actor, app, tx, { vehicleId, status: 'available', doneAt, notify })
        : await changeHolder(actor, tx, move, facts, app.clock.now());
    if (isRefusal(outcome)) return outcome;

    const { vehicle, supersededBy } = outcome;
    if (vehicle.holderId && ![actor.id, reached.holderId].includes(vehicle.holderId)) {
      await tellReceiver(actor, app, tx, vehicle.holderId, notify);
    }
    return { supersededBy, vehicles: seesVehicle(actor, vehicle) ? [vehicle] : [] };
  });
}

async function changeHolder(actor: Actor, tx: Database, move: Move, facts: Facts, now: Date) {
  const { vehicle } = facts;
  const state = stateAfterMove(vehicle, move, actor.id);
  const refusal = await checkAssignee(actor, tx, state.holderId);
  if (refusal) return refusal;

  const supersededBy = laterChange(facts);
  const loadsVan = move.to === 'van' && !supersededBy;
  if (loadsVan && !(await mayHold(actor, tx, vehicle.id, now))) return refuse('notFound');

  const write: StatusWrite = {
    vehicle,
    history: [
      {
        from: 'collected',
        to: 'collected',
        cause: 'staff',
        staffId: actor.id,
        sessionId: actor.sessionId,
        at: facts.at,
        receivedAt: now,
        superseded: supersededBy !== null,
        movedTo: state.holderId ? 'van' : 'depot',
        receiverId: state.holderId,
      },
    ],
    state: supersededBy ? undefined : { ...state, batteryStatusByHand: false },
  };
  await writeStatuses(tx, [write]);
  return { vehicle: vehicleAfter(write), supersededBy };
}

async function tellReceiver(actor: Actor, app: App, tx: Database, staffId: string, notify: Notify) {
  const notice = { kind: 'loadHandedOver' as const, byName: actor.displayName };
  const told = await tx
    .selectFrom('notifications')
    .select('id')
    .where('staffId', '=', staffId)
    .where('createdAt', '>', subMinutes(app.clock.now(), oneHandoverMinutes).toISOString())
    .where(sql`notice::text`, '=', JSON.stringify(notice))
    .executeTakeFirst();
  if (!told) await notify(tx, [{ staffId, notice }]);
}
