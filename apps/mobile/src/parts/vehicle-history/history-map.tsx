import { boundsOf, distanceM, isWithin, type Position } from '@fleet/domain/geo';
import type { Waypoint } from '@fleet/domain/history';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { wholeWorld } from '../../map/camera';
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
  const [bounds] = useState(() => boundsOf(waypoints));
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
        initialView={bounds ? { bounds } : wholeWorld}
        padding={{ top: space.xl, left: space.sm, right: space.sm }}
        onPress={chooseClosestTo}
      >
        <PathLayer id="history" path={waypoints} />
        <WaypointLayer waypoints={waypoints} />
        <MapCallout position={chosen} text={format.time(chosen.ts)} />
      </MapView>
    </View>
  );
}

/** More dots than this would merge into the line, and only cost time. */
const mostDots = 1000;

/** A dot for a report on the move, and a larger one wherever the vehicle stood. */
const WaypointLayer = memo(function WaypointLayer({ waypoints }: Pick<Props, 'waypoints'>) {
  const { colors } = useTheme();
  const dots = useMemo(() => {
    const step = Math.ceil(waypoints.length / mostDots);
    return featureCollection(
      waypoints
        .filter(({ ts, until }, at) => until !== ts || at % step === 0)
        .map((waypoint) => pointFeature(waypoint, { stood: waypoint.until !== waypoint.ts })),
    );
  }, [waypoints]);

  return (
    <MapSource id="waypoints" data={dots}>
      <MapLayer
        id="waypoints"
        level="points"
        type="circle"
        paint={{
          'circle-radius': ['case', ['get', 'stood'], 5, 1.25],
          'circle-color': colors.surface,
          'circle-stroke-color': colors.accent,
          'circle-stroke-width': ['case', ['get', 'stood'], 3, 0],
        }}
      />
    </MapSource>
  );
});
