import type { Address } from '@fleet/domain/address';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SetupNotice } from '../../parts/setup-notice';
import { VehicleFilterChips } from '../../parts/vehicle-filter-chips';
import { space } from '../../ui/theme';
import { EmptyMapNotice } from './empty-map-notice';
import { MapSearch } from './map-search';
import { useFloating } from './use-floating';

interface Props {
  filter: VehicleFilter;
  onFilter: (filter: VehicleFilter) => void;
  onSelect: (id: string | undefined) => void;
  onAddress: (address: Address) => void;
}

/** The search box, the filter chips and any notice, floating over the top of the map. */
export const MapToolbar = memo(function MapToolbar({
  filter,
  onFilter,
  onSelect,
  onAddress,
}: Props) {
  const insets = useSafeAreaInsets();
  const floating = useFloating();

  function showAddress(picked: Address) {
    onSelect(undefined);
    // A copy, so that picking the same address again brings the map back to it.
    onAddress({ ...picked });
  }

  return (
    <View style={[styles.top, { top: insets.top + space.md }]}>
      <MapSearch onSelectVehicle={onSelect} onSelectAddress={showAddress}>
        <VehicleFilterChips filter={filter} onChange={onFilter} chipStyle={floating} />
        <SetupNotice>
          <EmptyMapNotice filter={filter} />
        </SetupNotice>
      </MapSearch>
    </View>
  );
});

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
