/**
 * Each step finds its vehicles with no lock, then locks them and looks again. So a turn holds up
 * telemetry only for the few vehicles that it touches, and two turns at once do the work once.
 */
import { grouped, inPartsOf } from '@fleet/domain/grouped';
import { causeEnds, type SelfCloseReason } from '@fleet/domain/work-rule';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { closeTasks } from '../tasks/close-tasks';
import { openTasks, withIds } from '../tasks/write-tasks';
import { hindrance } from '../vehicles/hindrance';
import { lockVehicles } from '../vehicles/queries';
import type { Pulse } from './pulse';
import { lacksTask, restsItsRule, underRule, type Turn } from './queries';

const vehiclesPerTransaction = 500;

async function withVehiclesLocked(
  db: Database,
  found: { id: string }[],
  work: (tx: Database, vehicleIds: string[]) => Promise<unknown>,
) {
  for (const part of inPartsOf(vehiclesPerTransaction, found)) {
    const ids = part.map(({ id }) => id);
    await transaction(db, async (tx) => {
      await lockVehicles(tx, ids).clearSelect().select('vehicles.id').execute();
      await work(tx, ids);
    });
  }
}

export async function makeTasks(db: Database, turn: Turn, pulse: Pulse): Promise<void> {
  if (pulse === 'down' || (pulse === 'recovering' && turn.type === 'inspect')) return;

  function selectWanting(from: Database) {
    const { vehicles, matches } = underRule(from, turn);
    return vehicles
      .select(['vehicleStates.vehicleId as id', 'vehicleStates.zoneId', 'vehicleStates.unitId'])
      .where('workRules.enabled', '=', true)
      .where(matches)
      .where(lacksTask(turn))
      .$narrowType<{ unitId: NotNull }>();
  }
  await withVehiclesLocked(db, await selectWanting(db).execute(), async (tx, ids) => {
    const vehicles = await selectWanting(tx)
      .where('vehicleStates.vehicleId', '=', anyOf(ids))
      .execute();
    await openTasks(tx, vehicles, { type: turn.type, origin: 'rule', createdAt: turn.now });
  });
}

export function closeNeedlessTasks(db: Database, turn: Turn): Promise<void> {
  // The workshop is where a repair is done, so being there does not end that task.
  const reason = sql<SelfCloseReason | null>`case
    when not ${underRule(db, turn).lasts} then ${causeEnds[turn.type]}
    when ${hindrance} = 'missing' then 'missing'
    when ${hindrance} = 'off_the_street' and tasks.type <> 'repair' then 'off_the_street'
  end`;
  return closeUntouched(db, turn, reason);
}

/** After a lead's edit, takes back what the rule would no longer make. */
export function withdrawTasks(db: Database, turn: Turn): Promise<void> {
  const isWanted = sql`work_rules.enabled and ${underRule(db, turn).arises}`;
  return closeUntouched(db, turn, sql`case when not (${isWanted}) then 'rule_changed' end`);
}

/** Closes the rule's own tasks that have a reason to, unless they are started or in a batch. */
async function closeUntouched(db: Database, turn: Turn, why: RawBuilder<SelfCloseReason | null>) {
  const selectNeedless = (from: Database) =>
    underRule(from, turn)
      .vehicles.innerJoin('tasks', 'tasks.vehicleId', 'vehicleStates.vehicleId')
      .select(['vehicleStates.vehicleId as id', 'tasks.id as taskId', why.as('reason')])
      .where('tasks.type', '=', turn.type)
      .where('tasks.origin', '=', 'rule')
      .where('tasks.closedAt', 'is', null)
      .where('tasks.status', '<>', 'in_progress')
      .where('tasks.batchId', 'is', null)
      .where(why, 'is not', null);

  await withVehiclesLocked(db, await selectNeedless(db).execute(), async (tx, ids) => {
    const needless = await selectNeedless(tx)
      .where('vehicleStates.vehicleId', '=', anyOf(ids))
      .execute();
    for (const [reason, rows] of grouped(needless, (row) => row.reason)) {
      const which = withIds(rows.map(({ taskId }) => taskId));
      await closeTasks(tx, which, 'cancelled', { at: turn.now, staffId: null, reason });
    }
  });
}

/** Ends the rest of each vehicle whose cause has gone. */
export async function noteEndedCauses(db: Database, turn: Turn): Promise<void> {
  const { vehicles, lasts } = underRule(db, turn);
  const ended = vehicles
    .innerJoin('tasks', 'tasks.vehicleId', 'vehicleStates.vehicleId')
    .select('tasks.id')
    .where(restsItsRule(turn))
    .where((eb) => eb.not(lasts))
    .forNoKeyUpdate('tasks')
    .skipLocked();
  await db.updateTable('tasks').set({ causeEnded: true }).where('id', 'in', ended).execute();
}
