import { z } from 'zod';
import { id } from './fields';
import { hasPosition } from './geo';
import { severities, type Severity } from './report';
import { taskTypes, type TaskType } from './task';
import { vehicleStatuses, type Vehicle, type VehicleStatus } from './vehicle';

/** A unit includes those of its descendants that the person sees. */
export const statsFilterSchema = z.object({ unitId: id.optional(), zoneId: id.optional() });
export type StatsFilter = z.infer<typeof statsFilterSchema>;

/** Both ends count. */
export const batteryBuckets = [
  { name: '0-10', min: 0, max: 10 },
  { name: '11-20', min: 11, max: 20 },
  { name: '21-50', min: 21, max: 50 },
  { name: '51-100', min: 51, max: 100 },
] as const;
export type BatteryBucket = (typeof batteryBuckets)[number]['name'];

export interface Stats {
  /** Vehicles in zones. The figures for status, battery and offline divide up these. */
  inZones: number;
  byStatus: Record<VehicleStatus, number>;
  byBattery: Record<BatteryBucket | 'unknown', number>;
  offline: number;
  /** Vehicles that have strayed outside every zone. */
  outsideZones: number;
  openReports: number;
  openReportsBySeverity: Record<Severity, number>;
  tasksDoneToday: number;
  tasksDoneTodayByType: Record<TaskType, number>;
}

function zeroes<Key extends string>(keys: readonly Key[]) {
  return Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
}

export function emptyStats(): Stats {
  return {
    inZones: 0,
    byStatus: zeroes(vehicleStatuses),
    byBattery: zeroes([...batteryBuckets.map(({ name }) => name), 'unknown']),
    offline: 0,
    outsideZones: 0,
    openReports: 0,
    openReportsBySeverity: zeroes(severities),
    tasksDoneToday: 0,
    tasksDoneTodayByType: zeroes(taskTypes),
  };
}

function bucketOf(batteryPct: number | null) {
  return (
    batteryBuckets.find(({ max }) => batteryPct !== null && batteryPct <= max)?.name ?? 'unknown'
  );
}

/**
 * Counts a vehicle in or out of every figure but `offline`, which depends on the time. One that has
 * never given a position is neither in a zone nor outside.
 */
export function countVehicle(stats: Stats, vehicle: Vehicle, by: 1 | -1): void {
  const { zoneId, status, batteryPct } = vehicle;
  if (zoneId === null) {
    if (hasPosition(vehicle)) stats.outsideZones += by;
    return;
  }
  stats.inZones += by;
  stats.byStatus[status] += by;
  stats.byBattery[bucketOf(batteryPct)] += by;
}

/** True for nearly every telemetry message, which then needs no counting. */
export function countAlike(a: Vehicle, b: Vehicle): boolean {
  return (
    a.unitId === b.unitId &&
    a.zoneId === b.zoneId &&
    a.status === b.status &&
    hasPosition(a) === hasPosition(b) &&
    bucketOf(a.batteryPct) === bucketOf(b.batteryPct)
  );
}

function addCounts<Key extends string>(sum: Record<Key, number>, part: Record<Key, number>) {
  for (const key of Object.keys(part) as Key[]) sum[key] += part[key];
}

export function sumStats(parts: Iterable<Stats>): Stats {
  const sum = emptyStats();
  for (const part of parts) {
    sum.inZones += part.inZones;
    sum.offline += part.offline;
    sum.outsideZones += part.outsideZones;
    sum.openReports += part.openReports;
    sum.tasksDoneToday += part.tasksDoneToday;
    addCounts(sum.byStatus, part.byStatus);
    addCounts(sum.byBattery, part.byBattery);
    addCounts(sum.openReportsBySeverity, part.openReportsBySeverity);
    addCounts(sum.tasksDoneTodayByType, part.tasksDoneTodayByType);
  }
  return sum;
}
