import type { StatsFilter } from '@fleet/domain/stats';
import { branchIds } from '@fleet/domain/unit-tree';
import { filterToParams, type VehicleFilter } from '@fleet/domain/vehicle-filter';
import { useRouter } from 'expo-router';
import { useUnits } from '../../data/organisation';

export type Links = ReturnType<typeof useLinks>;

/** Opens the list behind a figure, for the same unit and zone. */
export function useLinks({ unitId, zoneId }: StatsFilter) {
  const router = useRouter();
  const { data: units = [] } = useUnits();
  const place: VehicleFilter = {
    outsideZones: false,
    zoneIds: zoneId ? [zoneId] : undefined,
    unitIds: unitId ? [...branchIds(units, unitId)] : undefined,
  };

  function open(pathname: string, params: Record<string, string | undefined>) {
    const given = Object.entries(params).filter(([, value]) => value !== undefined);
    router.push({ pathname, params: Object.fromEntries(given) });
  }

  return {
    vehicles: (filter: VehicleFilter = {}) =>
      open('/vehicles', filterToParams({ ...place, ...filter })),
    openReports: () => open('/reports', { status: 'unresolved', unitId, zoneId }),
    tasksDoneToday: () =>
      open('/tasks', { view: 'unit', done: 'today', unit: unitId, zone: zoneId }),
  };
}
