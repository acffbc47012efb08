import { Migrator } from 'kysely';
import type { Database } from './connect';
import { migrations } from './migrations/index';

/** Safe to run from several servers at once: the migrator takes a database lock. */
export async function migrate(db: Database): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, statements]) =>
      [name, { up: (tx: Database) => statements.execute(tx).then(() => undefined) }] as const,
  );
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
