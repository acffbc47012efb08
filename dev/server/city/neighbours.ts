import { at } from '@fleet/domain/at';
import type { Position } from '@fleet/domain/geo';
import Flatbush from 'flatbush';
import { offset } from '../town/metres';

/** Finds the places closest to a position, closest first. */
export function neighbourFinder<Place extends Position>(places: readonly Place[]) {
  const origin = at(places, 0);
  const index = new Flatbush(places.length);
  for (const place of places) index.add(...offset(origin, place));
  index.finish();
  return (position: Position, count: number) =>
    index.neighbors(...offset(origin, position), count).map((found) => at(places, found));
}
