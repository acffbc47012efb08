/** What each CSV export holds. A page follows the row whose id it is given. */
import { sql } from 'kysely';
import type { Actor } from '../../core/actor';
import { unitInScope, vehicleInScope, workInScope } from '../../core/scope';
import type { Database } from '../../db/connect';
import { selectReports } from '../reports/queries';
import { selectTasks } from '../tasks/queries';
import { selectVehicles, toVehicle } from '../vehicles/queries';

export interface Keyed {
  id: string;
  unitId: string | null;
}

export interface Table<Row extends Keyed> {
  columns: (keyof Row | 'unit')[];
  page: (actor: Actor, db: Database, afterId: string | undefined) => Promise<Row[]>;
}

const rowsOf = <Row extends Keyed>(page: Table<Row>['page']) => ({
  withColumns: (columns: Table<Row>['columns']): Table<Row> => ({ page, columns }),
});

const pageSize = 2000;

const zoneName = (actor: Actor, zoneId: string) =>
  sql<string | null>`(
    select name from zones where zones.id = ${sql.ref(zoneId)} and ${unitInScope(actor, 'zones.unitId')}
  )`.as('zone');

export const vehiclesTable = rowsOf(async (actor, db, afterId = '0') => {
  const rows = await selectVehicles(db)
    .select(zoneName(actor, 'vehicleStates.zoneId'))
    .where(vehicleInScope(actor))
    .where('vehicleStates.vehicleId', '>', afterId)
    .orderBy('vehicleStates.vehicleId')
    .limit(pageSize)
    .execute();
  return rows.map((row) => ({ ...toVehicle(row), zone: row.zone }));
}).withColumns([
  'qrCode',
  'iotDeviceId',
  'type',
  'model',
  'unit',
  'zone',
  'status',
  'batteryPct',
  'rangeKm',
  'lat',
  'lon',
  'locked',
  'lastTelemetryAt',
]);

export const reportsTable = rowsOf((actor, db, afterId) =>
  selectReports(actor, db)
    .select('vehicleStates.unitId')
    .$if(afterId !== undefined, (query) =>
      query.where(
        sql<boolean>`(reports.created_at, reports.id) >
            ((select created_at from reports where id = ${afterId}), ${afterId})`,
      ),
    )
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .limit(pageSize)
    .execute(),
).withColumns([
  'id',
  'qrCode',
  'unit',
  'category',
  'severity',
  'status',
  'description',
  'address',
  'lat',
  'lon',
  'staffName',
  'createdAt',
  'resolvedAt',
]);

export const tasksTable = rowsOf((actor, db, afterId = '0') =>
  selectTasks(db)
    .select(['tasks.createdAt', zoneName(actor, 'tasks.zoneId')])
    .where(workInScope(actor, 'tasks'))
    .where('tasks.id', '>', afterId)
    .orderBy('tasks.id')
    .limit(pageSize)
    .execute(),
).withColumns([
  'id',
  'qrCode',
  'type',
  'status',
  'unit',
  'zone',
  'assigneeName',
  'batchId',
  'note',
  'createdAt',
  'dueAt',
  'closedAt',
]);
