import { readSettings, settings } from '../config';
import type { Database } from '../db/connect';

/** Every command migrates first, so that any of them can be the first thing ever run. */
export async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const { DATABASE_URL } = readSettings(settings.pick({ DATABASE_URL: true }), process.env);
  const { connect } = await import('../db/connect');
  const { migrate } = await import('../db/migrate');
  const db = connect(DATABASE_URL, console);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
