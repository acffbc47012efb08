import { at } from '@fleet/domain/at';
import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { Correction, Registration } from '@fleet/domain/registration';
import { readSticker } from '@fleet/domain/sticker';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { unlessViolated } from '../../db/violations';
import { audit, auditEvent, authorOf } from '../audit/record';
import { cancelWorkOn } from '../tasks/close-tasks';
import { holdUnits, type UnitNames } from '../units/queries';
import { announceVehicles, lockVehicles, selectVehicles } from '../vehicles/queries';
import { getVehicle } from '../vehicles/service';
import { addModels, registerVehicles } from './register-vehicles';

export function vehicleFacts(vehicle: Registration, unitNames: UnitNames) {
  const { qrCode, iotDeviceId, type, model, unitId } = vehicle;
  return { qrCode, iotDeviceId, type, model, unit: unitNames.get(unitId) };
}

/** A sticker's whole address is stored as the code inside it, which is what Scan looks for. */
function withBareCode<Row extends Registration>({ config }: App, row: Row): Row {
  return { ...row, qrCode: readSticker(row.qrCode, config.QR_PATTERNS).code };
}

export function registerVehicle(actor: Actor, app: App, input: Registration) {
  return transaction(app.db, async (tx) => {
    const units = await holdUnits(tx, [input.unitId]);
    if (input.unitId && !units.has(input.unitId)) return refuse('notFound');

    const vehicle = at(await registerVehicles(tx, [withBareCode(app, input)]), 0);
    if (isRefusal(vehicle)) return vehicle;
    await audit(tx, authorOf(actor, app), [
      auditEvent('vehicle', vehicle.qrCode, { after: vehicleFacts(vehicle, units) }),
    ]);
    return getVehicle(actor, { db: tx }, vehicle);
  });
}

/** Also how a sticker or a device is replaced. The vehicle keeps its history and its work. */
export function correctVehicle(actor: Actor, app: App, correction: Correction) {
  return transaction(app.db, async (tx) => {
    const before = await lockedVehicle(tx, correction.id);
    if (!before) return refuse('notFound');
    const after = withBareCode(app, { ...before, ...correction });
    const { id, qrCode, iotDeviceId, type, model, unitId } = after;

    const units = await holdUnits(tx, [before.unitId, unitId]);
    if (unitId && !units.has(unitId)) return refuse('notFound');
    if (unitId !== before.unitId && before.zoneId) return refuse('unitFollowsZone');
    const fitted = await selectVehicles(tx)
      .where('vehicles.iotDeviceId', '=', iotDeviceId)
      .executeTakeFirst();
    if (fitted && fitted.id !== id) return refuse('deviceTaken', { code: fitted.qrCode });

    await addModels(tx, [after]);
    const update = tx.updateTable('vehicles').set({ qrCode, iotDeviceId, type, model });
    const updated = await unlessViolated(update.where('id', '=', id).execute());
    if (!updated) return refuse('codeTaken', { code: qrCode });
    await tx
      .updateTable('vehicleStates')
      .set({ unitId, version: before.version + 1 })
      .where('vehicleId', '=', id)
      .execute();

    const facts = { before: vehicleFacts(before, units), after: vehicleFacts(after, units) };
    await audit(tx, authorOf(actor, app), [auditEvent('vehicle', qrCode, facts)]);
    await announceVehicles(tx, [before, after]);
    return getVehicle(actor, { db: tx }, after);
  });
}

/** Its records stay, and its code and device are free for another vehicle. */
export function retireVehicle(actor: Actor, app: App, { id }: { id: string }) {
  return transaction(app.db, async (tx) => {
    const vehicle = await lockedVehicle(tx, id);
    if (!vehicle) return refuse('notFound');

    const author = authorOf(actor, app);
    await cancelWorkOn(tx, [id], author);
    await tx.updateTable('vehicles').set({ retiredAt: author.at }).where('id', '=', id).execute();
    await tx
      .updateTable('vehicleStates')
      .set({ holderId: null, version: vehicle.version + 1 })
      .where('vehicleId', '=', id)
      .execute();

    const before = vehicleFacts(vehicle, await holdUnits(tx, [vehicle.unitId]));
    await audit(tx, author, [auditEvent('vehicle', vehicle.qrCode, { before })]);
    await announceVehicles(tx, [vehicle]);
    return undefined;
  });
}

/** Read apart from the lock: a statement that waits for it sees only the state row afresh. */
async function lockedVehicle(tx: Database, id: string) {
  await lockVehicles(tx, [id]).execute();
  return selectVehicles(tx).where('vehicles.id', '=', id).executeTakeFirst();
}
