import { PassThrough, type Readable } from 'node:stream';
import { readAddress, type AddressReading } from '@fleet/domain/address-record';
import { refuse } from '@fleet/domain/refusal';
import Papa from 'papaparse';
import { Refused } from '../../core/refused';
import type { AddressEntry } from './store-addresses';

/** A title and notes may stand above the header. */
const mostRowsAboveHeader = 20;

const synonyms: Record<string, string | undefined> = {
  latitude: 'lat',
  longitude: 'lon',
  lng: 'lon',
};

/** Reads OpenAddresses CSV, also after a spreadsheet has saved it in its own way. */
export async function* csvAddresses(text: Readable, head: string): AsyncIterable<AddressEntry> {
  const delimiter = [',', ';', '\t', '|'].find((each) =>
    Papa.parse<string[]>(head, { delimiter: each, preview: mostRowsAboveHeader }).data.some(
      isHeader,
    ),
  );
  if (!delimiter) {
    throw new Refused(refuse(head.includes('\0') ? 'addressFileNotUtf8' : 'noAddressColumns'));
  }

  let columns: string[] | undefined;
  let rowNumber = 0;
  for await (const rows of rowsOf(text, delimiter)) {
    for (const cells of rows) {
      rowNumber++;
      if (cells.every((cell) => !cell.trim())) continue;
      if (columns) yield { where: `Row ${rowNumber}`, reading: readRow(columns, cells) };
      else if (isHeader(cells)) columns = cells.map(columnOf);
    }
  }
}

function columnOf(title: string): string {
  const name = title.toLowerCase().replace(/[\s_-]/g, '');
  return synonyms[name] ?? name;
}

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf);
  return ['lon', 'lat', 'street'].every((needed) => columns.includes(needed));
}

function readRow(columns: string[], cells: string[]): AddressReading {
  if (cells.slice(columns.length).some((cell) => cell.trim())) return refuse('addressCellCount');
  const record = Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
  return readAddress(record, [degrees(record.lon), degrees(record.lat)]);
}

/** Degrees never reach a thousand, so a comma can only be the decimal mark. */
function degrees(cell = ''): number {
  return cell.trim() ? Number(cell.replace(',', '.').replace('−', '-')) : NaN;
}

/** Papa's own Node stream parses its chunk again after every pause, which is many times slower. */
function rowsOf(text: Readable, delimiter: string): AsyncIterable<string[][]> {
  const rows = new PassThrough({ objectMode: true, highWaterMark: 1 });
  rows.on('drain', () => text.resume()).on('close', () => text.destroy());
  Papa.parse<string[]>(text, {
    delimiter,
    chunk({ data, errors }) {
      // Everything after a quote that is never closed would pass for one cell.
      const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
      if (unclosed) rows.destroy(new Error(unclosed.message));
      else if (!rows.write(data)) text.pause();
    },
    complete: () => rows.end(),
    error: (error) => rows.destroy(error),
  });
  return rows;
}
