import { refuse, type Refusal } from '@fleet/domain/refusal';

/** JSON is UTF-8 by definition. Any other encoding is refused, rather than garbling names. */
export function readJsonFile(bytes: Uint8Array): { json: unknown } | Refusal {
  try {
    return { json: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) };
  } catch (error) {
    return error instanceof SyntaxError
      ? refuse('fileNotJson', { reason: error.message.replace(/\s+/g, ' ') })
      : refuse('fileNotUtf8');
  }
}
