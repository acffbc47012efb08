/** Each import builds its tiles in a folder of its own. A small file names the one in use. */
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

const prefix = 'tiles-';
const roadsIn = (dataDir: string) => join(dataDir, 'roads');
const pointerIn = (dataDir: string) => join(roadsIn(dataDir), 'current');

/** Undefined until an area is imported. */
export async function currentTiles(dataDir: string): Promise<string | undefined> {
  if (!existsSync(pointerIn(dataDir))) return undefined;
  return join(roadsIn(dataDir), await readFile(pointerIn(dataDir), 'utf8'));
}

export async function newTilesFolder(dataDir: string): Promise<string> {
  const folder = join(roadsIn(dataDir), prefix + randomUUID());
  await mkdir(folder, { recursive: true });
  return folder;
}

export function discardTiles(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}

/** One rename switches over. The tiles before stay, for the plans that are still reading them. */
export async function putTilesInUse(dataDir: string, folder: string): Promise<void> {
  const kept = [folder, await currentTiles(dataDir)];
  const draft = join(folder, 'current');
  await writeFile(draft, basename(folder));
  await rename(draft, pointerIn(dataDir));

  for (const name of await readdir(roadsIn(dataDir))) {
    const other = join(roadsIn(dataDir), name);
    if (name.startsWith(prefix) && !kept.includes(other)) await discardTiles(other);
  }
}
