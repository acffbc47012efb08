import { expect, type Page } from '@playwright/test';
import { fill, press } from './keys';

/** From My van, and back to it. */
export async function unloadVan(page: Page, codes: string[], where: 'Depot' | 'Street') {
  await press(page, 'Scan out');
  await page.getByRole('radio', { name: where }).click();
  for (const code of codes) {
    await press(page, 'Type a code');
    await fill(page, 'Vehicle code', code);
    await press(page, 'Use this code');
    const outcome = where === 'Depot' ? 'at the depot' : 'on the street';
    await expect(page.getByText(`${code} is ${outcome}`)).toBeVisible();
  }
  await press(page, 'Done');
}

/** On Follow-up, at a desk or on a phone. */
export async function expectSwap(page: Page, code: string, state: 'Verified' | 'Unverified') {
  const rows = page.getByRole('row').or(page.getByRole('button'));
  const row = rows.filter({ has: page.getByText(code, { exact: true }) });
  await expect(row.getByText(state, { exact: true })).toBeVisible();
}
