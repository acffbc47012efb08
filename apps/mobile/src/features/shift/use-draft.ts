import { inPartsOf } from '@fleet/domain/grouped';
import { maxRouteStops, type RouteStop } from '@fleet/domain/route';
import type { ShiftPlan, ShiftStop } from '@fleet/domain/shift';
import { useEffect } from 'react';
import { useClient } from '../../data/root';
import { useKeptState } from '../../data/use-kept-state';
import type { Client } from '../../sync/client';
import { planStops } from '../../sync/route/plan-stops';
import { draftOf, moveStop, type Draft, type DraftRoute } from './draft';

/**
 * Shows a plan at once, then puts one crew after another onto the roads. The plan stays on the
 * device until it is published or dropped.
 */
export function useDraft() {
  const client = useClient();
  const [draft, setDraft] = useKeptState<Draft | null>('shiftDraft', null);
  const next = draft?.routes.find(({ awaitsRoads }) => awaitsRoads);

  useEffect(() => {
    if (!next) return;
    let isAwaited = true;
    void orderOnRoads(client, next).then((ordered) => {
      if (isAwaited) void setDraft((latest) => latest && withRoute(latest, next, ordered));
    });
    return () => {
      isAwaited = false;
    };
  }, [client, next, setDraft]);

  return {
    draft,
    start: (plan: ShiftPlan) => void setDraft(draftOf(plan, Date.now())),
    move: (stop: ShiftStop, staffId: string | null) =>
      void setDraft((latest) => latest && moveStop(latest, stop, staffId)),
    drop: () => setDraft(null),
  };
}

/** A route that was edited in the meantime is a new object, so a late answer misses it. */
function withRoute(draft: Draft, asked: DraftRoute, ordered: DraftRoute): Draft {
  return { ...draft, routes: draft.routes.map((route) => (route === asked ? ordered : route)) };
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
