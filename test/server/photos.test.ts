import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { removeOrphanPhotos } from '@fleet/server/features/photos/orphans-job';
import sharp from 'sharp';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import {
  fetchPhoto,
  fileReport,
  grainyImage,
  plainImage,
  putPhoto,
  testPhoto,
  uploadedPhotos,
} from '../support/photos';
import { test } from '../support/server-test';

const storeOf = (server) => join(server.app.config.DATA_DIR, 'photos');
const storedFiles = async (server) =>
  (await readdir(storeOf(server), { recursive: true })).filter((name) => name.includes('.'));
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

test('a photo is stored upright with no metadata, and the first upload stays', async ({
  server,
}) => {
  const { omar, v1 } = await crewOf(server);
  const id = randomUUID();
  const tagged = plainImage(1600, 1200)
    .withExif({ IFD0: { Artist: 'Omar Secret' } })
    .withMetadata({ orientation: 6 });
  const upload = Buffer.concat([await tagged.jpeg().toBuffer(), Buffer.from('<script>')]);

  const first = await (await putPhoto(server, omar, id, upload)).json();
  expect(await (await putPhoto(server, omar, id, await testPhoto())).json()).toEqual(first);
  await fileReport(server, omar, v1, { photoIds: [id] });

  const served = await bytesOf(await fetchPhoto(server, omar, id));
  expect(first).toEqual({ id, width: 1200, height: 1600, sizeBytes: served.length });
  expect(await sharp(served).metadata()).not.toHaveProperty('exif');
  expect(served.toString('latin1')).not.toMatch(/Omar Secret|<script>/);
  expect(await storedFiles(server)).toHaveLength(1);
});

test('what is not a photo within the limits gets a refusal', async ({ server }) => {
  const omar = await server.signedIn('operator');
  const grainy = await grainyImage(1600, 1400).jpeg({ quality: 30 }).toBuffer();
  for (const [body, code] of [
    [undefined, 'notAPhoto'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'notAPhoto'],
    [grainy.subarray(0, 10), 'notAPhoto'],
    [grainy.subarray(0, 100_000), 'notAPhoto'],
    [await plainImage(1601, 100).jpeg().toBuffer(), 'photoTooLarge'],
    [randomBytes(500_001), 'photoTooLarge'],
  ]) {
    const response = await putPhoto(server, omar, randomUUID(), body);
    expect([response.status, (await response.json()).refusal.code]).toEqual([400, code]);
  }

  // At the server's best quality, this one would grow past the limit.
  expect((await sharp(grainy).jpeg({ quality: 82 }).toBuffer()).length).toBeGreaterThan(500_000);
  const { sizeBytes } = await (await putPhoto(server, omar, randomUUID(), grainy)).json();
  expect(sizeBytes).toBeLessThanOrEqual(500_000);
});

test('a photo is served only to those who see its report', async ({ server }) => {
  const { omar, pia, v1 } = await crewOf(server);
  const stranger = await server.signedIn('lead', [await server.seed.unit()]);
  const [id] = await uploadedPhotos(server, omar);
  expect((await fetchPhoto(server, pia, id)).status).toBe(404);
  expect((await putPhoto(server, pia, id, await testPhoto())).status).toBe(404);
  expect((await putPhoto(server, {}, randomUUID(), await testPhoto())).status).toBe(401);
  await fileReport(server, omar, v1, { photoIds: [id] });

  for (const path of [id, `${id}/thumbnail`]) {
    const seen = await fetchPhoto(server, pia, path);
    expect([seen.status, seen.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
    const again = { headers: { 'if-none-match': seen.headers.get('etag') } };
    const answers = await Promise.all(
      [pia, stranger, {}].map((person) => fetchPhoto(server, person, path, again)),
    );
    expect(answers.map(({ status }) => status)).toEqual([304, 404, 401]);
  }
  expect((await fetchPhoto(server, pia, 'not-an-id')).status).toBe(404);
});

test('a photo that the store failed to write does not count as arrived', async ({ start }) => {
  const server = await start({ env: { LOG_LEVEL: 'silent' } });
  const omar = await server.signedIn('operator');
  const id = randomUUID();
  const missing = async () =>
    (await omar.api.reports.reservePhotos.mutate({ photoIds: [id] })).missing;

  await writeFile(storeOf(server), 'A file stands where the folder should be.');
  expect((await putPhoto(server, omar, id, await testPhoto())).status).toBe(500);
  expect(await missing()).toEqual([id]);

  await rm(storeOf(server));
  expect((await putPhoto(server, omar, id, await testPhoto())).status).toBe(200);
  expect(await missing()).toEqual([]);
});

test('the clean-up takes only photos that nobody wants, and a late phone sends them again', async ({
  server,
}) => {
  const { omar, v1 } = await crewOf(server);
  const [filed, reserved, forgotten] = await uploadedPhotos(server, omar, 3);
  await fileReport(server, omar, v1, { photoIds: [filed] });
  const yesterday = new Date(Date.now() - 25 * 3_600_000);
  await server.app.db.updateTable('photos').set({ wantedAt: yesterday }).execute();
  await omar.api.reports.reservePhotos.mutate({ photoIds: [reserved] });

  await removeOrphanPhotos.run(server.app);

  expect(await storedFiles(server)).toHaveLength(2);
  const photoIds = [reserved, forgotten];
  expect(await omar.api.reports.reservePhotos.mutate({ photoIds })).toEqual({
    missing: [forgotten],
  });
  await putPhoto(server, omar, forgotten, await testPhoto());
  await fileReport(server, omar, v1, { photoIds });
  for (const id of [filed, ...photoIds])
    expect((await fetchPhoto(server, omar, id)).status).toBe(200);
});
