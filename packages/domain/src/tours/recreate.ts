import { at } from '../at';
import type { Random } from '../random';
import { legCost, startOf, type Problem, type Tour } from './problem';

/** Overlooking the best gap now and then lets the same stops go back in a new way. */
const blinkRate = 0.01;

/** The solver spends most of its time here, which is why this reads the arrays directly. */
export class Recreator {
  /** The leg into each stop. Kept in one row, it is read far quicker than from all over the matrix. */
  private readonly arrivals: Float64Array;

  constructor(
    private readonly problem: Problem,
    private readonly random: Random,
  ) {
    this.arrivals = new Float64Array(problem.stopCount);
  }

  /**
   * Puts each stop, in a random order, into the gap where it adds the least, and returns the total
   * cost. Most tries fail, so it gives up, leaving stops out, as soon as the cost reaches the limit.
   */
  recreate(tours: Tour[], stops: number[], limit: number): number {
    let cost = this.measure(tours);
    for (const stop of this.random.shuffled(stops)) {
      if (cost >= limit) break;
      cost += this.insert(tours, stop);
    }
    return cost;
  }

  private measure(tours: Tour[]): number {
    const { problem, arrivals } = this;
    let total = 0;
    for (let crew = 0; crew < tours.length; crew++) {
      let from = startOf(problem, crew);
      for (const to of tours[crew] ?? []) {
        const leg = legCost(problem, from, to);
        arrivals[to] = leg;
        total += leg;
        from = to;
      }
    }
    return total;
  }

  private insert(tours: Tour[], stop: number): number {
    const { problem, arrivals, random } = this;
    const { costs, costsInto, placeCount, capacities } = problem;
    const row = stop * placeCount;
    let leastAdded = Number.MAX_VALUE;
    let bestCrew = 0;
    let bestGap = 0;

    for (let crew = 0; crew < tours.length; crew++) {
      const tour = tours[crew] ?? [];
      const end = tour.length;
      if (end === capacities[crew]) continue;
      let before = startOf(problem, crew);
      for (let gap = 0; gap <= end; gap++) {
        let added = costsInto[row + before] ?? 0;
        if (gap < end) {
          const after = tour[gap] ?? 0;
          added += (costs[row + after] ?? 0) - (arrivals[after] ?? 0);
          before = after;
        }
        // The open end is never overlooked, so every stop finds a place.
        if (added < leastAdded && (gap === end || !random.chance(blinkRate))) {
          leastAdded = added;
          bestCrew = crew;
          bestGap = gap;
        }
      }
    }
    this.putInGap(at(tours, bestCrew), bestCrew, bestGap, stop);
    return leastAdded;
  }

  private putInGap(tour: Tour, crew: number, gap: number, stop: number): void {
    const { problem, arrivals } = this;
    arrivals[stop] = legCost(problem, gap > 0 ? at(tour, gap - 1) : startOf(problem, crew), stop);
    if (gap < tour.length) arrivals[at(tour, gap)] = legCost(problem, stop, at(tour, gap));

    // As `splice` would, without making an array for its result.
    for (let index = tour.push(stop) - 1; index > gap; index--) tour[index] = tour[index - 1] ?? 0;
    tour[gap] = stop;
  }
}
