import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  makeWorkerUtils,
  parseCronItems,
  run,
  type Runner,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { App } from '../app';
import { openPool } from '../db/connect';
import { keepAsking, withTimeLimits } from '../db/time-limits';

const restartAfterMs = 2000;

/** Work on a schedule. However many servers there are, one of them runs each turn. */
export interface Job {
  name: string;
  /** A crontab pattern, in UTC. */
  schedule: string;
  run(app: App): Promise<unknown>;
}

export async function startJobs(app: App, jobs: Job[]) {
  const pool = openPool({ ...withTimeLimits(app.config), max: 3 }, app.log);
  const closing = new AbortController();
  const rest = () => sleep(restartAfterMs, true, { signal: closing.signal }).catch(() => false);
  let worker: Runner | undefined;

  async function start() {
    worker = await startWorker(app, [...jobs, forgetFailedTurns(pool)], pool);
    worker.events.once('stop', () => (worker = undefined));
  }

  /** A worker gives up for good when the database stays away for some minutes. */
  async function keepRunning() {
    while (await rest()) {
      if (worker) continue;
      app.log.warn('Scheduled jobs have stopped, and are being started again');
      await start().catch((err: unknown) => app.log.warn({ err }, 'Could not start the jobs'));
    }
    await worker?.stop();
    await pool.end();
  }

  await start();
  const running = keepRunning();
  return {
    stop() {
      closing.abort();
      return running;
    },
  };
}

/** The worker keeps every turn that has used up its tries, though the log has told of it. */
function forgetFailedTurns(pgPool: Pool): Job {
  return {
    name: 'forget-failed-turns',
    schedule: '55 3 * * *',
    async run(app) {
      const utils = await makeWorkerUtils({ pgPool, logger: workerLogger(app) });
      try {
        await utils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
      } finally {
        await utils.release();
      }
    },
  };
}

function workerLogger({ log }: App) {
  return new Logger(() => (level: string, message) => {
    log[level === 'error' ? 'error' : 'debug'](message);
  });
}

function startWorker(app: App, jobs: Job[], pgPool: Pool) {
  const events: WorkerEvents = new EventEmitter();
  // The worker hears of that connection's end by itself.
  events.on('pool:listen:success', ({ client }) => void keepAsking(client).catch(() => undefined));
  return run({
    pgPool,
    events,
    // Without batches, a failure to record a job's end is an unhandled rejection, and so a crash.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    concurrency: 2,
    noHandleSignals: true,
    logger: workerLogger(app),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, () => job.run(app).then(() => undefined)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { maxAttempts: 3, backfillPeriod: 0 },
      })),
    ),
  });
}
