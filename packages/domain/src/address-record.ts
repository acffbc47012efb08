/** Reads one address from a record of any supported file. */
import { z } from 'zod';
import { toAddress, type Address } from './address';
import { text } from './fields';
import { positionSchema } from './geo';
import { refusalOfInput } from './invalid-input';
import { refuse, type Refusal } from './refusal';

/** Null is a record that is no address, as most of a map's features are not. */
export type AddressReading = Address | Refusal | null;

type Tags = Record<string, unknown>;

const field = text(255).optional();
const fieldsSchema = z.object({ name: field, street: field, housenumber: field, city: field });

function firstOf(tags: Tags, ...keys: string[]): string | undefined {
  for (const key of keys) {
    const value = tags[key];
    if (typeof value === 'number') return String(value);
    if (typeof value === 'string' && value.trim()) return value.replace(/\s+/g, ' ').normalize();
  }
  return undefined;
}

/** By our own names, then OpenStreetMap's, then those of OpenAddresses. */
function fieldsOf(tags: Tags) {
  return {
    name: firstOf(tags, 'name', 'addr:housename'),
    street: firstOf(tags, 'street', 'addr:street', 'addr:place'),
    // Tools that take the column for a number write 12 as 12.0.
    housenumber: firstOf(tags, 'housenumber', 'addr:housenumber', 'number')?.replace(/\.0$/, ''),
    city: firstOf(tags, 'city', 'addr:city'),
  };
}

export function namesAPlace(tags: Tags): boolean {
  const { name, street } = fieldsOf(tags);
  return name !== undefined || street !== undefined;
}

export function readAddress(tags: Tags, [lon, lat]: readonly unknown[]): AddressReading {
  if (!namesAPlace(tags)) return null;
  const fields = fieldsSchema.safeParse(fieldsOf(tags));
  if (!fields.success) return refusalOfInput(fields.error);

  // Exports write 0, 0 for an address that they could not place.
  const isPlaced = Number.isFinite(lon) && Number.isFinite(lat) && (lon !== 0 || lat !== 0);
  if (!isPlaced) return refuse('addressWithoutPosition');
  const position = positionSchema.safeParse({ lat, lon });
  return position.success ? toAddress(position.data, fields.data) : refuse('addressNotInDegrees');
}

const shape = z.object({ coordinates: z.unknown().optional() });
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: shape.extend({ geometries: z.array(shape).optional() }).nullable(),
});

export function readAddressFeature(value: unknown): AddressReading {
  const feature = featureSchema.safeParse(value);
  if (!feature.success) return refuse('addressNotAFeature');
  const { properties, geometry } = feature.data;
  const points = pointsIn(geometry?.coordinates ?? geometry?.geometries?.[0]?.coordinates);
  return readAddress(properties ?? {}, middleOf(points));
}

type Point = [lon: number, lat: number];

/** The first line or ring of a geometry, or its only point. */
function pointsIn(coordinates: unknown): Point[] {
  if (isPoint(coordinates)) return [coordinates];
  if (!Array.isArray(coordinates)) return [];
  return isPoint(coordinates[0]) ? coordinates.filter(isPoint) : pointsIn(coordinates[0]);
}

function isPoint(value: unknown): value is Point {
  return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

/** The centre of a building's outline, or the middle point of a street. Empty if there are none. */
export function middleOf(points: Point[]): number[] {
  const isRing = points.length > 3 && String(points[0]) === String(points.at(-1));
  if (!isRing) return points[Math.floor(points.length / 2)] ?? [];
  const corners = points.slice(1);
  const mean = (axis: 0 | 1) => corners.reduce((sum, each) => sum + each[axis], 0) / corners.length;
  return [mean(0), mean(1)].map((degrees) => Number(degrees.toFixed(7)));
}
