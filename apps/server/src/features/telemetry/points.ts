import { sql } from 'kysely';
import { columnOf } from '../../db/column-of';
import type { Database } from '../../db/connect';

export interface NewPoint {
  vehicleId: string;
  /** In epoch milliseconds. */
  ts: number;
  lat: number | null;
  lon: number | null;
  speedKmh: number | null;
  batteryPct: number | null;
  locked: boolean | null;
}

const e6 = (degrees: number | null) => (degrees === null ? null : Math.round(degrees * 1e6));

/** Of two points with the same vehicle and time, the first stays. Their partitions must exist. */
export function insertPoints(points: readonly NewPoint[]) {
  return sql`
    insert into telemetry_points (vehicle_id, ts, lat_e6, lon_e6, speed_kmh, battery_pct, locked)
    select
      ${columnOf(points, 'bigint', (point) => point.vehicleId)},
      ${columnOf(points, 'timestamptz', (point) => point.ts)},
      ${columnOf(points, 'integer', (point) => e6(point.lat))},
      ${columnOf(points, 'integer', (point) => e6(point.lon))},
      ${columnOf(points, 'real', (point) => point.speedKmh)},
      ${columnOf(points, 'smallint', (point) => point.batteryPct)},
      ${columnOf(points, 'boolean', (point) => point.locked)}
    on conflict do nothing
  `;
}

/**
 * A vehicle's points from one instant to another, oldest first, with no scope applied. The index
 * is probed once for every ten minutes, so the caller limits the span.
 */
export function selectPoints(db: Database, vehicleId: string, from: string, to: string) {
  const bin = (instant: unknown) => sql`date_bin('10 minutes', ${instant}::timestamptz, 'epoch')`;
  const bins = sql`array(select generate_series(${bin(from)}, ${to}, '10 minutes'))`;
  return db
    .selectFrom('telemetryPoints')
    .select([
      // For a day of points, the driver's own conversion would be a quarter of Node's work.
      sql<string>`to_char(ts at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as('ts'),
      sql<number | null>`lat_e6 / 1e6::float8`.as('lat'),
      sql<number | null>`lon_e6 / 1e6::float8`.as('lon'),
      'batteryPct',
      'speedKmh',
      'locked',
    ])
    .where(bin(sql.ref('ts')), '=', sql`any(${bins})`)
    .where('vehicleId', '=', vehicleId)
    .where('ts', '>=', from)
    .where('ts', '<=', to)
    .orderBy('telemetryPoints.ts');
}
