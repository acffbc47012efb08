import { at } from '../at';
import type { Random } from '../random';
import { startOf, totalCost, type Problem, type Tour } from './problem';

/** Overlooking the best gap now and then lets the same stops go back in a new way. */
const blinkRate = 0.01;

/**
 * Puts each stop, in a random order, into the gap where it adds the least, and returns the total
 * cost. Most tries fail, so it gives up, leaving stops out, as soon as the cost reaches the limit.
 */
export function recreate(problem: Problem, tours: Tour[], stops: number[], limit: number, random: Random): number {
  let cost = totalCost(problem, tours);
  for (const stop of random.shuffled(stops)) {
    if (cost >= limit) break;
    cost += insert(problem, tours, stop, random);
  }
  return cost;
}

/** The solver spends most of its time here, which is why this reads the arrays directly. */
function insert(problem: Problem, tours: Tour[], stop: number, random: Random): number {
  const { costs, costsInto, placeCount, capacities } = problem;
  const row = stop * placeCount;
  let leastAdded = Number.MAX_VALUE;
  let bestCrew = 0;
  let bestGap = 0;

  for (let crew = 0; crew < tours.length; crew++) {
    const tour = tours[crew] ?? [];
    if (tour.length === capacities[crew]) continue;
    let before = startOf(problem, crew);
    for (let gap = 0; gap <= tour.length; gap++) {
      const isEnd = gap === tour.length;
      let added = costsInto[row + before] ?? 0;
      if (!isEnd) {
        const after = tour[gap] ?? 0;
        added += (costs[row + after] ?? 0) - (costs[before * placeCount + after] ?? 0);
        before = after;
      }
      // The open end is never overlooked, so every stop finds a place.
      if (added < leastAdded && (isEnd || !random.chance(blinkRate))) {
        leastAdded = added;
        bestCrew = crew;
        bestGap = gap;
      }
    }
  }
  putInGap(at(tours, bestCrew), bestGap, stop);
  return leastAdded;
}

/** Like `splice`, without making an array for the result. */
function putInGap(tour: Tour, gap: number, stop: number): void {
  for (let index = tour.push(stop) - 1; index > gap; index--) tour[index] = tour[index - 1] ?? 0;
  tour[gap] = stop;
}
