import { addressLines, positionOf, type Address } from '@fleet/domain/address';
import { hasPosition, type Bounds } from '@fleet/domain/geo';
import type { Zone } from '@fleet/domain/zone';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocus, useVehicle } from '../../data/fleet';
import { useZones } from '../../data/organisation';
import { useMyPosition } from '../../data/use-my-position';
import { MyPositionLayer } from '../../map/layers/my-position-layer';
import { ZoneLayer } from '../../map/layers/zone-layer';
import { MapCallout } from '../../map/map-callout';
import { MapView, type MapHandle } from '../../map/map-view';
import { StaffLayer } from '../../parts/staff-layer';
import { space, useIsDesk } from '../../ui/theme';
import { FleetLayer } from './fleet-layer';
import { MapKeys } from './map-keys';
import { MapPanels, type Listing } from './map-panels';
import { MapToolbar } from './map-toolbar';
import { SelectedPin } from './selected-pin';
import { useCameraRules } from './use-camera-rules';
import { useMapParams } from './use-map-params';
import { useNearest } from './use-nearest';
import { usePinsFirst } from './use-pins-first';

const noZones: Zone[] = [];

/** About how much of the map each floating part hides. */
const heights = { searchAndChips: 124, selectedPin: 36, summarySheet: 256, keys: 104 };

export function FleetMap() {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { fontScale } = useWindowDimensions();
  const isInFront = useIsFocused();
  const insets = useSafeAreaInsets();
  const map = useRef<MapHandle>(null);
  const [bounds, setBounds] = useState<Bounds>();
  const [listing, setListing] = useState<Listing>();
  const [address, setAddress] = useState<Address>();
  const { arePinsUp, onDrawn } = usePinsFirst();

  const { filter, setFilter, selectedId, select } = useMapParams();
  const { data: zones = noZones } = useZones();
  const me = useMyPosition().position;
  const selected = useVehicle(selectedId);
  const { nearest, selectNearest } = useNearest(selectedId, select);
  useFocus(isInFront ? { viewport: bounds, vehicleIds: selected && [selected.id] } : {});

  const top = insets.top + heights.searchAndChips;
  const initialView = useCameraRules(map, {
    zones,
    me,
    filter,
    selected,
    address,
    nearest,
    selectionPadding: {
      top: top + heights.selectedPin,
      bottom: isDesk ? heights.keys : heights.summarySheet * fontScale,
      left: space.xxl,
      right: space.xxl,
    },
  });

  const listInView = useCallback(() => setListing('inView'), []);
  const deselect = useCallback(() => {
    Keyboard.dismiss();
    select(undefined);
    setAddress(undefined);
  }, [select]);

  return (
    <View style={styles.sideBySide}>
      {/* With no inset, a banner on the dark housing is under the status bar instead of the map. */}
      {isInFront && insets.top > 0 && <StatusBar style="auto" />}
      <View style={styles.map}>
        <MapView
          ref={map}
          label={t('map.label')}
          initialView={initialView}
          padding={{ top, bottom: isDesk ? 0 : space.sm }}
          onPress={deselect}
          onDrawn={onDrawn}
          onViewportChange={(viewport) => setBounds(viewport.bounds)}
        >
          {arePinsUp && <ZoneLayer zones={zones} />}
          <FleetLayer
            filter={filter}
            selectedId={selectedId}
            onSelect={select}
            onSelectGroup={setListing}
          />
          <MyPositionLayer fix={me} />
          <StaffLayer />
          {selected && hasPosition(selected) && <SelectedPin vehicle={selected} />}
          {address && (
            <MapCallout position={positionOf(address)} text={addressLines(address)[0] ?? ''} />
          )}
        </MapView>

        <MapToolbar filter={filter} onFilter={setFilter} onSelect={select} onAddress={setAddress} />
        <MapKeys map={map} filter={filter} onNearest={selectNearest} onList={listInView} />
      </View>

      <MapPanels
        filter={filter}
        bounds={arePinsUp ? bounds : undefined}
        summary={
          selected && {
            vehicle: selected,
            me,
            isNearest: Boolean(nearest),
            onClose: deselect,
          }
        }
        listing={listing}
        onCloseListing={() => setListing(undefined)}
        onSelect={select}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
  map: { flex: 1 },
});
