import type { ImportKind, ImportOptions } from '@fleet/domain/files';
import type { NewStaff } from '@fleet/domain/staff-input';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { authorOf } from '../audit/record';
import { sendInvitation } from '../staff/invitation';
import { importStaff } from './import-staff';
import { importVehicles } from './import-vehicles';
import { importZones } from './import-zones';

/** The app and the command line both come through here. */
export const importers = { vehicles: importVehicles, staff: importStaff, zones: importZones };

type Upload = ImportOptions & { kind: ImportKind; bytes: Buffer };

export function importUpload(actor: Actor, app: App, { kind, invite, ...upload }: Upload) {
  return importers[kind]({
    ...upload,
    canAsk: upload.dryRun,
    db: app.db,
    author: authorOf(actor, app),
    reach: actor,
    qrPatterns: app.config.QR_PATTERNS,
    sendInvitations: invite ? (people) => inviteAll(actor, app, people) : undefined,
  });
}

const mailsAtOnce = 5;

async function inviteAll(actor: Actor, app: App, people: NewStaff[]): Promise<string[]> {
  const waiting = [...people];
  const missed: NewStaff[] = [];
  while (waiting.length > 0) {
    const group = waiting.splice(0, mailsAtOnce);
    const refusals = await Promise.all(group.map((person) => sendInvitation(actor, app, person)));
    missed.push(...group.filter((_, index) => refusals[index]));
    // The mail server is down, and each further try would wait out its timeout.
    if (refusals.every(Boolean)) break;
  }
  return [...missed, ...waiting].map(({ email }) => email);
}
