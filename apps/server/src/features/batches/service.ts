/** What leads do with batches. */
import { isDeepStrictEqual } from 'node:util';
import {
  isFinished,
  maxBatchSize,
  type BatchAddition,
  type BatchRemoval,
  type NewBatch,
} from '@fleet/domain/batch';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import type { Assignment, DueChange } from '@fleet/domain/task';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { workInScope } from '../../core/scope';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { notifyingTransaction } from '../notifications/notifying';
import { checkAssignee } from '../tasks/assignee';
import { announceWork, changeTasks, handedTo } from '../tasks/write-tasks';
import { leadsUnit } from '../units/queries';
import { fillBatch, openBatch, type BatchRow } from './fill';
import { batchNotices } from './notices';
import { readBatch, readVehicleIds, withItems } from './queries';
import { dropTasksOf } from './release';
import { lockSelection, readConflicts } from './selection';
import { lockBatches } from './settle';

/** The batch is null when every vehicle was a conflict. */
export function createBatch(actor: Actor, app: App, { vehicleIds, draft, ...fields }: NewBatch) {
  return notifyingTransaction(app, async (tx, notify) => {
    const { vehicles, isWhole } = await lockSelection(actor, tx, vehicleIds);
    if (!isWhole || !(await leadsUnit(actor, tx, fields.unitId))) return refuse('notFound');
    const refusal = await checkAssignee(actor, tx, fields.assigneeId);
    if (refusal) return refusal;

    const status = draft ? 'draft' : 'active';
    const made = { createdBy: actor.id, createdAt: app.clock.now() };
    const { batch, addedIds } = await openBatch(tx, { ...fields, ...made, status }, vehicles);
    const conflicts = await readConflicts(actor, tx, vehicles, addedIds);
    if (!addedIds.size) {
      await tx.deleteFrom('batches').where('id', '=', batch.id).execute();
      return { batch: null, conflicts };
    }
    await notify(tx, batchNotices('batchAssigned', actor, batch, addedIds.size));
    return { batch: await reread(tx, batch), conflicts };
  });
}

export function addVehicles(actor: Actor, app: App, { id, vehicleIds }: BatchAddition) {
  return notifyingTransaction(app, async (tx, notify) => {
    const { vehicles, isWhole } = await lockSelection(actor, tx, vehicleIds);
    const locked = isWhole ? await lockUnfinished(actor, tx, id) : refuse('notFound');
    if (isRefusal(locked)) return locked;

    const addedIds = await fillBatch(tx, locked, vehicles, app.clock.now());
    const batch = await reread(tx, locked);
    if (batch.items.length > maxBatchSize) return refuse('batchFull', { limit: maxBatchSize });
    await notify(tx, batchNotices('batchExtended', actor, batch, addedIds.size));
    return { batch, conflicts: await readConflicts(actor, tx, vehicles, addedIds) };
  });
}

export function removeVehicle(actor: Actor, { db }: App, { id, vehicleId }: BatchRemoval) {
  return transaction(db, async (tx) => {
    const draft = await lockDraft(actor, tx, id);
    if (isRefusal(draft)) return draft;
    await tx
      .deleteFrom('batchItems')
      .where((eb) => eb.and({ batchId: id, vehicleId }))
      .execute();
    await announceWork(tx, 'batches', [draft]);
    return reread(tx, draft);
  });
}

/** A draft reserves nothing, so its conflicts show only now. Vehicles that have gone are dropped. */
export function activateBatch(actor: Actor, app: App, { id }: { id: string }) {
  return notifyingTransaction(app, async (tx, notify) => {
    const vehicleIds = await readVehicleIds(tx, id);
    const { vehicles } = await lockSelection(actor, tx, vehicleIds);
    const draft = await lockDraft(actor, tx, id);
    if (isRefusal(draft)) return draft;
    // Vehicles are locked before their batch, so the items had to be read before it was safe.
    if (!isDeepStrictEqual(await readVehicleIds(tx, id), vehicleIds)) return refuse('batchChanged');

    await tx.deleteFrom('batchItems').where('batchId', '=', id).execute();
    const batch = await updateBatch(tx, draft, { status: 'active' });
    const addedIds = await fillBatch(tx, batch, vehicles, app.clock.now());
    if (!addedIds.size) return refuse('batchHasNoFreeVehicle');

    await notify(tx, batchNotices('batchAssigned', actor, batch, addedIds.size));
    const conflicts = await readConflicts(actor, tx, vehicles, addedIds);
    return { batch: await reread(tx, batch), conflicts };
  });
}

export function assignBatch(actor: Actor, app: App, { id, assigneeId }: Assignment) {
  return notifyingTransaction(app, async (tx, notify) => {
    const before = await lockUnfinished(actor, tx, id);
    if (isRefusal(before)) return before;
    if (before.assigneeId === assigneeId) return reread(tx, before);
    const refusal = await checkAssignee(actor, tx, assigneeId);
    if (refusal) return refusal;

    await changeTasks(tx, (eb) => eb('batchId', '=', id), handedTo(assigneeId));
    const batch = await reread(tx, await updateBatch(tx, before, { assigneeId }));
    await notify(tx, batchNotices('batchAssigned', actor, batch, batch.progress.pending));
    return batch;
  });
}

export function setBatchDue(actor: Actor, { db }: App, { id, dueAt }: DueChange) {
  return transaction(db, async (tx) => {
    const batch = await lockUnfinished(actor, tx, id);
    if (isRefusal(batch)) return batch;
    await changeTasks(tx, (eb) => eb('batchId', '=', id), { dueAt });
    return reread(tx, await updateBatch(tx, batch, { dueAt }));
  });
}

export function cancelBatch(actor: Actor, app: App, { id }: { id: string }) {
  return transaction(app.db, async (tx) => {
    const batch = await lockUnfinished(actor, tx, id);
    if (isRefusal(batch)) return batch;
    await dropTasksOf(tx, id, actor.id, app.clock.now());
    return reread(tx, await updateBatch(tx, batch, { status: 'cancelled' }));
  });
}

async function lockUnfinished(actor: Actor, tx: Database, id: string): Promise<BatchRow | Refusal> {
  const batch = await lockBatches(tx)
    .where('id', '=', id)
    .where(workInScope(actor, 'batches'))
    .executeTakeFirst();
  if (!batch) return refuse('notFound');
  return isFinished(batch) ? refuse('batchFinished') : batch;
}

async function lockDraft(actor: Actor, tx: Database, id: string): Promise<BatchRow | Refusal> {
  const batch = await lockUnfinished(actor, tx, id);
  return isRefusal(batch) || batch.status === 'draft' ? batch : refuse('batchNotDraft');
}

async function updateBatch(
  tx: Database,
  before: BatchRow,
  values: Partial<Pick<BatchRow, 'status' | 'assigneeId' | 'dueAt'>>,
) {
  const after = { ...before, ...values };
  await tx.updateTable('batches').set(values).where('id', '=', before.id).execute();
  await announceWork(tx, 'batches', [before, after]);
  return after;
}

async function reread(tx: Database, { id }: BatchRow) {
  return withItems(tx, await readBatch(tx, id));
}
