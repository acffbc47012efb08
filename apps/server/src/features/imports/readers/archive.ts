import { refuse, type Refusal } from '@fleet/domain/refusal';
import { Open } from 'unzipper-esm';
import { damaged } from './text';

const maxUnpackedMb = 100;
/** However empty a part is, it counts as this much. That bounds their number. */
const leastPartBytes = 50_000;

export const isArchive = (bytes: Buffer) => bytes.toString('hex', 0, 4) === '504b0304';

/** The parts of an XLSX or KMZ file by path. It counts what comes out, as a stated size may be false. */
export async function unpack(bytes: Buffer): Promise<Map<string, Buffer> | Refusal> {
  const tooLarge = refuse('fileUnpacksTooLarge', { limit: maxUnpackedMb });
  let room = maxUnpackedMb * 2 ** 20;
  try {
    const { files } = await Open.buffer(bytes);
    const sizes = files.map(({ uncompressedSize }) => Math.max(uncompressedSize, leastPartBytes));
    if (sizes.reduce((sum, size) => sum + size, 0) > room) return tooLarge;

    const parts = new Map<string, Buffer>();
    for (const file of files) {
      const chunks: Buffer[] = [];
      for await (const chunk of file.stream() as AsyncIterable<Buffer>) {
        room -= chunk.length;
        if (room < 0) return tooLarge;
        chunks.push(chunk);
      }
      parts.set(file.path, Buffer.concat(chunks));
    }
    return parts;
  } catch (error) {
    return damaged(error);
  }
}
