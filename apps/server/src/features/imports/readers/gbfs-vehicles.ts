import { requiredText } from '@fleet/domain/fields';
import { positionSchema, type Position } from '@fleet/domain/geo';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import type { VehicleType } from '@fleet/domain/vehicle';
import { z } from 'zod';
import { readJson } from './json-file';
import { readEach, type Reading } from './reading';
import { readText, unquoted } from './text';

export interface SnapshotVehicle extends Position {
  /** The feed's own id. */
  id: string;
  type: VehicleType;
  /** Many feeds give only a range, from which no level can be told. */
  batteryPct: number | null;
}

/** GBFS 2 has `bikes` in free_bike_status.json, and GBFS 3 `vehicles` in vehicle_status.json. */
const entries = z.array(z.record(z.string(), z.unknown()).catch({}));
type Entry = z.infer<typeof entries>[number];
const snapshot = z.object({
  data: z.union([
    z.object({ vehicles: entries }).transform(({ vehicles }) => vehicles),
    z.object({ bikes: entries }).transform(({ bikes }) => bikes),
  ]),
});

/** Some feeds quote their numbers, and some leave their ids unquoted. */
const feedId = z
  .union([z.string(), z.int().transform(String)], 'vehicleHasNoId')
  .pipe(requiredText(128));

const vehicleEntry = z.object({
  id: feedId,
  lat: z.preprocess(unquoted, positionSchema.shape.lat),
  lon: z.preprocess(unquoted, positionSchema.shape.lon),
  current_fuel_percent: z
    .preprocess(unquoted, z.number().min(0, 'fuelNotAShare').max(1, 'fuelNotAShare'))
    .nullish(),
});

const idOf = (entry: Entry) => entry.vehicle_id ?? entry.bike_id;

/** The form factor is in another file of the feed, so the type's own name is all there is to go by. */
function typeOf({ vehicle_type, vehicle_type_id }: Entry): VehicleType {
  const namesBicycle = (name: unknown) => typeof name === 'string' && /bike|bicycle/i.test(name);
  return [vehicle_type, vehicle_type_id].some(namesBicycle) ? 'bicycle' : 'scooter';
}

function readVehicle(entry: Entry): SnapshotVehicle | Refusal {
  if (!unquoted(entry.lat) && !unquoted(entry.lon)) return refuse('vehicleHasNoPosition');
  const parsed = vehicleEntry.safeParse({ ...entry, id: idOf(entry) });
  if (!parsed.success) return refusalOfInput(parsed.error);
  const { current_fuel_percent: share = null, ...vehicle } = parsed.data;
  const batteryPct = share === null ? null : Math.round(share * 100);
  return { ...vehicle, type: typeOf(entry), batteryPct };
}

export async function readGbfsVehicles(bytes: Buffer): Promise<Reading<SnapshotVehicle> | Refusal> {
  const text = readText(bytes);
  const file = isRefusal(text) ? text : readJson(text);
  if (isRefusal(file)) return file;
  const vehicles = snapshot.safeParse(file.json).data?.data;
  if (!vehicles) return refuse('fileNotGbfsVehicles');
  if (vehicles.length === 0) return refuse('fileHasNoEntries');
  return readEach(vehicles, readVehicle, (entry) => feedId.safeParse(idOf(entry)).data);
}
