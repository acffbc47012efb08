import { subHours } from 'date-fns/subHours';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/connect';
import { nameOf } from '../staff/queries';
import { codeOf } from '../vehicles/queries';

const swapVerified = sql<boolean | null>`(
  select verified_at is not null from battery_swaps where task_id = tasks.id
)`;

const zoneUnlessDeleted = sql<string | null>`
  case when tasks.zone_id in (select id from zones) then tasks.zone_id end`;

/** With no scope applied. */
export function selectTasks(db: Database) {
  return db
    .selectFrom('tasks')
    .select((eb) => [
      'tasks.id',
      'tasks.vehicleId',
      'tasks.type',
      'tasks.unitId',
      zoneUnlessDeleted.as('zoneId'),
      'tasks.assigneeId',
      'tasks.status',
      'tasks.dueAt',
      'tasks.batchId',
      'tasks.note',
      'tasks.closedAt',
      codeOf(eb.ref('tasks.vehicleId')).as('qrCode'),
      nameOf(eb.ref('tasks.assigneeId')).as('assigneeName'),
      swapVerified.as('swapVerified'),
    ]);
}

export function readTask(db: Database, id: string) {
  return selectTasks(db).where('tasks.id', '=', id).executeTakeFirstOrThrow();
}

/** Longer than any day, clock changes included. It lets the index do the first cut. */
const longestDayHours = 27;

/** A condition on `tasks`. Each task's day follows the time zone of its own unit. */
export function isDoneToday(now: Date): Expression<SqlBool> {
  // With `offset 0`, the start of the day is worked out for each unit rather than for each task.
  return sql`(
    tasks.status = 'done'
    and tasks.closed_at > ${subHours(now, longestDayHours)}
    and exists (
      select from (
        select id, date_trunc('day', ${now}::timestamptz, time_zone) as start from units offset 0
      ) as today
      where today.id = tasks.unit_id and tasks.closed_at >= today.start
    )
  )`;
}
