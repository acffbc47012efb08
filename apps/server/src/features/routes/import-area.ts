import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import type { Database } from '../../db/connect';
import { unwatched } from '../geocoder/progress';
import {
  storeAddresses,
  type AddressCounts,
  type ImportOptions,
} from '../geocoder/store-addresses';
import { buildTiles, canBuildTiles } from './build-tiles';
import { osmAddresses, surveyOsm } from './osm-survey';
import { discardTiles, newTilesFolder, putTilesInUse } from './road-store';

interface AreaImport {
  /** Null on a computer that Valhalla does not run on. Routes there stay estimated. */
  roads: number | null;
  addresses: AddressCounts;
}

/** Replaces the roads with those of an OpenStreetMap extract, and adds its addresses. */
export async function importArea(
  { db, dataDir }: { db: Database; dataDir: string },
  file: string,
  options: ImportOptions = {},
): Promise<AreaImport | Refusal> {
  const { dryRun, progress = unwatched } = options;
  if (!/\.(osm|pbf)$/i.test(file)) return refuse('notAnOsmFile');

  progress('Checking the file', 0);
  const survey = await surveyOsm(file).catch((error: unknown) =>
    refuse('damagedOsmFile', { reason: (error as Error).message }),
  );
  if (isRefusal(survey)) return survey;
  if (survey.roadCount === 0 || survey.nodeCount === 0) return refuse('areaWithoutRoads');

  const hasValhalla = await canBuildTiles();
  if (hasValhalla && !dryRun) {
    const folder = await newTilesFolder(dataDir);
    const refusal = await buildTiles(file, folder, progress);
    if (refusal) {
      await discardTiles(folder);
      return refusal;
    }
    await putTilesInUse(dataDir, folder);
  }

  const entries = osmAddresses(file, survey, (share) => progress('Loading addresses', share));
  const addresses = await storeAddresses(db, entries, options);
  return { roads: hasValhalla ? survey.roadCount : null, addresses };
}
