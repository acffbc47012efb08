import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../ports';

/** A browser may ask the person before it starts to read. */
const keepDownloadMs = 60_000;

export const files: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return undefined;
    const read = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, read };
  },

  share({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), keepDownloadMs);
    return Promise.resolve();
  },

  // A download is the person's own file.
  forgetShared: () => undefined,
};
