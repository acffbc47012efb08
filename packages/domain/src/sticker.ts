import { refuse, type Refusal } from './refusal';

/** More than the largest QR code holds. */
export const maxStickerLength = 8000;

export interface Sticker {
  /** What to look for among the vehicles. For a foreign sticker, its whole text. */
  code: string;
  /** It is a bare code, or it matches one of the fleet's patterns. */
  isFleetCode: boolean;
}

const code = '([a-z0-9][\\w-]{0,63})';

/** Reads any scanned or typed text. A pattern is a sticker's text with `{code}` in it. */
export function readSticker(text: string, patterns: readonly string[]): Sticker {
  const trimmed = text.trim();
  const found = [...patterns.map(sourceOf), code]
    .map((source) => new RegExp(`^${source}$`, 'i').exec(trimmed)?.[1])
    .find(Boolean);
  return { code: (found ?? trimmed).toUpperCase(), isFleetCode: found !== undefined };
}

/** What to say of a sticker that no vehicle has. */
export function refuseUnknown({ isFleetCode }: Sticker): Refusal {
  return refuse(isFleetCode ? 'vehicleNotRegistered' : 'notAFleetVehicle');
}

/** Print runs differ by scheme, a trailing slash and tracking parameters, so those are free. */
function sourceOf(pattern: string): string {
  const [before = '', after = ''] = pattern.split('{code}');
  const [, address, parameter] = /^([^?#]*?)\/?\?(?:[^#]*&)?([^&#]*)$/.exec(before) ?? [];
  if (address !== undefined && parameter !== undefined) {
    const suffix = literal(after.replace(/[&#].*/, ''));
    return `${literal(address)}/?\\?(?:[^#]*&)?${literal(parameter)}${code}${suffix}(?:[&#].*)?`;
  }
  const suffix = literal(after.replace(/\/?([?#].*)?$/, ''));
  return `${literal(before)}${code}${suffix}/?(?:[?#].*)?`;
}

function literal(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/^https?:/i, 'https?:');
}
