import { isRefusal } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { getVehicle } from '../vehicles/service';

/** Whether the rider platform has the vehicle's latest status. Null when none is set up. */
export async function getDelivery(actor: Actor, app: App, { id }: { id: string }) {
  const vehicle = await getVehicle(actor, app, { id });
  if (isRefusal(vehicle)) return vehicle;
  if (!app.riderPlatform) return null;

  const events = app.db.selectFrom('statusEvents').where('vehicleId', '=', id);
  const retried = events.select('id').where('deliveredAt', 'is', null).where('tries', '>', 1);
  const latest = await events
    .select(['status', 'missing', 'sequence', 'deliveredAt'])
    .select((eb) => eb.exists(retried).$castTo<boolean>().as('failing'))
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest?.deliveredAt) return { confirmed: null, failing: latest?.failing ?? false };

  const { status, missing, sequence, deliveredAt: at } = latest;
  return { confirmed: { status, missing, sequence, at }, failing: false };
}
