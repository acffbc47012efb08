import { Readable } from 'node:stream';
import type { Address } from '@fleet/domain/address';
import type { AddressReading } from '@fleet/domain/address-record';
import { addressTerm } from '@fleet/domain/address-terms';
import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import type { Progress } from './progress';

export interface AddressEntry {
  /** How a person finds it in the file: "Row 12". */
  where: string;
  reading: AddressReading;
}

export interface ImportOptions {
  dryRun?: boolean;
  progress?: Progress;
  onRefused?: (where: string, refusal: Refusal) => void;
}

export interface AddressCounts {
  added: number;
  /** Already in the table, or earlier in the file. */
  unchanged: number;
  /** With neither a street nor a name. */
  skipped: number;
  refused: number;
}

const batchSize = 5000;

/** One transaction, so a file that turns out to be damaged leaves nothing behind. */
export async function storeAddresses(
  db: Database,
  entries: AsyncIterable<AddressEntry>,
  { dryRun, onRefused }: ImportOptions,
): Promise<AddressCounts> {
  const counts = { added: 0, unchanged: 0, skipped: 0, refused: 0 };

  async function* batches() {
    const batch: Address[] = [];
    for await (const { where, reading } of entries) {
      if (reading === null) {
        counts.skipped++;
      } else if (isRefusal(reading)) {
        counts.refused++;
        onRefused?.(where, reading);
      } else if (batch.push(reading) === batchSize) {
        yield batch.splice(0);
      }
    }
    yield batch;
  }

  const tx = await db.startTransaction().execute();
  try {
    // The stream reads the next batch while PostgreSQL writes this one.
    const ahead: AsyncIterable<Address[]> = Readable.from(batches());
    for await (const batch of ahead) {
      const added = await insertNew(tx, batch);
      counts.added += added;
      counts.unchanged += batch.length - added;
    }
    if (!dryRun) {
      await sql`analyze addresses, address_terms`.execute(tx);
      await tx.commit().execute();
    }
  } finally {
    if (!tx.isCommitted) await tx.rollback().execute();
  }
  return counts;
}

async function insertNew(tx: Database, addresses: Address[]): Promise<number> {
  const records = addresses.map(({ geometry, properties }) => ({
    lon: geometry.coordinates[0],
    lat: geometry.coordinates[1],
    name_term: addressTerm(properties.name),
    street_term: addressTerm(properties.street),
    number_term: addressTerm(properties.housenumber),
    city_term: addressTerm(properties.city),
    // Last, because V8 is many times slower to add fields to a copy.
    ...properties,
  }));
  const { rows } = await sql<{ added: number }>`
    with added as (
      insert into addresses
      select lat, lon, name, street, housenumber, city,
        unaccent(name_term), unaccent(street_term), unaccent(number_term), unaccent(city_term)
      from json_populate_recordset(null::addresses, ${JSON.stringify(records)})
      on conflict do nothing
      returning city_term, street_term, name_term
    ), terms as (
      insert into address_terms
      select distinct city_term, term from added, unnest(array[street_term, name_term]) as term
      where term <> ''
      on conflict do nothing
    )
    select count(*)::integer as added from added
  `.execute(tx);
  return rows[0]?.added ?? 0;
}
