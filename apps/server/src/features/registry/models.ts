import { refuse } from '@fleet/domain/refusal';
import type { ModelRange } from '@fleet/domain/registration';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { transaction } from '../../db/transaction';
import { audit, auditEvent, authorOf } from '../audit/record';

export function listModels(_actor: Actor, { db }: App): Promise<ModelRange[]> {
  return db.selectFrom('vehicleModels').select(['name', 'fullRangeKm']).orderBy('name').execute();
}

/** Queries give the new range at once. `spreadModelRanges` takes it to the live fleet. */
export function setModelRange(actor: Actor, app: App, { name, fullRangeKm }: ModelRange) {
  return transaction(app.db, async (tx) => {
    const before = await tx
      .selectFrom('vehicleModels')
      .select('fullRangeKm')
      .where('name', '=', name)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!before) return refuse('notFound');

    await tx
      .updateTable('vehicleModels')
      .set({ fullRangeKm, rangeSpreadTo: '0' })
      .where('name', '=', name)
      .execute();
    await audit(tx, authorOf(actor, app), [
      auditEvent('model', name, { before, after: { fullRangeKm } }),
    ]);
    await announce(tx, { topic: 'vehicles', unitIds: [null] });
    return undefined;
  });
}
