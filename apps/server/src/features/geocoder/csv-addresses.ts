import type { Readable } from 'node:stream';
import { readAddress, type AddressReading } from '@fleet/domain/address-record';
import { refuse } from '@fleet/domain/refusal';
import { Refused } from '../../core/refused';
import { csvRows, cutsOf, hasExtraCells } from '../imports/readers/csv';
import { folded } from '../imports/readers/text';
import type { AddressEntry } from './store-addresses';

const synonyms: Record<string, string | undefined> = {
  latitude: 'lat',
  longitude: 'lon',
  lng: 'lon',
};

/** Reads OpenAddresses CSV, also after a spreadsheet has saved it in its own way. */
export async function* csvAddresses(text: Readable, head: string): AsyncIterable<AddressEntry> {
  const delimiter = cutsOf(head).find(({ top }) => top.some(isHeader))?.delimiter;
  if (!delimiter) {
    throw new Refused(refuse(head.includes('\0') ? 'fileNotUtf8' : 'noAddressColumns'));
  }

  let columns: string[] | undefined;
  for await (const rows of csvRows(text, delimiter)) {
    for (const { number, cells } of rows) {
      if (columns) yield { where: `Row ${number}`, reading: readRow(columns, cells) };
      else if (isHeader(cells)) columns = cells.map(columnOf);
    }
  }
}

function columnOf(title: string): string {
  const name = folded(title);
  return synonyms[name] ?? name;
}

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf);
  return ['lon', 'lat', 'street'].every((needed) => columns.includes(needed));
}

function readRow(columns: string[], cells: string[]): AddressReading {
  if (hasExtraCells(cells, columns)) return refuse('rowHasExtraCells');
  const record = Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
  return readAddress(record, [degrees(record.lon), degrees(record.lat)]);
}

/** Degrees never reach a thousand, so a comma can only be the decimal mark. */
function degrees(cell = ''): number {
  return cell.trim() ? Number(cell.normalize('NFKC').replace(',', '.').replace('−', '-')) : NaN;
}
