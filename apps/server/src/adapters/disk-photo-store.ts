import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from '../ports';

/** One file for each photo, spread over 256 folders. */
export const photoPath = (storageId: string) => `${storageId.slice(0, 2)}/${storageId}.jpg`;

export function diskPhotoStore(root: string): PhotoStore {
  const pathOf = (storageId: string) => join(root, photoPath(storageId));

  return {
    async put(storageId, jpeg) {
      const path = pathOf(storageId);
      const folder = dirname(path);
      await mkdir(folder, { recursive: true });
      // A reader sees the whole file or none of it.
      const draft = `${path}.${randomUUID()}.part`;
      try {
        await writeFile(draft, jpeg, { flush: true });
        await rename(draft, path);
      } finally {
        await rm(draft, { force: true });
      }
      await Promise.all([folder, root, dirname(root)].map(flushFolder));
    },
    get: (storageId) => readFile(pathOf(storageId)),
    remove: (storageId) => rm(pathOf(storageId), { force: true }),
  };
}

/** A new name survives a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
