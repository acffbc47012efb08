import { maxPhotoBytes } from '@fleet/domain/photo';
import { cacheStorage } from '@fleet/mobile/src/adapters/cache-storage';
import { photoFiles } from '@fleet/mobile/src/adapters/photo-files';
import { queueStorage } from '@fleet/mobile/src/adapters/queue-storage';
import { sessionStorage } from '@fleet/mobile/src/adapters/session-storage';
import { describe, expect, test } from '@jest/globals';
import { Paths } from 'expo-file-system';
import { cachedFile } from './support/cached-file';
import { native } from './support/device';

test('the session is in the keychain, readable while the phone is locked', async () => {
  const { setValueWithKeyAsync, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } = native.ExpoSecureStore;
  await sessionStorage.write('session', 'token');
  expect(setValueWithKeyAsync).toHaveBeenCalledWith('token', 'session', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await sessionStorage.read('session')).toBe('token');
  await sessionStorage.clear('session');
  expect(await sessionStorage.read('session')).toBeNull();
});

test('wiping the cache leaves the queue', async () => {
  const [cache, queue] = [cacheStorage(), queueStorage()];
  for (const storage of [cache, queue]) {
    await storage.set('a', '1');
    await storage.set('b', '2');
    await storage.remove('a');
  }
  expect(await cache.entries()).toEqual([['b', '2']]);

  await cache.clear();
  expect(await cache.entries()).toEqual([]);
  expect(queue.keys().map((key) => [key, queue.get(key)])).toEqual([['b', '2']]);
});

describe('photos', () => {
  const photos = photoFiles();
  const compress = native.Compressor.image_compress;

  test('one is compressed until it fits, and outlives the cache folder', async () => {
    compress.mockResolvedValueOnce(cachedFile(maxPhotoBytes + 1).uri);
    compress.mockResolvedValueOnce(cachedFile(maxPhotoBytes).uri);
    const shot = cachedFile(3_000_000);
    await photos.keep('omar', 'brake', shot.uri);

    expect(compress.mock.calls).toMatchObject([
      [shot.uri, { maxWidth: 1600, maxHeight: 1600, quality: 0.75 }],
      [shot.uri, { maxWidth: 1600, maxHeight: 1600, quality: 0.55 }],
    ]);
    expect(shot.exists).toBe(false);
    for (const file of Paths.cache.list()) file.delete();
    expect((await photos.read('omar', 'brake')).length).toBe(maxPhotoBytes);
    expect(await photos.uri('omar', 'brake')).toContain(Paths.document.uri);
    expect(await photos.read('pia', 'brake')).toBeUndefined();
  });

  test('one that the library hands back untouched is kept, listed and removed', async () => {
    const shot = cachedFile(900);
    compress.mockResolvedValueOnce(shot.uri);
    await photos.keep('pia', 'dark', shot.uri);
    expect(await photos.keptBefore('pia', Date.now())).toEqual(['dark']);
    expect(await photos.keptBefore('pia', 0)).toEqual([]);

    await photos.remove('pia', 'dark');
    await photos.remove('pia', 'dark');
    expect(await photos.uri('pia', 'dark')).toBeUndefined();
  });
});
