import { addressLines, addressReachM, toAddress, type Address } from '@fleet/domain/address';
import {
  possibleCities,
  readAddressQuery,
  withLettersSwapped,
  type AddressQuery,
} from '@fleet/domain/address-terms';
import { distanceM } from '@fleet/domain/geo';
import { sql } from 'kysely';
import type { Database } from '../db/connect';
import type { RoutesTables } from '../db/tables/routes';
import { transaction } from '../db/transaction';
import type { Geocoder } from '../ports';

type Row = RoutesTables['addresses'];

const maxResults = 8;
/** A street with no more addresses than this is shown as those. A longer one is one result. */
const fewHouses = 3;

/** From the strictest to the most forgiving. Each runs only if those before it found nothing. */
const attemptsAt = (keywords: string) => [
  { spellings: [keywords], leastSimilarity: '0.7' },
  { spellings: withLettersSwapped(keywords), leastSimilarity: '1' },
  { spellings: [keywords], leastSimilarity: '0.3' },
];

export function addressTableGeocoder(db: Database): Geocoder {
  return {
    async search(q) {
      const cityTerm = await cityNamedIn(db, q);
      const query = readAddressQuery(q, cityTerm);
      if (!query.keywords) return [];
      for (const { spellings, leastSimilarity } of attemptsAt(query.keywords)) {
        const rows = await transaction(db, async (tx) => {
          await sql`
            select set_config('pg_trgm.word_similarity_threshold', ${leastSimilarity}, true)
          `.execute(tx);
          return matches(tx, spellings, query, cityTerm);
        });
        if (rows.length > 0) return distinct(rows.map(fromRow)).slice(0, maxResults);
      }
      return [];
    },

    async reverse(lat, lon) {
      const nearest = sql`order by mercator(lat, lon) <-> mercator(${lat}, ${lon}) limit 1`;
      // A place with only a name serves where no street address is in reach.
      const { rows } = await sql<Row>`
        (select * from addresses where street is not null ${nearest})
        union all
        (select * from addresses where street is null ${nearest})
        order by street nulls last
      `.execute(db);
      const row = rows.find((each) => distanceM(each, { lat, lon }) <= addressReachM);
      return row ? fromRow(row) : null;
    },
  };
}

async function cityNamedIn(db: Database, q: string): Promise<string | undefined> {
  const { rows } = await sql<{ ending: string }>`
    select ending from unnest(${possibleCities(q)}::text[]) as ending
    where unaccent(ending) = (
      select min(city_term) from address_terms where city_term >= unaccent(ending)
    )
    order by length(ending) desc
  `.execute(db);
  return rows[0]?.ending;
}

/** Finds the best terms. For each come the house that was asked for, the street, and named places. */
async function matches(
  tx: Database,
  spellings: string[],
  { term, keywords, numbers }: AddressQuery,
  cityTerm = '',
) {
  const { rows } = await sql<Row>`
    with best as (
      select term, city_term,
        word_similarity(unaccent(${keywords}), term) + similarity(unaccent(${term}), term)
          + (city_term <> '' and city_term = unaccent(${cityTerm}))::int * 0.3 as score
      from address_terms
      where term %> any(array(select unaccent(unnest(${spellings}::text[]))))
      order by score desc, term, city_term desc
      limit ${maxResults * 2}
    )
    select found.* from best, lateral (
      (
        select lat, lon, name, street, housenumber, city, 0.3 as bonus from addresses
        where street_term = best.term and city_term = best.city_term
          and number_term = any(${numbers}) and number_term <> all(string_to_array(best.term, ' '))
        order by array_position(${numbers}, number_term), name_term limit 1
      ) union all (
        with houses as (
          select * from addresses where street_term = best.term and city_term = best.city_term
          order by number_term limit ${fewHouses + 1}
        )
        (select lat, lon, null, street, null, city, 0.01 from houses offset ${fewHouses})
        union all
        select lat, lon, name, street, housenumber, city, 0.01 from houses
        where (select count(*) from houses) <= ${fewHouses}
      ) union all (
        select lat, lon, name, street, housenumber, city, 0 from addresses
        where name is not null and name_term = best.term and city_term = best.city_term
        limit 3
      )
    ) as found
    order by score + bonus desc, best.term, best.city_term desc
  `.execute(tx);
  return rows;
}

function fromRow({ lat, lon, name, street, housenumber, city }: Row): Address {
  const fields = Object.entries({ name, street, housenumber, city });
  return toAddress({ lat, lon }, Object.fromEntries(fields.filter(([, value]) => value !== null)));
}

/** Leaves out a result that says nothing more than a better one does. */
function distinct(addresses: Address[]): Address[] {
  const labels = addresses.map((address) => `${addressLines(address).join('\n')}\n`);
  const firsts = labels.map((label) => labels.findIndex((other) => other.startsWith(label)));
  return addresses.filter((_, index) => firsts[index] === index);
}
