import { shortenOldReceipts } from '@fleet/server/core/receipts-job';
import { startSession } from '@fleet/server/core/sessions';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { uploadedPhotos } from '../support/photos';
import { action, test } from '../support/server-test';

test('after 30 days a receipt loses its records, and a repeat still changes nothing', async ({
  server,
}) => {
  const { omar, v1, newTask } = await crewOf(server);
  const onV1 = (fields) => ({ ...action(), vehicleId: v1.id, ...fields });
  const photoIds = await uploadedPhotos(server, omar);
  const report = onV1({ category: 'tyre', severity: 'low', photoIds });
  const actions = [
    ['vehicles', 'setStatus', onV1({ status: 'to_collect' })],
    ['reports', 'create', report],
    ['tasks', 'update', { ...action(), id: (await newTask(v1)).id, status: 'done' }],
    ['searches', 'log', onV1({ found: false })],
    ['vehicles', 'move', onV1({ to: 'depot' })],
  ];
  async function sendAllAfter(days) {
    server.clock.advance({ hours: days * 24 });
    await shortenOldReceipts.run(server.app);
    const { api } = server.client((await startSession(server.app, omar)).token);
    const outcomes = [];
    for (const [router, procedure, input] of actions) {
      outcomes.push(await api[router][procedure].mutate(input).catch(({ message }) => message));
    }
    return { outcomes, timeline: await api.vehicles.timeline.query(v1) };
  }

  const first = await sendAllAfter(0);
  expect(await sendAllAfter(29)).toEqual(first);
  expect(await sendAllAfter(2)).toEqual({
    timeline: first.timeline,
    outcomes: [
      { supersededBy: null, vehicles: [] },
      { id: report.actionId, report: null, vehicles: [] },
      { task: null, item: null, batch: null, vehicle: null },
      null,
      'V1 is not collected, so it is in no van or depot.',
    ],
  });
});

test('the turns of jobs that failed for good are deleted', async ({ server }) => {
  const rows = async (query) => (await sql.raw(query).execute(server.app.db)).rows;
  const failed = () => rows(`select from graphile_worker.jobs where task_identifier = 'broken'`);
  const [{ id }] = await rows(`select id from graphile_worker.add_job('broken')`);
  await rows(`select graphile_worker.permanently_fail_jobs(array[${id}])`);
  expect(await failed()).toHaveLength(1);

  await rows(`select graphile_worker.add_job('forget-failed-turns')`);
  await expect.poll(failed).toEqual([]);
});
