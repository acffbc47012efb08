import type { ColumnChoices, ColumnMatch, SheetField } from '@fleet/domain/files';
import { refuse, type Refusal } from '@fleet/domain/refusal';
import { isFilled } from './csv';
import { folded } from './text';

/** A column goes by its field's name or, failing that, by one of the aliases, which are folded. */
export interface ColumnRule {
  field: SheetField;
  aliases: string[];
  isOptional?: boolean;
}

function placesOf(foldedTitles: string[], names: string[]): number[] {
  return foldedTitles.flatMap((title, index) => (names.includes(title) ? index + 1 : []));
}

function candidatesFor({ field, aliases }: ColumnRule, titles: string[]): number[] {
  const named = placesOf(titles, [folded(field)]);
  return named.length > 0 ? named : placesOf(titles, aliases);
}

/**
 * Among a sheet's top rows, the first that names the most fields. With titles in words of their own,
 * it is the first that is wide enough. The score compares one sheet or separator with another.
 */
export function findHeader(top: string[][], rules: ColumnRule[]) {
  const needed = rules.filter(({ isOptional }) => !isOptional).length;
  const scores = top.map((cells) => {
    const titles = cells.filter(isFilled).map(folded);
    const named = rules.filter((rule) => candidatesFor(rule, titles).length > 0).length;
    // One known word may well be a title or a value.
    return named > 1 ? named : Math.min(titles.length / needed, 1);
  });
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

export function matchFields(
  header: string[],
  rules: ColumnRule[],
  choices: ColumnChoices,
): ColumnMatch['fields'] | Refusal {
  const titles = header.map(folded);
  const chosenPlaces = (choice: string | number) =>
    typeof choice === 'string'
      ? placesOf(titles, [folded(choice)])
      : [choice].filter((place) => place <= titles.length);

  const chosen = Object.values(choices).filter((choice) => choice !== null);
  const unknown = chosen.find((choice) => chosenPlaces(choice).length === 0);
  if (unknown !== undefined) return refuse('columnUnknown', { title: unknown });

  return rules.map((rule) => {
    const { field, isOptional = false } = rule;
    const choice = choices[field];
    if (choice === null) return { field, column: null, isOptional, isOpen: !isOptional };
    const [column = null, rival] = choice ? chosenPlaces(choice) : candidatesFor(rule, titles);
    const isOpen = rival !== undefined || (column === null && !isOptional);
    return { field, column: isOpen ? null : column, isOptional, isOpen };
  });
}
