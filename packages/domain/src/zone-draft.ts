/** A zone's shape while it is edited. Every edit gives a new draft, so undo is a list of drafts. */
import type { Position as Vertex } from 'geojson';
import { at } from './at';
import { distanceM, isWithin, type Bounds, type Position } from './geo';
import type { ZoneGeometry } from './zone';
import { polygonsOf } from './zone-geometry';

/** Parts, each an outer ring and its holes. A ring does not repeat its first corner. */
export type ZoneDraft = Vertex[][][];

export interface CornerPlace {
  part: number;
  ring: number;
  index: number;
}

/** Something to tap: a corner, or the middle of an edge, where a corner can be added. */
export interface Handle extends CornerPlace, Position {
  kind: 'corner' | 'middle';
}

export const emptyDraft: ZoneDraft = [[[]]];

export function draftOf(geometry: ZoneGeometry): ZoneDraft {
  return polygonsOf(geometry).map((rings) => rings.map((ring) => ring.slice(0, -1)));
}

/** Undefined until the draft encloses an area. */
export function geometryOf(draft: ZoneDraft): ZoneGeometry | undefined {
  if (draft.flat().some((ring) => ring.length < 3)) return undefined;
  const parts = draft.map((rings) => rings.map((ring) => [...ring, at(ring, 0)]));
  return parts.length === 1
    ? { type: 'Polygon', coordinates: at(parts, 0) }
    : { type: 'MultiPolygon', coordinates: parts };
}

export function outerRing(draft: ZoneDraft): Vertex[] {
  return at(at(draft, 0), 0);
}

export function appendCorner(draft: ZoneDraft, position: Position): ZoneDraft {
  return insertCorner(draft, { part: 0, ring: 0, index: outerRing(draft).length }, position);
}

export function insertCorner(draft: ZoneDraft, place: CornerPlace, position: Position): ZoneDraft {
  return spliced(draft, place, 0, [position]);
}

export function moveCorner(draft: ZoneDraft, place: CornerPlace, position: Position): ZoneDraft {
  return spliced(draft, place, 1, [position]);
}

/** A hole or a part that is left with two corners goes altogether, unless it is the only part. */
export function removeCorner(draft: ZoneDraft, place: CornerPlace): ZoneDraft {
  const cut = spliced(draft, place, 1, []);
  const whole = cut
    .filter((rings) => at(rings, 0).length >= 3)
    .map((rings) => rings.filter((ring) => ring.length >= 3));
  return whole.length ? whole : [[outerRing(cut)]];
}

export function handlesWithin(draft: ZoneDraft, bounds: Bounds): Handle[] {
  return draft
    .flatMap((rings, part) => rings.flatMap((corners, ring) => handlesOf(corners, part, ring)))
    .filter((handle) => isWithin(bounds, handle));
}

/** A corner in reach wins over a middle, however short the edge between them. */
export function handleAt(
  handles: Handle[],
  position: Position,
  reachM: number,
): Handle | undefined {
  const inReach = handles
    .filter((handle) => distanceM(handle, position) <= reachM)
    .sort((a, b) => distanceM(a, position) - distanceM(b, position));
  return inReach.find(({ kind }) => kind === 'corner') ?? inReach[0];
}

function handlesOf(corners: Vertex[], part: number, ring: number): Handle[] {
  return corners.flatMap(([lon = 0, lat = 0], index): Handle[] => {
    const corner: Handle = { kind: 'corner', part, ring, index, lat, lon };
    if (corners.length < 3) return [corner];
    const [nextLon = 0, nextLat = 0] = at(corners, (index + 1) % corners.length);
    const middle = { lat: (lat + nextLat) / 2, lon: (lon + nextLon) / 2 };
    return [corner, { kind: 'middle', part, ring, index: index + 1, ...middle }];
  });
}

/** Six decimals are about 10 cm. */
const toVertex = ({ lat, lon }: Position) => [lon, lat].map((value) => Number(value.toFixed(6)));

function spliced(draft: ZoneDraft, place: CornerPlace, removed: number, added: Position[]) {
  const copy = draft.map((rings) => [...rings]);
  const rings = at(copy, place.part);
  const corners = [...at(rings, place.ring)];
  corners.splice(place.index, removed, ...added.map(toVertex));
  rings[place.ring] = corners;
  return copy;
}
