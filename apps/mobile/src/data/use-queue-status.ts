import type { Refusal } from '@fleet/domain/refusal';
import type { StatusChoice } from '@fleet/domain/status-change';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useEnqueue } from './queue';

/** Queues one status change for each vehicle. It stops at the first that cannot be saved. */
export function useQueueStatus() {
  const enqueue = useEnqueue();
  return (vehicles: readonly Vehicle[], choice: StatusChoice): Refusal | undefined => {
    for (const vehicle of vehicles) {
      const body = { ...choice, vehicleId: vehicle.id, seenStatus: vehicle.status };
      const refusal = enqueue({ kind: 'vehicles.setStatus', qrCode: vehicle.qrCode, body });
      if (refusal) return refusal;
    }
    return undefined;
  };
}
