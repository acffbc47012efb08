import { useQuery } from '@tanstack/react-query';
import { useTRPC } from './root';

/** A swap stops waiting by the clock alone, which nothing announces. */
const refetchInterval = 60_000;

export function useSwaps(vehicleId?: string) {
  return useQuery(useTRPC().tasks.swaps.queryOptions({ vehicleId }, { refetchInterval }));
}
