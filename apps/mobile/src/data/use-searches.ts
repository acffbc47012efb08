import { positionSchema } from '@fleet/domain/geo';
import type { SoughtVehicle } from '@fleet/domain/search';
import { useQuery } from '@tanstack/react-query';
import { useEnqueue, useUnsentActions } from './queue';
import { useClient, useTRPC } from './root';
import { useMyPosition } from './use-my-position';

/** One list for the whole scope, so that the next person to look has it without a signal. */
export function useSoughtVehicles() {
  return useQuery(useTRPC().searches.list.queryOptions(undefined, { meta: { topics: ['tasks'] } }));
}

export function useSought(id: string): SoughtVehicle | undefined {
  const sought = useSoughtVehicles().data?.find(({ vehicleId }) => vehicleId === id);
  const isFound = useUnsentActions().some(
    ({ kind, body }) => kind === 'searches.log' && body.vehicleId === id && body.found,
  );
  return isFound ? undefined : sought;
}

/** It watches the position from the moment that it is mounted, so as to have a fix in time. */
export function useLogNotFound(vehicleId: string) {
  const { fleet } = useClient();
  const enqueue = useEnqueue();
  const { position } = useMyPosition();
  return () => {
    const shownAt = positionSchema.safeParse(fleet.get(vehicleId)).data;
    return enqueue({ kind: 'searches.log', body: { vehicleId, found: false, position, shownAt } });
  };
}
