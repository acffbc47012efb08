/** Points are kept in one table for each day in UTC, so that old ones go without a delete. */
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';

/** Counted from the epoch. */
const dayOf = (instant: Date | number) => Math.floor(Number(instant) / millisecondsInDay);

const startOf = (day: number) => new Date(day * millisecondsInDay).toISOString();
const tableOf = (day: number) =>
  `telemetry_points_${startOf(day).slice(0, 10).replaceAll('-', '')}`;

/** Makes what is missing for the days from one instant to another. It takes the pool. */
export function ensurePartitions(db: Database, from: Date | number, to: Date | number) {
  return withPartitions(db, async (tx, existing) => {
    for (let day = dayOf(from); day <= dayOf(to); day++) {
      if (existing.includes(tableOf(day))) continue;
      // Unlike `create table … partition of`, attaching does not block readers and writers.
      await sql`
        create table ${sql.table(tableOf(day))} (like telemetry_points);
        alter table telemetry_points attach partition ${sql.table(tableOf(day))}
          for values from (${sql.lit(startOf(day))}) to (${sql.lit(startOf(day + 1))})
      `.execute(tx);
    }
  });
}

/** Drops the days that had ended by the instant. */
export function dropPartitionsBefore(db: Database, instant: Date | number) {
  return withPartitions(db, async (tx, existing) => {
    // Telemetry queues behind a drop, so the drop must not wait behind a backup.
    await sql`set local lock_timeout = '1s'`.execute(tx);
    for (const table of existing.filter((name) => name < tableOf(dayOf(instant)))) {
      await sql`drop table ${sql.table(table)}`.execute(tx);
    }
  });
}

/** One server at a time. */
function withPartitions(db: Database, work: (tx: Database, existing: string[]) => Promise<void>) {
  return db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock('telemetry_points'::regclass::bigint)`.execute(tx);
    const { rows } = await sql<{ name: string }>`
      select inhrelid::regclass::text as name from pg_inherits
      where inhparent = 'telemetry_points'::regclass
    `.execute(tx);
    await work(
      tx,
      rows.map(({ name }) => name),
    );
  });
}

/** Makes partitions on demand, and asks the database only about days that it has not met. */
export class KnownPartitions {
  private readonly days = new Set<number>();

  constructor(private readonly db: Database) {}

  async cover(points: { ts: number }[]): Promise<void> {
    for (const { ts } of points) {
      if (this.days.has(dayOf(ts))) continue;
      await ensurePartitions(this.db, ts, ts);
      this.days.add(dayOf(ts));
    }
  }

  /** For after a fault, when the database may have been restored or a day dropped. */
  forget(): void {
    this.days.clear();
  }
}
