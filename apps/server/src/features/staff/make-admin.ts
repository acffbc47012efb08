import type { Database } from '../../db/connect';
import type { Author } from '../audit/record';
import { changeOrganisation } from '../units/change-organisation';
import { addStaff } from './add-staff';
import { changeStaff } from './change-staff';
import { staffByEmail } from './queries';

/** Someone who is already on the staff is promoted and reactivated: the way back in when locked out. */
export function makeAdmin(
  db: Database,
  author: Author,
  person: { email: string; displayName: string },
) {
  const admin = { ...person, role: 'admin', active: true } as const;
  return changeOrganisation(db, async (tx) => {
    const known = (await staffByEmail(tx, [person.email])).get(person.email);
    if (known) await changeStaff(tx, author, known, { ...known, ...admin });
    else await addStaff(tx, author, [{ ...admin, unitIds: [] }]);
  });
}
