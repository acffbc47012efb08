import { at } from '@fleet/domain/at';
import { randomUUID } from 'node:crypto';
import type { Random } from '@fleet/domain/random';
import type { ReportCategory, Severity } from '@fleet/domain/report';
import type { App } from '@fleet/server/app';
import { unlessRefused } from '@fleet/server/core/refused';
import { uploadPhoto } from '@fleet/server/features/photos/service';
import { changedWithin, minutesAgo, type Crew } from './crew';
import { scooterPhoto } from './scooter-photo';

const findings: Record<Severity, [ReportCategory, string][]> = {
  high: [
    ['brake', 'Front brake cable is frayed, and the lever goes all the way to the grip.'],
    ['tyre', 'Rear tyre is cut through the sidewall.'],
    ['battery', 'Someone has forced the battery lid. Water is getting in.'],
  ],
  medium: [
    ['lights', 'Headlight lens is cracked and the light flickers over bumps.'],
    ['display', 'Screen is smashed. It still rides, but the speed cannot be read.'],
  ],
  low: [
    ['body_damage', 'Deep scratches along the neck, probably dragged over a kerb.'],
    ['other', 'Spray paint on the stem. The code still scans.'],
  ],
};

const oldestMinutes = 330;
const reportsOfACrew = [
  { severity: 'low', progress: 'resolved' },
  { severity: 'medium', progress: 'filed' },
  { severity: 'high', progress: 'in the workshop' },
  { severity: 'high', progress: 'assigned' },
  { severity: 'high', progress: 'filed' },
] as const;

async function photograph(
  app: App,
  { operator }: Crew,
  ...subject: Parameters<typeof scooterPhoto>
) {
  const id = randomUUID();
  unlessRefused(await uploadPhoto(operator, app, { id, upload: await scooterPhoto(...subject) }));
  return id;
}

/** Files reports with photos, and takes each a different way towards its repair. */
export async function reportDamage(app: App, crew: Crew, random: Random): Promise<void> {
  const { lead, operator } = crew;
  // The reports are dated back, and a timeline must not show a ride after one.
  const riddenIds = await changedWithin(app, oldestMinutes);
  const firstFinding = random.integer(0, 5);
  for (const [index, { severity, progress }] of reportsOfACrew.entries()) {
    const [vehicle] = crew.take(
      1,
      ({ id, type, status }) => type === 'scooter' && status === 'available' && !riddenIds.has(id),
    );
    if (!vehicle) return;
    const vehicleId = vehicle.id;
    const [category, description] = at(
      findings[severity],
      (firstFinding + index) % findings[severity].length,
    );
    const photoIds = await Promise.all([
      photograph(app, crew, category, 'closeUp'),
      photograph(app, crew, category, 'whole'),
    ]);
    const { id } = await operator.api.reports.create({
      ...minutesAgo(oldestMinutes - 45 * index - random.integer(0, 40)),
      ...{ vehicleId, category, severity, description, photoIds },
    });

    if (progress === 'resolved') {
      await lead.api.reports.resolve({ id, note: 'Cleaned up at the kerb.' });
    } else if (progress === 'assigned') {
      await lead.api.tasks.create({ vehicleId, type: 'repair', assigneeId: operator.id });
    } else if (progress === 'in the workshop') {
      await lead.api.reports.start({ id });
      await lead.api.vehicles.setStatus({ ...minutesAgo(0), vehicleId, status: 'in_maintenance' });
    }
  }
}
