import { connect } from '@fleet/server/db/connect';
import { expect } from '@playwright/test';
import { desk } from '../support/chromium';
import { crewOf } from '../support/crew';
import { changeStatus } from '../support/kerb-steps';
import { fill, press } from '../support/keys';
import { addAuthenticator, enrol, firstAdmin, fleetMap, test } from '../support/production-test';

async function deactivate({ env }, email) {
  const db = connect(env.DATABASE_URL, console);
  await db.updateTable('staff').set({ active: false }).where('email', '=', email).execute();
  await db.destroy();
}

test('Check 1: a deactivated account is turned away, and no data is loaded', async ({
  page,
  production,
}) => {
  await deactivate(production, firstAdmin);
  const calls = [];
  page.on('request', (request) => calls.push(...(/(?<=\/trpc\/)[\w.]+/.exec(request.url()) ?? [])));
  page.on('websocket', () => calls.push('socket'));

  await page.goto(production.appUrl);
  await fill(page, 'Work e-mail', firstAdmin);
  await press(page, 'Sign in with passkey');
  await expect(page.getByRole('alert')).toHaveText('Access restricted to field staff.');
  await expect(page).toHaveURL(/\/sign-in/);
  expect(calls).toEqual(['auth.beginSignIn']);

  await production.kill('SIGKILL');
  await press(page, 'Sign in with passkey');
  await expect(page.getByRole('alert')).toHaveText('Sign-in unavailable, try again');
});

test('enrolment by e-mail, passkeys in Profile, sign-out and sign-in', async ({
  page,
  production,
}) => {
  const wipePasskeys = await addAuthenticator(page);
  await page.goto(production.appUrl);
  await fill(page, 'Work e-mail', firstAdmin.toUpperCase());
  await press(page, 'Sign in with passkey');
  await expect(page.getByRole('alert')).toContainText('no passkey yet');
  await press(page, 'Set up a passkey');
  await enrol(page, production, firstAdmin);

  await test.step('a new passkey replaces the first', async () => {
    const removeKeys = page.getByRole('button', { name: /^Remove ./ });
    await page.goto(`${production.appUrl}/profile`);
    await press(page, 'Add a passkey');
    await expect(page.getByText('This device already has a passkey')).toBeVisible();
    await wipePasskeys();
    await press(page, 'Add a passkey');
    await expect(removeKeys).toHaveCount(2);
    await removeKeys.first().click();
    await press(page, 'Remove');
    await expect(removeKeys).toHaveCount(1);
  });

  await test.step('sign out, and in again', async () => {
    await press(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await fill(page, 'Work e-mail', firstAdmin);
    await expect(page.getByText('Your session has ended')).toBeHidden();
    await press(page, 'Sign in with passkey');
    await expect(fleetMap(page)).toBeVisible();
  });

  await test.step('the sign-in screen says why a session ended', async () => {
    await page.goto(`${production.appUrl}/healthz`);
    await deactivate(production, firstAdmin);
    await page.goto(production.appUrl);
    await expect(page.getByText('Access restricted to field staff.')).toBeVisible();
    await expect(page).toHaveURL(/\/sign-in/);
  });
});

test('sign-out warns of unsent work, needs no connection, and reaches every tab', async ({
  server,
  page,
  open,
  context,
}) => {
  const { omar, vehicles } = await crewOf(server, { vehicleCount: 1 });
  await page.setViewportSize(desk);
  await open(omar, `/vehicles/${vehicles[0].id}`);
  await expect(page.getByRole('button', { name: 'Change status' })).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await expect(otherTab.getByRole('heading', { name: 'V1' })).toBeVisible();
  await page.bringToFront();
  await context.setOffline(true);
  await changeStatus(page, 'To collect');

  await page.getByRole('link', { name: 'Profile' }).click();
  await press(page, 'Sign out');
  await expect(page.getByText('1 piece of work has not been sent')).toBeVisible();
  await press(page, 'Sign out');
  await expect(page).toHaveURL(/\/sign-in/);
  await expect(otherTab).toHaveURL(/\/sign-in/);

  await context.setOffline(false);
  await expect(() => expect(omar.api.staff.me.query()).rejects.toThrow('has ended')).toPass();
});
