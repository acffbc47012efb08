import { PassThrough, type Readable } from 'node:stream';
import { refuse, type Refusal } from '@fleet/domain/refusal';
import Papa from 'papaparse';
import { Refused } from '../../../core/refused';
import type { Numbered } from './reading';

export type SheetRow = Numbered<{ cells: string[] }>;

/** A title and notes may stand above the header. */
export const mostRowsAboveHeader = 20;

/** Enough of a file's start to tell its format. */
export const headLength = 200_000;

/** Papa reads an unfinished row again with each chunk, so an endless one would take minutes. */
const mostChunksInRow = 5;

export const isFilled = (cell: string) => cell.trim() !== '';

export const hasExtraCells = (cells: string[], header: string[]) =>
  cells.slice(header.length).some(isFilled);

/** The file's first rows as each separator would cut them. Its header tells which one is right. */
export function cutsOf(head: string) {
  return [',', ';', '\t', '|'].map((delimiter) => {
    const { data } = Papa.parse<string[]>(head.slice(0, headLength), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    return { delimiter, top: data.slice(0, mostRowsAboveHeader + 1) };
  });
}

/** The rows that hold anything, in batches, numbered as a spreadsheet shows them. */
export function csvRows(text: Readable, delimiter: string): AsyncIterable<SheetRow[]> {
  // Papa's own Node stream parses its chunk again after every pause, which is many times slower.
  const batches = new PassThrough({ objectMode: true, highWaterMark: 1 });
  batches.on('drain', () => text.resume()).on('close', () => text.destroy());
  const stop = (refusal: Refusal) => batches.destroy(new Refused(refusal));
  let first = 1;
  let chunksInRow = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    chunk({ data, errors }) {
      // The rows after such a quote would pass for one cell. One past `data` is only cut short.
      const open = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
      chunksInRow = data.length > 0 ? 1 : chunksInRow + 1;
      if (open) stop(refuse('quoteNotClosed', { row: first + (open.row ?? 0) }));
      else if (chunksInRow > mostChunksInRow) stop(refuse('rowTooLong', { row: first }));
      else if (!batches.write(filledRows(data, first))) text.pause();
      first += data.length;
    },
    complete: () => batches.end(),
    error: (error) => batches.destroy(error),
  });
  return batches;
}

export function filledRows(rows: string[][], first = 1): SheetRow[] {
  return rows.flatMap((cells, index) =>
    cells.some(isFilled) ? { number: first + index, cells } : [],
  );
}
