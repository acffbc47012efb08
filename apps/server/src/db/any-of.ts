import { sql } from 'kysely';

/** `where(column, '=', anyOf(values))`. Unlike `in`, it takes an empty or a very long list. */
export function anyOf<T>(values: Iterable<T>) {
  return sql<T>`any(${[...values]})`;
}
