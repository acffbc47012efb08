import { randomUUID } from 'node:crypto';
import { test as base } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** `server` is a fresh real server. `start` makes one with other settings or ports. */
export const test = base.extend<{ start: typeof startTestServer; server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  start: async ({}, use) => {
    const servers: TestServer[] = [];
    await use(async (options) => {
      const server = await startTestServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
  server: async ({ start }, use) => use(await start()),
});

/** The envelope of a queued action. */
export const action = (ageMs = 0) => ({ actionId: randomUUID(), ageMs });

/** For `rejects.toMatchObject`. */
export const refusal = (code: string) => ({ data: { refusal: { code } } });
