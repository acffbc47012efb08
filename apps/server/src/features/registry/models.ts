import { refuse } from '@fleet/domain/refusal';
import type { ModelRange } from '@fleet/domain/registration';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { anyOf } from '../../db/any-of';
import { transaction } from '../../db/transaction';
import { audit, auditEvent, authorOf } from '../audit/record';
import { announceVehicles, lockVehicles } from '../vehicles/queries';

export function listModels(_actor: Actor, { db }: App): Promise<ModelRange[]> {
  return db.selectFrom('vehicleModels').select(['name', 'fullRangeKm']).orderBy('name').execute();
}

export function setModelRange(actor: Actor, app: App, { name, fullRangeKm }: ModelRange) {
  return transaction(app.db, async (tx) => {
    const before = await tx
      .selectFrom('vehicleModels')
      .select('fullRangeKm')
      .where('name', '=', name)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!before) return refuse('notFound');

    const ofModel = await tx
      .selectFrom('vehicles')
      .select('id')
      .where('model', '=', name)
      .execute();
    const ids = ofModel.map(({ id }) => id);
    const vehicles = await lockVehicles(tx, ids)
      .clearSelect()
      .select(['vehicles.id', 'vehicleStates.unitId'])
      .execute();
    await tx.updateTable('vehicleModels').set({ fullRangeKm }).where('name', '=', name).execute();
    await tx
      .updateTable('vehicleStates')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('vehicleId', '=', anyOf(vehicles.map(({ id }) => id)))
      .execute();

    await audit(tx, authorOf(actor, app), [
      auditEvent('model', name, { before, after: { fullRangeKm } }),
    ]);
    await announceVehicles(tx, vehicles);
    await announce(tx, { topic: 'vehicles', unitIds: [null] });
    return undefined;
  });
}
