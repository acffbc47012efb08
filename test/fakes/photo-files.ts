import type { PhotoFiles } from '../../apps/mobile/src/ports';
import { testPhoto } from '../support/photos';

/** Keeps the same small JPEG for every shot. */
export class MemoryPhotoFiles implements PhotoFiles {
  readonly files = new Map();

  async keep(staffId, photoId) {
    const jpeg = new Uint8Array(await testPhoto());
    this.files.set(`${staffId}/${photoId}`, { staffId, photoId, jpeg, keptAt: Date.now() });
  }

  async read(staffId, photoId) {
    return this.files.get(`${staffId}/${photoId}`)?.jpeg;
  }

  async uri(staffId, photoId) {
    const jpeg = await this.read(staffId, photoId);
    return jpeg && `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
  }

  async remove(staffId, photoId) {
    this.files.delete(`${staffId}/${photoId}`);
  }

  async keptBefore(staffId, timeMs) {
    return [...this.files.values()]
      .filter((file) => file.staffId === staffId && file.keptAt < timeMs)
      .map(({ photoId }) => photoId);
  }
}
