import { at } from '../at';

/** The stops that one crew visits, in order. It starts where the crew does, and ends anywhere. */
export type Tour = number[];

/**
 * Places are numbered: first the stops, from 0, then the start of each crew. A cost may be metres,
 * seconds or anything else that adds up, and need not be the same both ways.
 */
export interface Problem {
  stopCount: number;
  placeCount: number;
  /** The cost of a leg is at `from * placeCount + to`. */
  costs: Float64Array;
  /** The same at `to * placeCount + from`, so that the legs into one place are read in one row. */
  costsInto: Float64Array;
  /** The most stops that each crew can take. */
  capacities: number[];
}

interface Work<Place> {
  stops: readonly Place[];
  crews: readonly { start: Place; capacity?: number }[];
  cost: (from: Place, to: Place) => number;
}

export function problemOf<Place>({ stops, crews, cost }: Work<Place>): Problem {
  const capacities = crews.map(({ capacity = stops.length }) => Math.floor(capacity));
  if (capacities.reduce((sum, capacity) => sum + capacity, 0) < stops.length) {
    throw new RangeError('The crews cannot take every stop');
  }

  const places = [...stops, ...crews.map(({ start }) => start)];
  const placeCount = places.length;
  const costs = new Float64Array(placeCount ** 2);
  const costsInto = new Float64Array(placeCount ** 2);
  for (let from = 0; from < placeCount; from++) {
    for (let to = 0; to < stops.length; to++) {
      const leg = from === to ? 0 : cost(at(places, from), at(places, to));
      if (!Number.isFinite(leg)) throw new RangeError('Every leg needs a finite cost');
      costs[from * placeCount + to] = leg;
      costsInto[to * placeCount + from] = leg;
    }
  }
  return { stopCount: stops.length, placeCount, costs, costsInto, capacities };
}

export function legCost({ costs, placeCount }: Problem, from: number, to: number): number {
  return costs[from * placeCount + to] ?? 0;
}

export function startOf({ stopCount }: Problem, crew: number): number {
  return stopCount + crew;
}

export function allStops({ stopCount }: Problem): number[] {
  return Array.from({ length: stopCount }, (_, stop) => stop);
}

/** `tours` has one tour for each crew. */
export function totalCost(problem: Problem, tours: readonly Tour[]): number {
  return tours.reduce((total, tour, crew) => total + tourCost(problem, tour, crew), 0);
}

function tourCost(problem: Problem, tour: Tour, crew: number): number {
  let total = 0;
  let from = startOf(problem, crew);
  for (const to of tour) {
    total += legCost(problem, from, to);
    from = to;
  }
  return total;
}
