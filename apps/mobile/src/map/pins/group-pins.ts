import { hasPosition, isWithin, type MaybePosition, type Position } from '@fleet/domain/geo';
import { project, unproject, type ScreenPoint, type Viewport } from '../camera';

export type Group<T> = [T & Position, ...(T & Position)[]];

/** The part of the map that is given pins. */
interface PinWindow {
  zoom: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const windowStep = 256;

/** The viewport with a margin, in coarse steps, so that most frames of a move change nothing. */
export function pinWindow({
  bounds: [west, south, east, north],
  zoom: exact,
}: Viewport): PinWindow {
  // A flight to zoom 16 may end a hair short of it.
  const zoom = Math.floor(exact * 2 + 0.01) / 2;
  const from = project({ lat: north, lon: west }, zoom);
  const to = project({ lat: south, lon: east }, zoom);
  const before = (pixels: number) => Math.floor(pixels / windowStep - 0.5) * windowStep;
  const after = (pixels: number) => Math.ceil(pixels / windowStep + 0.5) * windowStep;
  return {
    zoom,
    left: before(from.x),
    top: before(from.y),
    right: after(to.x),
    bottom: after(to.y),
  };
}

/** In pixels. Close up it only keeps pins and badges apart; far out it also keeps the map calm. */
const pinSpacing = (zoom: number) => (zoom >= 15.5 ? 50 : 76);

/**
 * Gathers what would overlap. A group stands where its first member does, not at its centre of
 * gravity, which could lie on top of a neighbour. Earlier things are preferred as first members,
 * but moving ones come last, or a group would ride along with them.
 * It runs over the whole fleet every second, so it makes one pass and builds no index of it.
 */
export function groupPins<T extends MaybePosition>(
  things: readonly T[],
  { zoom, left, top, right, bottom }: PinWindow,
  isMoving: (thing: T) => boolean,
): Group<T>[] {
  const southWest = unproject({ x: left, y: bottom }, zoom);
  const northEast = unproject({ x: right, y: top }, zoom);
  const bounds: Viewport['bounds'] = [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  const spacing = pinSpacing(zoom);
  // Each cell of this grid lists the groups that stand in it or next to it.
  const columns = Math.ceil((right - left) / spacing) + 2;
  const steps = [-columns, 0, columns].flatMap((row) => [row - 1, row, row + 1]);
  const cells = new Map<number, (ScreenPoint & { group: Group<T> })[]>();
  const groups: Group<T>[] = [];

  function place(thing: T & Position) {
    const { x, y } = project(thing, zoom);
    const cell = Math.floor((y - top) / spacing) * columns + Math.floor((x - left) / spacing);
    for (const near of cells.get(cell) ?? []) {
      if ((near.x - x) ** 2 + (near.y - y) ** 2 > spacing ** 2) continue;
      near.group.push(thing);
      return;
    }
    const group: Group<T> = [thing];
    groups.push(group);
    for (const step of steps) {
      cells.set(cell + step, [...(cells.get(cell + step) ?? []), { x, y, group }]);
    }
  }

  const moving = [];
  for (const thing of things) {
    if (!hasPosition(thing) || !isWithin(bounds, thing)) continue;
    if (isMoving(thing)) moving.push(thing);
    else place(thing);
  }
  moving.forEach(place);
  return groups;
}
