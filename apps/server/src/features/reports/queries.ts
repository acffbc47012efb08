import { sql } from 'kysely';
import type { Actor } from '../../core/actor';
import { vehicleInScope } from '../../core/scope';
import type { Database } from '../../db/connect';

/** A report is seen by those who see its vehicle. */
export function reportsInScope(actor: Actor, db: Database) {
  return db
    .selectFrom('reports')
    .innerJoin('vehicles', 'vehicles.id', 'reports.vehicleId')
    .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'reports.vehicleId')
    .where('vehicles.retiredAt', 'is', null)
    .where(vehicleInScope(actor));
}

export function selectReports(actor: Actor, db: Database) {
  return reportsInScope(actor, db)
    .innerJoin('staff', 'staff.id', 'reports.staffId')
    .select([
      'reports.id',
      'reports.vehicleId',
      'vehicles.qrCode',
      'reports.category',
      'reports.severity',
      'reports.description',
      sql<string[]>`array(
        select photos.id::text from photos where report_id = reports.id order by "order"
      )`.as('photoIds'),
      'reports.lat',
      'reports.lon',
      'reports.address',
      'reports.staffId',
      'staff.displayName as staffName',
      'reports.status',
      'reports.createdAt',
      'reports.resolvedAt',
    ]);
}

export function selectSteps(db: Database) {
  return db
    .selectFrom('reportSteps')
    .innerJoin('staff', 'staff.id', 'reportSteps.staffId')
    .select([
      'reportSteps.id',
      'reportSteps.status',
      'reportSteps.note',
      'reportSteps.at',
      'reportSteps.staffId',
      'staff.displayName as staffName',
    ]);
}
