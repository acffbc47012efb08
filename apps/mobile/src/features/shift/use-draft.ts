import { inPartsOf } from '@fleet/domain/grouped';
import { maxRouteStops, type RouteStop } from '@fleet/domain/route';
import type { ShiftPlan, ShiftStop } from '@fleet/domain/shift';
import { useEffect, useState } from 'react';
import { useClient } from '../../data/root';
import type { Client } from '../../sync/client';
import { planStops } from '../../sync/route/plan-stops';
import { draftOf, moveStop, type DraftRoute } from './draft';

/** Shows the plan at once, then puts one crew after another onto the roads. */
export function useDraft(plan: ShiftPlan) {
  const client = useClient();
  const [draft, setDraft] = useState(() => draftOf(plan));
  const next = draft.routes.find(({ awaitsRoads }) => awaitsRoads);

  useEffect(() => {
    if (!next) return;
    void orderOnRoads(client, next).then((ordered) =>
      // A route that was edited in the meantime is a new object, so a late answer misses it.
      setDraft((latest) => ({
        ...latest,
        routes: latest.routes.map((route) => (route === next ? ordered : route)),
      })),
    );
  }, [client, next]);

  const move = (stop: ShiftStop, staffId: string | null) =>
    setDraft((latest) => moveStop(latest, stop, staffId));
  return { draft, move };
}

async function orderOnRoads(client: Client, route: DraftRoute): Promise<DraftRoute> {
  const driven: RouteStop[] = [];
  for (const part of inPartsOf(maxRouteStops, route.stops)) {
    const destinations = part.map((stop) => ({ ...stop, taskId: null, address: null }));
    const { lat, lon } = driven.at(-1) ?? route.start;
    driven.push(...(await planStops(client, { lat, lon }, destinations, { mode: 'van' })));
    // With no roads to go by, the order that the whole plan gave is the best there is.
    if (driven.every(({ leg }) => leg.estimated)) return { ...route, awaitsRoads: false };
  }
  const stops = driven.flatMap(({ vehicleId }) =>
    route.stops.filter((stop) => stop.vehicleId === vehicleId),
  );
  return { ...route, stops, legs: driven.map(({ leg }) => leg), awaitsRoads: false };
}
