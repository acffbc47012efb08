import { nearestVehicle, type NearestQuestion } from '@fleet/domain/nearest';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesVehicle, workInScope } from '../../core/scope';

export async function findNearest(actor: Actor, app: App, question: NearestQuestion) {
  const inScope = [...app.fleet.vehicles()].filter((vehicle) => seesVehicle(actor, vehicle));
  const nearest = nearestVehicle(inScope, question, app.clock.now().getTime());
  return nearest && { ...nearest, claimedBy: await claimant(actor, app, nearest.vehicle.id) };
}

/** The name of a colleague who has an open task for the vehicle. */
async function claimant(actor: Actor, { db }: App, vehicleId: string) {
  const colleague = await db
    .selectFrom('tasks')
    .innerJoin('staff', 'staff.id', 'tasks.assigneeId')
    .select('staff.displayName')
    .where('tasks.vehicleId', '=', vehicleId)
    .where('tasks.closedAt', 'is', null)
    .where('tasks.assigneeId', '<>', actor.id)
    .where(workInScope(actor, 'tasks'))
    .orderBy('tasks.id')
    .executeTakeFirst();
  return colleague?.displayName ?? null;
}
