import { boundsOf, hasPosition } from '@fleet/domain/geo';
import { insideLasso } from '@fleet/domain/lasso';
import type { Vehicle } from '@fleet/domain/vehicle';
import Lasso from 'lucide-react-native/icons/lasso';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useZones } from '../../../data/organisation';
import { wholeWorld, type ScreenPoint } from '../../../map/camera';
import { featureCollection, pointFeature } from '../../../map/features';
import { VehicleLayer } from '../../../map/layers/vehicle-layer';
import { ZoneLayer } from '../../../map/layers/zone-layer';
import { MapLayer, MapSource } from '../../../map/map-layer';
import { MapView, type MapHandle } from '../../../map/map-view';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { space, useTheme } from '../../../ui/theme';
import { toast } from '../../../ui/toast';
import { LassoCanvas } from './lasso-canvas';
import { PickerPane } from './picker-pane';
import type { Selection } from './use-selection';

/** Each loop adds the matching vehicles inside it. Pressing a vehicle adds or removes just that one. */
export function LassoMap({ selection, matching }: { selection: Selection; matching: Vehicle[] }) {
  const { t } = useTranslation();
  const zones = useZones().data;
  const map = useRef<MapHandle>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const [bounds] = useState(() => boundsOf(matching) ?? boundsOf(selection.fleet));

  function catchVehicles(points: ScreenPoint[]) {
    setIsDrawing(false);
    if (!map.current) return;
    const caught = insideLasso(matching, points.map(map.current.positionAt));
    if (selection.add(caught)) toast.info(t('batches.pick.caught', { count: caught.length }));
  }

  return (
    <PickerPane>
      <MapView
        ref={map}
        label={t('batches.pick.map')}
        initialView={bounds ? { bounds } : wholeWorld}
        padding={aboveKey}
        panEnabled={!isDrawing}
      >
        {zones && <ZoneLayer zones={zones} />}
        <VehicleLayer
          vehicles={matching.filter(({ id }) => !selection.ids.has(id))}
          onPress={selection.toggle}
          onPressGroup={selection.add}
        />
        <SelectedLayer vehicles={selection.vehicles} onPress={selection.toggle} />
      </MapView>
      {isDrawing && <LassoCanvas onDrawn={catchVehicles} />}
      {isDrawing && (
        <View style={styles.hint}>
          <Banner icon={Lasso} message={t('batches.pick.drawing')} />
        </View>
      )}
      <Button
        icon={isDrawing ? undefined : Lasso}
        label={t(isDrawing ? 'common.cancel' : 'batches.pick.draw')}
        onPress={() => setIsDrawing(!isDrawing)}
        style={styles.key}
      />
    </PickerPane>
  );
}

function SelectedLayer({
  vehicles,
  onPress,
}: {
  vehicles: Vehicle[];
  onPress: (vehicle: Vehicle) => void;
}) {
  const { colors } = useTheme();
  const dots = vehicles.filter(hasPosition).map((each) => pointFeature(each, { id: each.id }));
  return (
    <MapSource id="selection" data={featureCollection(dots)}>
      <MapLayer
        id="selection"
        level="points"
        type="circle"
        paint={{
          'circle-radius': 9,
          'circle-color': colors.accent,
          'circle-stroke-width': 3,
          'circle-stroke-color': colors.surface,
        }}
        onPress={({ properties }) => {
          const vehicle = vehicles.find(({ id }) => id === properties?.id);
          if (vehicle) onPress(vehicle);
        }}
      />
    </MapSource>
  );
}

const aboveKey = { bottom: 64 };

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    right: space.lg,
    pointerEvents: 'none',
  },
  key: { position: 'absolute', bottom: space.xl, alignSelf: 'center' },
});
