import { setTimeout as sleep } from 'node:timers/promises';
import { selectVehicles, toVehicle } from '@fleet/server/features/vehicles/queries';
import { expect, onTestFinished } from 'vitest';
import { iotPlatform } from '../support/iot-platform';
import { Phone } from '../support/phone';
import { fetchPhoto } from '../support/photos';
import { offset } from '../support/seeder';
import { tcpProxy } from '../support/tcp-proxy';

export const everywhere = [-180, -90, 180, 90];

const byId = (vehicles) => Object.fromEntries(vehicles.map((vehicle) => [vehicle.id, vehicle]));

/** Runs a step again and again, and counts the steps that have ended. */
function repeat(step: (done: number, isOver: () => boolean) => Promise<unknown>, restMs: number) {
  let isStopping = false;
  let isOver = false;
  const loop = {
    done: 0,
    stop() {
      isStopping = true;
      return running;
    },
  };
  const running = (async () => {
    while (!isStopping && !isOver) {
      await step(loop.done, () => isOver);
      loop.done++;
      await sleep(restMs);
    }
  })();
  onTestFinished(() => void (isOver = true));
  return loop;
}

/**
 * A busy night, through a load balancer that starts on `server`. The IoT platform repeats a request
 * until it is acknowledged and never after, and each of its readings changes a status. An operator's
 * phone watches the map, and queues status changes and reports. So every row can be accounted for.
 */
export async function startLoad(cluster, server, { firstTs = undefined } = {}) {
  const target = { host: '127.0.0.1', port: Number(server.env.PORT) };
  const balancer = await tcpProxy(target);
  onTestFinished(balancer.close);
  const front = { url: `http://127.0.0.1:${balancer.port}`, env: cluster.env };

  const { unit } = await cluster.seed.district();
  const [atKerb, ...moving] = await cluster.register(unit, 31);
  const operator = await cluster.signedIn('operator', [unit]);
  const phone = await Phone.signedIn(front, operator);
  phone.client.feed.lookAt({ viewport: everywhere });

  const platform = iotPlatform(front);
  const startTs = firstTs ?? new Date().setUTCMinutes(-20, 0, 0);
  const turnedAway = [];
  const telemetry = repeat(async (round, isOver) => {
    const fields = { ts: startTs + round * 1000, battery: round % 2 ? 90 : 10 };
    const messages = moving.map((vehicle, east) =>
      platform.message(vehicle, { ...fields, ...offset({ north: round % 1000, east }) }),
    );
    while (!isOver()) {
      const answer = await platform.post(messages).catch(() => undefined);
      if (answer?.status === 200) return;
      if (answer) turnedAway.push([answer.status, answer.headers.get('retry-after')]);
      await sleep(200);
    }
  }, 100);

  const queued = { notes: [], reports: [] };
  const kerb = repeat(async (turn) => {
    const text = `Turn ${turn}`;
    if (turn % 4 === 1) {
      await phone.report(atKerb, { severity: 'low', description: text });
      queued.reports.push(text);
    } else {
      phone.setStatus(atKerb, queued.notes.length % 2 ? 'to_collect' : 'in_maintenance', text);
      queued.notes.push(text);
    }
  }, 500);

  async function expectEachRowOnce() {
    const sent = telemetry.done * moving.length;
    const [stored] = await cluster.rows(`select
      (select count(*)::int from telemetry_points) as points,
      (select count(*)::int from status_changes where cause = 'telemetry') as changes,
      array(select note from status_changes where cause = 'staff' order by id) as notes,
      array(select description from reports order by substr(description, 6)::int) as reports,
      array(select id::text from photos) as photos`);
    expect(stored).toMatchObject({ points: sent, changes: sent, ...queued });
    expect(stored.photos).toHaveLength(2 * queued.reports.length);
    for (const id of stored.photos)
      expect((await fetchPhoto(front, operator, id)).status).toBe(200);
  }

  const load = {
    ...{ unit, operator, phone, atKerb, moving },
    /** The status and Retry-After of every telemetry request that was answered but not taken. */
    turnedAway,
    connection: () => phone.client.connection.state.getState().status,

    /** New connections go to this server, and the old ones end. */
    moveTo({ env }) {
      target.port = Number(env.PORT);
      balancer.cut();
      balancer.restore();
    },

    /** Waits until more telemetry has been acknowledged and more work queued. */
    async goOn() {
      const [rounds, turns] = [telemetry.done + 5, kerb.done + 2];
      await expect.poll(() => telemetry.done >= rounds && kerb.done >= turns).toBe(true);
    },

    /** Ends the load. Nothing may be lost or doubled, and the phone must catch up with no help. */
    async expectNothingLost() {
      await load.goOn();
      await Promise.all([telemetry.stop(), kerb.stop()]);
      await expect.poll(() => phone.queue).toMatchObject({ unsent: [], needsAttention: [] });
      await expectEachRowOnce();
      const stored = (await selectVehicles(cluster.db).where('unitId', '=', unit.id).execute()).map(
        toVehicle,
      );
      await expect.poll(() => byId(phone.client.fleet.all())).toEqual(byId(stored));
    },
  };
  await load.goOn();
  return load;
}
