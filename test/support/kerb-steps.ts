import { expect, type Page } from '@playwright/test';

/** From Vehicle details. */
export async function changeStatus(page: Page, status: string) {
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('radio', { name: status }).click();
  await page.getByRole('button', { name: /Save status|Resolve and save/ }).click();
}

/** From Vehicle details to a filled form, with photos from Chromium's camera. */
export async function fillReport(
  page: Page,
  { category = 'Brake', severity = 'High', photos = 1 } = {},
) {
  await page.getByRole('button', { name: 'Report issue' }).click();
  await page.getByRole('radio', { name: category }).click();
  await page.getByRole('radio', { name: severity }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByRole('dialog').locator('video')).toHaveJSProperty('readyState', 4);
  for (let taken = 0; taken < photos; taken++) {
    await expect(page.getByRole('heading', { name: `${taken} of 5 photos` })).toBeVisible();
    await page.getByRole('button', { name: 'Take photo' }).click();
  }
  // The fifth photo closes the camera.
  if (photos < 5) await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: `Photo ${photos} of ${photos}` })).toBeVisible();
}

export async function reportIssue(page: Page, choices = {}) {
  await fillReport(page, choices);
  await page.getByRole('button', { name: 'Save report' }).click();
}
