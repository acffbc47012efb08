import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native-compressor';
import type { PhotoFiles } from '../ports';
import { encodeWithinLimits } from './photo-steps';

// The system may empty the cache folder at any time. iOS moves the document folder with each
// upgrade, so a path is worked out afresh and never stored.
const folderOf = (staffId: string) => new Directory(Paths.document, 'photos', staffId);
const fileOf = (staffId: string, photoId: string) => new File(folderOf(staffId), `${photoId}.jpg`);

export function photoFiles(): PhotoFiles {
  return {
    async keep(staffId, photoId, shotUri) {
      const compressed = await encodeWithinLimits(async ({ sidePx, quality }) => {
        // Unlike 'manual', 'auto' never enlarges. Both turn the photo upright.
        const options = { maxWidth: sidePx, maxHeight: sidePx, quality };
        return new File(await Image.compress(shotUri, { compressionMethod: 'auto', ...options }));
      });
      folderOf(staffId).create({ intermediates: true, idempotent: true });
      await compressed.move(fileOf(staffId, photoId));
      existing(new File(shotUri))?.delete();
    },
    read: async (staffId, photoId) => existing(fileOf(staffId, photoId))?.bytes(),
    uri: (staffId, photoId) => Promise.resolve(existing(fileOf(staffId, photoId))?.uri),
    remove(staffId, photoId) {
      existing(fileOf(staffId, photoId))?.delete();
      return Promise.resolve();
    },
    keptBefore(staffId, timeMs) {
      const files = (existing(folderOf(staffId))?.list() ?? []).filter(
        (file) => file instanceof File && (file.lastModified ?? timeMs) < timeMs,
      );
      return Promise.resolve(files.map(({ name }) => name.replace('.jpg', '')));
    },
  };
}

function existing<Entry extends { exists: boolean }>(entry: Entry): Entry | undefined {
  return entry.exists ? entry : undefined;
}
