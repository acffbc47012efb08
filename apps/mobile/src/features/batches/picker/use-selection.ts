import { batchTypes, maxBatchSize, type BatchType } from '@fleet/domain/batch';
import { refuse } from '@fleet/domain/refusal';
import type { Vehicle, VehicleStatus } from '@fleet/domain/vehicle';
import {
  filterFromParams,
  filterToParams,
  type FilterParams,
  type VehicleFilter,
} from '@fleet/domain/vehicle-filter';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useVehicles } from '../../../data/fleet';
import { toast } from '../../../ui/toast';

export const ways = ['filter', 'lasso', 'selected'] as const;

/** What each type of batch is usually for. It is the filter until the lead sets their own. */
const usualStatuses: Record<(typeof batchTypes)[number], VehicleStatus[]> = {
  charging: ['needs_charging', 'low_battery'],
  maintenance: ['needs_maintenance'],
  collection: ['to_collect'],
};

type Params = FilterParams & Partial<Record<'kind' | 'by' | 'vehicles' | 'filter', string>>;

export type Selection = ReturnType<typeof useSelection>;

/** The choosing of a batch's vehicles. All of it is kept in the screen's address. */
export function useSelection() {
  const router = useRouter();
  const params = useLocalSearchParams<Params>();
  const fleet = useVehicles();
  const ids = useMemo(
    () => new Set([params.vehicles].join().split(',').filter(Boolean)),
    [params.vehicles],
  );
  // One that has left the person's scope since it was chosen drops out.
  const vehicles = useMemo(() => fleet.filter(({ id }) => ids.has(id)), [fleet, ids]);

  const type = batchTypes.find((each) => each === params.kind) ?? 'charging';
  const way = ways.find((each) => each === params.by) ?? (ids.size ? 'selected' : 'filter');
  const filter = {
    ...(params.filter !== 'own' && { statuses: usualStatuses[type] }),
    ...filterFromParams(params),
  };

  function select(chosen: readonly Vehicle[]) {
    const chosenIds = [...new Set(chosen.map(({ id }) => id))];
    if (chosenIds.length > maxBatchSize) {
      toast.refused(refuse('batchFull', { limit: maxBatchSize }));
      return false;
    }
    router.setParams({ by: way, vehicles: chosenIds.join() || undefined });
    return true;
  }

  return {
    fleet,
    type,
    way,
    filter,
    vehicles,
    ids,
    setType: (kind: BatchType) => router.setParams({ kind }),
    setWay: (by: typeof way) => router.setParams({ by }),
    setFilter: (own: VehicleFilter) => router.setParams({ ...filterToParams(own), filter: 'own' }),
    /** False, with a message shown, when the batch would grow too large. */
    add: (more: readonly Vehicle[]) => select([...vehicles, ...more]),
    clear: () => void select([]),
    toggle: (vehicle: Vehicle) =>
      void select(
        ids.has(vehicle.id)
          ? vehicles.filter(({ id }) => id !== vehicle.id)
          : [...vehicles, vehicle],
      ),
  };
}
