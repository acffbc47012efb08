import { distanceM, hasPosition } from '@fleet/domain/geo';
import { useIsFleetLoaded } from '@fleet/mobile/src/data/fleet';
import { useClient } from '@fleet/mobile/src/data/root';
import { useMyPosition } from '@fleet/mobile/src/data/use-my-position';
import { useMemo } from 'react';

/** The person's vehicles, parked ones first and then by distance. The order holds until they move. */
export function useNearbyVehicles() {
  const { fleet } = useClient();
  const { position } = useMyPosition();
  const isLoaded = useIsFleetLoaded();
  return useMemo(() => {
    const ranked = (isLoaded ? fleet.all() : []).filter(hasPosition).map((vehicle) => ({
      vehicle,
      ridden: Number(vehicle.status === 'in_use'),
      metres: position ? distanceM(position, vehicle) : 0,
    }));
    ranked.sort((a, b) => a.ridden - b.ridden || a.metres - b.metres);
    return ranked.map(({ vehicle }) => vehicle);
  }, [fleet, isLoaded, position]);
}
