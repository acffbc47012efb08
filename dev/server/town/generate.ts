import type { Position } from '@fleet/domain/geo';
import { Random } from '@fleet/domain/random';
import { buildHouses, numberHouses, type Address } from './houses';
import { avenues, banks, onEarth, river, townLimits, type Bank } from './landscape';
import * as plane from './plane';
import { buildRoads, type Road } from './roads';
import { StreetPlan } from './street-plan';

/** A closed, anticlockwise ring. */
export type Outline = Position[];

export interface Town {
  limits: Outline;
  roads: Road[];
  addresses: Address[];
  river: { name: string; course: Position[]; outline: Outline; shores: Outline };
  parks: { name?: string; middle: Position; outline: Outline }[];
  ponds: Outline[];
  districts: { name: string; bank: Bank; outline: Outline }[];
  /** Only the base map needs these, so they are built when it asks. */
  buildings(): Outline[];
}

const seed = 41_012;
const riverReachM = 12_000;

const outlineOf = (plot: plane.Plot, step = 45) =>
  plane.subdivided(plane.closed(plot), step).map(onEarth);

function riverBand(halfWidth: number): Outline {
  const corner = (ahead: number, left: number) =>
    plane.pointOn(river.line, ahead * riverReachM, left * halfWidth);
  return outlineOf([corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)]);
}

function pondIn(park: plane.Plot): Outline {
  const axis = { ...plane.longestEdge(park), origin: plane.middle(park) };
  const size = Math.sqrt(plane.area(park)) / 9;
  const shore = Array.from({ length: 40 }, (_, index) => {
    const turn = (index / 20) * Math.PI;
    const radius = size * (1 + 0.18 * Math.sin(3 * turn + size));
    return plane.pointOn(
      axis,
      1.6 * radius * Math.cos(turn) + size,
      radius * Math.sin(turn) - size,
    );
  });
  return outlineOf(shore);
}

function districtsOf(bank: Bank): Town['districts'] {
  // A little wider than the town, so that both kerbs of the ring road are inside.
  const whole = townLimits.map((corner) => plane.between([0, -250], corner, 1.015));
  const side = plane.partLeftOf(whole, bank === 'north' ? river.line : plane.reversed(river.line));
  return banks[bank].districts.map((name, index) => {
    const borders = avenues.map(({ line }, place) => (place < index ? plane.reversed(line) : line));
    return { name, bank, outline: outlineOf(borders.reduce(plane.partLeftOf, side), 160) };
  });
}

/** The same town on every run and every machine. */
export function generateTown(): Town {
  const { stretches, blocks, parks } = new StreetPlan(new Random(seed));
  const course = [-riverReachM, riverReachM].map((ahead) => plane.pointOn(river.line, ahead));
  return {
    limits: outlineOf(townLimits),
    roads: buildRoads(stretches),
    addresses: numberHouses(stretches),
    river: {
      name: river.name,
      course: plane.subdivided(course, 45).map(onEarth),
      outline: riverBand(river.halfWidth),
      shores: riverBand(river.halfWidth + 22),
    },
    parks: parks.map(({ name, plot }) => ({
      name,
      middle: onEarth(plane.middle(plot)),
      outline: outlineOf(plot),
    })),
    ponds: parks.filter(({ plot }) => plane.area(plot) > 150_000).map(({ plot }) => pondIn(plot)),
    districts: [...districtsOf('north'), ...districtsOf('south')],
    buildings() {
      const random = new Random(seed);
      return blocks.flatMap((block) => buildHouses(block, random)).map((house) => outlineOf(house));
    },
  };
}
