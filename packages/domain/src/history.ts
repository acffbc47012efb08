import { z } from 'zod';
import { id } from './fields';
import { distanceM, metresPerDegree, type Position } from './geo';

export const telemetryKeptDays = 7;

/** Of any year, because a span is cut to the days that are kept. */
const spanEnd = z.iso.datetime({ offset: true });

export const historySchema = z.object({
  id,
  from: spanEnd,
  to: spanEnd,
  /** Asks for only the first and the last report from each spot. */
  brief: z.boolean().optional(),
});
export type HistoryQuestion = z.infer<typeof historySchema>;

export interface TelemetryPoint extends Position {
  id: string;
  vehicleId: string;
  ts: string;
  batteryPct: number | null;
  speedKmh: number | null;
  locked: boolean | null;
}

export interface BatteryReading {
  ts: string;
  batteryPct: number;
}

type Sighting = Position & { epochMs: number };

/** A vehicle in a van on a motorway goes no faster. */
const topSpeedMps = 45;
/** A fix between tall buildings can be this far out. */
const fixErrorM = 200;
/** A receiver that has lost its way finds it again within so many reports. */
const longestStray = 5;

/** Most reports lie so close to the one before that it takes no trigonometry to tell. */
function isNearer(thanM: number, from: Position, to: Position): boolean {
  const atMostM = (Math.abs(from.lat - to.lat) + Math.abs(from.lon - to.lon)) * metresPerDegree;
  return atMostM < thanM || distanceM(from, to) < thanM;
}

function isReachable(from: Sighting, to: Sighting): boolean {
  const seconds = (to.epochMs - from.epochMs) / 1000;
  return distanceM(from, to) <= fixErrorM + topSpeedMps * seconds;
}

/** Whether the line went from `before` out to the run and came back, faster than anything can. */
function isStray(before: Sighting, run: Sighting[], after: Sighting): boolean {
  const backM = distanceM(before, after);
  return (
    isReachable(before, after) &&
    run.every(
      (point) =>
        distanceM(before, point) > 2 * backM &&
        !(isReachable(before, point) && isReachable(point, after)),
    )
  );
}

/** A jump that does not come back stays: the vehicle may have been carried while switched off. */
export function withoutStrays<Point extends Sighting>(points: Point[]): Point[] {
  const kept: Point[] = [];
  let resumeAt = 0;
  for (const [at, point] of points.entries()) {
    if (at < resumeAt) continue;
    const before = kept.at(-1);
    if (before && !isNearer(fixErrorM, before, point)) {
      const ahead = points.slice(at, at + longestStray + 1);
      const strays = ahead.findIndex(
        (after, length) => length > 0 && isStray(before, ahead.slice(0, length), after),
      );
      resumeAt = at + strays;
    }
    if (at >= resumeAt) kept.push(point);
  }
  return kept;
}

/** The first and the last reading at each level, which draw the same chart as all of them. */
export function batteryCurve<Point extends Pick<TelemetryPoint, 'batteryPct'>>(points: Point[]) {
  return points
    .filter((point): point is Point & { batteryPct: number } => point.batteryPct !== null)
    .filter(
      ({ batteryPct }, at, readings) =>
        batteryPct !== readings[at - 1]?.batteryPct || batteryPct !== readings[at + 1]?.batteryPct,
    );
}

/** The first report from one spot, with the time and the lock of the last before the vehicle moved on. */
export interface Waypoint extends TelemetryPoint {
  until: string;
}

/** A parked vehicle's GPS wanders by less. */
const sameSpotM = 15;

function spotsOf<Point extends Position>(points: Point[]) {
  const spots: Record<'first' | 'last', Point>[] = [];
  for (const point of points) {
    const spot = spots.at(-1);
    if (spot && isNearer(sameSpotM, spot.first, point)) spot.last = point;
    else spots.push({ first: point, last: point });
  }
  return spots;
}

export function waypointsOf(points: TelemetryPoint[]): Waypoint[] {
  return spotsOf(points).map(({ first, last }) => ({
    ...first,
    until: last.ts,
    locked: last.locked,
  }));
}

/** The points that give the same waypoints. A vehicle stands most of the day, so they are few. */
export function withoutRepeats<Point extends Position>(points: Point[]): Point[] {
  return spotsOf(points).flatMap(({ first, last }) => (first === last ? first : [first, last]));
}

/** Longer than a red light. */
const shortestStopS = 120;

/** Undefined where the vehicle only passed by. */
export function stopSeconds({ ts, until }: Waypoint): number | undefined {
  const seconds = ts === until ? 0 : (Date.parse(until) - Date.parse(ts)) / 1000;
  return seconds >= shortestStopS ? seconds : undefined;
}
