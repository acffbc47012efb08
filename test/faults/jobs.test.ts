import { migrations } from '@fleet/server/db/migrations/index';
import { forgetExpiredSignIns } from '@fleet/server/features/auth/expiry-job';
import { expect, test } from 'vitest';
import { newDatabase } from '../support/template-database';
import { newCluster, statusOf } from './cluster';

/** The job that runs every minute empties `challenges` with one statement, which a trigger notes. */
async function noteTurns({ rows }) {
  await rows(`
    create table turns (minute timestamptz default date_trunc('minute', now()));
    create function note_turn() returns trigger language plpgsql as
      'begin insert into turns default values; return null; end';
    create trigger note_turn after delete on challenges execute function note_turn()`);
  return async () =>
    (await rows('select count(*)::int from turns group by minute')).map(({ count }) => count);
}

test('servers that start together on an empty database migrate once, and run a job once', async () => {
  const cluster = await newCluster({ DATABASE_URL: await newDatabase({ migrated: false }) });
  const servers = await Promise.all([cluster.start(), cluster.start(), cluster.start()]);
  const applied = await cluster.rows('select name from kysely_migration order by name');
  expect(applied.map(({ name }) => name)).toEqual(Object.keys(migrations).sort());

  const turnsPerMinute = await noteTurns(cluster);
  await expect.poll(turnsPerMinute).not.toEqual([]);
  await expect.poll(() => cluster.rows('select from graphile_worker.jobs')).toEqual([]);
  // A server finishes the turn that it has begun before it stops.
  await Promise.all(servers.map((server) => server.kill('SIGTERM')));
  expect(new Set(await turnsPerMinute())).toEqual(new Set([1]));
  expect(servers.map(({ child }) => child.exitCode)).toEqual([0, 0, 0]);
});

test('jobs go on after the database was lost during one, and after the worker gave up', async () => {
  const cluster = await newCluster();
  const server = await cluster.startBehindProxy();
  const turnsPerMinute = await noteTurns(cluster);
  const askForTurn = () =>
    cluster.rows(`select graphile_worker.add_job('${forgetExpiredSignIns.name}')`);
  async function expectAnotherTurn() {
    await cluster.rows('delete from turns');
    await askForTurn();
    await expect.poll(turnsPerMinute).not.toEqual([]);
  }

  await cluster.catchWriting('challenges', server.line.cut, askForTurn);
  await expect.poll(server.output).toContain('Failed task');
  expect(await statusOf(server, '/readyz')).toBe(503);
  server.line.restore();
  await expectAnotherTurn();

  // An outage of several minutes makes the worker give up. This notice does so at once.
  await expect
    .poll(async () => {
      await cluster.rows(`notify "worker:migrate", '{"breaking":true}'`);
      return server.output();
    })
    .toContain('Scheduled jobs have stopped');
  await expectAnotherTurn();
});
