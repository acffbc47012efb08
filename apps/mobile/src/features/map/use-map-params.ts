import {
  filterFromParams,
  filterToParams,
  type FilterParams,
  type VehicleFilter,
} from '@fleet/domain/vehicle-filter';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useMemo } from 'react';

/** The filter and the selected vehicle live in the URL, so a reload or a link keeps them. */
export function useMapParams() {
  const router = useRouter();
  const params = useLocalSearchParams<FilterParams & { vehicle?: string }>();
  // The parameters are a new object on every render.
  const filterJson = JSON.stringify(filterFromParams(params));

  return {
    filter: useMemo(() => JSON.parse(filterJson) as VehicleFilter, [filterJson]),
    setFilter: useCallback(
      (filter: VehicleFilter) => router.setParams(filterToParams(filter)),
      [router],
    ),
    selectedId: params.vehicle,
    select: useCallback((id: string | undefined) => router.setParams({ vehicle: id }), [router]),
  };
}
