import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isRefusal } from '@fleet/domain/refusal';
import type { App } from '@fleet/server/app';
import { importArea } from '@fleet/server/features/routes/import-area';
import type { Town } from '../town/generate';
import { osmXml } from '../town/osm-xml';
import { administer } from './administration';
import { scooterPhoto } from './scooter-photo';
import { putCrewsOnDuty, switchOnRules } from './shift';
import { startWork } from './work';

const osmFile = ({ config }: App) => join(config.DATA_DIR, 'sampletown.osm');

async function importRoads(app: App, town: Town): Promise<void> {
  const dataDir = app.config.DATA_DIR;
  await mkdir(dataDir, { recursive: true });
  await writeFile(osmFile(app), osmXml(town));
  const outcome = await importArea({ db: app.db, dataDir }, osmFile(app));
  if (isRefusal(outcome)) console.warn(outcome.message);
}

async function redrawPhotos({ db, photoStore }: App): Promise<void> {
  const photos = await db
    .selectFrom('photos')
    .innerJoin('reports', 'reports.id', 'photos.reportId')
    .select(['storageId', 'category', 'order'])
    .execute();
  for (const { storageId, category, order } of photos) {
    await photoStore.put(
      storageId,
      await scooterPhoto(category, order === 1 ? 'closeUp' : 'whole'),
    );
  }
}

/** Adds the town's roads, addresses and work in progress. */
export async function furnishTown(app: App, town: Town, isFirstRun: boolean): Promise<void> {
  if (isFirstRun) {
    // Reports take their addresses from the import.
    await importRoads(app, town);
    await administer(app);
    await startWork(app);
    await switchOnRules(app);
  } else if (!existsSync(osmFile(app))) {
    // The database has outlived the data folder, as it does a fresh clone.
    await redrawPhotos(app);
    await importRoads(app, town);
  }
  await putCrewsOnDuty(app);
}
