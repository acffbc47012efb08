import type { Random } from '@fleet/domain/random';
import { avenues, banks, river, townLimits } from './landscape';
import { nameGiver } from './names';
import * as plane from './plane';
import type { Line, Plot } from './plane';

export type StreetKind = 'primary' | 'secondary' | 'residential';

export interface Street {
  name: string;
  kind: StreetKind;
  line: Line;
  /** Traffic goes only the way that the line points. */
  oneWay?: boolean;
  /** Its name where it crosses the river. */
  bridge?: string;
}

/** An unbroken piece of a street, in metres along its line. */
export interface Stretch {
  street: Street;
  from: number;
  to: number;
}

export const quayDistance = river.halfWidth + 26;
const largestNeighbourhoodM2 = 520_000;
const smallestBlockM2 = 2500;
const countryRoadM = 2200;

const largeParks = [
  { name: 'Sample Park', at: [520, 250] },
  { name: 'Observatory Hill', at: [-1000, 1250] },
  { name: 'Botanic Garden', at: [250, -1050] },
  { name: 'Foundry Common', at: [-1750, -1050] },
] as const;

/**
 * Lays out the town by cutting it into ever smaller plots. Each cut is a street that ends on
 * earlier streets, so every corner can be reached from every other, one-way streets included.
 */
export class StreetPlan {
  readonly stretches: Stretch[] = [];
  readonly blocks: Plot[] = [];
  readonly parks: { name?: string; plot: Plot }[] = [];
  private readonly names;

  constructor(private readonly random: Random) {
    this.names = nameGiver(random);
    this.layRingRoad();
    const quarters = [
      ...this.layBank(banks.north, river.line),
      ...this.layBank(banks.south, plane.reversed(river.line)),
    ];
    const neighbourhoods = this.layAvenues(quarters).flatMap((plot) => this.layRoads(plot));
    for (const plot of neighbourhoods) {
      const park = largeParks.find(({ at }) => plane.contains(plot, at));
      if (park) this.parks.push({ name: park.name, plot });
      else for (const block of this.laySideStreets(plot)) this.develop(block);
    }
  }

  private layRingRoad(): void {
    for (const [a, b] of plane.edges(townLimits)) {
      const side = a[0] < 0 ? 'West' : 'East';
      const line = plane.lineThrough(a, b);
      const names = { name: `${side} Ring Road`, bridge: `${side} Bridge` };
      this.pave({ ...names, kind: 'primary', line }, 0, plane.gap(a, b));
    }
  }

  private layBank({ quay, boulevards }: typeof banks.north, waterline: Line): Plot[] {
    const line = plane.movedLeft(waterline, quayDistance);
    this.paveAcross(townLimits, { name: quay, kind: 'secondary', line });
    return boulevards.reduce(
      (plots, boulevard) => this.cut(plots, { ...boulevard, kind: 'primary' }),
      [plane.partLeftOf(townLimits, line)],
    );
  }

  private layAvenues(quarters: Plot[]): Plot[] {
    return avenues.reduce((plots, avenue) => {
      const street: Street = { ...avenue, kind: 'primary' };
      this.paveAcross(townLimits, street, countryRoadM);
      return this.cut(plots, street);
    }, quarters);
  }

  private layRoads(plot: Plot): Plot[] {
    if (plane.area(plot) <= largestNeighbourhoodM2) return [plot];
    const angle = plane.longestEdge(plot).angle + Math.PI / 2 + this.random.between(-0.14, 0.14);
    const line = plane.movedLeft(
      { origin: plane.middle(plot), angle },
      this.random.between(-90, 90),
    );
    const halves = this.cut([plot], { name: this.names.road(), kind: 'secondary', line });
    return halves.flatMap((half) => this.layRoads(half));
  }

  /** Each neighbourhood has a grid of its own, square to its longest side. */
  private laySideStreets(neighbourhood: Plot): Plot[] {
    const { random } = this;
    const along = plane.longestEdge(neighbourhood);
    const across = { ...along, angle: along.angle + Math.PI / 2 };
    const oneWay = plane.gap(plane.middle(neighbourhood), [0, 0]) < 1300;
    const street = (line: Line): Street => ({
      name: this.names.street(),
      kind: 'residential',
      line,
    });

    let plots = [neighbourhood];
    for (const [index, line] of this.parallels(neighbourhood, along, random.between(75, 105))) {
      plots = this.cut(plots, { ...street(index % 2 ? line : plane.reversed(line)), oneWay });
    }
    for (const [, line] of this.parallels(neighbourhood, across, random.between(105, 165))) {
      plots = this.cut(plots, street(line), 0.17);
    }
    return plots;
  }

  private parallels(plot: Plot, { angle }: Line, spacing: number) {
    const base = { origin: plane.middle(plot), angle };
    const offsets = plot.map((corner) => plane.leftOf(base, corner));
    const first = Math.min(...offsets);
    const width = Math.max(...offsets) - first;
    const strips = Math.round(width / spacing);
    return Array.from({ length: strips - 1 }, (_, index): Line => {
      const offset = first + (width * (index + 1 + this.random.between(-0.15, 0.15))) / strips;
      return {
        ...plane.movedLeft(base, offset),
        angle: angle + this.random.between(-0.035, 0.035),
      };
    }).entries();
  }

  private develop(plot: Plot): void {
    if (plane.area(plot) < 1.4 * smallestBlockM2) this.parks.push({ plot });
    else if (this.random.chance(0.035)) this.parks.push({ name: this.names.park(), plot });
    else this.blocks.push(plot);
  }

  private cut(plots: Plot[], street: Street, skippedShare = 0): Plot[] {
    const sides = [street.line, plane.reversed(street.line)];
    return plots.flatMap((plot) => {
      const halves = sides.map((line) => plane.partLeftOf(plot, line));
      const leavesSliver = halves.some((half) => plane.area(half) < smallestBlockM2);
      if (leavesSliver || this.random.chance(skippedShare)) return [plot];
      this.paveAcross(plot, street);
      return halves;
    });
  }

  private paveAcross(plot: Plot, street: Street, beyond = 0): void {
    const ends = plane.chord(plot, street.line).map((end) => plane.aheadOn(street.line, end));
    this.pave(street, Math.min(...ends) - beyond, Math.max(...ends) + beyond);
  }

  /** Joins the new piece to those of the same street that it touches. */
  private pave(street: Street, from: number, to: number): void {
    const touched = this.stretches.find(
      (other) => other.street === street && other.from < to + 1 && other.to > from - 1,
    );
    if (touched) {
      this.stretches.splice(this.stretches.indexOf(touched), 1);
      this.pave(street, Math.min(from, touched.from), Math.max(to, touched.to));
    } else {
      this.stretches.push({ street, from, to });
    }
  }
}
