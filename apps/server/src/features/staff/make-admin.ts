import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import type { Author } from '../audit/record';
import { changeOrganisation } from '../units/change-organisation';
import { addStaff } from './add-staff';
import { changeStaff } from './change-staff';

/** Someone who is already on the staff is promoted and reactivated: the way back in when locked out. */
export function makeAdmin(
  db: Database,
  author: Author,
  person: { email: string; displayName: string },
) {
  const admin = { ...person, role: 'admin', active: true } as const;
  return changeOrganisation(db, async (tx) => {
    const known = await tx
      .selectFrom('staff')
      .selectAll()
      .select(
        sql<string[]>`array(select unit_id from staff_units where staff_id = id)`.as('unitIds'),
      )
      .where('email', '=', person.email)
      .executeTakeFirst();
    if (known) await changeStaff(tx, author, known, { ...known, ...admin });
    else await addStaff(tx, author, [{ ...admin, unitIds: [] }]);
  });
}
