import type { Vehicle } from '@fleet/domain/vehicle';
import { filterVehicles, isFiltering, type VehicleFilter } from '@fleet/domain/vehicle-filter';
import { useMemo } from 'react';
import { useVehicles } from '../../data/fleet';
import { useNow } from '../../i18n/use-now';

/** Renders again about once a second while the fleet changes, so use it only in a leaf. */
export function useMatchingVehicles(filter: VehicleFilter): readonly Vehicle[] {
  const vehicles = useVehicles();
  const nowMs = useNow();
  return useMemo(
    () => (isFiltering(filter) ? filterVehicles(vehicles, filter, nowMs) : vehicles),
    [vehicles, filter, nowMs],
  );
}
