import type { Position } from '@fleet/domain/geo';
import {
  stopsInOrder,
  type Destination,
  type PlanOptions,
  type RouteStop,
} from '@fleet/domain/route';
import { straightPlan } from '@fleet/domain/straight-plan';
import { nearestNeighbourTours } from '@fleet/domain/tours/nearest-neighbour';
import type { Client } from '../client';
import { withinMs } from '../patience';

const patienceMs = 8000;

/** Asks the server. Offline, after an error or after 8 s, the phone makes an estimate itself. */
export async function planStops(
  { api, connection }: Pick<Client, 'api' | 'connection'>,
  origin: Position,
  destinations: Destination[],
  options: PlanOptions,
): Promise<RouteStop[]> {
  const estimate = () =>
    stopsInOrder(straightPlan(origin, destinations, options, nearestNeighbourTours), destinations);
  if (destinations.length === 0 || connection.state.getState().status === 'offline')
    return estimate();

  const stops = destinations.map(({ vehicleId, taskId }) => ({ vehicleId, taskId }));
  try {
    const route = await withinMs(patienceMs, (signal) =>
      api.routes.plan.mutate({ origin, stops, ...options }, { signal }),
    );
    return route.stops;
  } catch {
    return estimate();
  }
}
