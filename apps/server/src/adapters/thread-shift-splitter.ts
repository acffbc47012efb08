import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { refuse } from '@fleet/domain/refusal';
import type { Tour } from '@fleet/domain/tours/problem';
import type { ShiftSplitter } from '../ports';

/** The build puts a file of this name beside its bundle too. */
const threadUrl = new URL('./split-thread.js', import.meta.url);

/** A split takes seconds, so each has a thread of its own, and the server's goes on answering. */
export function threadShiftSplitter(
  maxThreads = Math.max(2, availableParallelism() - 1),
): ShiftSplitter {
  let running = 0;
  return {
    async split(work) {
      if (running >= maxThreads) return refuse('plannerBusy');
      running++;
      try {
        const thread = new Worker(threadUrl, { workerData: work });
        const [tours] = (await once(thread, 'message')) as [Tour[]];
        return tours;
      } finally {
        running--;
      }
    },
  };
}
