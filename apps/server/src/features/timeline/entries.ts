import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { selectSteps } from '../reports/queries';
import { selectStatusChanges } from '../status/queries';

/** The newest `limit` entries of a vehicle before a time. */
interface Span {
  vehicleId: string;
  before: string;
  limit: number;
}

const entryType = <const Type extends string>(type: Type) => sql.lit<Type>(type).as('type');

export function statusEntries(
  db: Database,
  { vehicleId, before, limit }: Span,
  staffOnly: boolean,
) {
  return selectStatusChanges(db, vehicleId)
    .select(entryType('status'))
    .where('statusChanges.at', '<', before)
    .$if(staffOnly, (query) => query.where('statusChanges.cause', '<>', 'telemetry'))
    .limit(limit)
    .execute();
}

export function reportEntries(db: Database, { vehicleId, before, limit }: Span) {
  return db
    .selectFrom('reports')
    .innerJoin('staff', 'staff.id', 'reports.staffId')
    .select([entryType('report'), 'reports.id', 'category', 'severity', 'description'])
    .select(['reports.staffId', 'staff.displayName as staffName', 'reports.createdAt as at'])
    .where('reports.vehicleId', '=', vehicleId)
    .where('reports.createdAt', '<', before)
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id')
    .limit(limit)
    .execute();
}

export function stepEntries(db: Database, { vehicleId, before, limit }: Span) {
  return selectSteps(db)
    .innerJoin('reports', 'reports.id', 'reportSteps.reportId')
    .select([entryType('reportStep'), 'reportSteps.reportId', 'reports.category'])
    .where('reports.vehicleId', '=', vehicleId)
    .where('reportSteps.at', '<', before)
    .orderBy('reportSteps.at', 'desc')
    .orderBy('reportSteps.id', 'desc')
    .limit(limit)
    .execute();
}

/** `set_status` is left out, because its status change tells the same story. */
export function commandEntries(db: Database, { vehicleId, before, limit }: Span) {
  return db
    .selectFrom('commandResults')
    .innerJoin('commands', 'commands.id', 'commandResults.commandId')
    .innerJoin('staff', 'staff.id', 'commands.staffId')
    .select([entryType('command'), 'commands.id', 'commands.kind', 'state', 'failure'])
    .select(['commands.staffId', 'staff.displayName as staffName', 'commands.createdAt as at'])
    .where('commandResults.vehicleId', '=', vehicleId)
    .where('commandResults.deviceId', 'is not', null)
    .where('commands.kind', '<>', 'set_status')
    .where('commands.createdAt', '<', before)
    .orderBy('commands.createdAt', 'desc')
    .orderBy('commands.id')
    .limit(limit)
    .execute();
}

export function searchEntries(db: Database, { vehicleId, before, limit }: Span) {
  return db
    .selectFrom('failedSearches')
    .innerJoin('staff', 'staff.id', 'failedSearches.staffId')
    .select([entryType('search'), 'failedSearches.id', 'address', 'at'])
    .select(['staffId', 'staff.displayName as staffName'])
    .where('vehicleId', '=', vehicleId)
    .where('at', '<', before)
    .orderBy('at', 'desc')
    .orderBy('failedSearches.id', 'desc')
    .limit(limit)
    .execute();
}
