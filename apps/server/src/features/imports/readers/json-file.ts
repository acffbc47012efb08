import { refuse, type Refusal } from '@fleet/domain/refusal';
import { checkJsonSize } from '../../../core/json-size';
import { oneLine } from './text';

/** Above what the most corners that a zone file may have come to. */
const maxFileValues = 2_500_000;

export function readJson(text: string): { json: unknown } | Refusal {
  try {
    return checkJsonSize(text, maxFileValues) ?? { json: JSON.parse(text) };
  } catch (error) {
    return refuse('fileNotJson', { reason: oneLine((error as SyntaxError).message) });
  }
}
