import { expect, onTestFinished, test } from 'vitest';
import { commandReceiver } from '../support/iot-platform';
import { riderPlatform } from '../support/rider-platform';
import { action } from '../support/server-test';
import { tcpProxy } from '../support/tcp-proxy';
import { newCluster, statusOf } from './cluster';
import { startLoad } from './load';

test('SIGKILL inside a transaction, then SIGTERM under load, lose nothing', async () => {
  const cluster = await newCluster();
  const [first, second] = await Promise.all([cluster.start(), cluster.start()]);
  const load = await startLoad(cluster, first);

  await cluster.catchWriting('status_changes', () => first.kill('SIGKILL'));
  load.moveTo(second);
  await load.goOn();

  await second.kill('SIGTERM');
  expect(second.child.exitCode).toBe(0);
  await expect.poll(load.connection).toBe('offline');
  load.moveTo(await cluster.start());
  await load.expectNothingLost();
});

test('a frozen server does not keep its locks from the others', async () => {
  const cluster = await newCluster({ DATABASE_TIMEOUT_SECONDS: '5' });
  const [frozen, other] = await Promise.all([cluster.start(), cluster.start()]);
  const load = await startLoad(cluster, frozen);

  await cluster.catchWriting('telemetry_points', () => frozen.child.kill('SIGSTOP'));
  load.moveTo(other);
  await load.goOn();

  frozen.child.kill('SIGCONT');
  await expect.poll(() => statusOf(frozen, '/readyz')).toBe(200);
  await load.expectNothingLost();
});

test('commands that wait for the IoT platform outlive their server', async () => {
  const receiver = await commandReceiver();
  const line = await tcpProxy({ host: '127.0.0.1', port: Number(new URL(receiver.url).port) });
  onTestFinished(receiver.close);
  onTestFinished(line.close);
  const cluster = await newCluster({ IOT_COMMAND_URL: `http://127.0.0.1:${line.port}` });
  const [first, second] = await Promise.all([cluster.start(), cluster.start()]);
  receiver.serve(second);
  const load = await startLoad(cluster, second);
  const [answering, mute] = load.moving;
  receiver.muted.add(mute.iotDeviceId);

  line.cut();
  const { id } = await first
    .apiFor(load.operator)
    .commands.send.mutate({ kind: 'alarm', vehicleIds: [answering.id, mute.id] });
  await first.kill('SIGKILL');
  const outcomes = async () => {
    const { results } = await second.apiFor(load.operator).commands.get.query({ id });
    return results.map(({ state, error }) => error ?? state);
  };
  expect(await outcomes()).toEqual(['sent', 'sent']);

  line.restore();
  await load.expectNothingLost();
  await expect.poll(outcomes).toEqual(['confirmed', 'no response']);
  expect(receiver.received).toHaveLength(2);
});

test('a status event outlives the server that was sending it, and keeps its place', async () => {
  const riders = await riderPlatform();
  onTestFinished(riders.close);
  const cluster = await newCluster(riders.env);
  const servers = await Promise.all(
    [0, 1].map((n) => cluster.start({ RIDER_WEBHOOK_URL: `${riders.env.RIDER_WEBHOOK_URL}/${n}` })),
  );
  const { unit, zone } = await cluster.seed.district();
  const { id: vehicleId } = await cluster.seed.vehicle(zone);
  const operator = await cluster.signedIn('operator', [unit]);
  const setStatus = (server, status) =>
    server.apiFor(operator).vehicles.setStatus.mutate({ ...action(), vehicleId, status });

  riders.isSilent = true;
  await setStatus(servers[0], 'to_collect');
  await expect.poll(() => riders.unanswered).toHaveLength(1);
  const [{ path, webhookId }] = riders.unanswered;
  const [sender, survivor] = path.endsWith('/0') ? servers : servers.toReversed();
  await sender.kill('SIGKILL');
  riders.isSilent = false;
  await setStatus(survivor, 'available');

  await expect
    .poll(() => riders.received)
    .toMatchObject([
      { sequence: 1, rentable: false, webhookId },
      { sequence: 2, rentable: true },
    ]);
});
