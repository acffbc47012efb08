import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { Registration } from '@fleet/domain/registration';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { transaction } from '../../db/transaction';
import { audit, auditEvent, authorOf } from '../audit/record';
import { holdUnits } from '../units/queries';
import { getVehicle } from '../vehicles/service';
import { registerVehicles } from './register-vehicles';

function facts({ qrCode, iotDeviceId, type, model }: Registration, unit?: string) {
  return { qrCode, iotDeviceId, type, model, unit };
}

export function registerVehicle(actor: Actor, app: App, input: Registration) {
  return transaction(app.db, async (tx) => {
    const unit = (await holdUnits(tx, [input.unitId])).get(input.unitId);
    if (input.unitId && !unit) return refuse('notFound');

    const [vehicle = refuse('notFound')] = await registerVehicles(tx, [input]);
    if (isRefusal(vehicle)) return vehicle;
    await audit(tx, authorOf(actor, app), [
      auditEvent('vehicle', vehicle.qrCode, { after: facts(vehicle, unit) }),
    ]);
    return getVehicle(actor, { db: tx }, vehicle);
  });
}
