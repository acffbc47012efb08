import { expect, test } from 'vitest';
import { newCluster } from './cluster';
import { startLoad } from './load';

test('readings cross a midnight that has no partition, and none is turned away', async () => {
  const cluster = await newCluster();
  // A past midnight, because the hourly job makes only the days to come.
  const midnight = new Date().setUTCHours(-48, 0, 0, 0);
  const load = await startLoad(cluster, await cluster.start(), { firstTs: midnight - 7000 });

  await load.expectNothingLost();
  expect(await cluster.rows('select distinct tableoid from telemetry_points')).toHaveLength(2);
  expect(load.turnedAway).toEqual([]);
});
