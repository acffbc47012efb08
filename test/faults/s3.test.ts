import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { s3PhotoStore } from '@fleet/server/adapters/s3-photo-store';
import { expect, test } from 'vitest';
import { newCluster } from './cluster';
import { startLoad } from './load';
import { startSeaweedFs } from './seaweedfs';

test('the S3 store keeps, gives back and removes a photo, and hides no failure', async () => {
  const settings = await (await startSeaweedFs()).bucket('photos');
  const storeWith = (changed) =>
    s3PhotoStore(`${settings.S3_URL}/city/`, { ...settings, ...changed });
  const store = storeWith({});
  const [id, bytes] = [randomUUID(), randomBytes(500_000)];

  await store.put(id, bytes);
  expect((await store.get(id)).equals(bytes)).toBe(true);

  const stranger = storeWith({ S3_SECRET_ACCESS_KEY: 'wrong' });
  await expect(stranger.put(id, bytes)).rejects.toThrow('403 SignatureDoesNotMatch');
  await expect(stranger.remove(id)).rejects.toThrow('403');
  expect(() => storeWith({ S3_ACCESS_KEY_ID: undefined })).toThrow('needs S3_ACCESS_KEY_ID');

  await store.remove(id);
  await store.remove(id);
  await expect(store.get(id)).rejects.toThrow('404 NoSuchKey');
});

test('servers share photos through a bucket, and reports wait while it hangs', async () => {
  const seaweedFs = await startSeaweedFs();
  const cluster = await newCluster(await seaweedFs.bucket('photos'));
  const [first, second] = await Promise.all([cluster.start(), cluster.start()]);
  const load = await startLoad(cluster, first);
  await expect.poll(() => cluster.rows('select from reports')).not.toEqual([]);

  seaweedFs.child.kill('SIGSTOP');
  await expect.poll(() => load.phone.queue.unsent[0]?.attempts).toBeGreaterThan(0);
  seaweedFs.child.kill('SIGCONT');

  load.moveTo(second);
  await load.expectNothingLost();
  expect(await readdir(cluster.env.DATA_DIR)).toEqual([]);
});
