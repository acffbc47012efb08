/** A plan while the lead works on it. */
import { distanceM } from '@fleet/domain/geo';
import type { Leg } from '@fleet/domain/route';
import type { CrewRoute, Publication, ShiftPlan, ShiftStop } from '@fleet/domain/shift';
import { straightLeg } from '@fleet/domain/straight-plan';

export interface DraftRoute extends CrewRoute {
  legs: Leg[];
  /** Until the roads have been asked, the legs are straight lines. */
  awaitsRoads: boolean;
}

export interface Draft extends ShiftPlan {
  routes: DraftRoute[];
  plannedAt: number;
  isEdited: boolean;
}

function through(route: CrewRoute, stops: ShiftStop[]): DraftRoute {
  const legs = stops.map((stop, index) =>
    straightLeg(stops[index - 1] ?? route.start, stop, 'van'),
  );
  return { ...route, stops, legs, awaitsRoads: stops.length > 0 };
}

export function draftOf(plan: ShiftPlan, plannedAt: number): Draft {
  const routes = plan.routes.map((route) => through(route, route.stops));
  return { ...plan, routes, plannedAt, isEdited: false };
}

export function allStops({ routes, waiting }: ShiftPlan): ShiftStop[] {
  return [...routes.flatMap(({ stops }) => stops), ...waiting];
}

export function crewOf({ routes }: ShiftPlan, stop: ShiftStop): string | null {
  return routes.find(({ stops }) => stops.includes(stop))?.staffId ?? null;
}

/** Null leaves the stop for later. The routes that it does not touch stay the same objects. */
export function moveStop(draft: Draft, stop: ShiftStop, staffId: string | null): Draft {
  if (crewOf(draft, stop) === staffId) return draft;
  const without = (stops: ShiftStop[]) => stops.filter((each) => each !== stop);
  const routes = draft.routes.map((route) => {
    if (route.staffId === staffId) return through(route, withLeastDetour(route, stop));
    return route.stops.includes(stop) ? through(route, without(route.stops)) : route;
  });
  const waiting = staffId === null ? [stop, ...draft.waiting] : without(draft.waiting);
  return { ...draft, routes, waiting, isEdited: true };
}

function withLeastDetour({ start, stops }: CrewRoute, added: ShiftStop): ShiftStop[] {
  const detours = [start, ...stops].map((before, gap) => {
    const after = stops[gap];
    const onward = after ? distanceM(added, after) - distanceM(before, after) : 0;
    return distanceM(before, added) + onward;
  });
  const gap = detours.indexOf(Math.min(...detours));
  return [...stops.slice(0, gap), added, ...stops.slice(gap)];
}

export function publicationOf({ routes, waiting }: ShiftPlan): Publication {
  const tasksAt = (stops: ShiftStop[]) => stops.flatMap(({ tasks }) => tasks);
  return {
    routes: routes.map(({ staffId, stops }) => ({ staffId, tasks: tasksAt(stops) })),
    released: tasksAt(waiting).filter(({ assigneeId }) =>
      routes.some(({ staffId }) => staffId === assigneeId),
    ),
  };
}
