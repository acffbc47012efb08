import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../ports';

export const files: Files = {
  async pick() {
    // Of any type: systems disagree on what a CSV or a GeoJSON file is, and would grey it out.
    const { assets } = await getDocumentAsync();
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    const copy = new File(asset.uri);
    return { name: asset.name, size: copy.size, read: () => copy.bytes() };
  },

  async share({ name, mimeType, bytes }) {
    // On Android the other app may read the file after the sheet closes, so it stays until the next.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    const file = new File(folder, name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
