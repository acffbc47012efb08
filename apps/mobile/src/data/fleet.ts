import type { Focus } from '@fleet/domain/fleet-feed';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useClient } from './root';

/** With pending actions laid over it. Renders again only when this vehicle changes. */
export function useVehicle(id: string | undefined): Vehicle | undefined {
  const { fleet } = useClient();
  return useSyncExternalStore(fleet.subscribe, () => (id ? fleet.get(id) : undefined));
}

export function useIsFleetLoaded(): boolean {
  const { fleet } = useClient();
  return useSyncExternalStore(fleet.subscribe, () => fleet.isLoaded);
}

const listRefreshMs = 1000;

/**
 * The whole scope, renewed once a second. It stands still behind another screen: the map stays
 * mounted there all night, where drawing only drains the phone.
 */
export function useVehicles(): readonly Vehicle[] {
  const { fleet } = useClient();
  const [vehicles, setVehicles] = useState(fleet.all);
  useFocusEffect(
    useCallback(() => {
      const show = () => setVehicles(fleet.all());
      show();
      const timer = setInterval(show, listRefreshMs);
      const unsubscribe = fleet.subscribe((changedIds) => {
        if (!changedIds) show();
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [fleet]),
  );
  return vehicles;
}

/** While mounted, changes in this viewport or to these vehicles come at once, not once a minute. */
export function useFocus(focus: Partial<Focus>): void {
  const { feed } = useClient();
  const json = JSON.stringify(focus);
  useEffect(() => feed.lookAt(JSON.parse(json) as Partial<Focus>), [feed, json]);
}
