import type { Position as Vertex } from 'geojson';
import { z } from 'zod';
import type { ZoneGeometry } from './zone';

export const maxZoneVertices = 100_000;

/** Each part of a zone, as its outer ring followed by its holes. */
export function polygonsOf(geometry: ZoneGeometry): Vertex[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/** Whatever follows longitude and latitude, such as a height, is dropped. */
const vertex = z
  .tuple([z.number(), z.number()], z.unknown())
  .refine(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90, 'shapeProjected')
  .transform(([lon, lat]): Vertex => [lon, lat]);

function closed(ring: Vertex[]): Vertex[] {
  const [first] = ring;
  return !first || String(first) === String(ring.at(-1)) ? ring : [...ring, first];
}

/** An open ring is closed. Either winding is fine, and so is a ring that crosses itself. */
export const ringSchema = z
  .array(vertex)
  .min(1, 'shapeEmpty')
  .transform(closed)
  .refine((ring) => ring.length > 3, 'shapeTooFewCorners');

const rings = z.array(ringSchema).min(1, 'shapeEmpty');

export const zoneGeometrySchema = z
  .discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: rings }),
      z.object({
        type: z.literal('MultiPolygon'),
        coordinates: z.array(rings).min(1, 'shapeEmpty'),
      }),
    ],
    { error: ({ input }) => (input ? 'shapeNotAnArea' : 'shapeMissing') },
  )
  .superRefine((geometry, context) => {
    if (polygonsOf(geometry).flat(2).length <= maxZoneVertices) return;
    context.addIssue({
      code: 'too_big',
      origin: 'array',
      maximum: maxZoneVertices,
      message: 'shapeTooDetailed',
    });
  }) as z.ZodType<ZoneGeometry, ZoneGeometry>;
