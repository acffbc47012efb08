import type { ImportReport } from '@fleet/domain/files';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import type { Zone } from '@fleet/domain/zone';
import { boundsAround } from '@fleet/domain/zone-bounds';
import type { NewZone } from '@fleet/domain/zone-input';
import { overlapCheck } from '../zones/overlap-check';
import { zonesInScope } from '../zones/service';
import { addZones, changeZones, type ZoneWriting } from '../zones/write-zones';
import { ZoneReader } from '../zones/zone-reader';
import { farKm, fleetPlaces, kmBetween, warnOfFarZones } from './far-zones';
import { mapInTurns } from '../../core/in-turns';
import { inDestination, type Destination, type ImportJob } from './job';
import { pairZones } from './pair-zones';
import type { Numbered } from './readers/reading';
import { readZones, type ZoneRow } from './readers/zones';
import { reportOf, type Verdict } from './report';

type Plan = Verdict & NewZone & { before: Zone | undefined };

/** Adds the zones that are new, and gives those that the unit already has the file's shape. */
export async function importZones(job: ImportJob): Promise<ImportReport | Refusal> {
  const reading = await readZones(job.bytes);
  if (isRefusal(reading)) return reading;

  return inDestination(job, async (destination) => {
    const { tx } = destination;
    const rows = reading.rows.flatMap((row) => withUnit(row, destination) ?? []);
    if (rows.length < reading.rows.length) return refuse('zonesNeedUnit');

    const zoneReader = new ZoneReader();
    const everyZone = await zoneReader.all(tx);
    const stored = zonesInScope(job.reach, everyZone);
    const checkOverlap = await overlapCheck(job.reach, tx, everyZone, boundsAround(rows));
    const plans = await mapInTurns(await pairZones(rows, stored), (zone): Plan => {
      const { before, isUnchanged } = zone;
      if (isUnchanged) return { ...zone, outcome: 'unchanged' };
      const km = before ? kmBetween(zone, before) : 0;
      const refusal = km > farKm ? refuse('zoneWouldMove', { km }) : checkOverlap(zone, before);
      return { ...zone, outcome: refusal ?? (before ? 'changed' : 'added') };
    });

    const doubts = await warnOfFarZones(
      plans.filter(({ outcome }) => outcome !== 'unchanged'),
      await fleetPlaces(tx, job.reach, stored),
    );
    // Last of all, because telemetry waits from the first write to a zone until the commit.
    if (!job.dryRun) await carryOut({ tx, zoneReader, author: job.author }, plans);
    const zones = plans.map(({ name, geometry }) => ({ name, geometry }));
    return { ...reportOf(reading.refused, plans), ...doubts, ...(job.dryRun && { zones }) };
  });
}

/** An export names each zone's unit. Where that is not known here, the chosen unit takes the zone. */
function withUnit(row: Numbered<ZoneRow>, { units, home }: Destination) {
  const own = row.unit === undefined ? home : units.find(row.unit);
  const unit = isRefusal(own) ? home : own;
  return unit && { ...row, unitId: unit.id, facts: [unit.name] };
}

async function carryOut(writing: ZoneWriting, plans: Plan[]): Promise<void> {
  const edits = plans.flatMap(({ outcome, before, geometry }) =>
    before && outcome === 'changed' ? { before, after: { ...before, geometry } } : [],
  );
  const added = plans.filter(({ outcome }) => outcome === 'added');
  if (edits.length > 0) await changeZones(writing, edits);
  if (added.length > 0) await addZones(writing, added);
}
