import { at } from '../at';
import type { Random } from '../random';
import type { Problem, Tour } from './problem';

/** The second cut falls beside one of this many stops nearest to the first. */
const reach = 20;

interface Cut {
  tour: Tour;
  capacity: number;
  gap: number;
}

/**
 * Cuts the tours twice near one spot and joins the pieces in another way. That turns or moves a
 * long stretch whole, which taking out a few stops at a time would hardly ever do. Returns the
 * stops that a crew then has no room for.
 */
export function reconnect(
  problem: Problem,
  tours: Tour[],
  nearby: readonly number[],
  random: Random,
): number[] {
  const neighbour = at(nearby, random.integer(0, Math.min(reach, nearby.length - 1)));
  const first = cutBeside(problem, tours, at(nearby, 0), random);
  const second = cutBeside(problem, tours, neighbour, random);
  if (first.tour !== second.tour) return swapTails(first, second);
  moveStretch(first.tour, Math.min(first.gap, second.gap), Math.max(first.gap, second.gap), random);
  return [];
}

function cutBeside({ capacities }: Problem, tours: Tour[], stop: number, random: Random): Cut {
  const crew = tours.findIndex((tour) => tour.includes(stop));
  const tour = at(tours, crew);
  return { tour, capacity: at(capacities, crew), gap: tour.indexOf(stop) + random.integer(0, 1) };
}

function swapTails(first: Cut, second: Cut): number[] {
  const firstTail = first.tour.splice(first.gap);
  first.tour.push(...second.tour.splice(second.gap));
  second.tour.push(...firstTail);
  return [...first.tour.splice(first.capacity), ...second.tour.splice(second.capacity)];
}

function moveStretch(tour: Tour, start: number, end: number, random: Random): void {
  const takesTheTail = random.chance(0.3);
  const stretch = tour.splice(start, (takesTheTail ? tour.length : end) - start);
  if (random.chance(0.5)) stretch.reverse();
  const staysInPlace = random.chance(0.3);
  tour.splice(staysInPlace ? start : random.integer(0, tour.length), 0, ...stretch);
}
