import { maxPhotoBytes, maxPhotoSidePx } from '@fleet/domain/photo';
import { refuse } from '@fleet/domain/refusal';
import sharp from 'sharp';

const jpegSignature = Buffer.from([0xff, 0xd8, 0xff]);

/** Encoding again can enlarge a photo that the phone compressed hard. */
const qualities = [82, 65, 45, 25, 10];

export const tooLarge = refuse('photoTooLarge', {
  pixels: maxPhotoSidePx,
  kilobytes: maxPhotoBytes / 1000,
});

/** Only the pixels are kept: turned upright, and encoded again with no metadata. */
export async function cleanPhoto(upload: Buffer) {
  // Keeps uploads away from every other decoder that sharp has.
  if (!upload.subarray(0, jpegSignature.length).equals(jpegSignature)) return refuse('notAPhoto');

  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const header = await image.metadata().catch(() => undefined);
  if (!header) return refuse('notAPhoto');
  if (Math.max(header.width, header.height) > maxPhotoSidePx) return tooLarge;

  for (const quality of qualities) {
    const encoded = await image
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true })
      .catch(() => undefined);
    if (!encoded) return refuse('notAPhoto');
    const { width, height, size } = encoded.info;
    if (size <= maxPhotoBytes) return { jpeg: encoded.data, width, height, sizeBytes: size };
  }
  return tooLarge;
}
