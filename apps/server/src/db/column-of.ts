import { sql } from 'kysely';

type PlainType =
  'bigint' | 'boolean' | 'float8' | 'integer' | 'real' | 'smallint' | 'vehicle_status';

/**
 * One field of many rows, as a column of a `select`. It is several times faster than the driver's
 * own arrays because it quotes nothing, which is why it takes no text type.
 */
export function columnOf<Row>(
  rows: readonly Row[],
  type: PlainType,
  field: (row: Row) => string | number | boolean | null,
) {
  const literal = `{${rows.map((row) => field(row) ?? 'null').join()}}`;
  return sql`unnest(${literal}::${sql.raw(type)}[])`;
}

/** The same for a time in epoch milliseconds. */
export function instantsOf<Row>(rows: readonly Row[], field: (row: Row) => number | null) {
  return sql`to_timestamp(${columnOf(rows, 'bigint', field)} / 1000::float8)`;
}
