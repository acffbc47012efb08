/** Fails if a production bundle holds tooling. A source map lists every file in its bundle. */
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

const tooling = /^(dev|test|bench)\/|^(apps|packages)\/.*\.test\./;

const bundles = [
  { folder: 'apps/server/dist', root: 'apps/server/dist', entry: 'apps/server/src/main.ts' },
  ...['web', 'android', 'ios'].map((platform) => ({
    folder: `apps/mobile/dist/all/_expo/static/js/${platform}`,
    root: '.',
    entry: 'apps/mobile/index.tsx',
  })),
];

for (const { folder, root, entry } of bundles) {
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) =>
        (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources,
    )
    .map((source) => relative('.', resolve(join(root, source))));

  const faults = sources
    .filter((source) => tooling.test(source))
    .map((source) => `holds ${source}`);
  // Proves that the paths were read rightly, without which no tooling could ever be found.
  if (!sources.includes(entry)) faults.push(`lacks ${entry}`);

  console.log(`${folder}: ${faults.join(', ') || `${sources.length} files, no tooling`}`);
  if (faults.length) process.exitCode = 1;
}
