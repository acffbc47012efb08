import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables/index';

/** The pool, or one transaction on it. */
export type Database = Kysely<Tables>;

type Log = Pick<Logger, 'warn'>;

/**
 * PostgreSQL's defaults suit long reports from spinning disks. With them it reads the whole fleet
 * rather than look 500 vehicles up, and compiles queries for longer than they would run.
 */
const plannerSettings = CompiledQuery.raw('set random_page_cost = 1.1; set jit = off');

export function openPool(settings: pg.PoolConfig, log: Log): pg.Pool {
  // Without these listeners, a connection that PostgreSQL drops would crash the process.
  const warn = ({ message }: Error) => log.warn({ cause: message }, 'Lost a database connection');
  return new pg.Pool({ connectionTimeoutMillis: 10_000, ...settings })
    .on('error', () => undefined)
    .on('connect', (client) => client.on('error', warn));
}

export function connect(database: string | pg.PoolConfig, log: Log): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  const settings = typeof database === 'string' ? { connectionString: database } : database;
  const pool = openPool({ ...settings, types }, log);

  return new Kysely({
    dialect: new PostgresDialect({
      pool,
      async onCreateConnection(connection) {
        await connection.executeQuery(plannerSettings);
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
