import { commandDeadlineMs, endangersRider, type CommandRequest } from '@fleet/domain/command';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { vehicleInScope } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { changeStatus } from '../status/change-status';
import { lockVehicles } from '../vehicles/queries';
import { takeOverFrom } from './courier';
import { getCommand } from './get-command';
import { announceResults, failedWith } from './queries';

type Target = Awaited<ReturnType<typeof lockTargets>>[number];
/** How the command begins for one vehicle. */
type Start = Target & { outcome: 'sent' | 'confirmed' | Refusal };

const deadlineFrom = (now: Date) => addMilliseconds(now, commandDeadlineMs);

/** A retry is a new command, so it is checked again and no old acknowledgement can confirm it. */
export async function sendCommand(actor: Actor, app: App, request: CommandRequest) {
  const now = app.clock.now();
  const recorded = await transaction(app.db, async (tx) => {
    const targets = await lockTargets(actor, tx, request.vehicleIds);
    if (targets.length === 0) return refuse('notFound');
    const starts =
      request.kind === 'set_status'
        ? await setStatuses(actor, app, tx, request, targets)
        : await prepareDevices(tx, request, targets, now);
    return { starts, commandId: await insertCommand(actor, tx, request, starts, now) };
  });
  if (isRefusal(recorded)) return recorded;

  const { commandId, starts } = recorded;
  // Read first, or the answer would queue for a connection behind the deliveries.
  const command = await getCommand(actor, app, { id: commandId });
  const { kind } = request;
  const expiresAt = deadlineFrom(now).toISOString();
  for (const { id, iotDeviceId: deviceId, outcome } of starts) {
    if (outcome === 'sent' && kind !== 'set_status') {
      app.courier.deliver(id, { commandId, deviceId, kind, expiresAt });
    }
  }
  return command;
}

function lockTargets(actor: Actor, tx: Database, vehicleIds: string[]) {
  return lockVehicles(tx, vehicleIds)
    .select(['inRide', 'lastMovingAt'])
    .where(vehicleInScope(actor))
    .execute();
}

async function setStatuses(
  actor: Actor,
  app: App,
  tx: Database,
  { payload: status, note }: Extract<CommandRequest, { kind: 'set_status' }>,
  targets: Target[],
): Promise<Start[]> {
  const vehicleIds = targets.map(({ id }) => id);
  const doneAt = app.clock.now();
  const outcomes = await changeStatus(actor, app, tx, { vehicleIds, status, note, doneAt });
  return targets.map((target) => {
    const outcome = outcomes.get(target.id);
    return { ...target, outcome: isRefusal(outcome) ? outcome : 'confirmed' };
  });
}

async function prepareDevices(
  tx: Database,
  { kind }: CommandRequest,
  targets: Target[],
  now: Date,
): Promise<Start[]> {
  if (kind === 'lock' || kind === 'unlock') await stopRetryingLocks(tx, targets);
  if (kind === 'unlock') {
    await tx
      .updateTable('vehicleStates')
      .set({ unlockExpiresAt: deadlineFrom(now) })
      .where('vehicleId', '=', anyOf(targets.map(({ id }) => id)))
      .execute();
  }
  return targets.map((target) => {
    const isUnsafe = endangersRider(kind, target, now.getTime());
    return { ...target, outcome: isUnsafe ? refuse('beingRidden') : 'sent' };
  });
}

/** An Unlock that waited out an outage must not arrive after the Lock that followed it. */
async function stopRetryingLocks(tx: Database, targets: Target[]): Promise<void> {
  await tx
    .updateTable('commandResults')
    .from('commands')
    .set({ nextTryAt: null })
    .whereRef('commands.id', '=', 'commandId')
    .where('vehicleId', '=', anyOf(targets.map(({ id }) => id)))
    .where('state', '=', 'sent')
    .where('kind', 'in', ['lock', 'unlock'])
    .execute();
}

async function insertCommand(
  actor: Actor,
  tx: Database,
  request: CommandRequest,
  starts: Start[],
  now: Date,
) {
  const { id: commandId } = await tx
    .insertInto('commands')
    .values({
      kind: request.kind,
      payload: request.kind === 'set_status' ? request.payload : null,
      staffId: actor.id,
      createdAt: now,
      expiresAt: deadlineFrom(now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const results = request.vehicleIds.map((vehicleId, order) => {
    const start = starts.find(({ id }) => id === vehicleId);
    const outcome = start?.outcome ?? refuse('notFound');
    const state = isRefusal(outcome) ? failedWith(outcome) : { state: outcome };
    const nextTryAt = outcome === 'sent' ? takeOverFrom(now) : null;
    return { commandId, vehicleId, order, deviceId: start?.iotDeviceId, nextTryAt, ...state };
  });
  await tx.insertInto('commandResults').values(results).execute();
  await announceResults(tx, results);
  return commandId;
}
