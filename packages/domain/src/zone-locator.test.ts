import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { expect, test } from 'vitest';
import { refusalOfInput } from './invalid-input';
import { Random } from './random';
import { maxZoneVertices, zoneGeometrySchema } from './zone-geometry';
import { zoneLocator } from './zone-locator';

const box = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const zone = (id, geometry) => ({ id, geometry: zoneGeometrySchema.parse(geometry) });
const idsAlongDiagonal = (zones, ...steps) =>
  steps.map((step) => zoneLocator(zones)({ lat: step, lon: step })?.id);

function star(corners: number, random = new Random(1)) {
  return Array.from({ length: corners }, (_, n) => {
    const [angle, radius] = [(2 * Math.PI * n) / corners, random.between(0.5, 1)];
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

test('a hole is outside, in either winding, with or without heights', () => {
  for (const hole of [box(4, 6), box(4, 6).reverse(), box(4, 6).map((xy) => [...xy, 240])]) {
    const zones = [zone('1', polygon(box(0, 10), hole))];
    expect(idsAlongDiagonal(zones, 2, 5, 11)).toEqual(['1', undefined, undefined]);
  }
});

test('every part of a MultiPolygon counts, an island in a hole too', () => {
  const coordinates = [[box(0, 10), box(2, 8)], [box(4, 6)], [box(20, 30)]];
  const zones = [zone('1', { type: 'MultiPolygon', coordinates })];
  expect(idsAlongDiagonal(zones, 3, 5, 15, 25)).toEqual([undefined, '1', undefined, '1']);
});

test('the smallest zone wins, then the oldest', () => {
  const zones = [
    zone('1', polygon(box(0, 10))),
    zone('10', polygon(box(4, 6))),
    zone('9', polygon(box(4, 6))),
  ];
  expect(idsAlongDiagonal(zones, 1, 5)).toEqual(['1', '9']);
  expect(idsAlongDiagonal([], 1)).toEqual([undefined]);
});

test('agrees with turf on a ragged ring and on one that crosses itself', () => {
  const random = new Random(2);
  for (const ring of [star(3000), random.shuffled(star(40))]) {
    const ragged = zone('1', polygon(ring));
    const locate = zoneLocator([ragged]);
    for (let n = 0; n < 500; n++) {
      const [lon, lat] = [random.between(-1, 1), random.between(-1, 1)];
      expect(Boolean(locate({ lat, lon }))).toBe(
        booleanPointInPolygon([lon, lat], ragged.geometry),
      );
    }
  }
});

test('the schema closes rings and drops heights', () => {
  const open = box(0, 1)
    .slice(0, -1)
    .map((xy) => [...xy, 240]);
  expect(zoneGeometrySchema.parse(polygon(open))).toEqual(polygon(box(0, 1)));
});

test.for([
  ['shapeMissing', null],
  ['shapeNotAnArea', { type: 'Point', coordinates: [1, 2] }],
  ['shapeEmpty', polygon()],
  ['shapeEmpty', { type: 'MultiPolygon', coordinates: [[[]]] }],
  ['shapeTooFewCorners', polygon(box(0, 1).slice(0, 2))],
  ['shapeProjected', polygon(box(500_000, 510_000))],
  ['shapeTooDetailed', polygon(star(maxZoneVertices + 1))],
])('the schema refuses with %s', ([code, geometry]) => {
  expect(refusalOfInput(zoneGeometrySchema.safeParse(geometry).error).code).toBe(code);
});
