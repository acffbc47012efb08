import type { Remark } from '@fleet/domain/files';
import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import { mapInTurns } from '../../../core/in-turns';

/** What a reader made of one file. A bad entry is refused alone, and the others are kept. */
export interface Reading<Row> {
  rows: Numbered<Row>[];
  refused: Remark[];
}

export type Numbered<Row> = Row & Pick<Remark, 'number'>;

export async function readEach<Entry, Row extends object>(
  entries: Entry[],
  read: (entry: Entry) => Row | Refusal,
  nameOf: (entry: Entry) => string | undefined,
): Promise<Reading<Row>> {
  const { rows, refused }: Reading<Row> = { rows: [], refused: [] };
  await mapInTurns(entries, (entry, index) => {
    const number = index + 1;
    const outcome = read(entry);
    const name = nameOf(entry);
    if (isRefusal(outcome)) refused.push({ number, name: name && quoted(name), refusal: outcome });
    else rows.push({ ...outcome, number });
  });
  return { rows, refused };
}

const mostQuoted = 120;

/** As much of a file's text as a message should repeat. */
export function quoted(text: string): string {
  return text.length > mostQuoted ? `${text.slice(0, mostQuoted)}…` : text;
}
