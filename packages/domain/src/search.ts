/** Looking for a vehicle on the street. "Missing" stands beside its status, and keeps riders off. */
import { z } from 'zod';
import { id } from './fields';
import { positionSchema, type MaybePosition } from './geo';

/** Well beyond what a parked vehicle's GPS wanders, and what a person searches on foot. */
export const newPlaceFromM = 100;

export const searchSchema = z.object({
  vehicleId: id,
  found: z.boolean(),
  /** Where the person stood. */
  position: positionSchema.nullish(),
  /** Where their phone showed the vehicle, which may have moved on before the search arrives. */
  shownAt: positionSchema.nullish(),
});
export type Search = z.infer<typeof searchSchema>;

/** Its position is where the person stood, if their phone knew. */
export interface FailedSearch extends MaybePosition {
  id: string;
  staffName: string;
  at: string;
  address: string | null;
  /** How far they stood from where the vehicle was said to be. */
  fromPinM: number | null;
}

/** A vehicle with the searches that have failed since it last turned up, newest first. */
export interface SoughtVehicle {
  vehicleId: string;
  qrCode: string;
  missing: boolean;
  searches: FailedSearch[];
}
