import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import readXlsxFile from 'read-excel-file/universal';
import { mapInTurns } from '../../../core/in-turns';
import { unpack } from './archive';
import { filledRows, type SheetRow } from './csv';
import { damaged } from './text';

export interface Worksheet {
  name: string;
  rows: SheetRow[];
}

const maxWorkbookCells = 10_000_000;
const lastRowOfExcel = 2 ** 20;

export const isOldWorkbook = (bytes: Buffer) => bytes.toString('hex', 0, 4) === 'd0cf11e0';

export async function readWorkbook(bytes: Buffer): Promise<Worksheet[] | Refusal> {
  const refusal = await checkSize(bytes);
  if (refusal) return refusal;
  try {
    const sheets = await readXlsxFile(new Uint8Array(bytes).buffer, { parseNumber: numberAsText });
    return await Promise.all(
      sheets.map(async ({ sheet, data }) => ({
        name: sheet,
        rows: filledRows(await mapInTurns(data, (row) => row.map((cell) => String(cell ?? '')))),
      })),
    );
  } catch (error) {
    return damaged(error);
  }
}

/**
 * A workbook keeps 15 digits, and only 6 of a number that has been through a CSV file. One that may
 * have lost digits is written with its exponent, so that no id is made of it.
 */
function numberAsText(stored: string): string {
  const number = Number(Number(stored).toPrecision(15));
  const mayBeRounded =
    number >= 1e15 || (number >= 1e11 && Number(number.toPrecision(6)) === number);
  return mayBeRounded ? number.toExponential().toUpperCase() : String(number);
}

async function checkSize(bytes: Buffer): Promise<Refusal | undefined> {
  const parts = await unpack(bytes);
  if (isRefusal(parts)) return parts;
  if (!parts.has('xl/workbook.xml')) return refuse('fileNotASheet');
  const cells = [...parts.values()].reduce((sum, part) => sum + spread(part.toString('latin1')), 0);
  return cells <= maxWorkbookCells ? undefined : refuse('sheetTooWide');
}

/** The reader fills the whole rectangle up to the farthest value, so one stray cell can cost gigabytes. */
function spread(xml: string): number {
  let [rows, columns] = [0, 0];
  const places = /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r=["']([A-Z]*)([^"']*)[^<>]*/g;
  for (const [tag, letters = '', row] of xml.matchAll(places)) {
    if (!(Number(row) <= lastRowOfExcel)) return Infinity;
    if (!letters || tag.endsWith('/')) continue;
    const column = Buffer.from(letters).reduce((sum, letter) => sum * 26 + letter - 64, 0);
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return rows * columns;
}
