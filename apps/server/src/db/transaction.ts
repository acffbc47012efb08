import { isRefusal } from '@fleet/domain/refusal';
import type { Database } from './connect';

class Rollback<T> extends Error {
  constructor(readonly outcome: T) {
    super('Rolled back');
  }
}

/** Commits the work, unless it throws or returns a refusal. */
export async function transaction<T>(db: Database, work: (tx: Database) => Promise<T>): Promise<T> {
  try {
    return await db.transaction().execute(async (tx) => {
      const outcome = await work(tx);
      if (isRefusal(outcome)) throw new Rollback(outcome);
      return outcome;
    });
  } catch (error) {
    if (error instanceof Rollback) return error.outcome as T;
    throw error;
  }
}
