/** Doubles from about a second up to the limit, spread so that phones do not all return at once. */
export function backoffMs(failures: number, limitMs: number): number {
  return Math.min(limitMs, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
}
