import type { Vehicle } from '@fleet/domain/vehicle';
import {
  filterFromParams,
  filterToParams,
  filterVehicles,
  type VehicleFilter,
} from '@fleet/domain/vehicle-filter';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Scooter from 'lucide-react-native/icons/scooter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFleetLoaded, useVehicles } from '../../data/fleet';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { AwaitingData } from '../../parts/query-view';
import { VehicleFilterChips } from '../../parts/vehicle-filter-chips';
import { VehicleRow } from '../../parts/vehicle-row';
import { DataList } from '../../ui/data-list';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { sorterByCode } from './by-code';
import { useColumns } from './use-columns';

export function VehicleListScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const now = useNow();
  const columns = useColumns(now);
  const fleet = useVehicles();
  const isLoaded = useIsFleetLoaded();
  const filter = filterFromParams(useLocalSearchParams());
  const [search, setSearch] = useState('');

  const code = search.trim().toUpperCase();
  // By code, so that a row never moves from under the thumb as its vehicle reports.
  const [byCode] = useState(sorterByCode);
  const inOrder = useMemo(() => byCode(fleet), [byCode, fleet]);
  const vehicles = filterVehicles(inOrder, filter, now).filter(({ qrCode }) =>
    qrCode.includes(code),
  );
  const count = vehicles.length;

  const setFilter = (changed: VehicleFilter) => router.setParams(filterToParams(changed));
  const openVehicle = ({ id }: Vehicle) => router.push(`/vehicles/${id}`);
  const showOnMap = () => router.dismissTo({ pathname: '/', params: filterToParams(filter) });
  function clear() {
    setSearch('');
    setFilter({});
  }

  const empty =
    fleet.length === 0 ? (
      <EmptyState icon={Scooter} title={t('stats.list.none')} message={t('stats.list.noneHint')} />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('stats.list.empty')}
        message={t('stats.list.emptyHint')}
        action={{ label: t('common.clearFilters'), onPress: clear }}
      />
    );

  return (
    <Screen
      width="wide"
      scroll={false}
      back="/more"
      title={t('common.section.vehicles')}
      subtitle={
        isLoaded ? t('stats.list.count', { count, total: format.number(count) }) : undefined
      }
      actions={
        <IconButton
          kind="housing"
          icon={MapIcon}
          label={t('stats.list.showOnMap')}
          onPress={showOnMap}
        />
      }
      toolbar={
        <>
          <SearchField label={t('stats.list.search')} value={search} onChangeText={setSearch} />
          <VehicleFilterChips filter={filter} onChange={setFilter} />
        </>
      }
    >
      {isLoaded ? (
        <DataList
          label={t('common.section.vehicles')}
          items={vehicles}
          keyOf={({ id }) => id}
          renderRow={(vehicle) => (
            <VehicleRow vehicle={vehicle} onPress={() => openVehicle(vehicle)} />
          )}
          columns={columns}
          onOpen={openVehicle}
          empty={empty}
        />
      ) : (
        <AwaitingData />
      )}
    </Screen>
  );
}
