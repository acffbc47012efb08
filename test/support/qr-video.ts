import { rename, writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const [width, height] = [320, 240];
const framesPerSecond = 5;
const pixelsPerModule = 5;

/** Writes a video for Chromium's fake camera, which plays it in a loop. Null shows no sticker. */
export async function writeQrVideo(path: string, scenes: [text: string | null, seconds: number][]) {
  const header = `YUV4MPEG2 W${width} H${height} F${framesPerSecond}:1 Ip A1:1 C420jpeg\n`;
  const frames = scenes.flatMap(([text, seconds]) =>
    Array(seconds * framesPerSecond).fill(frameOf(text)),
  );
  // A camera that is still running keeps the old file whole.
  await writeFile(`${path}.next`, [header, ...frames]);
  await rename(`${path}.next`, path);
}

function frameOf(text: string | null) {
  const light = Buffer.alloc(width * height, text === null ? 90 : 225);
  const modules = text === null ? { size: 0 } : QRCode.create(text).modules;
  const side = modules.size * pixelsPerModule;
  const corner = Math.floor((height - side) / 2) * width + Math.floor((width - side) / 2);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const isDark = modules.get(Math.floor(y / pixelsPerModule), Math.floor(x / pixelsPerModule));
      if (isDark) light[corner + y * width + x] = 25;
    }
  }
  const noColour = Buffer.alloc((width * height) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), light, noColour]);
}
