import type { Vehicle } from '@fleet/domain/vehicle';
import { filterVehicles, type VehicleFilter } from '@fleet/domain/vehicle-filter';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useVehicles } from '../../data/fleet';
import { useNow } from '../../i18n/use-now';

/** Renders again about once a second while the fleet changes, so use it only in a leaf. */
export function useMatchingVehicles(filter: VehicleFilter): Vehicle[] {
  const live = useVehicles();
  const isInFront = useIsFocused();
  const [vehicles, setVehicles] = useState(live);
  // The map stays mounted all night behind other screens, where drawing only drains the phone.
  if (isInFront && vehicles !== live) setVehicles(live);

  const nowMs = useNow();
  return useMemo(() => filterVehicles(vehicles, filter, nowMs), [vehicles, filter, nowMs]);
}
