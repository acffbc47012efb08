import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { refuse, type Refusal } from '@fleet/domain/refusal';
import { Refused } from '../../core/refused';
import type { Database } from '../../db/connect';
import { damaged, decoderFor, withPlainLineEnds } from '../imports/readers/text';
import { csvAddresses } from './csv-addresses';
import { geoJsonAddresses, looksLikeJson } from './geojson-addresses';
import { unwatched, type Progress } from './progress';
import {
  storeAddresses,
  type AddressCounts,
  type AddressEntry,
  type ImportOptions,
} from './store-addresses';

/** Enough of a file's start to tell its format. */
const headBytes = 1_000_000;

/** Adds the addresses of a GeoJSON or CSV file of any size. What is already there stays as it is. */
export async function importAddresses(
  db: Database,
  file: string,
  options: ImportOptions = {},
): Promise<AddressCounts | Refusal> {
  try {
    const counts = await storeAddresses(db, entriesOf(file, options.progress), options);
    return counts.added + counts.unchanged + counts.refused > 0 ? counts : refuse('noAddresses');
  } catch (error) {
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}

/** A fault in the file is thrown as `Refused`, which tells it apart from one in the database. */
async function* entriesOf(file: string, progress = unwatched): AsyncIterable<AddressEntry> {
  try {
    const start = await buffer(createReadStream(file, { end: headBytes }));
    const head = decoderFor(start).decode(start, { stream: true });
    const read = looksLikeJson(head) ? geoJsonAddresses : csvAddresses;
    yield* read(Readable.from(textOf(file, start, progress)), head);
  } catch (error) {
    if (error instanceof Refused) throw error;
    const { code } = error as NodeJS.ErrnoException;
    throw new Refused(
      code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? refuse('fileNotUtf8') : damaged(error),
    );
  }
}

async function* textOf(file: string, start: Buffer, progress: Progress): AsyncIterable<string> {
  const { size } = await stat(file);
  const decoder = decoderFor(start);
  const bytes = createReadStream(file);
  let heldBack = '';
  for await (const chunk of bytes) {
    const text = heldBack + decoder.decode(chunk as Buffer, { stream: true });
    // The next chunk may start with the other half of this line ending.
    heldBack = text.endsWith('\r') ? '\r' : '';
    yield withPlainLineEnds(heldBack ? text.slice(0, -1) : text);
    progress('Loading addresses', bytes.bytesRead / size);
  }
}
