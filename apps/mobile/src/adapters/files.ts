import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../ports';

const sharedFolder = () => new Directory(Paths.cache, 'exports');

function forgetShared() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export const files: Files = {
  async pick() {
    // Of any type: systems disagree on what a CSV or a GeoJSON file is, and would grey it out.
    const { assets } = await getDocumentAsync();
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    const copy = new File(asset.uri);
    const read = () => copy.bytes().finally(() => copy.delete());
    return { name: asset.name, size: copy.size, read };
  },

  async share({ name, mimeType, bytes }) {
    // On Android the other app may read the file after the sheet closes, so it stays until the next.
    forgetShared();
    const file = new File(sharedFolder(), name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  forgetShared,
};
