import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { realPorts } from '@fleet/server/adapters/index';
import { readSettings, settings } from '@fleet/server/config';
import { startSession } from '@fleet/server/core/sessions';
import { createServer } from '@fleet/server/server';
import { FakeClock } from '../fakes/clock';
import { FakeMailer } from '../fakes/mailer';
import { apiClient } from './api-client';
import { seeder } from './seeder';
import { newDatabase } from './template-database';

/** The settings that production insists on, for a new database and data folder. */
export async function testEnv(env: Record<string, string> = {}) {
  return {
    DATABASE_URL: env.DATABASE_URL ?? (await newDatabase()),
    DATA_DIR: env.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'fleet-test-'))),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    SESSION_SECRET: randomBytes(32).toString('base64'),
    TELEMETRY_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
    SMTP_URL: 'smtp://mail.invalid',
    LOG_LEVEL: 'error',
    ...env,
  };
}

/** A real server on a database of its own. `ports` replaces adapters; the rest are the real ones. */
export async function startTestServer({ env = {}, ports = {}, webRoot = undefined } = {}) {
  const fullEnv = await testEnv(env);
  const config = { ...readSettings(settings, fullEnv), tokenIssuer: 'fleet', webRoot };
  const clock = new FakeClock();
  const { app, http } = await createServer(config, (db) => ({
    ...realPorts(config, db),
    clock,
    ...(!('SMTP_URL' in env) && { mailer: new FakeMailer() }),
    ...ports,
  }));
  const url = await http.listen({ host: config.HOST, port: config.PORT });
  const clients: ReturnType<typeof apiClient>[] = [];

  function client(token?: string) {
    const made = apiClient(url, token);
    clients.push(made);
    return made;
  }

  const seed = seeder(app);
  return {
    app,
    http,
    url,
    env: fullEnv,
    clock,
    seed,
    client,

    /** A new member of staff with a session: `{ id, email, token, api, watch }`. */
    async signedIn(role, units = [], fields = {}) {
      const staff = await seed.staff(role, units, fields);
      const session = await startSession(app, staff);
      return { ...staff, ...session, ...client(session.token) };
    },

    async stop() {
      await Promise.all(clients.map((each) => each.close()));
      const closing = http.close();
      // A browser keeps spare connections open, which a graceful stop would wait for.
      http.server.closeAllConnections();
      await closing;
      if (!('DATA_DIR' in env)) await rm(config.DATA_DIR, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
