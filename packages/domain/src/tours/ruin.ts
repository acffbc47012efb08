import type { Random } from '../random';
import type { Tour } from './problem';

const clearingRate = 0.4;
const largestClearing = 10;
const mostStrings = 3;
const longestString = 10;

/** Takes out some stops near one spot, and returns them. `nearby` lists stops by distance from it. */
export function ruin(tours: Tour[], nearby: readonly number[], random: Random): number[] {
  return random.chance(clearingRate)
    ? removeEach(tours, nearby.slice(0, random.integer(2, largestClearing)))
    : removeStrings(tours, nearby, random);
}

function removeEach(tours: Tour[], stops: number[]): number[] {
  const removed: number[] = [];
  for (const stop of stops) {
    const tour = tours.find((each) => each.includes(stop));
    if (!tour) continue;
    tour.splice(tour.indexOf(stop), 1);
    removed.push(stop);
  }
  return removed;
}

/** A string of consecutive stops from each of a few tours that pass the spot. */
function removeStrings(tours: Tour[], nearby: readonly number[], random: Random): number[] {
  const strings = Math.min(tours.length, random.integer(1, mostStrings));
  const ruined: Tour[] = [];
  const removed: number[] = [];
  for (const stop of nearby) {
    if (ruined.some((tour) => tour.includes(stop))) continue;
    const tour = tours.find((each) => each.includes(stop));
    if (!tour) continue;
    removed.push(...removeString(tour, tour.indexOf(stop), random));
    ruined.push(tour);
    if (ruined.length === strings) break;
  }
  return removed;
}

function removeString(tour: Tour, through: number, random: Random): number[] {
  const length = random.integer(1, Math.min(tour.length, longestString));
  const earliest = Math.max(0, through - length + 1);
  const latest = Math.min(through, tour.length - length);
  return tour.splice(random.integer(earliest, latest), length);
}
