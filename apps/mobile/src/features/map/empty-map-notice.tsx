import { hasPosition } from '@fleet/domain/geo';
import { isFiltering, matchesFilter, type VehicleFilter } from '@fleet/domain/vehicle-filter';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useNow } from '../../i18n/use-now';
import { Banner } from '../../ui/banner';

/** Says why there is no pin anywhere. */
export function EmptyMapNotice({ filter }: { filter: VehicleFilter }) {
  const { t } = useTranslation();
  const { fleet } = useClient();
  const nowMs = useNow();
  const hasPins = useSyncExternalStore(fleet.subscribe, () =>
    fleet.all().some((vehicle) => hasPosition(vehicle) && matchesFilter(vehicle, filter, nowMs)),
  );

  if (hasPins) return null;
  return isFiltering(filter) ? (
    <Banner title={t('map.empty.noMatch')} message={t('map.empty.noMatchHint')} />
  ) : (
    <Banner title={t('map.empty.noVehicles')} message={t('map.empty.noVehiclesHint')} />
  );
}
