import { name } from '@fleet/domain/fields';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { zoneGeometrySchema } from '@fleet/domain/zone-geometry';
import { z } from 'zod';
import { readJsonFile } from './json-file';
import { readEach, type Reading } from './reading';

const zoneRow = z.object({ name, geometry: zoneGeometrySchema });
export type ZoneRow = z.infer<typeof zoneRow>;

const feature = z
  .object({
    properties: z.record(z.string(), z.unknown()).catch({}),
    geometry: z.unknown().optional(),
  })
  .catch({ properties: {} });
type Feature = z.infer<typeof feature>;

/** A GeoJSON file holds a collection, one feature, or a bare shape. */
const featuresOfFile = z.union([
  z.object({ features: z.array(feature) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((only) => [feature.parse(only)]),
  z
    .looseObject({ type: z.enum(['Polygon', 'MultiPolygon']) })
    .transform((geometry) => [feature.parse({ geometry })]),
]);

/** The properties that may name a zone, likeliest first. */
const nameKeys = [/^name$/i, /^(zone|display)[ _-]?name$/i, /^(title|label|zone)$/i, /name/i];

const oneLine = (value: string | number) =>
  String(value)
    .replace(/[\s\0]+/g, ' ')
    .trim();

function nameOf({ properties }: Feature): string | undefined {
  const texts = Object.entries(properties).flatMap(([key, value]) => {
    const text = typeof value === 'string' || typeof value === 'number' ? oneLine(value) : '';
    // Nominatim follows a place's name with those of all the areas around it.
    return text ? { key, text: key === 'display_name' ? text.replace(/,.*/s, '') : text } : [];
  });
  return nameKeys.flatMap((pattern) => texts.filter(({ key }) => pattern.test(key)))[0]?.text;
}

function readZone(entry: Feature, number: number): ZoneRow | Refusal {
  const zone = { name: nameOf(entry) ?? `Zone ${number}`, geometry: entry.geometry };
  const parsed = zoneRow.safeParse(zone);
  return parsed.success ? parsed.data : refusalOfInput(parsed.error);
}

export function readGeoJsonZones(bytes: Uint8Array): Reading<ZoneRow> | Refusal {
  const file = readJsonFile(bytes);
  if (isRefusal(file)) return file;
  const { data: features } = featuresOfFile.safeParse(file.json);
  if (!features) return refuse('fileNotGeoJson');
  return features.length > 0 ? readEach(features, readZone, nameOf) : refuse('fileHasNoEntries');
}
