import { refuse } from '@fleet/domain/refusal';
import type { ReportFilter } from '@fleet/domain/report';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { toPage } from '../../core/page';
import { anyOf } from '../../db/any-of';
import { readBranchIds } from '../units/queries';
import { selectReports, selectSteps } from './queries';

const pageSize = 50;

export async function getReport(actor: Actor, { db }: Pick<App, 'db'>, { id }: { id: string }) {
  const report = await selectReports(actor, db).where('reports.id', '=', id).executeTakeFirst();
  if (!report) return refuse('notFound');

  const photos = await db
    .selectFrom('photos')
    .select(['id', 'width', 'height', 'sizeBytes'])
    .where('reportId', '=', id)
    .orderBy('order')
    .execute();
  const steps = await selectSteps(db)
    .where('reportId', '=', id)
    .orderBy('reportSteps.id')
    .execute();
  return { ...report, photos, steps };
}

/** Newest first. */
export async function listReports(
  actor: Actor,
  { db }: App,
  input: ReportFilter & { cursor?: string | null },
) {
  const { status, severity, vehicleId, zoneId, unitId, cursor } = input;
  let query = selectReports(actor, db);
  if (status && status !== 'resolved') query = query.where('reports.resolvedAt', 'is', null);
  if (status && status !== 'unresolved') query = query.where('reports.status', '=', status);
  if (severity) query = query.where('reports.severity', '=', severity);
  if (vehicleId) query = query.where('reports.vehicleId', '=', vehicleId);
  if (zoneId) query = query.where('vehicleStates.zoneId', '=', zoneId);
  if (unitId) {
    query = query.where('vehicleStates.unitId', '=', anyOf(await readBranchIds(db, unitId)));
  }
  if (cursor) {
    query = query.where(sql<boolean>`(reports.created_at, reports.id) <
      ((select created_at from reports where id = ${cursor}), ${cursor})`);
  }
  const rows = await query
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(pageSize + 1)
    .execute();
  return toPage(rows, pageSize);
}
