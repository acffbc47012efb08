import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/server-test';

test('the turns of jobs that failed for good are deleted', async ({ server }) => {
  const rows = async (query) => (await sql.raw(query).execute(server.app.db)).rows;
  const failed = () => rows(`select from graphile_worker.jobs where task_identifier = 'broken'`);
  const [{ id }] = await rows(`select id from graphile_worker.add_job('broken')`);
  await rows(`select graphile_worker.permanently_fail_jobs(array[${id}])`);
  expect(await failed()).toHaveLength(1);

  await rows(`select graphile_worker.add_job('forget-failed-turns')`);
  await expect.poll(failed).toEqual([]);
});
