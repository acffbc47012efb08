import { hasPosition } from '@fleet/domain/geo';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { joinLegs, stopsInOrder, type Route, type RouteRequest } from '@fleet/domain/route';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { vehicleInScope, workInScope } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import { streetAddressAt } from '../geocoder/service';
import { selectVehicles } from '../vehicles/queries';

export async function planRoute(
  actor: Actor,
  app: App,
  { origin, stops: asked, mode, keepOrder }: RouteRequest,
): Promise<Route | Refusal> {
  const places = await locateStops(actor, app, asked);
  if (isRefusal(places)) return places;

  const plan = await app.routePlanner.plan(origin, places, { mode, keepOrder });
  const destinations = [];
  // One at a time, so that a route never takes the whole pool from telemetry.
  for (const place of places) {
    destinations.push({ ...place, address: await streetAddressAt(app, place) });
  }

  return app.db
    .insertInto('routes')
    .values({
      staffId: actor.id,
      mode,
      stops: JSON.stringify(stopsInOrder(plan, destinations)),
      ...joinLegs(plan.map(({ leg }) => leg)),
      createdAt: app.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A route starts where its author stood, so nobody else may read it. */
export async function getRoute(actor: Actor, { db }: App, { id }: { id: string }) {
  const route = await db
    .selectFrom('routes')
    .selectAll()
    .where('id', '=', id)
    .where('staffId', '=', actor.id)
    .executeTakeFirst();
  return route ?? refuse('notFound');
}

async function locateStops(actor: Actor, { db }: App, stops: RouteRequest['stops']) {
  const vehicles = await selectVehicles(db)
    .where('vehicles.id', '=', anyOf(stops.map(({ vehicleId }) => vehicleId)))
    .where(vehicleInScope(actor))
    .execute();
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'vehicleId'])
    .where('id', '=', anyOf(stops.flatMap(({ taskId }) => taskId ?? [])))
    .where(workInScope(actor, 'tasks'))
    .execute();

  const places = [];
  for (const { vehicleId, taskId } of stops) {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    const task = tasks.find(({ id }) => id === taskId);
    if (!vehicle || (taskId !== null && task?.vehicleId !== vehicleId)) return refuse('notFound');
    if (!hasPosition(vehicle)) return refuse('stopWithoutPosition', { code: vehicle.qrCode });
    places.push({ vehicleId, taskId, lat: vehicle.lat, lon: vehicle.lon });
  }
  return places;
}
