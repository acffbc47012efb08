import type { ColumnMatch, ImportOptions } from '@fleet/domain/files';
import { unguardFormulas } from '@fleet/domain/formula-guard';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import type { ZodError, ZodType } from 'zod';
import { mapInTurns } from '../../../core/in-turns';
import { hasExtraCells } from './csv';
import { matchFields, type ColumnRule } from './header';
import { quoted, type Reading } from './reading';
import { readSheetRows } from './sheet-rows';
import { oneLine } from './text';

export interface SheetKind<Row> {
  /** The first column is the one that names a row in messages. */
  rules: ColumnRule[];
  /** Takes each field's text, which is empty where it has no column. */
  schema: ZodType<Row>;
  limit: number;
}

export interface SheetFile extends Pick<ImportOptions, 'columns'> {
  bytes: Buffer;
  /** A person is there to match columns, so open fields are reported rather than refused. */
  canAsk?: boolean;
}

type SheetReading<Row> = Reading<Row> & { match: ColumnMatch };

/** After a separator and a space, a parser takes the quotes for part of the text. */
const textOf = (cell = '') => oneLine(unguardFormulas(cell.replace(/^ +"(.*)" *$/, '$1')));

export async function readSheet<Row extends object>(
  { rules, schema, limit }: SheetKind<Row>,
  { bytes, columns: choices = {}, canAsk }: SheetFile,
): Promise<SheetReading<Row> | Refusal> {
  const sheet = await readSheetRows(bytes, rules, limit);
  if (isRefusal(sheet)) return sheet;
  const [header, firstRow] = sheet;
  if (!header || !firstRow) return refuse('fileHasNoEntries');

  const titles = header.cells.map(textOf);
  const fields = matchFields(titles, rules, choices);
  if (isRefusal(fields)) return fields;
  const columns = titles.map((title, index) => ({
    title: quoted(title),
    example: quoted(textOf(firstRow.cells[index])),
  }));
  const reading: SheetReading<Row> = { rows: [], refused: [], match: { columns, fields } };
  const open = fields.filter(({ isOpen }) => isOpen).map(({ field }) => field);
  if (open.length > 0) {
    const lists = { fields: open.join(', '), titles: quoted(titles.join(', ')) };
    return canAsk ? reading : refuse('columnsOpen', lists);
  }

  const recordOf = (cells: string[]) =>
    Object.fromEntries(
      fields.map(({ field, column }) => [field, column ? textOf(cells[column - 1]) : '']),
    );
  const titleOf = recordOf(header.cells);
  // Columns that were chosen by place may have no titles at all. Then the first row is data.
  const hasHeader = !schema.safeParse(titleOf).success;

  await mapInTurns(sheet, ({ number, cells }) => {
    const record = recordOf(cells);
    // Printed lists and joined files repeat their header.
    if (hasHeader && fields.every(({ field }) => record[field] === titleOf[field])) return;
    const name = quoted(Object.values(record)[0] ?? '') || undefined;
    const { data, error } = schema.safeParse(record);
    if (hasExtraCells(cells, titles)) {
      reading.refused.push({ number, name, refusal: refuse('rowHasExtraCells') });
    } else if (error) {
      const column = hasHeader ? titleOf[String(error.issues[0]?.path[0])] : undefined;
      reading.refused.push({ number, name, column, refusal: refusalOfCell(error) });
    } else reading.rows.push({ number, ...data });
  });
  return reading;
}

function refusalOfCell(error: ZodError): Refusal {
  const [issue] = error.issues;
  const carried: unknown = issue?.code === 'custom' && issue.params?.refusal;
  return isRefusal(carried) ? carried : refusalOfInput(error);
}
