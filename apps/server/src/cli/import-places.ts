import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import { SingleBar } from 'cli-progress';
import { readSettings, settings } from '../config';
import type { Database } from '../db/connect';
import type { AddressCounts, ImportOptions } from '../features/geocoder/store-addresses';
import { fail, fileCommand, printCounts, type ImportFlags } from './file-command';
import { withDatabase } from './with-database';

export const importAddressesCommand = fileCommand(
  'addresses',
  'GeoJSON, a GeoJSON sequence, or OpenAddresses CSV',
)
  .description('Add addresses for search, reports and route stops.')
  .action(async (file: string, flags: ImportFlags) => {
    const { importAddresses } = await import('../features/geocoder/import-addresses');
    const counts = await watched(flags, (db, options) => importAddresses(db, file, options));
    if (counts) printAddresses(counts, flags);
  });

export const importAreaCommand = fileCommand('area', 'an OpenStreetMap extract, .osm or .osm.pbf')
  .description("Replace the roads that routes follow, and add the area's addresses.")
  .action(async (file: string, flags: ImportFlags) => {
    const { DATA_DIR: dataDir } = readSettings(settings.pick({ DATA_DIR: true }), process.env);
    const { importArea } = await import('../features/routes/import-area');
    const area = await watched(flags, (db, options) => importArea({ db, dataDir }, file, options));
    if (!area) return;
    if (area.roads === null)
      fail('Valhalla does not run on this computer, so routes stay estimated.');
    else console.log(`Roads: ${area.roads}.`);
    printAddresses(area.addresses, flags);
  });

/** Runs an import under a progress bar, and prints what it refuses. */
async function watched<Result>(
  { dryRun }: ImportFlags,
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

function printAddresses({ skipped, ...counts }: AddressCounts, flags: ImportFlags) {
  if (skipped > 0) console.log(`Passed over ${skipped} with neither a street nor a name.`);
  printCounts('Addresses', counts, flags);
}
