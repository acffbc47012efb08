import type { ReportStatus } from '@fleet/domain/report';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';

interface Step {
  status: ReportStatus;
  note?: string;
  at: Date | string;
}

/** Moves reports of one vehicle, which the caller has locked. */
export async function recordStep(
  actor: Pick<Actor, 'id'>,
  tx: Database,
  vehicle: Vehicle,
  reportIds: string[],
  { status, note, at }: Step,
): Promise<void> {
  if (reportIds.length === 0) return;
  await tx
    .updateTable('reports')
    .set({
      status,
      resolvedAt: status === 'resolved' ? at : null,
      reopenedAt: status === 'open' ? at : undefined,
    })
    .where('id', '=', anyOf(reportIds))
    .execute();
  const step = { status, at, staffId: actor.id, note: note || null };
  await tx
    .insertInto('reportSteps')
    .values(reportIds.map((reportId) => ({ reportId, ...step })))
    .execute();
  await announceReports(tx, vehicle);
}

/** A report concerns whoever sees its vehicle: its unit, its holder and its assignees. */
export async function announceReports(tx: Database, vehicle: Vehicle): Promise<void> {
  const tasks = await tx
    .selectFrom('tasks')
    .select('assigneeId')
    .where('vehicleId', '=', vehicle.id)
    .where('closedAt', 'is', null)
    .execute();
  await announce(tx, {
    topic: 'reports',
    unitIds: [vehicle.unitId],
    staffIds: [vehicle.holderId, ...tasks.map(({ assigneeId }) => assigneeId)],
  });
}
