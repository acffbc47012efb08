import { isRefusal, type Refusal } from '@fleet/domain/refusal';

/** What a reader made of one file. A bad entry is refused alone, and the others are kept. */
export interface Reading<Row> {
  rows: (Row & Numbered)[];
  refused: RefusedEntry[];
}

interface Numbered {
  /** The entry's place in the file, from 1. */
  number: number;
}

interface RefusedEntry extends Numbered {
  /** What the file calls it, where it does. */
  name: string | undefined;
  refusal: Refusal;
}

export function readEach<Entry, Row extends object>(
  entries: Entry[],
  read: (entry: Entry, number: number) => Row | Refusal,
  nameOf: (entry: Entry) => string | undefined,
): Reading<Row> {
  const reading: Reading<Row> = { rows: [], refused: [] };
  for (const [index, entry] of entries.entries()) {
    const number = index + 1;
    const outcome = read(entry, number);
    if (isRefusal(outcome)) reading.refused.push({ number, name: nameOf(entry), refusal: outcome });
    else reading.rows.push({ ...outcome, number });
  }
  return reading;
}
