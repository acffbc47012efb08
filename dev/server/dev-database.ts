import { connect } from '@fleet/server/db/connect';
import { migrate } from '@fleet/server/db/migrate';
import pg from 'pg';
import type { City } from './city/city';
import { beginLoading } from './city/load-city';
import { createDatabase, databaseUrl, dropDatabase } from './databases';

/**
 * Creates and migrates this run's database, and starts to load the city into it. A database that
 * DATABASE_URL names is never dropped: with no city it is served as it is.
 */
export async function prepareDatabase(city: City | undefined) {
  const given = process.env.DATABASE_URL;
  const isScratch = !city && !given;
  const base = given ? new pg.Client(given).database : 'fleet_dev';
  const name = [base, isScratch ? 'empty' : city?.databaseSuffix].filter(Boolean).join('_');
  if (isScratch) await dropDatabase(name);
  await createDatabase(name);

  const url = databaseUrl(name);
  const db = connect(url, console);
  try {
    await migrate(db);
    const isLoading = city !== undefined && (await beginLoading(db, city)) === 'begun';
    return { name, url, isLoading };
  } finally {
    await db.destroy();
  }
}
