import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';

/** The page's pixels of one colour on a map, which shows what it draws in no other way. */
export async function pixelsOf(map: Locator, color: string) {
  const box = await map.boundingBox();
  const picture = await map.screenshot({
    style:
      'body * { visibility: hidden !important } body canvas { visibility: visible !important }',
  });
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const wanted = Buffer.from(color.slice(1), 'hex');
  const pixels = [];
  for (let at = 0; at < info.width * info.height; at++) {
    if (
      wanted.every((value, channel) => Math.abs(data[at * info.channels + channel] - value) < 3)
    ) {
      pixels.push({ x: box.x + (at % info.width), y: box.y + Math.floor(at / info.width) });
    }
  }
  return pixels;
}

/** The middle of the one pin of this colour, if it is drawn. */
export async function pinOf(map: Locator, color: string) {
  const pixels = await pixelsOf(map, color);
  const median = (axis) =>
    pixels.map((pixel) => pixel[axis]).sort((a, b) => a - b)[pixels.length >> 1];
  return pixels.length > 200 ? { x: median('x'), y: median('y') } : undefined;
}

/** Waits until the pin is drawn and the camera has come to rest. */
export async function restingPin(map: Locator, color: string) {
  let pin;
  await expect(async () => {
    const before = pin;
    pin = await pinOf(map, color);
    expect(pin).toBeDefined();
    expect(pin).toEqual(before);
  }).toPass({ timeout: 30_000, intervals: [250] });
  return pin;
}
