import { boundsOf } from '@fleet/domain/geo';
import { decodeLine, type Leg } from '@fleet/domain/route';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wholeWorld, type MapTarget } from '../../map/camera';
import { MyPositionLayer } from '../../map/layers/my-position-layer';
import { PathLayer } from '../../map/layers/path-layer';
import { MapMarker } from '../../map/map-marker';
import { MapView, type MapHandle } from '../../map/map-view';
import type { Fix } from '../../ports';
import type { LiveStop } from '../../sync/route/active-route';
import { size } from '../../ui/theme';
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
  const shape = stops.map(({ leg }) => leg.polyline).join();
  useEffect(() => showAll(), [shape]);

  return (
    <MapView ref={map} label={t('route.mapLabel')} initialView={initialView}>
      {stops.map(({ vehicleId, leg }) => (
        <LegLine key={vehicleId} id={`leg-${vehicleId}`} leg={leg} />
      ))}
      <MyPositionLayer fix={position} />
      {stops.map((stop, index) => (
        <MapMarker
          key={stop.vehicleId}
          position={stop}
          label={t('route.stop', { number: stop.order + 1, code: stop.job.qrCode })}
          onPress={() => onChoose(stop.vehicleId)}
        >
          <View style={styles.target}>
            <StopNumber stop={stop} isNext={index === 0} onMap />
          </View>
        </MapMarker>
      ))}
    </MapView>
  );
}

function LegLine({ id, leg: { polyline, estimated } }: { id: string; leg: Leg }) {
  const path = useMemo(() => decodeLine(polyline), [polyline]);
  return <PathLayer id={id} path={path} dashed={estimated} />;
}

function viewOf(stops: LiveStop[]): MapTarget {
  const bounds = boundsOf(stops.flatMap(({ leg }) => decodeLine(leg.polyline)));
  return bounds ? { bounds } : wholeWorld;
}

const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
