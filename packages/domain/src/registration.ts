import { z } from 'zod';
import { id, name, requiredText } from './fields';
import { vehicleTypes } from './vehicle';

export const registrationSchema = z.object({
  qrCode: requiredText(64).toUpperCase(),
  iotDeviceId: requiredText(128),
  type: z.enum(vehicleTypes),
  model: name,
  /** The home unit, whose staff see the vehicle until it first reports from inside a zone. */
  unitId: id.nullish(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const correctionSchema = registrationSchema.partial().extend({ id });
export type Correction = z.infer<typeof correctionSchema>;

export const modelRangeSchema = z.object({
  name,
  fullRangeKm: z.number('invalidFullRange').min(1, 'invalidFullRange').max(500, 'invalidFullRange'),
});
export type ModelRange = z.infer<typeof modelRangeSchema>;
