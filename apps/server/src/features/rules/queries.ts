import type { TaskType } from '@fleet/domain/task';
import { usualThreshold } from '@fleet/domain/work-rule';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { causeOf } from './causes';

/** One type of rule at one moment, in every unit or in one. */
export interface Turn {
  type: TaskType;
  now: Date;
  unitId?: string;
}

/** It rules out the few that are retired, because a join would read the whole registry. */
export function vehiclesInService(db: Database) {
  return db.selectFrom('vehicleStates').where(
    sql<boolean>`not exists (
      select from vehicles where id = vehicle_states.vehicle_id and retired_at is not null
    )`,
  );
}

/** The vehicles, each with the rule of the unit that it is now in, and that rule's cause. */
export function underRule(db: Database, { type, now, unitId }: Turn) {
  const vehicles = vehiclesInService(db)
    .leftJoin('workRules', (join) =>
      join.onRef('workRules.unitId', '=', 'vehicleStates.unitId').on('workRules.type', '=', type),
    )
    .where((eb) => eb.and({ 'vehicleStates.unitId': unitId }));
  const threshold = sql<number>`coalesce(work_rules.threshold, ${usualThreshold(type)})`;
  return { vehicles, ...causeOf(type, threshold, now) };
}

/** Longer than a shift, and short enough that the work is back for the next day's plan. */
const restHours = 20;

/**
 * A condition on `tasks`. Once a person has finished, skipped or cancelled a task, its rule leaves
 * the vehicle alone: until the rest is over, or until the cause has gone and come back.
 */
export function restsItsRule({ type, now }: Turn) {
  return sql<boolean>`(
    tasks.type = ${type} and tasks.closed_by is not null and not tasks.cause_ended
    and tasks.closed_at > ${subHours(now, restHours)}
  )`;
}

/** A condition on `vehicleStates`. `not in` is one hash table, however old the statistics are. */
export function lacksTask(turn: Turn) {
  return sql<boolean>`vehicle_states.vehicle_id not in (
    select vehicle_id from tasks where tasks.type = ${turn.type} and tasks.closed_at is null
    union all
    select vehicle_id from tasks where ${restsItsRule(turn)}
  )`;
}
