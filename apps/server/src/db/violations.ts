import pg from 'pg';

const foreignKeyViolation = '23503';
const uniqueViolation = '23505';

/**
 * Gives undefined when a unique index or a foreign key turns the statement away. The transaction
 * is then spoilt, so the caller must return a refusal.
 */
export function unlessViolated<T>(statement: Promise<T>): Promise<T | undefined> {
  return statement.catch((error: unknown) => {
    const code = error instanceof pg.DatabaseError && error.code;
    if (code === foreignKeyViolation || code === uniqueViolation) return undefined;
    throw error;
  });
}
