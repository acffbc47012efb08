import { hasPosition, isWithin, type MaybePosition, type Position } from '@fleet/domain/geo';
import Supercluster from 'supercluster';
import { project, unproject, type Viewport } from '../camera';
import { pointFeature } from '../features';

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
 * gravity, which could lie on top of a neighbour. Earlier things are preferred as first members.
 */
export function groupPins<T extends MaybePosition>(
  things: readonly T[],
  { zoom, left, top, right, bottom }: PinWindow,
): Group<T>[] {
  const southWest = unproject({ x: left, y: bottom }, zoom);
  const northEast = unproject({ x: right, y: top }, zoom);
  const bounds: Viewport['bounds'] = [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  const points = things
    .filter((thing) => isWithin(bounds, thing))
    .filter(hasPosition)
    .map((thing) => pointFeature(thing, { thing }));

  // One level is all that is needed, so the zoom goes into the size of the world.
  return new Supercluster<{ thing: T & Position }, { members: Group<T> }>({
    maxZoom: 0,
    extent: 512 * 2 ** zoom,
    radius: pinSpacing(zoom),
    map: ({ thing }) => ({ members: [thing] }),
    reduce: (group, { members }) => void group.members.push(...members),
  })
    .load(points)
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties }) => ('cluster' in properties ? properties.members : [properties.thing]));
}
