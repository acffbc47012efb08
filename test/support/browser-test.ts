import { test as base, expect, type Page } from '@playwright/test';
import { leaveSession } from './leave-session';
import { centre } from './seeder';
import { startTestServer, type TestServer } from './test-server';
import { webRoot } from './web-export';

const plainMap = { version: 8, sources: {}, layers: [] };
export const plainMapUrl = `data:application/json,${encodeURIComponent(JSON.stringify(plainMap))}`;

/** Passkeys work on localhost, but not on 127.0.0.1. */
export const appUrl = ({ url }) => url.replace('127.0.0.1', 'localhost');

export async function openAs(page: Page, server, person, path = '/') {
  const me = await person.api.staff.me.query();
  await leaveSession(page, appUrl(server), { token: person.token, me });
  await page.goto(appUrl(server) + path);
}

interface Fixtures {
  /** For `test.use`: the options of `startTestServer`. */
  serverOptions: { env?: object; ports?: object };
  server: TestServer;
  open: (person, path?: string) => Promise<void>;
}

/** A fresh real server that serves the web app, and a browser standing at the city's centre. */
export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  geolocation: { latitude: centre.lat, longitude: centre.lon },
  permissions: ['geolocation', 'camera'],

  server: async ({ serverOptions: { env, ports } }, use) => {
    const server = await startTestServer({
      env: { MAP_STYLE_URL: plainMapUrl, ...env },
      ports,
      webRoot,
    });
    await use(server);
    await server.stop();
  },

  page: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(page);
    expect(crashes).toEqual([]);
  },

  open: ({ server, page }, use) => use((person, path) => openAs(page, server, person, path)),
});
