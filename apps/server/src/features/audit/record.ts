import {
  changesBetween,
  type AuditEvent,
  type AuditFacts,
  type AuditSubject,
} from '@fleet/domain/audit';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import type { Database } from '../../db/connect';

export interface Author {
  /** Null on the command line. */
  staffId: string | null;
  at: Date;
}

export function authorOf(actor: Actor, { clock }: Pick<App, 'clock'>): Author {
  return { staffId: actor.id, at: clock.now() };
}

/** With no `before` the thing was created, and with no `after` it was removed. */
export function auditEvent(
  subject: AuditSubject,
  subjectName: string,
  { before, after }: { before?: AuditFacts; after?: AuditFacts },
): AuditEvent {
  const action = before && after ? 'changed' : after ? 'created' : 'removed';
  return { subject, subjectName, action, changes: changesBetween(before ?? {}, after ?? {}) };
}

/** Call it inside the transaction that makes the changes. A save that changed nothing is left out. */
export async function audit(tx: Database, { staffId, at }: Author, events: AuditEvent[]) {
  const real = events.filter(({ action, changes }) => action !== 'changed' || changes.length);
  await sql`
    insert into audit_entries (at, staff_id, subject, subject_name, action, changes)
    select ${at}, ${staffId}, event.*
    from json_to_recordset(${JSON.stringify(real)})
      as event (subject text, "subjectName" text, action text, changes json)
  `.execute(tx);
}
