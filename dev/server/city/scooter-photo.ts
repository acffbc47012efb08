import sharp from 'sharp';
import { scooterPicture } from './scooter-picture';

export function scooterPhoto(...subject: Parameters<typeof scooterPicture>): Promise<Buffer> {
  return sharp(Buffer.from(scooterPicture(...subject)))
    .jpeg()
    .toBuffer();
}
