import { decodeLine } from '@fleet/domain/route';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { viewAround, type MapTarget } from '../../map/camera';
import { MyPositionLayer } from '../../map/layers/my-position-layer';
import { MapMarker } from '../../map/map-marker';
import { MapView, type MapHandle } from '../../map/map-view';
import type { Fix } from '../../ports';
import type { LiveStop } from '../../sync/route/active-route';
import { size } from '../../ui/theme';
import { RouteLine } from './route-line';
import { StopNumber } from './stop-number';

interface Props {
  stops: LiveStop[];
  position: Fix | null;
  onChoose: (vehicleId: string) => void;
}

export function RouteMap({ stops, position, onChoose }: Props) {
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const [initialView] = useState(() => viewOf(stops));
  const showAll = useEffectEvent(() => map.current?.show(viewOf(stops)));
  // The same list until a leg changes, though every fix and report renders the map again.
  const legs = useShallow((all: LiveStop[]) => all.map(({ leg }) => leg))(stops);
  useEffect(() => showAll(), [legs]);

  return (
    <MapView ref={map} label={t('route.mapLabel')} initialView={initialView}>
      <RouteLine legs={legs} />
      <MyPositionLayer fix={position} />
      {/* Last first, so that a sooner stop covers a later one. */}
      {[...stops].reverse().map((stop) => (
        <MapMarker
          key={stop.vehicleId}
          position={stop}
          label={t('route.stop', { number: stop.order + 1, code: stop.job.qrCode })}
          onPress={() => onChoose(stop.vehicleId)}
        >
          <View style={styles.target}>
            <StopNumber stop={stop} isNext={stop === stops[0]} onMap />
          </View>
        </MapMarker>
      ))}
    </MapView>
  );
}

function viewOf(stops: LiveStop[]): MapTarget {
  return viewAround(stops.flatMap(({ leg }) => decodeLine(leg.polyline)));
}

const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
