import { vehicleStatuses, type VehicleStatus } from '@fleet/domain/vehicle';

export const pinLooks = [...vehicleStatuses, 'offline'] as const;
export type PinLook = (typeof pinLooks)[number];

export const pinImageName = (status: VehicleStatus, offline: boolean) =>
  `pin-${status}${offline ? '-offline' : ''}`;

export const segmentImageName = (look: PinLook) => `segment-${look}`;

export const ringSegments = 12;

/** Shares a cluster's ring out among the looks of its vehicles, as a pie chart would. */
export function ringOf(looks: PinLook[]): PinLook[] {
  const counts = new Map<PinLook, number>();
  for (const look of looks) counts.set(look, (counts.get(look) ?? 0) + 1);

  const ring: PinLook[] = [];
  let counted = 0;
  for (const look of pinLooks) {
    counted += counts.get(look) ?? 0;
    while (ring.length < Math.round((counted / looks.length) * ringSegments)) ring.push(look);
  }
  return ring;
}
