import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const webRoot = resolve('apps/mobile/dist/web');

const sourceFolders = [
  'apps/mobile/src',
  'apps/mobile/scripts',
  'apps/mobile/assets',
  'packages/domain/src',
];
const sourceFiles = ['apps/mobile/index.tsx', 'apps/mobile/app.config.ts', 'package-lock.json'];

const changedAt = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Browser tests run against the production export, made again when its source has changed. */
export default function exportWebApp() {
  const exportedAt = changedAt(join(webRoot, 'service-worker.js'));
  const sources = sourceFolders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => join(folder, String(file))),
    )
    .concat(sourceFiles);
  if (sources.some((path) => changedAt(path) > exportedAt)) {
    execSync('npm run export:web -w @fleet/mobile', { stdio: ['ignore', 'ignore', 'inherit'] });
  }
}
