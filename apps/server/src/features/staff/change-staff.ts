import { refuse } from '@fleet/domain/refusal';
import { recordReach } from '../../core/scope-exits';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { unlessViolated } from '../../db/violations';
import { audit, auditEvent, type Author } from '../audit/record';
import { announceAccess, revoke } from '../auth/revoke';
import { releaseWorkOf } from '../batches/release';
import { announceScopeChange } from '../units/change-organisation';
import { holdUnits } from '../units/queries';
import { joinUnits, staffFacts, type Member } from './add-staff';

export type Standing = Member & { active: boolean };

/** Call it inside `changeOrganisation`. It checks no scope. */
export async function changeStaff(tx: Database, author: Author, before: Standing, after: Standing) {
  const { id, email, displayName, role, active } = after;
  const unitIds = [...before.unitIds, ...after.unitIds];
  const unitNames = await holdUnits(tx, unitIds);
  if (!after.unitIds.every((unitId) => unitNames.has(unitId))) return refuse('notFound');

  if (role !== before.role) await recordReach(tx, { staffId: id });
  const update = tx.updateTable('staff').set({ email, displayName, role, active });
  if (!(await unlessViolated(update.where('id', '=', id).execute()))) return refuse('emailTaken');
  if (before.role === 'admin' && !(await hasActiveAdmin(tx))) return refuse('lastAdmin');

  const left = before.unitIds.filter((unitId) => !after.unitIds.includes(unitId));
  await tx
    .deleteFrom('staffUnits')
    .where('staffId', '=', id)
    .where('unitId', '=', anyOf(left))
    .execute();
  await joinUnits(tx, [after]);

  // A code that went to the old address proves nothing about the new one.
  if (email !== before.email) await revoke(tx, id, ['enrolmentCodes', 'challenges']);
  if (!active) {
    await revoke(tx, id, ['enrolmentCodes', 'challenges', 'duties']);
    await releaseWorkOf(tx, [id]);
  }
  // Sessions outlast a deactivation only so that their phones can be told why they ended.
  if (active && !before.active) await revoke(tx, id, ['sessions']);

  const facts = (staff: Standing) => ({ ...staffFacts(staff, unitNames), active: staff.active });
  await audit(tx, author, [
    auditEvent('staff', displayName, { before: facts(before), after: facts(after) }),
  ]);
  await announceAccess(tx, { id, unitIds });
  await announceScopeChange(tx, [id]);
  return undefined;
}

function hasActiveAdmin(tx: Database) {
  return tx
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .executeTakeFirst();
}
