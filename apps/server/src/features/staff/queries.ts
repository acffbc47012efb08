import { canLead } from '@fleet/domain/staff';
import { sql } from 'kysely';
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
  const liveSessions = db
    .selectFrom('sessions')
    .select('id')
    .where('expiresAt', '>', clock.now().toISOString());

  return db
    .selectFrom('staff')
    .leftJoin('duties', (join) =>
      join.onRef('duties.staffId', '=', 'staff.id').on('duties.sessionId', 'in', liveSessions),
    )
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
