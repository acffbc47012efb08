/** Swaps are judged apart from telemetry, which therefore pays nothing for them. */
import { isBatteryStatus, statusForBattery } from '@fleet/domain/battery';
import { judgeSwap } from '@fleet/domain/swap';
import type { Task } from '@fleet/domain/task';
import type { Vehicle } from '@fleet/domain/vehicle';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import type { Sweep } from '../../core/sweeps';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { changeStatus } from '../status/change-status';
import { announceWork } from '../tasks/write-tasks';
import { selectPoints } from '../telemetry/points';
import { announceVehicles, lockVehicles } from '../vehicles/queries';
import { creditOperator } from './credit';

const sweepEveryMs = 1000;
const swapsPerSweep = 100;
/** Reports are read for this long on either side of Done. */
const nearDoneHours = 1;
/** A vehicle that is silent for this long after Done leaves its swap unverified for good. */
const patienceHours = 24;

type SwapKey = Record<'taskId' | 'vehicleId', string>;

/** Part of Done on a charge task. A rise that has already been reported verifies it at once. */
export async function recordSwap(actor: Actor, app: App, tx: Database, task: Task, doneAt: Date) {
  const key = { taskId: task.id, vehicleId: task.vehicleId };
  await tx
    .insertInto('batterySwaps')
    .values({ ...key, staffId: actor.id, sessionId: actor.sessionId, doneAt })
    .execute();
  await judge(app, tx, key);
}

export const verifySwaps: Sweep = {
  name: 'verify-swaps',
  async run(app) {
    const givenUpBefore = subHours(app.clock.now(), patienceHours).toISOString();
    const due = await app.db
      .selectFrom('batterySwaps')
      .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'batterySwaps.vehicleId')
      .select(['taskId', 'batterySwaps.vehicleId'])
      .where('isFinal', '=', false)
      .where((eb) =>
        eb('lastTelemetryAt', 'is distinct from', eb.ref('judgedThrough')).or(
          'doneAt',
          '<',
          givenUpBefore,
        ),
      )
      .orderBy('judgedThrough')
      .limit(swapsPerSweep)
      .execute();
    for (const key of due) await transaction(app.db, (tx) => judge(app, tx, key));
    return sweepEveryMs;
  },
};

async function judge(app: App, tx: Database, { taskId, vehicleId }: SwapKey): Promise<void> {
  const vehicle = await lockVehicles(tx, [vehicleId]).executeTakeFirst();
  const swap = await readOpenSwap(tx, taskId);
  if (!swap) return;

  const { doneAt, startPct } = swap;
  const reports = vehicle ? await reportsFor(tx, swap, vehicle) : [];
  const verdict = judgeSwap({ doneAt, startPct, reports });
  const isFinal = verdict.isFinal || !vehicle || app.clock.now() > addHours(doneAt, patienceHours);
  await tx
    .updateTable('batterySwaps')
    .set({ ...verdict, isFinal, judgedThrough: vehicle?.lastTelemetryAt })
    .where('taskId', '=', taskId)
    .execute();
  const { verifiedAt } = verdict;
  if (!vehicle || verifiedAt === null) return;

  await announceWork(tx, 'tasks', [swap]);
  // A Done that arrives hours late may find the new battery flat again.
  const isCharged = statusForBattery('available', vehicle.batteryPct) === 'available';
  if (isBatteryStatus(vehicle.status) && isCharged) {
    const operator = { id: swap.staffId, sessionId: swap.sessionId, role: swap.role };
    const change = { vehicleIds: [vehicleId], doneAt: new Date(doneAt) };
    await changeStatus(operator, app, tx, { ...change, status: 'available' });
  } else {
    await creditOperator(tx, { ...swap, vehicleId, verifiedAt }, app.clock.now());
    await announceVehicles(tx, [vehicle]);
  }
}

function readOpenSwap(tx: Database, taskId: string) {
  return tx
    .selectFrom('batterySwaps')
    .innerJoin('tasks', 'tasks.id', 'taskId')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['doneAt', 'staffId', 'sessionId', 'role'])
    .select(['unitId', 'assigneeId', 'createdAt', 'startBatteryPct as startPct'])
    .where('taskId', '=', taskId)
    .where('isFinal', '=', false)
    .executeTakeFirst();
}

/** The reports near Done, and the vehicle's latest, which may lie far on either side of them. */
async function reportsFor(
  tx: Database,
  { createdAt, doneAt }: Record<'createdAt' | 'doneAt', string>,
  { id, lastTelemetryAt, batteryPct }: Pick<Vehicle, 'id' | 'lastTelemetryAt' | 'batteryPct'>,
) {
  if (lastTelemetryAt === null) return [];
  const from = max([createdAt, subHours(doneAt, nearDoneHours)]).toISOString();
  const to = addHours(doneAt, nearDoneHours).toISOString();
  const points = await selectPoints(tx, id, from, to).execute();
  return [...points, { ts: lastTelemetryAt, batteryPct }];
}
