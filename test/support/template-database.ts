import { randomBytes } from 'node:crypto';
import { createDatabase, databaseUrl, dropDatabasesNamed } from '@fleet/dev-server/databases';
import { exitWithAdvice } from '@fleet/server/core/advice';
import { connect } from '@fleet/server/db/connect';
import { migrate } from '@fleet/server/db/migrate';
import { runMigrations } from 'graphile-worker';

const suffix = () => randomBytes(4).toString('hex');

/** The global set-up of both test runners. What it returns drops the template and every clone. */
export default async function migrateTemplate() {
  const template = `fleet_test_${suffix()}`;
  await createDatabase(template).catch(exitWithAdvice);
  const db = connect(databaseUrl(template), console);
  await migrate(db).finally(() => db.destroy());
  await runMigrations({ connectionString: databaseUrl(template) });
  process.env.FLEET_TEST_TEMPLATE = template;
  return () => dropDatabasesNamed(template);
}

/** The address of a new database: a clone of the migrated template, or an empty one. */
export async function newDatabase({ migrated = true } = {}) {
  const template = process.env.FLEET_TEST_TEMPLATE;
  const name = `${template}_${suffix()}`;
  await createDatabase(name, migrated ? template : undefined);
  return databaseUrl(name);
}
