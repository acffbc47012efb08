import type { Database } from '@fleet/server/db/connect';
import { selectVehicles } from '@fleet/server/features/vehicles/queries';
import { sql } from 'kysely';

/** What the server knows of each vehicle. It stands in for what staff do to them on the street. */
export function readRecords(db: Database) {
  const work = db
    .selectFrom('tasks')
    .select([
      'vehicleId',
      sql<boolean>`true`.as('hasOpenTask'),
      sql<boolean>`bool_or(assignee_id is not null)`.as('isAssigned'),
    ])
    .where('closedAt', 'is', null)
    .groupBy('vehicleId');
  return selectVehicles(db)
    .leftJoin(work.as('work'), 'work.vehicleId', 'vehicles.id')
    .select(['vehicleStates.inRide', 'work.hasOpenTask', 'work.isAssigned'])
    .orderBy('vehicles.id')
    .execute();
}

export type VehicleRecord = Awaited<ReturnType<typeof readRecords>>[number];
