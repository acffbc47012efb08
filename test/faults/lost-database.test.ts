import { faultMessage } from '@fleet/server/core/procedures';
import { expect, test } from 'vitest';
import { Phone } from '../support/phone';
import { newCluster, statusOf } from './cluster';
import { startLoad } from './load';

test.for(['cut', 'silence'])('a database connection is lost and comes back: %s', async (fault) => {
  const cluster = await newCluster();
  const server = await cluster.startBehindProxy({ DATABASE_TIMEOUT_SECONDS: '5' });
  const load = await startLoad(cluster, server);
  const leaver = await cluster.signedIn('operator', [load.unit]);
  const leaversPhone = await Phone.signedIn(server, leaver);

  await cluster.catchWriting('status_changes', server.line[fault]);
  await cluster.rows(`update staff set active = false where id = ${leaver.id}`);

  await expect(server.apiFor(load.operator).zones.list.query()).rejects.toThrow(faultMessage);
  await expect.poll(() => load.turnedAway).toContainEqual([503, '1']);
  await expect.poll(load.connection).toBe('offline');
  expect(await statusOf(server, '/readyz')).toBe(503);
  expect(await statusOf(server, '/healthz')).toBe(200);

  server.line.restore();
  await load.expectNothingLost();
  await expect.poll(() => statusOf(server, '/readyz')).toBe(200);
  await expect
    .poll(() => leaversPhone.account.state.getState().endedBy?.code)
    .toBe('accessRestricted');
});
