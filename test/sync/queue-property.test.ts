import { setTimeout as sleep } from 'node:timers/promises';
import { startSession } from '@fleet/server/core/sessions';
import fc from 'fast-check';
import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { Phone } from '../support/phone';
import { test } from '../support/server-test';

const lost = () => Promise.reject(new TypeError('Network request failed'));

/** What can become of one request. */
const mishaps = {
  none: ({ send }) => send(),
  requestLost: lost,
  replyLost: ({ send }) => send().then(lost),
  repeated: ({ send }) => Promise.race([send(), send()]),
  replyDelayed: ({ send }) => send().then((reply) => sleep(20, reply)),
  arrivesAfterLaterOnes: ({ send }) => Promise.race([send(80), lost()]),
  hotspotPage: () => new Response('<html>Accept our terms</html>'),
  hotspotLogin: () => new Response('Log in first', { status: 401 }),
  timedOut: () => new Response('', { status: 408 }),
  throttled: () => Response.json({ message: 'Slow down' }, { status: 429 }),
  badGateway: () => new Response('Bad gateway', { status: 502 }),
  killedBeforeReply: ({ send, phone }) => send().then(() => phone.restart()),
  sessionExpires: ({ send, expire }) => expire().then(() => send()),
};

const kinds = ['status', 'report', 'task', 'item'] as const;

test(
  'each action takes effect once and in order, whatever the network does',
  { timeout: 180_000 },
  async ({ server }) => {
    const { db } = server.app;
    const { unit, zone, newTask, newBatch } = await crewOf(server, { vehicleCount: 0 });

    async function night(plan: (typeof kinds)[number][], script: (keyof typeof mishaps)[]) {
      const operator = await server.signedIn('operator', [unit]);
      const vehicle = await server.seed.vehicle(zone);
      const phone = await Phone.signedIn(server, operator);
      const assigned = { assigneeId: operator.id };

      const doing = {
        status: (step) =>
          phone.setStatus(vehicle, step % 2 ? 'to_collect' : 'in_maintenance', `${step}`),
        report: (step) => phone.report(vehicle, { severity: 'low', description: `${step}` }),
        async task() {
          const { id, vehicleId } = await newTask(await server.seed.vehicle(zone), assigned);
          phone.client.queue.add({ kind: 'tasks.update', body: { id, vehicleId, status: 'done' } });
        },
        async item() {
          const { batch } = await newBatch([await server.seed.vehicle(zone)], assigned);
          const [{ id, vehicleId, taskId }] = (await operator.api.batches.get.query(batch)).items;
          phone.client.queue.add({
            kind: 'batchItems.update',
            body: { id, vehicleId, taskId, state: 'done' },
          });
        },
      };
      phone.loseHttp();
      for (const [step, kind] of plan.entries()) await doing[kind](step);
      const actionIds = phone.queue.unsent.map(({ id }) => id);

      const inFlight = [];
      const upcoming = [...script];
      const expire = () =>
        db
          .updateTable('sessions')
          .set({ expiresAt: new Date(0) })
          .where('staffId', '=', operator.id)
          .execute();
      phone.fetch = async (url, init) => {
        const send = (afterMs = 0) => {
          inFlight.push(sleep(afterMs).then(() => fetch(url, init)));
          return inFlight.at(-1);
        };
        const mishap = init.method === 'GET' ? 'none' : (upcoming.shift() ?? 'none');
        return mishaps[mishap]({ send, phone, expire });
      };

      async function storedEntries() {
        const { status } = phone.account.state.getState();
        if (status === 'signedIn') phone.client.queue.sendNow();
        if (status === 'signedOut')
          await phone.account.signIn((await startSession(server.app, operator)).token);
        return [...phone.disk.queue.values()];
      }
      await expect.poll(storedEntries, { interval: 5, timeout: 30_000 }).toEqual([]);
      await Promise.all(inFlight);
      phone.account.close();

      const mine = (table, column, order, person = 'staffId') =>
        db
          .selectFrom(table)
          .select(column)
          .where(person, '=', operator.id)
          .orderBy(order)
          .execute()
          .then((rows) => rows.map((row) => row[column]));
      const stepsOf = (...wanted) =>
        plan.flatMap((kind, step) => (wanted.includes(kind) ? `${step}` : []));

      expect(await mine('actionReceipts', 'id', 'at')).toEqual(actionIds);
      expect(await mine('statusChanges', 'note', 'id')).toEqual(stepsOf('status'));
      expect(await mine('statusChanges', 'superseded', 'id')).not.toContain(true);
      expect(await mine('reports', 'description', 'description')).toEqual(stepsOf('report'));
      expect(await mine('photos', 'id', 'id')).toHaveLength(2 * stepsOf('report').length);
      expect(await mine('tasks', 'status', 'id', 'assigneeId')).toEqual(
        stepsOf('task', 'item').map(() => 'done'),
      );
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...kinds), { minLength: 3, maxLength: 8 }),
        fc.array(fc.constantFrom(...Object.keys(mishaps)), { minLength: 15, maxLength: 40 }),
        night,
      ),
      { numRuns: 12, endOnFailure: true },
    );
  },
);
