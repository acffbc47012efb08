import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { startSession } from '@fleet/server/core/sessions';
import { connect } from '@fleet/server/db/connect';
import { registerVehicles } from '@fleet/server/features/registry/register-vehicles';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { apiClient } from '../support/api-client';
import { seeder } from '../support/seeder';
import { startServerProcess } from '../support/server-process';
import { tcpProxy } from '../support/tcp-proxy';
import { testEnv } from '../support/test-server';

/** One database and data folder, for as many server processes as a test starts on them. */
export async function newCluster(settings = {}) {
  const env = await testEnv({ LOG_LEVEL: 'warn', ...settings });
  const db = connect(env.DATABASE_URL, console);
  const app = { db, clock: { now: () => new Date() }, config: { ...env, tokenIssuer: 'fleet' } };
  const seed = seeder(app);
  let serial = 0;
  onTestFinished(async () => {
    await db.destroy();
    await rm(env.DATA_DIR, { recursive: true, force: true });
  });

  const cluster = {
    env,
    db,
    seed,
    rows: async (query: string) => (await sql.raw(query).execute(db)).rows,

    /** The test fails if the process ends without having been sent a signal. */
    async start(own = {}) {
      const server = await startServerProcess({ ...env, PORT: '', ...own }, [
        'apps/server/dist/main.js',
      ]);
      onTestFinished(async () => {
        const hasCrashed = !server.isRunning() && !server.child.killed;
        await server.stop();
        expect(hasCrashed, server.output().slice(-3000)).toBe(false);
      });
      return { ...server, apiFor: (person) => apiClient(server.url, person?.token).api };
    },

    /** A server that reaches PostgreSQL through a `line` that the test can spoil. */
    async startBehindProxy(own = {}) {
      const { host, port, user, password, database } = new pg.Client(env.DATABASE_URL);
      const line = await tcpProxy(
        host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
      );
      onTestFinished(line.close);
      const login = new URLSearchParams({ user, ...(password && { password }) });
      const DATABASE_URL = `postgresql://127.0.0.1:${line.port}/${database}?${login}`;
      return { ...(await cluster.start({ DATABASE_URL, ...own })), line };
    },

    async signedIn(role, units = []) {
      const staff = await seed.staff(role, units, { email: `${randomUUID()}@fleet.example` });
      return { ...staff, ...(await startSession(app, staff)) };
    },

    /** Vehicles that have never reported. */
    register(unit, count: number) {
      const rows = Array.from({ length: count }, () => ({
        qrCode: `K${++serial}`,
        iotDeviceId: `iot-${serial}`,
        type: 'scooter',
        model: 'Glide 3',
        unitId: unit.id,
      }));
      return db.transaction().execute((tx) => registerVehicles(tx, rows));
    },

    /** Holds a server in the middle of its work, at its first write to the table, for `meanwhile`. */
    catchWriting: (table: string, meanwhile, cause = () => undefined) =>
      db.transaction().execute(async (tx) => {
        await sql`lock table ${sql.table(table)} in share mode`.execute(tx);
        await cause();
        const waiting = `
          select from pg_locks join pg_database on oid = database
          where datname = current_database() and relation = '${table}'::regclass and not granted`;
        await expect.poll(() => cluster.rows(waiting)).not.toEqual([]);
        await meanwhile();
      }),
  };
  return cluster;
}

export const statusOf = async ({ url }, path: string) => (await fetch(url + path)).status;
