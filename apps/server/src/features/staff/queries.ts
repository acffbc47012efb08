import { canLead } from '@fleet/domain/staff';
import { sql, type Expression } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { staffInScope } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';

const unitIds = sql<string[]>`array(
  select unit_id from staff_units where staff_id = staff.id order by 1
)`.as('unitIds');

/** The staff whom the actor sees. Only leads and admins see where someone else is. */
export function selectStaff(actor: Actor, { db, clock }: Pick<App, 'db' | 'clock'>) {
  const ifLocatable = <T>(column: string) =>
    sql<T | null>`case when ${canLead(actor)} or staff.id = ${actor.id} then ${sql.ref(column)} end`;

  return db
    .selectFrom('staff')
    .leftJoin(selectLiveDuties({ db, clock }).as('duties'), 'duties.staffId', 'staff.id')
    .select([
      'staff.id',
      'staff.email',
      'staff.displayName',
      'staff.role',
      'staff.active',
      unitIds,
      sql<boolean>`duties.staff_id is not null`.as('onDuty'),
      ifLocatable<number>('duties.lastLat').as('lastLat'),
      ifLocatable<number>('duties.lastLon').as('lastLon'),
      ifLocatable<string>('duties.lastSeenAt').as('lastSeenAt'),
    ])
    .where(staffInScope(actor, 'staff.id'));
}

/** With no scope applied. */
export async function staffByEmail(db: Database, emails: string[]) {
  const staff = await db
    .selectFrom('staff')
    .select(['id', 'email', 'displayName', 'role', 'active', unitIds])
    .where('email', '=', anyOf(emails))
    .execute();
  return new Map(staff.map((person) => [person.email, person]));
}

/** A duty ends with its session, also before the row is cleaned up. */
export function selectLiveDuties({ db, clock }: Pick<App, 'db' | 'clock'>) {
  return db
    .selectFrom('duties')
    .innerJoin('sessions', 'sessions.id', 'duties.sessionId')
    .selectAll('duties')
    .where('sessions.expiresAt', '>', clock.now().toISOString());
}

export function nameOf(staffId: Expression<string | null>) {
  return sql<string | null>`(select display_name from staff where staff.id = ${staffId})`;
}
