/** Finds the shapes and their names in each of the formats that wrap GeoJSON. */
import { z } from 'zod';
import { oneLine } from './text';

/** The property in which an export names a zone's unit. Other makers' `unit` means other things. */
export const unitProperty = 'fleetUnit';

/** The properties that may name a zone, likeliest first. */
const nameKeys = [/^name$/i, /^(zone|display)[ _-]?name$/i, /^(title|label|zone)$/i, /name/i];

const label = z
  .union([
    z.string(),
    z.number().transform(String),
    // GBFS 3 gives a name in each of the feed's languages.
    z.tuple([z.object({ text: z.string() })], z.unknown()).transform(([{ text }]) => text),
  ])
  .transform(oneLine)
  .catch('');

function nameIn(properties: Record<string, unknown>): string | undefined {
  return nameKeys
    .flatMap((pattern) => Object.keys(properties).filter((key) => pattern.test(key)))
    .map((key) => {
      const text = label.parse(properties[key]);
      // Nominatim follows a place's name with those of all the areas around it.
      return key === 'display_name' ? text.replace(/,.*/, '') : text;
    })
    .find(Boolean);
}

const feature = z
  .object({
    properties: z.record(z.string(), z.unknown()).catch({}),
    geometry: z.unknown().optional(),
  })
  .catch({ properties: {} })
  .transform(({ properties, geometry }) => ({
    name: nameIn(properties),
    unit: label.parse(properties[unitProperty]) || undefined,
    geometry,
  }));
export type Feature = z.infer<typeof feature>;

/** A collection, one feature, or a bare shape. */
const geoJson = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((only) => [only]),
  z
    .looseObject({ type: z.enum(['Polygon', 'MultiPolygon', 'GeometryCollection']) })
    .transform((geometry) => [{ geometry }]),
]);

/** Features that are not read yet, so that they can be counted first. MDS gives each group a name. */
export interface FeatureGroup {
  name?: string;
  features: unknown[];
}

const geography = z
  .object({ name: label, geography_json: geoJson.catch([null]) })
  .transform(({ name, geography_json }) => ({ name, features: geography_json }));

const groups: z.ZodType<FeatureGroup[]> = z.union([
  geoJson.transform((features) => [{ features }]),
  z
    .object({ geofencing_zones: geoJson })
    .transform((gbfs) => [{ features: gbfs.geofencing_zones }]),
  z.object({ geographies: z.array(geography) }).transform((mds) => mds.geographies),
  z.object({ geography }).transform((mds) => [mds.geography]),
]);

export const featureGroups = z.union([
  groups,
  z.object({ data: groups }).transform(({ data }) => data),
]);

/** A group's name serves its only feature, and those whose own name is a mere number. */
export function featuresOf(group: FeatureGroup): Feature[] {
  return group.features.map((value, index, { length }) => {
    const read = feature.parse(value);
    if (!group.name) return read;
    if (length === 1) return { ...read, name: group.name };
    return /\p{L}/u.test(read.name ?? '') ? read : { ...read, name: `${group.name} ${index + 1}` };
  });
}
