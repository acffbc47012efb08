import { files } from '@fleet/mobile/src/adapters/files';
import { expect, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { cachedFile } from './support/cached-file';
import { native } from './support/device';

test('a picked file is read from a copy that then goes, and closing the picker gives none', async () => {
  const copy = cachedFile(3);
  native.ExpoDocumentPicker.getDocumentAsync
    .mockResolvedValueOnce({ assets: [{ name: 'fleet.csv', uri: copy.uri }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  const picked = await files.pick();
  expect(picked).toMatchObject({ name: 'fleet.csv', size: 3 });
  expect([...(await picked.read())]).toEqual([0, 0, 0]);
  expect(copy.exists).toBe(false);
  expect(await files.pick()).toBeUndefined();
});

test('an export is shared under its name, and stays until the next one', async () => {
  for (const name of ['tasks.csv', 'reports.csv']) {
    await files.share({ name, mimeType: 'text/csv', bytes: Uint8Array.of(7) });
  }
  const { calls } = native.ExpoSharing.shareAsync.mock;
  const [first, second] = calls.map(([uri]) => new File(uri));
  expect(calls[1][1]).toEqual({ mimeType: 'text/csv' });
  expect([first.exists, second.name, ...(await second.bytes())]).toEqual([false, 'reports.csv', 7]);
});
