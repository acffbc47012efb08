import { z } from 'zod';

export const maxPhotoSidePx = 1600;
export const maxPhotoBytes = 500_000;

/** Made by the phone, so that a repeated upload is the same photo. */
export const photoId = z.uuid().toLowerCase();

export interface PhotoSize {
  width: number;
  height: number;
}

/** The same shape with its long side at most `sidePx`. A small photo is never enlarged. */
export function fitWithin({ width, height }: PhotoSize, sidePx: number): PhotoSize {
  const scale = Math.min(1, sidePx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
