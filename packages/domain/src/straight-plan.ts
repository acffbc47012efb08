import { at } from './at';
import { distanceM, type Position } from './geo';
import { encodeLine, type Leg, type Plan, type PlanOptions, type TravelMode } from './route';
import { problemOf, type Problem, type Tour } from './tours/problem';

/** Progress as the crow flies, so slower than each moves along a street. */
const speedsKmh: Record<TravelMode, number> = { van: 18, bicycle: 12, foot: 4 };

export function straightLeg(from: Position, to: Position, mode: TravelMode): Leg {
  const metres = distanceM(from, to);
  return {
    distanceM: Math.round(metres),
    durationS: Math.round((metres * 3.6) / speedsKmh[mode]),
    polyline: encodeLine([from, to]),
    estimated: true,
  };
}

/** A plan that needs no roads. `findTours` decides how hard it looks for a good order. */
export function straightPlan(
  origin: Position,
  stops: Position[],
  { mode = 'van', keepOrder }: PlanOptions,
  findTours: (problem: Problem) => Tour[],
): Plan {
  const order = keepOrder
    ? [...stops.keys()]
    : findTours(problemOf({ stops, crews: [{ start: origin }], cost: distanceM })).flat();
  const path = [origin, ...order.map((stop) => at(stops, stop))];
  return order.map((stop, index) => ({
    stop,
    leg: straightLeg(at(path, index), at(stops, stop), mode),
  }));
}
