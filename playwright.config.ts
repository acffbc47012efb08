import { defineConfig } from '@playwright/test';
import { chromiumOptions, phone } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: ['./test/support/template-database.ts', './test/support/web-export.ts'],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: phone,
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 30_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
