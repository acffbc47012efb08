import { execFile, type ExecFileException } from 'node:child_process';
import { rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { refuse, type Refusal } from '@fleet/domain/refusal';
import type { Progress } from '../geocoder/progress';
import { valhallaConfig } from './valhalla-config';

const execute = promisify(execFile);

/** Valhalla's build stages. They run a few at a time, so that there is progress to show. */
const steps = [
  { from: 'initialize', to: 'parsenodes' },
  { from: 'constructedges', to: 'build' },
  { from: 'enhance', to: 'enhance' },
  { from: 'filter', to: 'shortcuts' },
  { from: 'restrictions', to: 'cleanup' },
];

/** Valhalla is an optional dependency, with programs for Linux and Apple-silicon macOS only. */
export function canBuildTiles(): Promise<boolean> {
  return import('@valhallajs/valhallajs').then(
    () => true,
    () => false,
  );
}

export async function buildTiles(
  osmFile: string,
  folder: string,
  progress: Progress,
): Promise<Refusal | undefined> {
  const builder = await builderProgram();
  const config = join(folder, 'valhalla.json');
  await writeFile(config, JSON.stringify(valhallaConfig(folder)));
  // Valhalla tells the format by the name's ending, and knows that only in lower case.
  const extract = resolve(folder, basename(osmFile).toLowerCase());
  await symlink(resolve(osmFile), extract);
  try {
    for (const [index, { from, to }] of steps.entries()) {
      progress('Building roads', index / steps.length);
      await execute(builder, ['--config', config, '--start', from, '--end', to, extract]);
    }
  } catch (error) {
    const { stderr, signal, message } = error as ExecFileException;
    return refuse('roadsNotBuilt', { reason: stderr?.trim() || (signal ?? message) });
  } finally {
    await rm(extract);
  }
  progress('Building roads', 1);
  return undefined;
}

/** The package's `valhalla` command could run the builder, but it reports a crash as success. */
async function builderProgram(): Promise<string> {
  const entry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  const command = join(dirname(entry), 'bin', 'valhalla-cli.js');
  const { stdout } = await execute(process.execPath, [command, 'print_bin_path']);
  return join(stdout.trim(), 'valhalla_build_tiles');
}
