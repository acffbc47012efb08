import { setImmediate as nextTurn } from 'node:timers/promises';

const turnMs = 10;

/** Maps a long list, and lets telemetry and other requests be served in between. */
export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnds = performance.now() + turnMs;
  for (const [index, item] of items.entries()) {
    results.push(work(item, index));
    if (performance.now() < turnEnds) continue;
    await nextTurn();
    turnEnds = performance.now() + turnMs;
  }
  return results;
}
