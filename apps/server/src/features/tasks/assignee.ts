import { refuse } from '@fleet/domain/refusal';
import type { Actor } from '../../core/actor';
import { staffInScope } from '../../core/scope';
import type { Database } from '../../db/connect';

/** Work shows its vehicle to the assignee, so a lead gives it only to their own people. */
export async function checkAssignee(actor: Actor, tx: Database, assigneeId?: string | null) {
  if (!assigneeId) return undefined;
  const assignee = await tx
    .selectFrom('staff')
    .select('id')
    .where('id', '=', assigneeId)
    .where('active', '=', true)
    .where(staffInScope(actor, 'staff.id'))
    // A deactivation either comes first, or finds this work to hand back.
    .forShare()
    .executeTakeFirst();
  return assignee ? undefined : refuse('assigneeUnavailable');
}

/** Whom to notify of an assignment. Nobody is told what they gave themselves. */
export function recipients(actor: Actor, { assigneeId }: { assigneeId: string | null }): string[] {
  return assigneeId === null || assigneeId === actor.id ? [] : [assigneeId];
}
