import type { StatsFilter } from '@fleet/domain/stats';
import { sql } from 'kysely';
import type { Actor } from '../../core/actor';
import { reachedUnitIds, unitInScope, vehicleInScope } from '../../core/scope';
import type { Database } from '../../db/connect';

/** The open tasks that the actor may hand out, with their vehicles' state. */
export function openWork(actor: Actor, db: Database, { unitId, zoneId }: StatsFilter = {}) {
  const unitIds = reachedUnitIds(sql`select ${unitId}::bigint`, sql.val(actor.role));
  return db
    .selectFrom('tasks')
    .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'tasks.vehicleId')
    .where('tasks.closedAt', 'is', null)
    .where(unitInScope(actor, 'tasks.unitId'))
    .where(vehicleInScope(actor))
    .where((eb) => eb.and({ 'vehicleStates.zoneId': zoneId }))
    .$if(unitId !== undefined, (query) =>
      query.where('vehicleStates.unitId', '=', sql<string>`any(${unitIds})`),
    );
}
