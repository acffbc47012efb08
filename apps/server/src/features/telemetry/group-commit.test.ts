import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { GroupCommit } from './group-commit';

const itemsOf = (key, count) => Array.from({ length: count }, () => ({ key }));
const keyOf = ({ key }) => key;

test('overlaps groups only when enough waits, and never for one key', () => {
  const started = [];
  const write = (items) => new Promise(() => started.push([...new Set(items.map(keyOf))]));
  const queue = new GroupCommit({ keyOf, write });

  queue.add(itemsOf('a', 1));
  queue.add([...itemsOf('a', 300), ...itemsOf('b', 100)]);
  expect(started).toEqual([['a']]);
  queue.add(itemsOf('c', 1));
  expect(started).toEqual([['a'], ['b', 'c']]);
});

test('writes no more of a request once a part of it has failed', async () => {
  const write = vi.fn(async (items) => items.map(keyOf)).mockRejectedValueOnce(new Error('Lost'));
  const queue = new GroupCommit({ keyOf, write });
  const [large, next] = [queue.add(itemsOf('a', 2500)), queue.add(itemsOf('b', 1))];

  await expect(large).rejects.toThrow('Lost');
  expect(await next).toEqual(['b']);
  expect(write.mock.calls.map(([items]) => items.length)).toEqual([1000, 1]);
});

test('writes each key in order and gives each item its outcome, however writes end', async () => {
  const run = fc.tuple(fc.constantFrom(...'abcdef'), fc.constantFrom(1, 150, 700));
  const requests = fc.array(fc.array(run, { maxLength: 3 }), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), requests, async (scheduler, plan) => {
      const written = [];
      async function write(items) {
        await scheduler.schedule(Promise.resolve());
        written.push(...items);
        return items;
      }
      const queue = new GroupCommit({ keyOf, write });
      const sent = plan.map((runs) => runs.flatMap(([key, count]) => itemsOf(key, count)));
      const answers = await scheduler.waitFor(Promise.all(sent.map((items) => queue.add(items))));

      const numbers = new Map(sent.flat().map((item, n) => [item, n]));
      const numbered = (items) => items.map((item) => numbers.get(item)).join();
      const byKey = (items) => numbered(items.toSorted((a, b) => a.key.localeCompare(b.key)));
      expect(answers.map(numbered)).toEqual(sent.map(numbered));
      expect(byKey(written)).toBe(byKey(sent.flat()));
    }),
  );
});
