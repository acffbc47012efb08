import type { AuditSubject } from '@fleet/domain/audit';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { toPage } from '../../core/page';

const pageSize = 100;

/** Newest first. */
export async function listAuditEntries(
  _actor: Actor,
  { db }: App,
  { subject, cursor }: { subject?: AuditSubject; cursor?: string | null },
) {
  let query = db
    .selectFrom('auditEntries')
    .leftJoin('staff', 'staff.id', 'auditEntries.staffId')
    .selectAll('auditEntries')
    .select('staff.displayName as staffName')
    .orderBy('auditEntries.id', 'desc')
    .limit(pageSize + 1);
  if (subject) query = query.where('subject', '=', subject);
  if (cursor) query = query.where('auditEntries.id', '<', cursor);
  return toPage(await query.execute(), pageSize);
}
