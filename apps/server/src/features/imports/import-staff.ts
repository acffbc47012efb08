import { isDeepStrictEqual } from 'node:util';
import { maxImportRows, type ImportReport } from '@fleet/domain/files';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { newStaffSchema, type NewStaff } from '@fleet/domain/staff-input';
import type { Unit } from '@fleet/domain/unit';
import { z } from 'zod';
import type { Database } from '../../db/connect';
import type { Author } from '../audit/record';
import { addStaff } from '../staff/add-staff';
import { changeStaff, type Standing } from '../staff/change-staff';
import { staffByEmail } from '../staff/queries';
import { inDestination, type Destination, type ImportJob } from './job';
import { choice } from './readers/cells';
import { isFilled } from './readers/csv';
import type { Numbered } from './readers/reading';
import { readSheet, type SheetKind } from './readers/sheet';
import { reportOf, type Verdict } from './report';

const staffRow = newStaffSchema.pick({ email: true, displayName: true }).extend({
  role: choice({
    operator: ['fieldoperator'],
    lead: ['teamlead', 'teamleader'],
    admin: ['administrator'],
  }),
  units: z.string(),
  active: choice({
    yes: ['', 'y', 'true', '1', 'active'],
    no: ['n', 'false', '0', 'inactive', 'deactivated'],
  }).transform((answer) => answer === 'yes'),
});
type StaffRow = Numbered<z.infer<typeof staffRow>>;

const staffSheet: SheetKind<z.infer<typeof staffRow>> = {
  limit: maxImportRows.staff,
  rules: [
    { field: 'email', aliases: ['emailaddress', 'workemail', 'mail'] },
    { field: 'displayName', aliases: ['name', 'fullname'] },
    { field: 'role', aliases: [] },
    { field: 'units', aliases: ['unit', 'unitids', 'unitid', 'unitname'], isOptional: true },
    { field: 'active', aliases: ['isactive'], isOptional: true },
  ],
  schema: staffRow,
};

type Newcomer = NewStaff & { active: boolean };
type Plan = Verdict & { newcomer?: Newcomer; edit?: { before: Standing; after: Standing } };

/** Adds the people who are new. Others may get a new name and more units, but no other access. */
export async function importStaff(job: ImportJob): Promise<ImportReport | Refusal> {
  const sheet = await readSheet(staffSheet, job);
  if (isRefusal(sheet)) return sheet;

  const plans = await inDestination(job, async (destination) => {
    const planned = await plan(destination, sheet.rows);
    return job.dryRun
      ? planned
      : ((await carryOut(destination.tx, job.author, planned)) ?? planned);
  });
  if (isRefusal(plans)) return plans;

  const welcome = plans.flatMap(({ newcomer }) => (newcomer?.active ? newcomer : []));
  const uninvited = job.dryRun ? undefined : await job.sendInvitations?.(welcome);
  return { ...reportOf(sheet.refused, plans), match: sheet.match, uninvited };
}

async function plan(destination: Destination, rows: StaffRow[]): Promise<Plan[]> {
  const emails = rows.map(({ email }) => email);
  const known = await staffByEmail(destination.tx, emails);
  const firstRows = new Map(rows.toReversed().map((row) => [row.email, row]));

  return rows.map((row) => {
    const { number, email, displayName, role, active } = row;
    const entry = { number, name: email };
    const first = firstRows.get(email) ?? row;
    if (first !== row) {
      const isCopy = isDeepStrictEqual({ ...first, number }, row);
      const clash = refuse('staffRepeated', { row: first.number });
      return { ...entry, outcome: isCopy ? 'unchanged' : clash };
    }

    const units = unitsIn(row.units, destination);
    if (isRefusal(units)) return { ...entry, outcome: units };
    const facts = [displayName, ...units.map(({ name }) => name)];
    const before = known.get(email);
    const unitIds = [...new Set([...(before?.unitIds ?? []), ...units.map(({ id }) => id)])];
    const person = { email, displayName, role, active, unitIds };
    if (!before) return { ...entry, outcome: 'added', facts, newcomer: person };

    const after = { ...before, ...person };
    if (isDeepStrictEqual(before, after)) return { ...entry, outcome: 'unchanged' };
    return before.role === role && before.active === active
      ? { ...entry, outcome: 'changed', facts, edit: { before, after } }
      : { ...entry, outcome: refuse('staffAccessDiffers') };
  });
}

function unitsIn(cell: string, { units, home }: Destination): Unit[] | Refusal {
  if (!cell) return home ? [home] : [];
  // A unit's own name may hold a comma.
  const labels = isRefusal(units.find(cell))
    ? cell.split(/[;|]/.test(cell) ? /[;|]/ : ',')
    : [cell];
  const found = labels.filter(isFilled).map((label) => units.find(label.trim()));
  return found.find(isRefusal) ?? (found as Unit[]);
}

async function carryOut(tx: Database, author: Author, plans: Plan[]) {
  const edits = plans.flatMap(({ edit }) => edit ?? []);
  const newcomers = plans.flatMap(({ newcomer }) => newcomer ?? []);
  for (const [index, added] of (await addStaff(tx, author, newcomers)).entries()) {
    if (isRefusal(added)) return added;
    if (newcomers[index]?.active) continue;
    edits.push({ before: { ...added, active: true }, after: { ...added, active: false } });
  }
  for (const { before, after } of edits) {
    const refusal = await changeStaff(tx, author, before, after);
    if (refusal) return refusal;
  }
  return undefined;
}
