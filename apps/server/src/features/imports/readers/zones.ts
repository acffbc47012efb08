import { name } from '@fleet/domain/fields';
import { maxImportRows } from '@fleet/domain/files';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { maxZoneVertices, zoneGeometrySchema } from '@fleet/domain/zone-geometry';
import { z } from 'zod';
import { isArchive, unpack } from './archive';
import { readJson } from './json-file';
import { readKml } from './kml';
import { readEach, type Reading } from './reading';
import { folded, readText, withNumbers } from './text';
import { featureGroups, featuresOf, type Feature } from './zone-features';

const maxFileVertices = 500_000;

const zoneRow = z.object({
  name: name.optional(),
  unit: z.string().optional(),
  geometry: zoneGeometrySchema,
});
export type ZoneRow = z.infer<typeof zoneRow>;

/** Reads GeoJSON, KML, KMZ, GBFS geofencing zones or MDS geographies, whatever the file is called. */
export async function readZones(bytes: Buffer): Promise<Reading<ZoneRow> | Refusal> {
  const file = await contentOf(bytes);
  if (isRefusal(file)) return file;
  if (cornersIn(file.json) > maxFileVertices) {
    return refuse('fileTooManyCorners', { limit: maxFileVertices });
  }
  const { data: groups } = featureGroups.safeParse(file.json);
  if (!groups) return refuse('fileNotZones');

  const count = groups.reduce((sum, { features }) => sum + features.length, 0);
  if (count === 0) return refuse('fileHasNoEntries');
  const limit = maxImportRows.zones;
  if (count > limit) return refuse('fileTooManyEntries', { limit });

  const { rows, refused } = await readEach(
    groups.flatMap(featuresOf),
    readZone,
    (zone) => zone.name,
  );
  const isProjected = refused.some(({ refusal }) => refusal.code === 'shapeProjected');
  return isProjected && rows.length === 0 ? refuse('fileProjected') : { rows, refused };
}

async function contentOf(bytes: Buffer) {
  const plain = isArchive(bytes) ? await kmlIn(bytes) : bytes;
  const text = isRefusal(plain) ? plain : readText(plain);
  if (isRefusal(text)) return text;
  const content = text.trim();
  if (!content) return refuse('fileHasNoEntries');
  if (content.startsWith('<')) return readKml(content);
  return content.startsWith('{') ? readJson(content) : refuse('fileNotZones');
}

async function kmlIn(kmz: Buffer) {
  const parts = await unpack(kmz);
  if (isRefusal(parts)) return parts;
  return [...parts].find(([path]) => path.endsWith('.kml'))?.[1] ?? refuse('fileNotZones');
}

/** A quick count on what is not checked yet, as checking costs a hundred times more. */
function cornersIn(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 0;
  if (Array.isArray(value) && typeof value[0] === 'number') return 1;
  return Object.values(value).reduce<number>((sum, inner) => sum + cornersIn(inner), 0);
}

function readZone(zone: Feature): ZoneRow | Refusal {
  if (cornersIn(zone.geometry) > maxZoneVertices) {
    return refuse('shapeTooDetailed', { limit: maxZoneVertices });
  }
  const parsed = zoneRow.safeParse({ ...zone, geometry: areaOf(zone.geometry) });
  return parsed.success ? parsed.data : refusalOfInput(parsed.error);
}

/** A shape that a script or a person wrote may have its type in another case, and quoted numbers. */
const looseShape = z.object({
  type: z
    .string()
    .transform(
      (type) => ['Polygon', 'MultiPolygon'].find((each) => folded(each) === folded(type)) ?? type,
    ),
  coordinates: z.array(z.unknown().transform(withNumbers)),
});
const collection = z.object({ geometries: z.array(looseShape) });

/** KML has no MultiPolygon. It lists a zone's parts, often beside a point for the label. */
function areaOf(geometry: unknown): unknown {
  const coordinates = collection.safeParse(geometry).data?.geometries.flatMap((part) => {
    if (part.type === 'Polygon') return [part.coordinates];
    return part.type === 'MultiPolygon' ? part.coordinates : [];
  });
  if (coordinates?.length) return { type: 'MultiPolygon', coordinates };
  return looseShape.safeParse(geometry).data ?? geometry;
}
