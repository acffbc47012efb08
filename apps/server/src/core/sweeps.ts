import { setTimeout as sleep } from 'node:timers/promises';
import type { App } from '../app';

/**
 * Work that cannot wait for a job's schedule. Every server runs it at once, and what is left to do
 * lives in the database, so a crash loses nothing.
 */
export interface Sweep {
  name: string;
  /** Resolves with the milliseconds to rest before the next turn. */
  run(app: App): Promise<number>;
}

const restAfterFaultMs = 2000;

export function startSweeps(app: App, sweeps: Sweep[]) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = sweeps.map(async (sweep) => {
    while (!signal.aborted) {
      const restMs = await sweep.run(app).catch((err: unknown) => {
        app.log.warn({ err, sweep: sweep.name }, 'A sweep failed');
        return restAfterFaultMs;
      });
      await sleep(restMs, undefined, { signal }).catch(() => undefined);
    }
  });
  return {
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
