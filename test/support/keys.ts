import type { Page } from '@playwright/test';

/** Finds a page's buttons by their whole name. */
export const keysOf = (page: Page) => (name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Of several with one name, the last is the one on top. */
export const press = (page: Page, name: string) => keysOf(page)(name).last().click();

export const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const key = keysOf(page)(/^Choose (a|another) file$/).last();
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), key.click()]);
  await picker.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
