/** Schemas for a cell's text as people and their spreadsheets write it. */
import { refuse, type Refusal } from '@fleet/domain/refusal';
import { z } from 'zod';
import { quoted } from './reading';
import { folded } from './text';

function turnAway(context: z.RefinementCtx, refusal: Refusal) {
  context.addIssue({ code: 'custom', params: { refusal } });
  return z.NEVER;
}

const rewrittenNumbers = [
  /^\d+([.,]\d+e\+?|e\+)\d+$/i, // 3.59001E+14
  /^\d{1,3}([,. '’]\d{3}){2,}([.,]0+)?$/, // 27,000,000,123
  /^\d+[.,]0{1,2}$/, // 7731.0
];

/** A code or an id. Once it has been a number it may have lost digits, and would match no device. */
export const identifier = z.string().transform((cell, context) =>
  rewrittenNumbers.some((pattern) => pattern.test(cell))
    ? turnAway(context, refuse('cellWasANumber', { value: quoted(cell) }))
    : // Both '0123 and ="0123" are ways to keep a spreadsheet's hands off a number.
      cell.replace(/^'(\d+)$|^="(\w+)"$/, '$1$2'),
);

/** One of the keys, or one of the folded words that also mean it. */
export function choice<Value extends string>(aliases: Record<Value, string[]>) {
  const values = Object.keys(aliases) as Value[];
  return z.string().transform((cell, context) => {
    const word = folded(cell) || cell;
    const value = values.find((each) => each === word || aliases[each].includes(word));
    if (value) return value;
    const unknown = refuse('cellNotAChoice', { value: quoted(cell), choices: values.join(', ') });
    return turnAway(context, cell ? unknown : refuse('required'));
  });
}
