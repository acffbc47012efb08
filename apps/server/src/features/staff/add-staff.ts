import { refuse, type Refusal } from '@fleet/domain/refusal';
import type { NewStaff } from '@fleet/domain/staff-input';
import { sql } from 'kysely';
import { announce } from '../../core/changes';
import type { Database } from '../../db/connect';
import { audit, auditEvent, type Author } from '../audit/record';
import { holdUnits, type UnitNames } from '../units/queries';

export type Member = NewStaff & { id: string };

export function staffFacts({ email, displayName, role, unitIds }: NewStaff, unitNames: UnitNames) {
  const units = unitIds.map((id) => unitNames.get(id)).sort();
  return { name: displayName, email, role, units: units.join(', ') || null };
}

/**
 * Adds any number of people, and gives one outcome for each row, in order. It checks no scope and
 * sends no e-mail, so that an import and the command line can use it.
 */
export async function addStaff(
  tx: Database,
  author: Author,
  rows: NewStaff[],
): Promise<(Member | Refusal)[]> {
  const unitIds = rows.flatMap((row) => row.unitIds);
  const unitNames = await holdUnits(tx, unitIds);
  const hasRealUnits = (row: NewStaff) => row.unitIds.every((id) => unitNames.has(id));

  const inserted = await tx
    .insertInto('staff')
    .columns(['email', 'displayName', 'role'])
    .expression(
      sql`select * from json_to_recordset(${JSON.stringify(rows.filter(hasRealUnits))})
        as person (email text, "displayName" text, role text)`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'email'])
    .execute();

  const unclaimedIds = new Map(inserted.map(({ id, email }) => [email, id]));
  const added: Member[] = [];
  const outcomes = rows.map((row) => {
    if (!hasRealUnits(row)) return refuse('notFound');
    const id = unclaimedIds.get(row.email);
    if (!id) return refuse('emailTaken');
    unclaimedIds.delete(row.email);
    added.push({ ...row, id });
    return { ...row, id };
  });

  await joinUnits(tx, added);
  const events = added.map((member) =>
    auditEvent('staff', member.displayName, { after: staffFacts(member, unitNames) }),
  );
  await audit(tx, author, events);
  await announce(tx, { topic: 'staff', unitIds: [null, ...unitIds] });
  return outcomes;
}

export async function joinUnits(tx: Database, members: Member[]): Promise<void> {
  const pairs = members.flatMap(({ id, unitIds }) => unitIds.map((unit) => ({ staff: id, unit })));
  await sql`
    insert into staff_units (staff_id, unit_id)
    select * from json_to_recordset(${JSON.stringify(pairs)}) as pair (staff bigint, unit bigint)
    on conflict do nothing
  `.execute(tx);
}
