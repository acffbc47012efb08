import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { codeUnder } from '../support/docs';
import { iotPlatform } from '../support/iot-platform';
import { fetchPhoto } from '../support/photos';
import { fileOn } from '../support/river-town';
import { runFleet } from '../support/server-process';
import { refusal } from '../support/server-test';
import { newDatabase } from '../support/template-database';
import { newCluster } from './cluster';
import { startLoad } from './load';
import { startSeaweedFs } from './seaweedfs';

/** Runs the commands under these headings of the backup page. */
async function follow(env, ...headings: string[]) {
  const script = headings.map((heading) => codeUnder('backup', heading)).join('');
  await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], {
    env: { ...process.env, ...env },
  });
}

/** The same settings on a new machine, with an empty database and data folder. */
async function replacementFor({ env: { DATA_DIR, ...env } }, changed = {}) {
  return newCluster({ ...env, DATABASE_URL: await newDatabase({ migrated: false }), ...changed });
}

async function everyRowOf({ rows }) {
  const tables = await rows(`select tablename from pg_tables where schemaname = 'public'`);
  const read = async ({ tablename }) => [
    tablename,
    await rows(`select t::text from ${tablename} t order by 1`),
  ];
  return Object.fromEntries(await Promise.all(tables.map(read)));
}

/** The bytes of every report's photos, by id, as a server gives them to an admin. */
async function photosOn(cluster, server) {
  const admin = await cluster.signedIn('admin');
  const photos = {};
  for (const { id } of await cluster.rows('select id from photos where report_id is not null')) {
    const response = await fetchPhoto(server, admin, id);
    expect(response.status).toBe(200);
    photos[id] = Buffer.from(await response.arrayBuffer()).toString('base64');
  }
  return photos;
}

async function busyFleet(settings = {}) {
  const cluster = await newCluster(settings);
  const server = await cluster.start();
  const load = await startLoad(cluster, server);
  await expect.poll(() => cluster.rows('select from reports')).not.toEqual([]);
  return { cluster, server, load, BACKUP: join(cluster.env.DATA_DIR, 'last night') };
}

test('the documented backup gives back every row and photo', async () => {
  const { cluster, server, load, BACKUP } = await busyFleet();
  const addresses = await fileOn(
    cluster,
    'town.csv',
    'LON,LAT,NUMBER,STREET\n29,41,7,Çınar Yolu\n',
  );
  await runFleet(['import', 'addresses', addresses], cluster.env);
  const work = { type: 'charging', unitId: load.unit.id, vehicleIds: [load.atKerb.id] };
  await server.apiFor(await cluster.signedIn('admin')).batches.create.mutate(work);
  await load.expectNothingLost();
  const photos = await photosOn(cluster, server);
  await server.kill('SIGTERM');
  await follow({ ...cluster.env, BACKUP }, 'Dump the database', 'Copy photos from a folder');
  const rows = await everyRowOf(cluster);
  const [lostVehicle] = await cluster.register(load.unit, 1);

  const restored = await replacementFor(cluster);
  await follow({ ...restored.env, BACKUP }, 'Load the database', 'Put photos into a folder');
  expect(await everyRowOf(restored)).toEqual(rows);

  await follow(restored.env, 'Step past the lost hours');
  const revived = await restored.start();
  expect(await photosOn(restored, revived)).toEqual(photos);
  await expect(revived.apiFor(load.operator).zones.list.query()).rejects.toMatchObject(
    refusal('signedOut'),
  );
  expect((await iotPlatform(revived).report(load.atKerb)).status).toBe(200);

  const { vehicles, geocoder } = revived.apiFor(await restored.signedIn('admin'));
  const { id, ...details } = lostVehicle;
  expect((await vehicles.register.mutate(details)).id).not.toBe(id);
  expect(await geocoder.search.query({ q: 'cinar yolu 7' })).toHaveLength(1);
});

const rcloneSettings = ({ S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }) => ({
  BUCKET: `storage:${new URL(S3_URL).pathname.slice(1)}`,
  RCLONE_CONFIG: '/dev/null',
  RCLONE_CONFIG_STORAGE_TYPE: 's3',
  RCLONE_CONFIG_STORAGE_PROVIDER: 'SeaweedFS',
  RCLONE_CONFIG_STORAGE_ENV_AUTH: 'false',
  RCLONE_CONFIG_STORAGE_ENDPOINT: new URL(S3_URL).origin,
  RCLONE_CONFIG_STORAGE_ACCESS_KEY_ID: S3_ACCESS_KEY_ID,
  RCLONE_CONFIG_STORAGE_SECRET_ACCESS_KEY: S3_SECRET_ACCESS_KEY,
});

test('a backup of a bucket, taken under load, has the photos of all its reports', async () => {
  const seaweedFs = await startSeaweedFs();
  const { cluster, server, load, BACKUP } = await busyFleet(await seaweedFs.bucket('photos'));
  const envOf = ({ env }) => ({ ...env, ...rcloneSettings(env), BACKUP });
  const photos = await photosOn(cluster, server);
  await follow(envOf(cluster), 'Dump the database', 'Copy photos from a bucket');
  await load.expectNothingLost();

  const restored = await replacementFor(cluster, await seaweedFs.bucket('restored'));
  await follow(
    envOf(restored),
    'Load the database',
    'Put photos into a bucket',
    'Step past the lost hours',
  );
  expect(await photosOn(restored, await restored.start())).toMatchObject(photos);
});
