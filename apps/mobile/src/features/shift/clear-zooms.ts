import type { Position } from '@fleet/domain/geo';
import { project } from '../../map/camera';

/** For each place, the zoom from which it stands so many pixels from every place before it. */
export function clearZooms(places: Position[], pixels: number): number[] {
  const points = places.map((place) => project(place, 0));
  return points.map(({ x, y }, index) => {
    const gap = points
      .slice(0, index)
      .reduce((least, other) => Math.min(least, Math.hypot(other.x - x, other.y - y)), Infinity);
    return Math.log2(pixels / gap);
  });
}
