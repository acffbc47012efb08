import { useQuery } from '@tanstack/react-query';
import { useVehicle } from './fleet';
import { useTRPC } from './root';

/** The live copy. Only without one is the server asked, which also says why there is none. */
export function useVehicleQuery(id: string) {
  const live = useVehicle(id);
  const { data, error, isFetching, refetch } = useQuery(
    useTRPC().vehicles.get.queryOptions({ id }, { enabled: !live, staleTime: 0 }),
  );
  return { data: live ?? data, error, isFetching, refetch };
}
