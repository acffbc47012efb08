import type { Page } from '@playwright/test';

/** Leaves a session on the device, as signing in would. */
export async function leaveSession(page: Page, url: string, person: { token: string; me: object }) {
  const session = JSON.stringify({ ...person, endsAt: Date.now() + 12 * 3_600_000 });
  await page.goto(`${url}/healthz`);
  await page.evaluate(`new Promise((written) => {
    const opening = indexedDB.open('session');
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    opening.onsuccess = () => {
      const writing = opening.result.transaction('values', 'readwrite');
      writing.objectStore('values').put(${JSON.stringify(session)}, 'session');
      writing.oncomplete = () => written();
    };
  })`);
}
