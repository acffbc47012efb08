import { at } from '@fleet/domain/at';
import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { selectPoints } from '../telemetry/points';

const listOf = <Value>(column: string) =>
  sql<Value[]>`coalesce(array_to_json(array_agg(${sql.ref(column)})), '[]')`;

const degrees = (e6?: number | null) => (typeof e6 === 'number' ? e6 / 1e6 : null);

/**
 * A vehicle's reports, oldest first, with no scope applied. They travel as one list for each field,
 * because a day of them takes three times as long to read as rows.
 */
export async function readReports(
  db: Database,
  vehicleId: string,
  { from, to, limit }: { from: string; to: string; limit: number },
) {
  const points = selectPoints(db, vehicleId, from, to)
    .clearSelect()
    .select(sql<number>`(date_part('epoch', ts) * 1000)::bigint`.as('epochMs'))
    .select(['latE6', 'lonE6', 'batteryPct', 'speedKmh', 'locked'])
    .limit(limit);
  const { times, lats, lons, levels, speeds, locks } = await db
    .selectFrom(points.as('points'))
    .select([
      listOf<number>('epochMs').as('times'),
      listOf<number | null>('latE6').as('lats'),
      listOf<number | null>('lonE6').as('lons'),
      listOf<number | null>('batteryPct').as('levels'),
      listOf<number | null>('speedKmh').as('speeds'),
      listOf<boolean | null>('locked').as('locks'),
    ])
    .executeTakeFirstOrThrow();

  return asIsoTimes(times).map((ts, n) => ({
    // A vehicle has one report for each instant, so no id need be stored.
    id: `${vehicleId}-${at(times, n)}`,
    vehicleId,
    ts,
    lat: degrees(lats[n]),
    lon: degrees(lons[n]),
    batteryPct: levels[n] ?? null,
    speedKmh: speeds[n] ?? null,
    locked: locks[n] ?? null,
  }));
}

/** `toISOString` is slow, so times in a row share its work for as long as their minute lasts. */
function asIsoTimes(epochMs: number[]): string[] {
  let minute = { start: NaN, text: '' };
  return epochMs.map((time) => {
    const sinceMs = time % millisecondsInMinute;
    const start = time - sinceMs;
    if (start !== minute.start)
      minute = { start, text: new Date(start).toISOString().slice(0, 17) };
    const digits = String(sinceMs).padStart(5, '0');
    return `${minute.text}${digits.slice(0, 2)}.${digits.slice(2)}Z`;
  });
}
