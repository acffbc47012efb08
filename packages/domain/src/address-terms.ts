/** How addresses and queries are spelled for comparison. */

import { plainSpelling } from './spelling';

/** Each kind of street, by the abbreviation that stands for all its spellings. */
const streetKinds = {
  st: ['street', 'strasse', 'str'],
  rd: ['road'],
  av: ['avenue', 'avenida', 'ave', 'avda'],
  bd: ['boulevard', 'bulvari', 'bulvar', 'blvd', 'bulv', 'blv'],
  ln: ['lane'],
  dr: ['drive'],
  ct: ['court'],
  pl: ['place', 'platz', 'plaza'],
  sq: ['square'],
  pkwy: ['parkway'],
  hwy: ['highway'],
  sk: ['sokagi', 'sokak', 'sok'],
  cd: ['caddesi', 'cadde', 'cad'],
  mh: ['mahallesi', 'mahalle', 'mah'],
};

const abbreviations = new Map(
  Object.entries(streetKinds).flatMap(([short, spellings]) =>
    [short, ...spellings].map((spelling) => [spelling, short]),
  ),
);

/** Keeps four terms within the size of one PostgreSQL index entry. */
const maxTermLength = 120;

function words(text: string): string[] {
  const folded = plainSpelling(text)
    .slice(0, maxTermLength)
    .replace(/(?<=\p{Letter})(strasse|str)\b/gu, ' st')
    .replace(/\b(no|nr)\W*(?=\d)/g, '');
  return (folded.match(/[\p{Letter}\d]+/gu) ?? []).map((word) => abbreviations.get(word) ?? word);
}

/** "Işıklı Çeşme Sokağı" and "ISIKLI CESME SK." have one term, and so do "12/A" and "12a". */
export function addressTerm(text = ''): string {
  return words(text)
    .join(' ')
    .replace(/^(\d+) (\p{Letter})$/u, '$1$2');
}

/** The endings of a query that could name its city, longest first. */
export function possibleCities(query: string): string[] {
  const all = words(query);
  return all.slice(1).map((_, index) => all.slice(index + 1).join(' '));
}

const longestShortName = 10;

/** Two swapped letters leave a short name almost no run of three in common with the right one. */
export function withLettersSwapped(name: string): string[] {
  const letters = Array.from(name);
  if (letters.length > longestShortName) return [];
  return letters.slice(1).map((letter, before) =>
    letters
      .toSpliced(before + 1, 1)
      .toSpliced(before, 0, letter)
      .join(''),
  );
}

export interface AddressQuery {
  /** The whole query but for its city. */
  term: string;
  /** The words that tell one street from another. */
  keywords: string;
  /** Every reading of the house number, the most exact first. */
  numbers: string[];
}

const isNumber = (word: string) => /^\d+\p{Letter}?$/u.test(word);
const isNumberSuffix = (word: string) => /^(\d+|\p{Letter})$/u.test(word);

/** `cityTerm` is the one of `possibleCities` that turned out to be a city, if any did. */
export function readAddressQuery(query: string, cityTerm = ''): AddressQuery {
  const withCity = words(query);
  const all = withCity.slice(0, withCity.length - words(cityTerm).length);
  const telling = all.filter(
    (word) => word.length > 1 && !isNumber(word) && !abbreviations.has(word),
  );
  const numbers = all.flatMap((word, index) => {
    if (!isNumber(word)) return [];
    const next = all[index + 1] ?? '';
    return isNumberSuffix(next) ? [addressTerm(`${word} ${next}`), word] : [word];
  });
  return {
    term: all.join(' '),
    // "1234. Sokak" has no other name than its number.
    keywords: (telling.length > 0 ? telling : all).join(' '),
    numbers,
  };
}
