import { vehicleStatuses, type VehicleStatus } from '@fleet/domain/vehicle';

export const pinLooks = [...vehicleStatuses, 'offline'] as const;
export type PinLook = (typeof pinLooks)[number];

export const pinImageName = (status: VehicleStatus, offline: boolean) =>
  `pin-${status}${offline ? '-offline' : ''}`;

export const segmentImageName = (look: PinLook) => `segment-${look}`;

export const ringSegments = 12;

/** Shares a cluster's ring out among the looks of its vehicles, as a pie chart would. */
export function ringOf(looks: PinLook[]): PinLook[] {
  const ordered = pinLooks.flatMap((look) => looks.filter((each) => each === look));
  return Array.from(
    { length: ringSegments },
    (_, segment) =>
      ordered[Math.floor(((segment + 0.5) / ringSegments) * looks.length)] ?? 'offline',
  );
}
