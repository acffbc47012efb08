import type { MaybePosition } from '@fleet/domain/geo';
import type { TelemetryPoint } from '@fleet/domain/history';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../db/connect';
import { selectPoints } from '../telemetry/points';

export interface DeviceReport
  extends MaybePosition, Pick<TelemetryPoint, 'batteryPct' | 'speedKmh' | 'locked'> {
  epochMs: number;
}

const listOf = <Value>(column: string) =>
  sql<Value[]>`coalesce(array_agg(${sql.ref(column)}), '{}')`;

const degrees = (e6?: number | null) => (typeof e6 === 'number' ? e6 / 1e6 : null);

/**
 * A vehicle's reports, oldest first, with no scope applied. They travel as one list for each field,
 * because a day of them is slow to read as rows.
 */
export async function readReports(
  db: Database,
  vehicleId: string,
  { from, to, limit }: { from: string; to: string; limit: number },
): Promise<DeviceReport[]> {
  const points = selectPoints(db, vehicleId, from, to)
    .clearSelect()
    .select(sql<number>`(date_part('epoch', ts) * 1000)::bigint`.as('epochMs'))
    .select(['latE6', 'lonE6', 'batteryPct', 'speedKmh', 'locked'])
    .limit(limit);
  const { lists } = await db
    .selectFrom(points.as('points'))
    .select(
      jsonBuildObject({
        times: listOf<number>('epochMs'),
        lats: listOf<number | null>('latE6'),
        lons: listOf<number | null>('lonE6'),
        levels: listOf<number | null>('batteryPct'),
        speeds: listOf<number | null>('speedKmh'),
        locks: listOf<boolean | null>('locked'),
      }).as('lists'),
    )
    .executeTakeFirstOrThrow();

  return lists.times.map((epochMs, n) => ({
    epochMs,
    lat: degrees(lists.lats[n]),
    lon: degrees(lists.lons[n]),
    batteryPct: lists.levels[n] ?? null,
    speedKmh: lists.speeds[n] ?? null,
    locked: lists.locks[n] ?? null,
  }));
}
