import { at } from '@fleet/domain/at';

/** Metres east and north of the town's centre, on the flat plan where every street is straight. */
export type Point = readonly [x: number, y: number];

/** Convex and anticlockwise, without a repeated first corner. */
export type Plot = Point[];

export interface Line {
  origin: Point;
  /** Radians, anticlockwise from east. */
  angle: number;
}

export const gap = (a: Point, b: Point) => Math.hypot(b[0] - a[0], b[1] - a[1]);

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function lineThrough(from: Point, to: Point): Line {
  return { origin: from, angle: Math.atan2(to[1] - from[1], to[0] - from[0]) };
}

export function pointOn({ origin: [x, y], angle }: Line, ahead: number, left = 0): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x + ahead * cos - left * sin, y + ahead * sin + left * cos];
}

export function aheadOn({ origin, angle }: Line, [x, y]: Point): number {
  return (x - origin[0]) * Math.cos(angle) + (y - origin[1]) * Math.sin(angle);
}

export function leftOf({ origin, angle }: Line, [x, y]: Point): number {
  return (y - origin[1]) * Math.cos(angle) - (x - origin[0]) * Math.sin(angle);
}

export const movedLeft = (line: Line, by: number) => ({ ...line, origin: pointOn(line, 0, by) });
export const reversed = (line: Line) => ({ ...line, angle: line.angle + Math.PI });

export function pairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [at(items, index), item]);
}

export const closed = (plot: Plot) => [...plot, ...plot.slice(0, 1)];
export const edges = (plot: Plot) => pairs(closed(plot));

export function area(plot: Plot): number {
  return edges(plot).reduce((sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1], 0) / 2;
}

/** The centre of mass. */
export function middle(plot: Plot): Point {
  const moment = (axis: 0 | 1) =>
    edges(plot).reduce((sum, [a, b]) => sum + (a[axis] + b[axis]) * (a[0] * b[1] - b[0] * a[1]), 0);
  return [moment(0) / 6 / area(plot), moment(1) / 6 / area(plot)];
}

export function longestEdge(plot: Plot): Line {
  return lineThrough(...edges(plot).reduce((a, b) => (gap(...b) > gap(...a) ? b : a)));
}

function crossing(line: Line, a: Point, b: Point): Point[] {
  const [from, to] = [leftOf(line, a), leftOf(line, b)];
  return from > 0 === to > 0 ? [] : [between(a, b, from / (from - to))];
}

/** Where the line enters and leaves the plot, or nothing if it misses. */
export function chord(plot: Plot, line: Line): Point[] {
  return edges(plot).flatMap(([a, b]) => crossing(line, a, b));
}

export function partLeftOf(plot: Plot, line: Line): Plot {
  return edges(plot).flatMap(([a, b]) => [
    ...(leftOf(line, a) > 0 ? [a] : []),
    ...crossing(line, a, b),
  ]);
}

export function inset(plot: Plot, by: number): Plot {
  return edges(plot).reduce(
    (rest, edge) => partLeftOf(rest, movedLeft(lineThrough(...edge), by)),
    plot,
  );
}

export function contains(plot: Plot, point: Point): boolean {
  return edges(plot).every((edge) => leftOf(lineThrough(...edge), point) >= 0);
}

/** Adds points, so that the path still looks smooth once it is bent. */
export function subdivided(path: Point[], step: number): Point[] {
  const rest = pairs(path).flatMap(([a, b]) => {
    const parts = Math.ceil(gap(a, b) / step);
    const inner = Array.from({ length: parts - 1 }, (_, i) => between(a, b, (i + 1) / parts));
    return [...inner, b];
  });
  return [...path.slice(0, 1), ...rest];
}
