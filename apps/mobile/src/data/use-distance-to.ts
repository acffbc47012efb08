import { distanceM, hasPosition } from '@fleet/domain/geo';
import { useSyncExternalStore } from 'react';
import { useVehicle } from './fleet';
import { useClient } from './root';

/** A phone's fix wanders by a few metres, and that should not render a list again. */
const stepM = 10;

/** How far the person is from a vehicle, in metres. Undefined while either position is unknown. */
export function useDistanceTo(vehicleId: string): number | undefined {
  const { myPosition } = useClient();
  const vehicle = useVehicle(vehicleId);
  return useSyncExternalStore(myPosition.subscribe, () => {
    const { position } = myPosition.get();
    if (!position || !vehicle || !hasPosition(vehicle)) return undefined;
    return Math.round(distanceM(position, vehicle) / stepM) * stepM;
  });
}
