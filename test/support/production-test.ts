import { expect, type Page } from '@playwright/test';
import { appUrl, plainMapUrl, test as base } from './browser-test';
import { fill, press } from './keys';
import { openMailbox } from './mailbox';
import { runFleet, startServerProcess } from './server-process';
import { newDatabase } from './template-database';

export const firstAdmin = 'ada@fleet.example';

/** `production` is a fresh install: an empty database, `fleet admin add`, and the real server. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  production: async ({}, use) => {
    const DATABASE_URL = await newDatabase({ migrated: false });
    const made = await runFleet(['admin', 'add', firstAdmin, '--name', 'Ada'], { DATABASE_URL });
    expect(made).toMatchObject({ exitCode: 0 });

    const mailbox = await openMailbox();
    const server = await startServerProcess({
      DATABASE_URL,
      SMTP_URL: mailbox.url,
      MAP_STYLE_URL: plainMapUrl,
    });
    await use({ ...server, mailbox, appUrl: appUrl(server) });
    await server.stop();
    await mailbox.close();
  },
});

/** Gives the page a screen lock that always says yes. What it returns wipes its passkeys. */
export async function addAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const device = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return () => devtools.send('WebAuthn.clearCredentials', device);
}

export const fleetMap = (page: Page) => page.getByRole('region', { name: 'Fleet map' });

/** From the enrolment screen, with the address filled in, to the map. */
export async function enrol(page: Page, { mailbox }, email: string) {
  await press(page, 'E-mail me a code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await fill(page, 'Code', mailbox.codeFor(email));
  await press(page, 'Create passkey');
  await expect(fleetMap(page)).toBeVisible();
}
