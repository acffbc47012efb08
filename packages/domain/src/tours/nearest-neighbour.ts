import { at } from '../at';
import { allStops, legCost, startOf, type Problem, type Tour } from './problem';

/** Again and again, the crew with room that is nearest to a waiting stop goes there. */
export function nearestNeighbourTours(problem: Problem): Tour[] {
  const tours = problem.capacities.map((): Tour => []);
  const waiting = new Set(allStops(problem));
  while (waiting.size > 0) {
    let nearest = { cost: Infinity, crew: 0, stop: 0 };
    for (const [crew, tour] of tours.entries()) {
      if (tour.length >= at(problem.capacities, crew)) continue;
      const from = tour.at(-1) ?? startOf(problem, crew);
      for (const stop of waiting) {
        const cost = legCost(problem, from, stop);
        if (cost < nearest.cost) nearest = { cost, crew, stop };
      }
    }
    at(tours, nearest.crew).push(nearest.stop);
    waiting.delete(nearest.stop);
  }
  return tours;
}
