import { fitWithin } from '@fleet/domain/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createStore, del, entries, get, set } from 'idb-keyval';
import type { PhotoFiles } from '../ports';
import { encodeWithinLimits } from './photo-steps';

interface KeptPhoto {
  base64: string;
  keptAt: number;
}

export function photoFiles(): PhotoFiles {
  const store = createStore('photos', 'values');
  const find = (staffId: string, photoId: string) => get<KeptPhoto>([staffId, photoId], store);

  return {
    async keep(staffId, photoId, shotUri) {
      const { base64 } = await compress(shotUri);
      await set([staffId, photoId], { base64, keptAt: Date.now() }, store);
    },
    async read(staffId, photoId) {
      const photo = await find(staffId, photoId);
      return photo && Uint8Array.from(atob(photo.base64), (byte) => byte.charCodeAt(0));
    },
    async uri(staffId, photoId) {
      const photo = await find(staffId, photoId);
      return photo && `data:image/jpeg;base64,${photo.base64}`;
    },
    remove: (staffId, photoId) => del([staffId, photoId], store),
    async keptBefore(staffId, timeMs) {
      const photos = await entries<[staffId: string, photoId: string], KeptPhoto>(store);
      return photos
        .filter(([[owner], { keptAt }]) => owner === staffId && keptAt < timeMs)
        .map(([[, photoId]]) => photoId);
    },
  };
}

async function compress(shotUri: string) {
  // A browser measures and draws an image upright, whatever its EXIF orientation.
  const shot = Object.assign(new Image(), { src: shotUri });
  await shot.decode();
  return encodeWithinLimits(async ({ sidePx, quality }) => {
    const size = fitWithin(shot, sidePx);
    const image = await ImageManipulator.manipulate(shotUri).resize(size).renderAsync();
    const options = { format: SaveFormat.JPEG, compress: quality, base64: true };
    const { uri, base64 = '' } = await image.saveAsync(options);
    URL.revokeObjectURL(uri);
    return { base64, size: (base64.length * 3) / 4 };
  });
}
