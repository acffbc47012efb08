import { sql } from 'kysely';

/** An id is a number in a string, and a time is in epoch milliseconds. */
type Value = string | number | boolean | null;

const casts = {
  bigint: '::bigint',
  boolean: ' <> 0',
  float8: '',
  integer: '::integer',
  real: '::real',
  smallint: '::smallint',
};

export type ColumnType = keyof typeof casts | 'timestamptz' | 'vehicle_status';

/** One field of many rows, as a column of a `select`. */
export function columnOf<Row>(rows: readonly Row[], type: ColumnType, field: (row: Row) => Value) {
  if (type === 'vehicle_status') return sql`unnest(${rows.map(field)}::vehicle_status[])`;
  const numbers = sql`unnest(${float8Array(rows, field)}::float8[])`;
  return type === 'timestamptz'
    ? sql`to_timestamp(${numbers} / 1000)`
    : sql`${numbers}${sql.raw(casts[type])}`;
}

/** One dimension, may hold nulls, of float8, its length, and its first index. */
const headerFor = (length: number) => [1, 1, 701, length, 1];

/** In PostgreSQL's binary form, which the driver cannot make. Printing digits is what it saves. */
function float8Array<Row>(rows: readonly Row[], field: (row: Row) => Value): Buffer {
  const header = headerFor(rows.length);
  const view = new DataView(new ArrayBuffer(4 * header.length + 12 * rows.length));
  header.forEach((word, n) => view.setInt32(4 * n, word));
  let end = 4 * header.length;
  for (const row of rows) {
    const value = field(row);
    view.setInt32(end, value === null ? -1 : 8);
    end += 4;
    if (value === null) continue;
    view.setFloat64(end, Number(value));
    end += 8;
  }
  return Buffer.from(view.buffer, 0, end);
}
