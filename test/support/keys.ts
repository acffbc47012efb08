import type { Page } from '@playwright/test';

/** Finds a page's buttons by their whole name. */
export const keysOf = (page: Page) => (name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
