import { refuse, type Refusal } from '@fleet/domain/refusal';
import type { Role } from '@fleet/domain/staff';
import { sql } from 'kysely';
import type { App } from '../app';
import { assignedVehicleIds, unitIdsReachedByStaff } from './scope';

/** Who is asking, and how far their access reaches. Read the sets only through `scope.ts`. */
export interface Actor {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  sessionId: string;
  sessionExpiresAt: string;
  unitIds: ReadonlySet<string>;
  assignedVehicleIds: ReadonlySet<string>;
}

/** Read afresh for every request, so deactivation, sign-out and a change of units apply at once. */
export async function loadActor(
  { db, clock }: Pick<App, 'db' | 'clock'>,
  sessionId: string,
): Promise<Actor | Refusal> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('staff', 'staff.id', 'sessions.staffId')
    .select([
      'staff.id',
      'staff.email',
      'staff.displayName',
      'staff.role',
      'staff.active',
      'sessions.expiresAt as sessionExpiresAt',
      unitIdsReachedByStaff.as('unitIds'),
      assignedVehicleIds(sql.ref('staff.id')).as('assignedVehicleIds'),
    ])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', clock.now().toISOString())
    .executeTakeFirst();
  if (!row) return refuse('signedOut');

  const { active, ...staff } = row;
  if (!active) return refuse('accessRestricted');
  return {
    ...staff,
    sessionId,
    unitIds: new Set(row.unitIds),
    assignedVehicleIds: new Set(row.assignedVehicleIds),
  };
}
