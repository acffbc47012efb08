import type { Position as Vertex } from 'geojson';
import { z } from 'zod';
import type { ZoneGeometry } from './zone';
import { sideBySidePairs } from './zone-edges';

export const maxZoneVertices = 100_000;
/** Checking a shape takes a step for each such pair. A zigzag has billions. */
const maxSideBySidePairs = 20_000_000;

/** Each part of a zone, as its outer ring followed by its holes. */
export function polygonsOf(geometry: ZoneGeometry): Vertex[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/**
 * Whatever follows longitude and latitude, such as a height, is dropped. A schema for each corner
 * would take longer than all the rest of saving a city's boundary.
 */
function readCorners(values: unknown[], context: z.RefinementCtx): Vertex[] {
  const corners: Vertex[] = [];
  for (const value of values) {
    const isPair = Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
    const corner = value as [lon: number, lat: number, ...others: number[]];
    if (!isPair || Math.abs(corner[0]) > 180 || Math.abs(corner[1]) > 90) {
      const message = isPair ? 'shapeProjected' : 'Invalid input: expected [longitude, latitude]';
      context.addIssue({ code: 'custom', path: [corners.length], message });
      break;
    }
    corners.push(corner.length > 2 ? corner.slice(0, 2) : corner);
  }
  return corners;
}

function closed(ring: Vertex[]): Vertex[] {
  const [first] = ring;
  return !first || String(first) === String(ring.at(-1)) ? ring : [...ring, first];
}

/** An open ring is closed. Either winding is fine, and so is a ring that crosses itself. */
const ring = z
  .array(z.unknown())
  .min(1, 'shapeEmpty')
  .transform(readCorners)
  .transform(closed)
  .refine((corners) => corners.length > 3, 'shapeTooFewCorners');

const rings = z.array(ring).min(1, 'shapeEmpty');

function countAt(depth: number, value: unknown): number {
  if (depth === 0 || !Array.isArray(value)) return 1;
  return (value as unknown[]).reduce<number>((sum, each) => sum + countAt(depth - 1, each), 0) || 1;
}

/** Counts the corners, `depth` lists down, before it spends time and memory on reading them. */
function counted<Schema extends z.ZodType>(depth: number, schema: Schema) {
  return z
    .unknown()
    .superRefine((coordinates, context) => {
      if (countAt(depth, coordinates) <= maxZoneVertices) return;
      const limit = { origin: 'array', maximum: maxZoneVertices };
      context.addIssue({ code: 'too_big', ...limit, message: 'shapeTooDetailed' });
    })
    .pipe(schema as z.ZodType<z.output<Schema>>);
}

export const ringSchema = counted(1, ring);

export const zoneGeometrySchema = z
  .discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: counted(2, rings) }),
      z.object({
        type: z.literal('MultiPolygon'),
        coordinates: counted(3, z.array(rings).min(1, 'shapeEmpty')),
      }),
    ],
    { error: ({ input }) => (input ? 'shapeNotAnArea' : 'shapeMissing') },
  )
  .refine((shape) => sideBySidePairs(polygonsOf(shape).flat()) <= maxSideBySidePairs, {
    error: 'shapeTooIntricate',
    when: ({ issues }) => issues.length === 0,
  }) as z.ZodType<ZoneGeometry, ZoneGeometry>;
