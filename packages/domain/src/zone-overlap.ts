import { area } from '@turf/area';
import { isWithin, metresPerDegree, type Bounds } from './geo';
import type { ZoneGeometry } from './zone';
import { changedBounds } from './zone-change';
import { boundsOfLines, byLatitude, edgesNear, lonAt } from './zone-edges';
import { polygonsOf } from './zone-geometry';

/** Neighbours that share a border overlap by rounding errors. */
const sliverM2 = 1;
const leastStrips = 1000;

type Shapes = Record<'other' | 'after', ZoneGeometry> & { before: ZoneGeometry | undefined };

/**
 * Whether a zone that goes from `before` to `after` encroaches on any of the others. It does so
 * by covering more of one, or by shrinking until it wins an overlap that it used to lose.
 */
export function encroaches(others: ZoneGeometry[], after: ZoneGeometry, before?: ZoneGeometry) {
  if (others.length === 0) return false;
  const [afterM2, beforeM2] = [area(after), before ? area(before) : 0];
  const changed = changedBounds(after, before);
  return others.some((other) =>
    afterM2 < beforeM2 && startsWinning(area(other), afterM2, beforeM2)
      ? coversMore({ other, after, before: undefined }, changedBounds(after))
      : coversMore({ other, after, before }, changed),
  );
}

/**
 * The new cover is summed in thin strips by the even-odd rule, the one that places vehicles. Turf's
 * `intersect` takes seconds on city boundaries, and ignores a hole that reaches outside its ring.
 */
function coversMore(shapes: Shapes, changed: Bounds): boolean {
  const box = commonPart(changed, boundsOfLines(polygonsOf(shapes.other).flat()));
  if (!box) return false;
  const edges = edgesLevelWith(box, shapes);
  const widthAt = newCoverAlongParallels(edges);

  let coveredM2 = 0;
  let [, from] = box;
  for (const to of stripEnds(edges, box)) {
    const lat = (from + to) / 2;
    coveredM2 +=
      widthAt(lat) * Math.cos((lat * Math.PI) / 180) * (to - from) * metresPerDegree ** 2;
    if (coveredM2 > sliverM2) return true;
    from = to;
  }
  return false;
}

/** Zones of about one size tie, and their age decides. So shrinking into or out of a tie counts. */
function startsWinning(otherM2: number, afterM2: number, beforeM2: number): boolean {
  return beforeM2 > otherM2 - sliverM2 && afterM2 < otherM2 + sliverM2;
}

function commonPart(a: Bounds, b: Bounds): Bounds | undefined {
  const [west, south] = [Math.max(a[0], b[0]), Math.max(a[1], b[1])];
  const [east, north] = [Math.min(a[2], b[2]), Math.min(a[3], b[3])];
  return west < east && south < north ? [west, south, east, north] : undefined;
}

type Edges = ReturnType<typeof edgesLevelWith>;

function edgesLevelWith([, south, , north]: Bounds, shapes: Shapes) {
  const belt: Bounds = [-Infinity, south, Infinity, north];
  return (['other', 'after', 'before'] as const).flatMap((shape) =>
    (shapes[shape] ? polygonsOf(shapes[shape]) : []).flatMap((rings, part) =>
      rings.flatMap((ring) => edgesNear(belt, ring)).map((edge) => ({ shape, part, edge })),
    ),
  );
}

/** A strip ends at every corner, so that no part of a shape can lie between two of them. */
function stripEnds(edges: Edges, box: Bounds): number[] {
  const [, south, , north] = box;
  const corners = edges.map(({ edge: [lon, lat] }) => ({ lon, lat }));
  const step = (north - south) / leastStrips;
  const lats = new Set([
    ...corners.filter((corner) => isWithin(box, corner)).map(({ lat }) => lat),
    ...Array.from({ length: leastStrips }, (_, n) => north - n * step),
  ]);
  return [...lats].filter((lat) => lat > south && lat <= north).sort((a, b) => a - b);
}

/** For a latitude: the degrees of longitude that are in `other` and `after`, and not in `before`. */
function newCoverAlongParallels(edges: Edges) {
  const edgesAt = byLatitude(edges, ({ edge }) => edge);
  // Every part that a parallel enters it also leaves, so these are empty again for the next.
  const partsAround = { other: new Set(), after: new Set(), before: new Set() };
  const { other, after, before } = partsAround;

  return (lat: number) => {
    const borders = [];
    for (const { shape, part, edge } of edgesAt(lat)) {
      const lon = lonAt(edge, lat);
      if (lon !== undefined) borders.push({ shape, part, lon });
    }

    let width = 0;
    let west = 0;
    for (const { shape, part, lon } of borders.sort((a, b) => a.lon - b.lon)) {
      if (other.size && after.size && !before.size) width += lon - west;
      if (!partsAround[shape].delete(part)) partsAround[shape].add(part);
      west = lon;
    }
    return width;
  };
}
