import { maxPhotoBytes, maxPhotoSidePx } from '@fleet/domain/photo';

interface Step {
  sidePx: number;
  quality: number;
}

/** Nearly every photo fits at the first step. Gravel and the grain of night shots take more. */
const steps: Step[] = [
  { sidePx: maxPhotoSidePx, quality: 0.75 },
  { sidePx: maxPhotoSidePx, quality: 0.55 },
  { sidePx: maxPhotoSidePx, quality: 0.35 },
  { sidePx: 1200, quality: 0.4 },
  { sidePx: 800, quality: 0.4 },
];

/** The best encoding of a photo that is within the limits. */
export async function encodeWithinLimits<Encoded extends { size: number }>(
  encode: (step: Step) => Promise<Encoded>,
): Promise<Encoded> {
  for (const step of steps) {
    const encoded = await encode(step);
    if (encoded.size <= maxPhotoBytes) return encoded;
  }
  throw new Error('No encoding of the photo is small enough.');
}
