import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { keysOf, press } from '../support/keys';

test.use({ locale: 'tr-TR' });

test('the app speaks the phone’s language until Profile says otherwise', async ({
  server,
  page,
  open,
}) => {
  const { omar, v1 } = await crewOf(server);
  const vehiclePath = `/vehicles/${v1.id}`;
  const visit = (path: string) => page.goto(new URL(path, page.url()).href);

  await open(omar, vehiclePath);
  await expect(page.getByText('%60', { exact: true })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
  await press(page, 'Durum değiştir');
  await page.getByRole('radio', { name: 'Hizmet dışı' }).click();
  await press(page, 'Durumu kaydet');
  await expect(page.getByText('Not gerekli')).toBeVisible();

  page.on('dialog', (leavePage) => leavePage.accept());
  await visit('/profile');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(keysOf(page)('Sign out')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');

  await visit(vehiclePath);
  await expect(page.getByText('60%', { exact: true })).toBeVisible();

  await visit('/profile');
  await press(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await press(page, 'Sign out');
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await expect(keysOf(page)('Sign in with passkey')).toBeVisible();
});
