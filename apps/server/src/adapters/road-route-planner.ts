import { at } from '@fleet/domain/at';
import type { Position } from '@fleet/domain/geo';
import {
  encodeLine,
  joinLegs,
  type Leg,
  type Plan,
  type PlanOptions,
  type TravelMode,
} from '@fleet/domain/route';
import { straightLeg, straightPlan } from '@fleet/domain/straight-plan';
import { problemOf } from '@fleet/domain/tours/problem';
import { solveTours } from '@fleet/domain/tours/solve';
import { currentTiles } from '../features/routes/road-store';
import type { RoutePlanner } from '../ports';
import { openRoads, type Roads } from './valhalla-roads';

/** Further than this from the road, the last part of a leg is a walk that no map shows. */
const kerbM = 100;

/** A straight line must not look like a short cut over a river, so the order counts it dearly. */
const straightLinePenalty = 5;

/** Plans on the roads of the latest `fleet import area`, and by straight lines until there is one. */
export function roadRoutePlanner(dataDir: string): RoutePlanner {
  let open: { tiles: string; roads: Promise<Roads> } | undefined;
  return {
    async plan(origin, stops, options = {}) {
      const tiles = await currentTiles(dataDir);
      if (!tiles) return straightPlan(origin, stops, options, solveTours);
      if (open?.tiles !== tiles) open = { tiles, roads: openRoads(tiles) };
      return roadPlan(await open.roads, origin, stops, options);
    },
  };
}

async function roadPlan(
  roads: Roads,
  origin: Position,
  stops: Position[],
  { mode = 'van', keepOrder }: PlanOptions,
): Promise<Plan> {
  const onRoads = await roads.near([origin, ...stops], mode);

  async function quickestOrder() {
    const times = onRoads.length > 1 ? await roads.times(onRoads, mode) : [];
    const cost = (from: Position, to: Position) =>
      times[onRoads.indexOf(from)]?.[onRoads.indexOf(to)] ??
      straightLeg(from, to, mode).durationS * straightLinePenalty;
    return solveTours(problemOf({ stops, crews: [{ start: origin }], cost })).flat();
  }

  const plan: Plan = [];
  let from = origin;
  for (const stop of keepOrder ? stops.keys() : await quickestOrder()) {
    const to = at(stops, stop);
    const hasRoads = onRoads.includes(from) && onRoads.includes(to);
    const leg = hasRoads ? await roadLeg(roads, from, to, mode) : undefined;
    plan.push({ stop, leg: leg ?? straightLeg(from, to, mode) });
    from = to;
  }
  return plan;
}

async function roadLeg(
  roads: Roads,
  from: Position,
  to: Position,
  mode: TravelMode,
): Promise<Leg | undefined> {
  const way = await roads.way(from, to, mode);
  if (!way) return undefined;
  const { line, ...totals } = way;
  const drive = (...points: Position[]) => ({
    ...totals,
    polyline: encodeLine(points),
    estimated: false,
  });
  const walk = straightLeg(line.at(-1) ?? from, to, 'foot');
  return walk.distanceM > kerbM ? joinLegs([drive(from, ...line), walk]) : drive(from, ...line, to);
}
