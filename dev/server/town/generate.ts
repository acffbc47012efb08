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
  parks: { name?: string; large: boolean; middle: Position; outline: Outline }[];
  ponds: Outline[];
  woods: Outline[];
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

/** A rounded, uneven shape that is longest along the axis. */
function patch(axis: plane.Line, size: number): Outline {
  const rim = Array.from({ length: 60 }, (_, index) => {
    const turn = (index / 30) * Math.PI;
    const radius = size * (1 + 0.17 * Math.sin(3 * turn + size) + 0.06 * Math.sin(5 * turn - size));
    return plane.pointOn(axis, 1.6 * radius * Math.cos(turn), radius * Math.sin(turn));
  });
  return outlineOf(rim);
}

const isLarge = (park: plane.Plot) => plane.area(park) > 150_000;

/** Off centre, which leaves room for the park's name. */
function pondIn(park: plane.Plot): Outline {
  const axis = { ...plane.longestEdge(park), origin: plane.middle(park) };
  const size = Math.sqrt(plane.area(park)) / 9;
  return patch({ ...axis, origin: plane.pointOn(axis, 1.4 * size, -1.4 * size) }, size);
}

function woodsAroundTown(random: Random): Outline[] {
  return Array.from({ length: 36 }, () => {
    const outwards = { origin: [0, 0], angle: random.between(0, 2 * Math.PI) } as const;
    const origin = plane.pointOn(outwards, random.between(2700, 6500));
    return patch({ origin, angle: random.between(0, Math.PI) }, random.between(180, 560));
  });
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
      large: isLarge(plot),
      middle: onEarth(plane.middle(plot)),
      outline: outlineOf(plot),
    })),
    ponds: parks
      .map(({ plot }) => plot)
      .filter(isLarge)
      .map(pondIn),
    woods: woodsAroundTown(new Random(seed)),
    districts: [...districtsOf('north'), ...districtsOf('south')],
    buildings() {
      const random = new Random(seed);
      return blocks.flatMap((block) => buildHouses(block, random)).map((house) => outlineOf(house));
    },
  };
}
