import { distanceM, isWithin, type Position } from '@fleet/domain/geo';
import { stopSeconds, type Waypoint } from '@fleet/domain/history';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { viewAround } from '../../map/camera';
import { featureCollection, pointFeature } from '../../map/features';
import { PathLayer } from '../../map/layers/path-layer';
import { MapCallout } from '../../map/map-callout';
import { MapLayer, MapSource } from '../../map/map-layer';
import { MapView, type MapHandle } from '../../map/map-view';
import { space, useIsDesk, useTheme } from '../../ui/theme';

interface Props {
  waypoints: Waypoint[];
  chosen: Waypoint;
  onChoose: (moment: string) => void;
}

export function HistoryMap({ waypoints, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const height = useIsDesk() ? 400 : 320;
  const [initialView] = useState(() => viewAround(waypoints));
  const [firstChosen] = useState(chosen);

  useEffect(() => {
    const viewport = map.current?.viewport();
    if (chosen === firstChosen || !viewport || isWithin(viewport.bounds, chosen)) return;
    map.current?.show({ center: chosen, zoom: viewport.zoom });
  }, [chosen, firstChosen]);

  // A gloved finger need not hit the line.
  function chooseClosestTo(press: Position) {
    const closest = waypoints
      .map((waypoint) => ({ waypoint, gapM: distanceM(waypoint, press) }))
      .reduce((best, each) => (each.gapM < best.gapM ? each : best));
    onChoose(closest.waypoint.ts);
  }

  return (
    <View style={{ height }}>
      <MapView
        ref={map}
        label={t('history.mapLabel')}
        initialView={initialView}
        padding={{ top: space.xl, left: space.sm, right: space.sm }}
        onPress={chooseClosestTo}
      >
        <PathLayer id="history" path={waypoints} />
        <StopLayer waypoints={waypoints} />
        <MapCallout position={chosen} text={format.time(chosen.ts)} />
      </MapView>
    </View>
  );
}

/** A ring wherever the vehicle stood. */
const StopLayer = memo(function StopLayer({ waypoints }: Pick<Props, 'waypoints'>) {
  const { colors } = useTheme();
  const stops = waypoints.filter(stopSeconds).map((stop) => pointFeature(stop, {}));
  return (
    <MapSource id="stops" data={featureCollection(stops)}>
      <MapLayer
        id="stops"
        level="points"
        type="circle"
        paint={{
          'circle-radius': 5,
          'circle-color': colors.surface,
          'circle-stroke-color': colors.accent,
          'circle-stroke-width': 3,
        }}
      />
    </MapSource>
  );
});
