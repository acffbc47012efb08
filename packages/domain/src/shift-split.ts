import { distanceM, type Position } from './geo';
import { totalCapacity } from './shift';
import { problemOf, type Tour } from './tours/problem';
import { solveTours } from './tours/solve';

export interface ShiftWork {
  stops: Position[];
  crews: { start: Position; capacity: number }[];
}

/** A crew may take this much more than its share, where that saves driving. */
const leeway = 1.1;

/**
 * A tour for each crew, by straight lines. The shortest plan would fill one van and send the others
 * home, so each crew is held near its share of the stops. This takes seconds.
 */
export function splitShift({ stops, crews }: ShiftWork): Tour[] {
  const load = Math.min(1, (leeway * stops.length) / totalCapacity(crews));
  const shares = crews.map(({ start, capacity }) => ({
    start,
    capacity: Math.ceil(capacity * load),
  }));
  return solveTours(problemOf({ stops, crews: shares, cost: distanceM }));
}
