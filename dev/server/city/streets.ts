import { at } from '@fleet/domain/at';
import type { Position } from '@fleet/domain/geo';
import type { Random } from '@fleet/domain/random';
import { offset, shifted } from '../town/metres';
import { lineThrough, pairs, pointOn } from '../town/plane';
import type { Road } from '../town/roads';
import { neighbourFinder } from './neighbours';

/** From one node of a road to the next, in a direction that traffic may take. */
interface Step {
  from: Position;
  to: Position;
  road: Road;
}

const kerbM = 5;
/** Riders put up with a slightly worse heading to save a turn. */
const turnCost = 0.35;
/** A rider who does worse than this on average gives up and parks. */
const leastGainPerStepM = 28;

const metresApart = (a: Position, b: Position) => Math.hypot(...offset(a, b));

/** Somewhere along the step, on its right-hand side. */
export function kerbOf({ from, to }: Step, random: Random): Position {
  const way = offset(from, to);
  const ahead = Math.hypot(...way) * random.between(0.15, 0.85);
  return shifted(from, pointOn(lineThrough([0, 0], way), ahead, -kerbM));
}

export class Streets {
  readonly steps: Step[];
  private readonly exits = new Map<Position, Step[]>();
  private readonly nodesNear;

  constructor(roads: Road[]) {
    this.steps = roads.flatMap((road) =>
      (road.oneWay ? [road.nodes] : [road.nodes, road.nodes.toReversed()])
        .flatMap(pairs)
        .map(([from, to]) => ({ from, to, road })),
    );
    for (const step of this.steps) {
      this.exits.set(step.from, [...(this.exits.get(step.from) ?? []), step]);
    }
    this.nodesNear = neighbourFinder([...this.exits.keys()]);
  }

  /** A ride's corners, with enough points between them to follow a curve, ending at a kerb. */
  ride(from: Position, goal: Position, random: Random): Position[] {
    const steps = this.headFor(goal, at(this.nodesNear(from, 1), 0));
    while (steps.at(-1)?.road.bridge) steps.pop();
    const last = steps.at(-1);
    if (!last) return [];
    const marked = steps.filter((step, n) => n % 4 === 0 || step.road !== steps[n - 1]?.road);
    return [...marked.map((step) => step.from), kerbOf(last, random)];
  }

  /** Like someone with no map: at each junction, the street that points most nearly at the goal. */
  private headFor(goal: Position, start: Position): Step[] {
    const mostSteps = metresApart(start, goal) / leastGainPerStepM;
    const steps: Step[] = [];
    const passed = new Set([start]);
    const cost = ({ from, to, road }: Step) =>
      (metresApart(to, goal) - metresApart(from, goal)) / metresApart(from, to) +
      (road === steps.at(-1)?.road ? 0 : turnCost);

    for (let here = start; steps.length < mostSteps && metresApart(here, goal) > 50;) {
      const [best] = (this.exits.get(here) ?? [])
        .filter(({ to }) => !passed.has(to))
        .sort((a, b) => cost(a) - cost(b));
      if (!best) break;
      steps.push(best);
      here = best.to;
      passed.add(here);
    }
    return steps;
  }
}
