import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFocus } from '../../data/fleet';
import { useClient } from '../../data/root';
import { useMyPosition } from '../../data/use-my-position';
import {
  destinationsOf,
  jobKey,
  stopsAhead,
  type ActiveRoute,
  type Job,
} from '../../sync/route/active-route';
import { useOpenJobs } from './use-open-jobs';

export type Drive = ReturnType<typeof useDrive>;

/** The active route as it stands now, and what the person can do to its order. */
export function useDrive(route: ActiveRoute) {
  const { fleet, routes, session } = useClient();
  const { mode, isPlanning } = useStore(routes.state);
  const { position } = useMyPosition();
  const openJobs = useOpenJobs(route.source).data;
  useFollowed(route.stops.map(({ vehicleId }) => vehicleId));

  const stops = stopsAhead(route, { vehicleOf: fleet.get, openJobs, staffId: session.me.id });
  const order = stops.map(({ vehicleId }) => vehicleId);
  const wanted = (openJobs ?? []).filter((job) => !isSetAside(route, job));
  const later = wanted.filter(({ vehicleId }) => !order.includes(vehicleId));
  const waiting = useSyncExternalStore(
    fleet.subscribe,
    () => destinationsOf(route.source, later, fleet.get).length,
  );

  return {
    stops,
    mode,
    position,
    isPlanning,
    /** Stops for the next route. */
    waiting,
    outOfReach: new Set(later.map(({ vehicleId }) => vehicleId)).size - waiting,
    /** Passed by, and still open. */
    skipped: (openJobs ?? []).filter((job) => route.outcomes[jobKey(job)] === 'skipped'),
    canPlan: position !== null && openJobs !== undefined && !isPlanning,
    planAgain: () => {
      if (position) void routes.plan(route.source, wanted, position);
    },
    putBack: (job: Job) => {
      if (position) void routes.plan(route.source, [...wanted, job], position);
    },
    move: (from: number, to: number) => {
      const moved = [...order];
      moved.splice(to, 0, ...moved.splice(from, 1));
      if (from !== to) void routes.reorder(moved, position);
    },
    changeMode: (next: typeof mode) => {
      routes.setMode(next);
      void routes.reorder(order, position);
    },
  };
}

/** A task that is open though marked done here was refused by the server, and is wanted again. */
function isSetAside({ outcomes }: ActiveRoute, job: Job): boolean {
  const outcome = outcomes[jobKey(job)];
  return job.task ? outcome === 'skipped' : outcome !== undefined;
}

/** Renders again when one of these vehicles changes, and has the server send such changes at once. */
function useFollowed(vehicleIds: string[]): void {
  const { fleet } = useClient();
  const read = useShallow((ids: string[]) => ids.map(fleet.get));
  useSyncExternalStore(fleet.subscribe, () => read(vehicleIds));
  useFocus({ vehicleIds });
}
