/**
 * Ruin and recreate under simulated annealing. Each step breaks the tours up around one spot and
 * mends them. A worse result is kept too, at first often and later rarely, which is how the search
 * gets out of an order that no small change improves.
 */
import { Random } from '../random';
import { nearestNeighbourTours } from './nearest-neighbour';
import { allStops, legCost, totalCost, type Problem, type Tour } from './problem';
import { reconnect } from './reconnect';
import { Recreator } from './recreate';
import { ruin } from './ruin';

/** Work is counted, not timed, so a problem has the same answer on every machine. */
const stepsFor = (stopCount: number) => 400 * stopCount ** 0.9;
const reconnectRate = 0.7;

/** Heat is the typical worsening that a step may keep, here as a share of the mean leg. */
const firstHeat = 0.8;
/** A long tour has more legs that must be right at once, so it ends colder. */
const lastHeat = (stopCount: number) => 0.5 / Math.sqrt(stopCount);

/** A tour for each crew that together visit every stop once, at a low total cost. */
export function solveTours(problem: Problem, seed = 1): Tour[] {
  const random = new Random(seed);
  const recreator = new Recreator(problem, random);
  const spots = allStops(problem).map((stop) => byNearnessTo(problem, stop));
  const first = nearestNeighbourTours(problem);

  let current = { tours: first, cost: totalCost(problem, first) };
  let best = current;
  let heat = (firstHeat * current.cost) / problem.stopCount;
  const steps = stepsFor(problem.stopCount);
  const cooling = (lastHeat(problem.stopCount) / firstHeat) ** (1 / steps);

  for (let step = 0; step < steps; step++) {
    const tours = current.tours.map((tour) => tour.slice());
    const nearby = random.pick(spots);
    const overflow = random.chance(reconnectRate) ? reconnect(problem, tours, nearby, random) : [];
    const removed = ruin(tours, nearby, random);
    removed.push(...overflow);

    const limit = current.cost - heat * Math.log(1 - random.fraction());
    const cost = recreator.recreate(tours, removed, limit);
    if (cost < limit) current = { tours, cost };
    if (current.cost < best.cost) best = current;
    heat *= cooling;
  }
  return best.tours;
}

function byNearnessTo(problem: Problem, stop: number): number[] {
  const apart = (other: number) =>
    Math.min(legCost(problem, stop, other), legCost(problem, other, stop));
  return allStops(problem).sort((a, b) => apart(a) - apart(b));
}
