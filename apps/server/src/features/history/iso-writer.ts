import { millisecondsInMinute } from 'date-fns/constants';

/** `toISOString` for many times in a row. It is slow, so those of one minute share its work. */
export function isoWriter(): (epochMs: number) => string {
  let minute = { start: NaN, text: '' };
  return (epochMs) => {
    const start = Math.floor(epochMs / millisecondsInMinute) * millisecondsInMinute;
    if (start !== minute.start) {
      minute = { start, text: new Date(start).toISOString().slice(0, -'00.000Z'.length) };
    }
    const digits = String(epochMs - start).padStart(5, '0');
    return minute.text + `${digits.slice(0, 2)}.${digits.slice(2)}Z`;
  };
}
