import { Logger, parseCronItems, run } from 'graphile-worker';
import type { App } from '../app';

/** Work on a schedule. However many servers there are, one of them runs each turn. */
export interface Job {
  name: string;
  /** A crontab pattern, in UTC. */
  schedule: string;
  run(app: App): Promise<unknown>;
}

export function startJobs(app: App, jobs: Job[]) {
  return run({
    connectionString: app.config.DATABASE_URL,
    maxPoolSize: 3,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      app.log[level === 'error' ? 'error' : 'debug'](message);
    }),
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
