import { z } from 'zod';
import { id, name } from './fields';
import type { ZoneGeometry } from './zone';
import { ringSchema, zoneGeometrySchema } from './zone-geometry';

export const zoneDetailsSchema = z.object({
  name,
  unitId: z.string('unitRequired').min(1, 'unitRequired').pipe(id),
});

export type ZoneDetails = z.infer<typeof zoneDetailsSchema>;

const shape = {
  geometry: zoneGeometrySchema.optional(),
  /** One ring of `[lon, lat]`, for a zone with no holes. */
  polygon: ringSchema
    .transform((ring): ZoneGeometry => ({ type: 'Polygon', coordinates: [ring] }))
    .pipe(zoneGeometrySchema)
    .optional(),
};

export const newZoneSchema = zoneDetailsSchema
  .extend(shape)
  .transform(({ polygon, geometry = polygon, ...details }) => geometry && { ...details, geometry })
  .pipe(z.custom<NewZone>(Boolean, 'shapeMissing'));
export type NewZone = ZoneDetails & { geometry: ZoneGeometry };

export const zoneChangeSchema = zoneDetailsSchema
  .partial()
  .extend({ id, ...shape })
  .transform(({ polygon, geometry = polygon, ...details }) => ({
    ...details,
    ...(geometry && { geometry }),
  }));
export type ZoneChange = z.infer<typeof zoneChangeSchema>;
