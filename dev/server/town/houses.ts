import type { Position } from '@fleet/domain/geo';
import type { Random } from '@fleet/domain/random';
import { onEarth, river, townLimits } from './landscape';
import * as plane from './plane';
import { quayDistance, type Stretch } from './street-plan';

export interface Address extends Position {
  street: string;
  housenumber: string;
}

const doorEveryM = 48;
const setbackM = 11;

/** Odd numbers on the left and even on the right, rising along each street. */
export function numberHouses(stretches: Stretch[]): Address[] {
  const lastNumbers = new Map<string, number>();
  const addresses: Address[] = [];
  for (const { street, from, to } of stretches.toSorted((a, b) => a.from - b.from)) {
    for (let ahead = from + doorEveryM / 2; ahead < to - setbackM; ahead += doorEveryM) {
      const number = (lastNumbers.get(street.name) ?? 0) + 1;
      const door = plane.pointOn(street.line, ahead, number % 2 ? setbackM : -setbackM);
      const isOnLand = Math.abs(plane.leftOf(river.line, door)) > quayDistance - 2 * setbackM;
      if (!isOnLand || !plane.contains(townLimits, door)) continue;
      lastNumbers.set(street.name, number);
      addresses.push({ ...onEarth(door), street: street.name, housenumber: String(number) });
    }
  }
  return addresses;
}

/** A row of houses along each side of the block, around a yard. */
export function buildHouses(block: plane.Plot, random: Random): plane.Plot[] {
  const sides = plane.edges(plane.inset(block, setbackM));
  const fronts = sides.map((side) => plane.lineThrough(...side));
  const houses: plane.Plot[] = [];
  for (const side of sides) {
    const front = plane.lineThrough(...side);
    // The last few metres belong to the corner house of the next side.
    const length = plane.gap(...side) - 21;
    for (let from = 0; from < length - 8;) {
      const to = Math.min(from + random.between(16, 42), length);
      const depth = random.between(12, 20);
      const outline = [
        plane.pointOn(front, from, 0.1),
        plane.pointOn(front, to, 0.1),
        plane.pointOn(front, to, depth),
        plane.pointOn(front, from, depth),
      ];
      houses.push(fronts.reduce(plane.partLeftOf, outline));
      from = to + (random.chance(0.25) ? 7 : 1.2);
    }
  }
  return houses.filter((house) => plane.area(house) > 60);
}
