import { sql } from 'kysely';

type PlainType =
  'bigint' | 'boolean' | 'float8' | 'integer' | 'real' | 'smallint' | 'vehicle_status';

/**
 * One field of many rows as an array parameter, for `unnest`. It is several times faster than the
 * driver's own encoding because it quotes nothing, which is why it takes no text type.
 */
export function columnOf<Row>(
  rows: readonly Row[],
  type: PlainType,
  field: (row: Row) => string | number | boolean | null,
) {
  const literal = `{${rows.map((row) => field(row) ?? 'null').join()}}`;
  return sql`${literal}::${sql.raw(type)}[]`;
}
