import type { ImportOptions } from '@fleet/domain/files';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import type { NewStaff } from '@fleet/domain/staff-input';
import type { Unit } from '@fleet/domain/unit';
import type { Reach } from '../../core/scope';
import type { Database } from '../../db/connect';
import type { Author } from '../audit/record';
import { addUnit } from '../units/add-unit';
import { changeOrganisation } from '../units/change-organisation';
import { listUnits } from '../units/service';
import type { SheetFile } from './readers/sheet';
import { UnitDirectory } from './unit-directory';

/** One file on its way in, from the app or from the command line. */
export interface ImportJob extends SheetFile, Pick<ImportOptions, 'unitId' | 'dryRun'> {
  db: Database;
  author: Author;
  reach: Reach;
  qrPatterns: readonly string[];
  /** In place of `unitId`. The unit is made if it is new. */
  unitName?: string;
  /** Gives the addresses that it could not send to. */
  sendInvitations?: (people: NewStaff[]) => Promise<string[]>;
}

export interface Destination {
  tx: Database;
  units: UnitDirectory;
  /** For the rows that name no unit of their own. */
  home: Unit | undefined;
}

/** One transaction, so that an import that is cut off leaves nothing behind. */
export function inDestination<Result>(
  job: ImportJob,
  work: (destination: Destination) => Promise<Result>,
): Promise<Result | Refusal> {
  return changeOrganisation(job.db, async (tx) => {
    const known = await listUnits(job.reach, { db: tx });
    const home = await homeUnit(tx, job, known);
    if (isRefusal(home)) return home;
    const all = home && !known.includes(home) ? [...known, home] : known;
    return work({ tx, home, units: new UnitDirectory(all) });
  });
}

async function homeUnit(tx: Database, job: ImportJob, known: Unit[]) {
  const { unitId, unitName: name } = job;
  if (unitId) return known.find(({ id }) => id === unitId) ?? refuse('notFound');
  if (!name) return undefined;
  const found = new UnitDirectory(known).find(name);
  if (!isRefusal(found) || found.code !== 'unitUnknown') return found;
  const unsaved: Unit = { id: '0', name, parentUnitId: null, timeZone: 'UTC' };
  return job.dryRun ? unsaved : addUnit(tx, job.author, unsaved);
}
