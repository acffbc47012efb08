import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Linux packages and Homebrew put the socket. */
const socketFolders = ['/var/run/postgresql', '/tmp'];

/** The address of a database on the server that DATABASE_URL names, or else on the local one. */
export function databaseUrl(name: string): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  }
  const host = socketFolders.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const query = new URLSearchParams({ host: host ?? 'localhost', user: userInfo().username });
  return `postgresql:///${name}?${query.toString()}`;
}

async function onServer<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  return work(client).finally(() => client.end());
}

/** Does nothing if the database exists. */
export function createDatabase(name: string, template = 'template0'): Promise<void> {
  return onServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(name: string): Promise<unknown> {
  return onServer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

export async function dropDatabasesNamed(prefix: string): Promise<void> {
  const { rows } = await onServer((client) =>
    client.query<{ datname: string }>(
      'select datname from pg_database where starts_with(datname, $1)',
      [prefix],
    ),
  );
  // Each drop waits for a checkpoint, and drops that run together share one.
  while (rows.length)
    await Promise.all(rows.splice(0, 20).map(({ datname }) => dropDatabase(datname)));
}
