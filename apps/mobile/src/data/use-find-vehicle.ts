import { refuse, type Refusal } from '@fleet/domain/refusal';
import { readSticker, refuseUnknown } from '@fleet/domain/sticker';
import type { Vehicle } from '@fleet/domain/vehicle';
import { refusalOf } from '../sync/failure';
import { useIsOffline } from './connection';
import { useSettings } from './organisation';
import { useClient } from './root';

/** The fleet on the device answers at once. Only a code that it lacks goes to the server. */
export function useFindVehicle(): (text: string) => Promise<Vehicle | Refusal> {
  const { api, fleet } = useClient();
  const isOffline = useIsOffline();
  const patterns = useSettings().data?.qrPatterns;

  return async (text) => {
    const sticker = readSticker(text, patterns ?? []);
    const known = fleet.all().find(({ qrCode }) => qrCode === sticker.code);
    if (known) return known;
    // A foreign code, which may be a Wi-Fi password, stays on the phone.
    if (!sticker.isFleetCode && patterns) return refuseUnknown(sticker);
    if (isOffline) return refuse('notInSavedFleet');
    return api.vehicles.byCode
      .query({ code: text })
      .catch((error: unknown) => refusalOf(error) ?? refuse('notInSavedFleet'));
  };
}
