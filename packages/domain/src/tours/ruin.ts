import type { Random } from '../random';
import type { Tour } from './problem';

const mostStrings = 3;
const longestString = 10;

/**
 * Takes a string of consecutive stops out of each of a few tours that pass one spot, and returns
 * those stops. `nearby` lists stops by their distance from that spot.
 */
export function ruin(tours: Tour[], nearby: readonly number[], random: Random): number[] {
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
