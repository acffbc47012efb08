/** The route that a person is driving, and how it stands against the live fleet and their work. */
import { distanceM, hasPosition, type Position } from '@fleet/domain/geo';
import { maxRouteStops, type Destination, type RouteStop } from '@fleet/domain/route';
import type { Task } from '@fleet/domain/task';
import type { Vehicle } from '@fleet/domain/vehicle';

export type RouteSource = { kind: 'vehicle' | 'batch'; id: string } | { kind: 'tasks'; id?: never };

/** One thing to do at a vehicle. Without a task, it is only to get there. */
export interface Job {
  vehicleId: string;
  qrCode: string;
  task?: Pick<Task, 'id' | 'vehicleId' | 'type' | 'batchId'>;
}

/** `dropped` is for a job that turned out to need nothing. */
export type Outcome = 'done' | 'skipped' | 'dropped';

export interface ActiveRoute {
  source: RouteSource;
  origin: Position;
  /** As planned. Those that are behind the person stay here, and are told by `outcomes`. */
  stops: RouteStop[];
  jobs: Job[];
  /** By `jobKey`. They add up over every route from the same source. */
  outcomes: Record<string, Outcome | undefined>;
}

export type StopFlag = 'served' | 'gone' | 'rented' | 'moved';

export interface LiveStop extends RouteStop {
  job: Job;
  vehicle: Vehicle | undefined;
  flag: StopFlag | undefined;
}

export type VehicleLookup = (id: string) => Vehicle | undefined;

/** Further than a parked vehicle's position drifts. */
const movedFromM = 60;

export const jobKey = ({ task }: Job) => task?.id ?? 'visit';

export function jobsLeft({ jobs, outcomes }: ActiveRoute): Job[] {
  return jobs.filter((job) => !outcomes[jobKey(job)]);
}

export function countOf({ outcomes }: ActiveRoute, outcome: Outcome): number {
  return Object.values(outcomes).filter((each) => each === outcome).length;
}

interface Present {
  vehicleOf: VehicleLookup;
  /** What the source still has to do. Undefined while that is unknown. */
  openJobs: Job[] | undefined;
  staffId: string;
}

/** The stops ahead, in order. A stop with several jobs stays until each has an outcome. */
export function stopsAhead(
  route: ActiveRoute,
  { vehicleOf, openJobs, staffId }: Present,
): LiveStop[] {
  const left = jobsLeft(route);
  const open = new Set((openJobs ?? left).map(jobKey));

  function flagOf(stop: RouteStop, job: Job, vehicle?: Vehicle): StopFlag | undefined {
    const isServed = job.task ? !open.has(jobKey(job)) : (vehicle?.holderId ?? staffId) !== staffId;
    if (isServed) return 'served';
    if (!vehicle || !hasPosition(vehicle)) return 'gone';
    if (vehicle.status === 'in_use') return 'rented';
    return distanceM(stop, vehicle) > movedFromM ? 'moved' : undefined;
  }

  return route.stops.flatMap((stop) => {
    const jobs = left.filter(({ vehicleId }) => vehicleId === stop.vehicleId);
    const job = jobs.find((each) => open.has(jobKey(each))) ?? jobs[0];
    const vehicle = vehicleOf(stop.vehicleId);
    return job ? [{ ...stop, job, vehicle, flag: flagOf(stop, job, vehicle) }] : [];
  });
}

/** One for each vehicle that can be driven to. One in a ride counts only if it was asked for. */
export function destinationsOf(source: RouteSource, jobs: Job[], vehicleOf: VehicleLookup) {
  const destinations = new Map<string, Destination>();
  for (const { vehicleId, task } of jobs) {
    const vehicle = vehicleOf(vehicleId);
    if (!vehicle || !hasPosition(vehicle) || destinations.has(vehicleId)) continue;
    if (vehicle.status === 'in_use' && source.kind !== 'vehicle') continue;
    const { lat, lon } = vehicle;
    destinations.set(vehicleId, { vehicleId, taskId: task?.id ?? null, lat, lon, address: null });
  }
  return [...destinations.values()];
}

/** Only the server looks addresses up, so a vehicle that has not moved keeps that of its last stop. */
export function withKnownAddresses(destinations: Destination[], known: RouteStop[]): Destination[] {
  return destinations.map((destination) => {
    const isSamePlace = (stop: RouteStop) =>
      stop.vehicleId === destination.vehicleId && distanceM(stop, destination) <= movedFromM;
    return { ...destination, address: known.find(isSamePlace)?.address ?? null };
  });
}

/** As many as one route holds: the nearest, and those around it. The rest wait for the next. */
export function oneRouteOf(destinations: Destination[], origin: Position): Destination[] {
  const byDistanceFrom = (from: Position) =>
    destinations
      .map((destination) => ({ destination, metres: distanceM(from, destination) }))
      .sort((a, b) => a.metres - b.metres)
      .map(({ destination }) => destination);
  const [nearest] = byDistanceFrom(origin);
  return nearest ? byDistanceFrom(nearest).slice(0, maxRouteStops) : [];
}
