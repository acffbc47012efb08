/**
 * The geometry of a flat, north-up map. Both engines are only ever given a centre and a zoom,
 * because each treats padding in its own way and keeps it after the move.
 */
import { boundsOf, type Bounds, type Position } from '@fleet/domain/geo';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Padding = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

export interface Camera {
  center: Position;
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

/** What to show: all of a box, or the surroundings of a point. */
export type MapTarget = { bounds: Bounds; maxZoom?: number } | { center: Position; zoom?: number };

export const zooms = { world: 1, street: 16, fit: 17, max: 20 };

export const wholeWorld: MapTarget = { center: { lat: 30, lon: 10 }, zoom: zooms.world };

const worldSize = (zoom: number) => 512 * 2 ** zoom;
const equatorM = 40_075_017;
const radians = Math.PI / 180;
const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** Web Mercator, in pixels from the world's top left corner. */
export function project({ lat, lon }: Position, zoom: number): ScreenPoint {
  const northing = Math.asinh(Math.tan(clamp(lat, -85, 85) * radians));
  const size = worldSize(zoom);
  return { x: (0.5 + lon / 360) * size, y: (0.5 - northing / (2 * Math.PI)) * size };
}

export function unproject({ x, y }: ScreenPoint, zoom: number): Position {
  const northing = (0.5 - y / worldSize(zoom)) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(northing)) / radians, lon: (x / worldSize(zoom) - 0.5) * 360 };
}

export function metresPerPixel({ lat }: Position, zoom: number): number {
  return (equatorM * Math.cos(lat * radians)) / worldSize(zoom);
}

export function positionAt({ center, zoom }: Camera, size: Size, point: ScreenPoint): Position {
  const { x, y } = project(center, zoom);
  return unproject({ x: x + point.x - size.width / 2, y: y + point.y - size.height / 2 }, zoom);
}

export function viewportOf({ center, zoom }: Camera, size: Size): Viewport {
  const southWest = positionAt({ center, zoom }, size, { x: 0, y: size.height });
  const northEast = positionAt({ center, zoom }, size, { x: size.width, y: 0 });
  return { center, zoom, bounds: [southWest.lon, southWest.lat, northEast.lon, northEast.lat] };
}

function fit([west, south, east, north]: Bounds, room: Size, maxZoom = zooms.fit): Camera {
  const from = project({ lat: north, lon: west }, 0);
  const to = project({ lat: south, lon: east }, 0);
  const scale = Math.min(room.width / (to.x - from.x), room.height / (to.y - from.y));
  return {
    center: unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    zoom: clamp(Math.log2(scale), zooms.world, maxZoom),
  };
}

/** Keeps a pin on the edge of a fitted box whole. */
const fitMargin = 36;
const leastRoom = 48;

/** Puts the target in the middle of what the padding leaves uncovered. */
export function cameraFor(target: MapTarget, size: Size, padding: Padding = {}): Camera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const room = {
    width: Math.max(size.width - left - right - 2 * fitMargin, leastRoom),
    height: Math.max(size.height - top - bottom - 2 * fitMargin, leastRoom),
  };
  const { center, zoom = zooms.street } =
    'bounds' in target ? fit(target.bounds, room, target.maxZoom) : target;
  const { x, y } = project(center, zoom);
  return {
    center: unproject({ x: x + (right - left) / 2, y: y + (bottom - top) / 2 }, zoom),
    zoom,
  };
}

export function viewAround(positions: Position[]): MapTarget {
  const bounds = boundsOf(positions);
  return bounds ? { bounds } : wholeWorld;
}
