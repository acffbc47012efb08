import { at } from '../at';
import type { Random } from '../random';
import { legCost, startOf, type Problem, type Tour } from './problem';

/** The second cut falls beside one of this many stops nearest to the first. */
const reach = 20;
const wholeTailRate = 0.25;
const turnRate = 0.3;

/** The gap before `tour[gap]` in a crew's tour. */
interface Cut {
  crew: number;
  tour: Tour;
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
  const first = cutBeside(tours, at(nearby, 0), random);
  const second = cutBeside(tours, neighbour, random);
  if (first.crew !== second.crew) return swapTails(problem, first, second);

  const earlier = first.gap < second.gap ? first : second;
  const length = random.chance(wholeTailRate)
    ? first.tour.length
    : Math.abs(first.gap - second.gap);
  moveStretch(problem, earlier, length, random.chance(turnRate));
  return [];
}

function cutBeside(tours: Tour[], stop: number, random: Random): Cut {
  const crew = tours.findIndex((tour) => tour.includes(stop));
  const tour = at(tours, crew);
  return { crew, tour, gap: tour.indexOf(stop) + random.integer(0, 1) };
}

function swapTails({ capacities }: Problem, first: Cut, second: Cut): number[] {
  const firstTail = first.tour.splice(first.gap);
  first.tour.push(...second.tour.splice(second.gap));
  second.tour.push(...firstTail);
  return [
    ...first.tour.splice(at(capacities, first.crew)),
    ...second.tour.splice(at(capacities, second.crew)),
  ];
}

/** Moves the stops after the cut to the cheapest gap that changes the tour. */
function moveStretch(problem: Problem, cut: Cut, length: number, isTurned: boolean): void {
  const { crew, tour } = cut;
  const stretch = tour.splice(cut.gap, length);
  if (stretch.length === 0) return;
  if (isTurned) stretch.reverse();
  const entrance = at(stretch, 0);
  const exit = at(stretch, stretch.length - 1);

  let cheapest = { added: Infinity, gap: cut.gap };
  let before = startOf(problem, crew);
  for (let gap = 0; gap <= tour.length; gap++) {
    let added = legCost(problem, before, entrance);
    if (gap < tour.length) {
      const after = at(tour, gap);
      added += legCost(problem, exit, after) - legCost(problem, before, after);
      before = after;
    }
    if (added < cheapest.added && (isTurned || gap !== cut.gap)) cheapest = { added, gap };
  }
  tour.splice(cheapest.gap, 0, ...stretch);
}
