import { statSync } from 'node:fs';
import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import { SingleBar } from 'cli-progress';
import { Command, InvalidArgumentError } from 'commander';
import { readSettings, settings } from '../config';
import type { Database } from '../db/connect';
import { importAddresses } from '../features/geocoder/import-addresses';
import type { AddressCounts, ImportOptions } from '../features/geocoder/store-addresses';
import { importArea } from '../features/routes/import-area';
import { withDatabase } from './with-database';

interface Flags {
  dryRun?: boolean;
}

export const importAddressesCommand = new Command('addresses')
  .description('Add addresses for search, reports and route stops.')
  .argument('<file>', 'GeoJSON, a GeoJSON sequence, or OpenAddresses CSV', existingFile)
  .option('--dry-run', 'check the file and change nothing')
  .action(async (file: string, flags: Flags) => {
    const counts = await watched(flags, (db, options) => importAddresses(db, file, options));
    if (counts) printCounts(counts, flags);
  });

export const importAreaCommand = new Command('area')
  .description("Replace the roads that routes follow, and add the area's addresses.")
  .argument('<file>', 'an OpenStreetMap extract, .osm or .osm.pbf', existingFile)
  .option('--dry-run', 'check the file and change nothing')
  .action(async (file: string, flags: Flags) => {
    const { DATA_DIR: dataDir } = readSettings(settings.pick({ DATA_DIR: true }), process.env);
    const area = await watched(flags, (db, options) => importArea({ db, dataDir }, file, options));
    if (!area) return;
    if (area.roads === null)
      fail('Valhalla does not run on this computer, so routes stay estimated.');
    else console.log(`Roads: ${area.roads}.`);
    printCounts(area.addresses, flags);
  });

function existingFile(path: string): string {
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) return path;
  throw new InvalidArgumentError('There is no such file.');
}

/** Runs an import under a progress bar, and prints what it refuses. */
async function watched<Result>(
  { dryRun }: Flags,
  work: (db: Database, options: ImportOptions) => Promise<Result | Refusal>,
): Promise<Result | undefined> {
  const bar = new SingleBar({ format: '{bar} {percentage}% {step}', clearOnComplete: true });
  const refusals: string[] = [];
  bar.start(100, 0, { step: 'Starting' });
  const outcome = await withDatabase((db) =>
    work(db, {
      dryRun,
      progress: (step, share) => bar.update(Math.floor(share * 100), { step }),
      onRefused: (where, { message }) => refusals.push(`${where}: ${message}`),
    }),
  ).finally(() => bar.stop());

  refusals.forEach((line) => fail(line));
  if (!isRefusal(outcome)) return outcome;
  fail(outcome.message);
  return undefined;
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function printCounts({ added, unchanged, skipped, refused }: AddressCounts, { dryRun }: Flags) {
  console.log(`Addresses: ${added} added, ${unchanged} unchanged, ${refused} refused.`);
  if (skipped > 0) console.log(`Passed over ${skipped} with neither a street nor a name.`);
  if (dryRun) console.log('This was a dry run. Nothing was changed.');
}
