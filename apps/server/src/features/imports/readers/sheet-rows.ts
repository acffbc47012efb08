import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { at } from '@fleet/domain/at';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { Refused } from '../../../core/refused';
import { isArchive } from './archive';
import { csvRows, cutsOf, headLength, mostRowsAboveHeader, type SheetRow } from './csv';
import { findHeader, type ColumnRule } from './header';
import { readText, withPlainLineEnds } from './text';
import { isOldWorkbook, readWorkbook } from './workbook';

/** As many as Excel has. */
const maxSheetColumns = 2 ** 14;

/** The filled rows of a CSV file or an XLSX workbook, from its header on. */
export async function readSheetRows(
  bytes: Buffer,
  rules: ColumnRule[],
  limit: number,
): Promise<SheetRow[] | Refusal> {
  if (isOldWorkbook(bytes)) return refuse('fileOldWorkbook');
  const all = await (isArchive(bytes) ? fromWorkbook(bytes, rules) : fromCsv(bytes, rules, limit));
  if (isRefusal(all)) return all;
  if (all.some(({ cells }) => cells.length > maxSheetColumns)) return refuse('sheetTooWide');
  const rows = all.slice(findHeader(topOf(all), rules).index);
  return rows.length - 1 > limit ? refuse('fileTooManyEntries', { limit }) : rows;
}

const topOf = (rows: SheetRow[]) =>
  rows.slice(0, mostRowsAboveHeader + 1).map(({ cells }) => cells);

function withBestHeader<Option extends { top: string[][] }>(
  options: Option[],
  rules: ColumnRule[],
) {
  const scores = options.map(({ top }) => findHeader(top, rules).score);
  return options.filter((_, index) => scores[index] === Math.max(...scores));
}

async function fromWorkbook(bytes: Buffer, rules: ColumnRule[]) {
  const sheets = await readWorkbook(bytes);
  if (isRefusal(sheets)) return sheets;
  const filled = sheets
    .filter(({ rows }) => rows.length > 1)
    .map((sheet) => ({ ...sheet, top: topOf(sheet.rows) }));
  const best = withBestHeader(filled, rules);
  return best.length > 1
    ? refuse('sheetsAmbiguous', { names: best.map(({ name }) => name).join(', ') })
    : (best[0]?.rows ?? []);
}

async function fromCsv(bytes: Buffer, rules: ColumnRule[], limit: number) {
  const decoded = readText(bytes);
  if (isRefusal(decoded)) return decoded;
  if (/^\s*(\[\s*)?[{<]/.test(decoded)) return refuse('fileNotASheet');
  const text = withPlainLineEnds(decoded);
  const { delimiter } = at(withBestHeader(cutsOf(text), rules), 0);

  const rows: SheetRow[] = [];
  try {
    for await (const batch of csvRows(Readable.from(inSlices(text)), delimiter)) {
      for (const row of batch) rows.push(row);
      if (rows.length > limit + mostRowsAboveHeader + 1) break;
    }
    return rows;
  } catch (error) {
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}

async function* inSlices(text: string) {
  for (let start = 0; start < text.length; start += headLength) {
    yield await nextTurn(text.slice(start, start + headLength));
  }
}
