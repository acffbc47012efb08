import { isRefusal, refuse } from '@fleet/domain/refusal';
import { registrationSchema } from '@fleet/domain/registration';
import { readSticker, refuseUnknown } from '@fleet/domain/sticker';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { selectVehicles } from '../vehicles/queries';
import { getVehicle } from '../vehicles/service';

/** The one place that tells a forbidden vehicle from a missing one: the person stands beside it. */
export async function findByCode(actor: Actor, app: App, input: { code: string }) {
  const sticker = readSticker(input.code, app.config.QR_PATTERNS);
  const canBeRegistered = registrationSchema.shape.qrCode.safeParse(sticker.code).success;
  const registered =
    canBeRegistered &&
    (await selectVehicles(app.db).where('qrCode', '=', sticker.code).executeTakeFirst());
  if (!registered) return refuseUnknown(sticker);

  const vehicle = await getVehicle(actor, app, registered);
  return isRefusal(vehicle) ? refuse('outsideYourZones') : vehicle;
}
