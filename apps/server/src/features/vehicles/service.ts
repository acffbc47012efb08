import { refuse } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { toPage } from '../../core/page';
import { vehicleInScope } from '../../core/scope';
import { selectVehicles, toVehicle } from './queries';

const pageSize = 500;

export async function getVehicle(actor: Actor, { db }: Pick<App, 'db'>, { id }: { id: string }) {
  const row = await selectVehicles(db)
    .where('vehicles.id', '=', id)
    .where(vehicleInScope(actor))
    .executeTakeFirst();
  return row ? toVehicle(row) : refuse('notFound');
}

export async function listVehicles(actor: Actor, { db }: App, input: { cursor?: string | null }) {
  const rows = await selectVehicles(db)
    .where('vehicles.id', '>', input.cursor ?? '0')
    .where('vehicleStates.vehicleId', '>', input.cursor ?? '0')
    .where(vehicleInScope(actor))
    .orderBy('vehicles.id')
    .limit(pageSize + 1)
    .execute();
  return toPage(rows.map(toVehicle), pageSize);
}
