/** What each rule looks for, as conditions on `vehicleStates`. */
import type { TaskType } from '@fleet/domain/task';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isUnhindered } from '../vehicles/hindrance';

interface Cause {
  /** Makes a task. */
  arises: RawBuilder<boolean>;
  /** Keeps a task. It holds whenever `arises` does, or a task would come and go each minute. */
  lasts: RawBuilder<boolean>;
}

/** A resting battery's reading drifts up by a few points. */
const batteryDriftPct = 5;

const simply = (condition: RawBuilder<boolean>): Cause => ({ arises: condition, lasts: condition });

const causes: Record<TaskType, (threshold: Expression<unknown>, now: Date) => Cause> = {
  charge: (percent) => ({
    arises: sql`battery_pct < ${percent}`,
    lasts: sql`battery_pct < ${percent} + ${batteryDriftPct}`,
  }),
  repair: () =>
    simply(sql`vehicle_states.vehicle_id in (
      select vehicle_id from reports where severity = 'high' and resolved_at is null
    )`),
  collect: () => simply(sql`vehicle_states.zone_id is null and vehicle_states.lat is not null`),
  inspect: (hours, now) => {
    const silence = sql`make_interval(hours => ${hours})`;
    // Silence counts only while other vehicles are heard, so an outage makes no work as it begins.
    const heardAt = sql`(select least(heard_at, ${now}) from telemetry_pulse)`;
    return {
      arises: sql`last_telemetry_at < ${heardAt} - ${silence}`,
      lasts: sql`last_telemetry_at < ${now}::timestamptz - ${silence}`,
    };
  },
  redeploy: (days) => {
    // Nobody knows whether a vehicle has moved since its last report.
    const lasts = sql<boolean>`last_telemetry_at - parked_since >= make_interval(days => ${days})`;
    const isRentable = sql`vehicle_states.status not in ('needs_maintenance', 'to_collect')`;
    return { arises: sql`${lasts} and ${isRentable}`, lasts };
  },
};

/** Rules pass over a vehicle that nobody can be sent to. */
export const isWorkable = sql<boolean>`(last_telemetry_at is not null and ${isUnhindered})`;

/** Neither condition is ever null. `matches` adds that the vehicle is workable. */
export function causeOf(type: TaskType, threshold: Expression<number | null>, now: Date) {
  const { arises, lasts } = causes[type](sql`(${threshold})::integer`, now);
  return {
    arises: sql<boolean>`(${arises}) is true`,
    lasts: sql<boolean>`(${lasts}) is true`,
    matches: sql<boolean>`(${arises} and ${isWorkable})`,
  };
}
