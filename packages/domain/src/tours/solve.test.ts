import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Random } from '../random';
import { nearestNeighbourTours } from './nearest-neighbour';
import { allStops, legCost, problemOf, totalCost } from './problem';
import { solveTours } from './solve';

/** Places on a plane. With `oneWays`, each leg is up to three times as dear in one direction. */
function generated(seed, stopCount, capacities = [stopCount], oneWays = false) {
  const random = new Random(seed);
  const place = () => ({ x: random.between(0, 5000), y: random.between(0, 5000) });
  return problemOf({
    stops: Array.from({ length: stopCount }, place),
    crews: capacities.map((capacity) => ({ start: place(), capacity })),
    cost: (a, b) => Math.hypot(a.x - b.x, a.y - b.y) * (oneWays ? random.between(1, 3) : 1),
  });
}

/** Held and Karp's exact method, for one crew. */
function optimum(problem) {
  const count = problem.stopCount;
  const least = new Float64Array(count << count).fill(Infinity);
  for (const stop of allStops(problem))
    least[(count << stop) + stop] = legCost(problem, count, stop);
  for (let visited = 1; visited < 1 << count; visited++) {
    for (let last = 0; last < count; last++) {
      for (let next = 0; next < count; next++) {
        if (visited & (1 << next)) continue;
        const cell = (visited | (1 << next)) * count + next;
        least[cell] = Math.min(
          least[cell],
          least[visited * count + last] + legCost(problem, last, next),
        );
      }
    }
  }
  return Math.min(...least.slice(-count));
}

test.each([false, true])('finds the proven best route (one-way costs: %s)', (oneWays) => {
  for (let seed = 1; seed <= 12; seed++) {
    const problem = generated(seed, seed, [seed], oneWays);
    expect(totalCost(problem, solveTours(problem))).toBeCloseTo(optimum(problem));
  }
});

test('visits every stop once, within each capacity, and never does worse than nearest neighbour', () => {
  const capacities = fc.array(fc.nat(6), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.nat(), capacities, fc.nat(3), (seed, limits, spare) => {
      const stopCount = Math.max(0, limits.reduce((a, b) => a + b) - spare);
      const problem = generated(seed, stopCount, limits, true);
      const tours = solveTours(problem);

      expect(tours.flat().sort((a, b) => a - b)).toEqual(allStops(problem));
      expect(tours.every((tour, crew) => tour.length <= limits[crew])).toBe(true);
      expect(totalCost(problem, tours)).toBeLessThanOrEqual(
        totalCost(problem, nearestNeighbourTours(problem)),
      );
    }),
    { numRuns: 40 },
  );
});

test('splits a shift far better than nearest neighbour, and the same way each time', () => {
  const problem = generated(7, 60, [22, 22, 22]);
  const tours = solveTours(problem);
  expect(totalCost(problem, tours)).toBeLessThan(
    0.9 * totalCost(problem, nearestNeighbourTours(problem)),
  );
  expect(solveTours(problem)).toEqual(tours);
});

test('orders vehicles that all stand on one spot', () => {
  const problem = problemOf({ stops: [1, 2, 3], crews: [{ start: 0 }], cost: () => 0 });
  expect(solveTours(problem)).toEqual([[0, 1, 2]]);
});

test('rejects more stops than the crews can take, and a leg with no cost', () => {
  expect(() => generated(1, 5, [2, 2])).toThrow('cannot take every stop');
  expect(() => problemOf({ stops: [1], crews: [{ start: 0 }], cost: () => NaN })).toThrow('finite');
});
