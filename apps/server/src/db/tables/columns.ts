import type { ColumnType } from 'kysely';

/** Read as the ISO 8601 string that the API sends. */
export type Instant = ColumnType<string, Date | string, Date | string>;
export type DefaultedInstant = ColumnType<string, Date | string | undefined, Date | string>;

/** Written as JSON text, read as a value. */
export type Json<T> = ColumnType<T, string, string>;
