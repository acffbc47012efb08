import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables/index';

/** The pool, or one transaction on it. */
export type Database = Kysely<Tables>;

export function connect(databaseUrl: string, log: Pick<Logger, 'warn'>): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    types,
  });
  // Without these listeners, a connection that PostgreSQL drops would crash the process.
  const warn = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', warn).on('connect', (client) => client.on('error', warn));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
