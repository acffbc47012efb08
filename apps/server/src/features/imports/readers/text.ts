import { stripVTControlCharacters } from 'node:util';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { refuse, type Refusal } from '@fleet/domain/refusal';
import { plainSpelling } from '@fleet/domain/spelling';

/** UTF-8, or what the byte order mark says. It throws on anything else, rather than garbling names. */
export const decoderFor = (start: Uint8Array) =>
  new TextDecoder(getBOMEncoding(start) ?? 'utf-8', { fatal: true });

export function readText(bytes: Uint8Array): string | Refusal {
  try {
    const text = decoderFor(bytes).decode(bytes);
    return text.includes('\0') ? refuse('fileNotUtf8') : text;
  } catch {
    return refuse('fileNotUtf8');
  }
}

/** A file that was pieced together has several kinds of line ending, and Papa knows one at a time. */
export const withPlainLineEnds = (text: string) => text.replace(/\r+\n?/g, '\n');

/** What a person sees in a cell or a name, without the line breaks and unseen marks of pasted text. */
export const oneLine = (text: string) =>
  stripVTControlCharacters(text)
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** "QR code", "qr_code" and "qrCode" fold to one word. */
export const folded = (text: string) => plainSpelling(text).replace(/[^\p{L}\p{N}]/gu, '');

export const unquoted = (value: unknown) =>
  typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;

/** For coordinates, at any depth. */
export const withNumbers = (value: unknown): unknown =>
  Array.isArray(value) ? value.map(withNumbers) : unquoted(value);

export const damaged = (error: unknown) =>
  refuse('fileDamaged', { reason: oneLine((error as Error).message).slice(0, 200) });
