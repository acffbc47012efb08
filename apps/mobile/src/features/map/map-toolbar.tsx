import type { Address } from '@fleet/domain/address';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SetupNotice } from '../../parts/setup-notice';
import { VehicleFilterChips } from '../../parts/vehicle-filter-chips';
import { space } from '../../ui/theme';
import { EmptyMapNotice } from './empty-map-notice';
import { MapSearch } from './map-search';
import { useFloating } from './use-floating';
import { useMapParams } from './use-map-params';

interface Props {
  onAddress: (address: Address) => void;
}

/** The search box, the filter chips and any notice, floating over the top of the map. */
export const MapToolbar = memo(function MapToolbar({ onAddress }: Props) {
  const insets = useSafeAreaInsets();
  const floating = useFloating();
  const { filter, setFilter, select } = useMapParams();

  function showAddress(picked: Address) {
    select(undefined);
    // A copy, so that picking the same address again brings the map back to it.
    onAddress({ ...picked });
  }

  return (
    <View style={[styles.top, { top: insets.top + space.md }]}>
      <MapSearch onSelectVehicle={select} onSelectAddress={showAddress}>
        <VehicleFilterChips filter={filter} onChange={setFilter} chipStyle={floating} />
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
