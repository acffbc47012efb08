import { z } from 'zod';
import { id } from './fields';
import { hasPosition } from './geo';
import { isOffline, vehicleStatuses, vehicleTypes, type Vehicle } from './vehicle';

const percent = z.number().int().min(0).max(100);
const ids = z.array(id).max(500, 'tooMany');

/** A vehicle must meet every part that is given. An empty list asks for nothing. */
export const vehicleFilterSchema = z
  .object({
    type: z.enum(vehicleTypes),
    statuses: z.array(z.enum(vehicleStatuses)).max(vehicleStatuses.length),
    /** Both ends count. An unknown battery is in no range. */
    batteryMin: percent,
    batteryMax: percent,
    zoneIds: ids,
    /** True keeps the strays, false those in a zone. A vehicle with no position is neither. */
    outsideZones: z.boolean(),
    unitIds: ids,
    offline: z.boolean(),
  })
  .partial();
export type VehicleFilter = z.infer<typeof vehicleFilterSchema>;

const allows = <T>(wanted: T[] | undefined, value: T) => !wanted?.length || wanted.includes(value);

function isInBatteryRange({ batteryPct }: Vehicle, { batteryMin, batteryMax }: VehicleFilter) {
  if (batteryMin === undefined && batteryMax === undefined) return true;
  return (
    batteryPct !== null && batteryPct >= (batteryMin ?? 0) && batteryPct <= (batteryMax ?? 100)
  );
}

function isOnSideOfZones(vehicle: Vehicle, { outsideZones }: VehicleFilter) {
  if (outsideZones === undefined) return true;
  return outsideZones ? vehicle.zoneId === null && hasPosition(vehicle) : vehicle.zoneId !== null;
}

export function matchesFilter(vehicle: Vehicle, filter: VehicleFilter, nowMs: number): boolean {
  return (
    (filter.type === undefined || filter.type === vehicle.type) &&
    allows(filter.statuses, vehicle.status) &&
    allows<string | null>(filter.zoneIds, vehicle.zoneId) &&
    allows<string | null>(filter.unitIds, vehicle.unitId) &&
    isInBatteryRange(vehicle, filter) &&
    isOnSideOfZones(vehicle, filter) &&
    (filter.offline === undefined || filter.offline === isOffline(vehicle, nowMs))
  );
}

export function filterVehicles<V extends Vehicle>(
  vehicles: Iterable<V>,
  filter: VehicleFilter,
  nowMs: number,
): V[] {
  return [...vehicles].filter((vehicle) => matchesFilter(vehicle, filter, nowMs));
}

export type FilterParams = Partial<Record<keyof VehicleFilter, string>>;

const asList = (text: string) => text.split(',');
const asBoolean = (text: string) => z.stringbool().safeParse(text).data;

const paramReaders: Record<keyof VehicleFilter, (text: string) => unknown> = {
  type: String,
  statuses: asList,
  batteryMin: Number,
  batteryMax: Number,
  zoneIds: asList,
  outsideZones: asBoolean,
  unitIds: asList,
  offline: asBoolean,
};
const filterParts = vehicleFilterSchema.keyof().options;

/** For a URL. Every part is named, so that setting these also clears the parts left out. */
export function filterToParams(filter: VehicleFilter): FilterParams {
  return Object.fromEntries(
    filterParts.map((part) => [part, filter[part]?.toString() || undefined]),
  );
}

/** A part that cannot be read is dropped, so a mistyped link still opens. */
export function filterFromParams(params: FilterParams): VehicleFilter {
  const filter: VehicleFilter = {};
  for (const part of filterParts) {
    // A repeated parameter arrives as a list.
    const text = [params[part]].flat().join();
    if (!text) continue;
    Object.assign(filter, vehicleFilterSchema.safeParse({ [part]: paramReaders[part](text) }).data);
  }
  return filter;
}

export function isFiltering(filter: VehicleFilter): boolean {
  return Object.values(filterToParams(filter)).some(Boolean);
}
