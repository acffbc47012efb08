import type { ActionEnvelope } from '@fleet/domain/action';
import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { SetStatus } from '@fleet/domain/status-change';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { toPage } from '../../core/page';
import { seesVehicle } from '../../core/scope';
import { performNotifying } from '../notifications/notifying';
import { lockActedOn } from '../vehicles/queries';
import { getVehicle } from '../vehicles/service';
import { changeStatusOf } from './change-status';
import { selectStatusChanges } from './queries';

const pageSize = 100;

export function setStatus(actor: Actor, app: App, input: SetStatus & ActionEnvelope) {
  return performNotifying(actor, app, input, async (tx, doneAt, notify) => {
    const reached = await lockActedOn(actor, tx, input.vehicleId, app.clock.now());
    if (!reached) return refuse('notFound');

    const outcome = await changeStatusOf(actor, app, tx, { ...input, doneAt, notify });
    if (isRefusal(outcome)) return outcome;
    const { vehicle, supersededBy } = outcome;
    return { supersededBy, vehicles: seesVehicle(actor, vehicle) ? [vehicle] : [] };
  });
}

export async function listStatusChanges(
  actor: Actor,
  app: App,
  { id, cursor }: { id: string; cursor?: string | null },
) {
  const vehicle = await getVehicle(actor, app, { id });
  if (isRefusal(vehicle)) return vehicle;

  const rows = await selectStatusChanges(app.db, id)
    .$if(Boolean(cursor), (query) =>
      query.where(sql<boolean>`(status_changes.at, status_changes.id) <
        (select at, id from status_changes where id = ${cursor} and vehicle_id = ${id})`),
    )
    .limit(pageSize + 1)
    .execute();
  return toPage(rows, pageSize);
}
