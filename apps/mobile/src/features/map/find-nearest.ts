import { nearestVehicle, type Nearest, type NearestQuestion } from '@fleet/domain/nearest';
import type { Client } from '../../sync/client';
import { withinMs } from '../../sync/patience';

/** On a weak signal, an answer from the cache beats a longer wait. */
const patienceMs = 2500;

/** The server's positions are fresher than the cache's, which lag a minute outside the viewport. */
export async function findNearest(
  { api, connection, fleet, queue }: Client,
  question: NearestQuestion,
): Promise<Nearest | null> {
  const fromCache = () => nearestVehicle(fleet.all(), question, Date.now());
  // The server would offer the very vehicle that the person has just served.
  const hasUnsentWork = queue.state.getState().unsent.length > 0;
  if (hasUnsentWork || connection.state.getState().status === 'offline') return fromCache();

  try {
    const nearest = await withinMs(patienceMs, (signal) =>
      api.vehicles.nearest.query(question, { signal }),
    );
    if (nearest) fleet.refresh([nearest.vehicle]);
    return nearest;
  } catch {
    return fromCache();
  }
}
