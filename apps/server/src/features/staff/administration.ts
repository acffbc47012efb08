import { at } from '@fleet/domain/at';
import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { Staff } from '@fleet/domain/staff';
import type { NewStaff, StaffChange } from '@fleet/domain/staff-input';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesUnit } from '../../core/scope';
import { audit, authorOf } from '../audit/record';
import { announceAccess, revoke } from '../auth/revoke';
import { changeOrganisation } from '../units/change-organisation';
import { addStaff } from './add-staff';
import { changeStaff } from './change-staff';
import { sendInvitation } from './invitation';
import { selectStaff } from './queries';

async function findStaff(actor: Actor, app: Pick<App, 'db' | 'clock'>, id: string) {
  const staff = await selectStaff(actor, app).where('staff.id', '=', id).executeTakeFirst();
  return staff ?? refuse('notFound');
}

/** The account is made even when the invitation cannot be sent. */
export async function createStaff(actor: Actor, app: App, input: NewStaff) {
  const staff = await changeOrganisation(app.db, async (tx) => {
    const added = at(await addStaff(tx, authorOf(actor, app), [input]), 0);
    return isRefusal(added) ? added : findStaff(actor, { ...app, db: tx }, added.id);
  });
  if (isRefusal(staff)) return staff;
  return { ...staff, invitationSent: !isRefusal(await sendInvitation(actor, app, staff)) };
}

export async function inviteAgain(actor: Actor, app: App, { id }: { id: string }) {
  const staff = await findStaff(actor, app, id);
  if (isRefusal(staff)) return staff;
  return staff.active ? sendInvitation(actor, app, staff) : refuse('staffDeactivated');
}

export function updateStaff(actor: Actor, app: App, change: StaffChange) {
  return changeOrganisation(app.db, async (tx) => {
    const before = await findStaff(actor, { ...app, db: tx }, change.id);
    if (isRefusal(before)) return before;
    const wanted = { ...before, ...change };
    const after = actor.role === 'admin' ? wanted : asLeadMay(actor, before, wanted);
    if (isRefusal(after)) return after;

    const refusal = await changeStaff(tx, authorOf(actor, app), before, after);
    if (refusal) return refusal;
    // A lead who takes someone out of their last shared unit can no longer read them back.
    const stored = await findStaff(actor, { ...app, db: tx }, change.id);
    return isRefusal(stored) ? after : stored;
  });
}

/** A lead moves others in and out of the units that the lead reaches. All else stays as it is. */
function asLeadMay(actor: Actor, before: Staff, wanted: Staff) {
  const adminFields = ['email', 'displayName', 'role', 'active'] as const;
  if (before.role === 'admin' || adminFields.some((field) => wanted[field] !== before[field])) {
    return refuse('adminsOnly');
  }
  if (before.id === actor.id) return refuse('ownUnits');

  const beyondReach = before.unitIds.filter((id) => !seesUnit(actor, id));
  const chosen = wanted.unitIds.filter((id) => !beyondReach.includes(id));
  if (!chosen.every((id) => seesUnit(actor, id))) return refuse('notFound');
  return { ...before, unitIds: [...beyondReach, ...chosen] };
}

/** For a lost phone: the person is signed out everywhere, and starts again from an e-mailed code. */
export function resetPasskeys(actor: Actor, app: App, { id }: { id: string }) {
  return changeOrganisation(app.db, async (tx) => {
    const staff = await findStaff(actor, { ...app, db: tx }, id);
    if (isRefusal(staff)) return staff;
    await revoke(tx, id, ['enrolmentCodes', 'challenges', 'passkeys', 'sessions']);
    await audit(tx, authorOf(actor, app), [
      { subject: 'staff', subjectName: staff.displayName, action: 'passkeysReset', changes: [] },
    ]);
    await announceAccess(tx, staff);
    return undefined;
  });
}

/** The ids of those who cannot sign in until they set up a passkey. */
export async function listUnenrolled(_actor: Actor, { db }: App) {
  const rows = await db
    .selectFrom('staff')
    .select('id')
    .except(db.selectFrom('passkeys').select('staffId as id'))
    .execute();
  return rows.map(({ id }) => id);
}
