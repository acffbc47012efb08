import { refuse, type Refusal } from '@fleet/domain/refusal';

const maxJsonDepth = 32;

const codeOf = (character: string) => character.charCodeAt(0);
const [quote, backslash, comma] = [codeOf('"'), codeOf('\\'), codeOf(',')];
const [openList, closeList] = [codeOf('['), codeOf(']')];
const [openObject, closeObject] = [codeOf('{'), codeOf('}')];

/**
 * Call it before `JSON.parse`, which has no limits, and can make a hundred bytes of memory out of
 * each pair of brackets. Whether the text is JSON at all is left to the parser.
 */
export function checkJsonSize(text: string, maxValues: number): Refusal | undefined {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === quote) inString = !inString;
    else if (inString) {
      if (code === backslash) at++;
    } else if (code === openList || code === openObject) {
      if (++depth > maxJsonDepth) return refuse('tooDeep', { limit: maxJsonDepth });
      values++;
    } else if (code === closeList || code === closeObject) depth--;
    else if (code === comma) values++;
  }
  return values > maxValues ? refuse('tooManyValues', { limit: maxValues }) : undefined;
}
