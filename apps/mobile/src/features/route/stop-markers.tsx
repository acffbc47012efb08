import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { viewAround, zooms } from '../../map/camera';
import { useEnclosingMap } from '../../map/map-context';
import { MapMarker } from '../../map/map-marker';
import type { LiveStop } from '../../sync/route/active-route';
import { size } from '../../ui/theme';
import { marksOf, type Mark } from './stop-marks';
import { StopNumber } from './stop-number';

interface Props {
  stops: LiveStop[];
  onChoose: (vehicleId: string) => void;
}

const zoomStep = 0.25;

export function StopMarkers({ stops, onChoose }: Props) {
  const { t } = useTranslation();
  const { viewport, show } = useEnclosingMap();
  const zoom = useStore(viewport, (now) => Math.floor(now.zoom / zoomStep) * zoomStep);
  const nameOf = ({ order, job }: LiveStop) =>
    t('route.stop', { number: order + 1, code: job.qrCode });

  function open(mark: Mark<LiveStop>) {
    const partsWhenCloser = zoom + zoomStep < zooms.fit && marksOf(mark, zooms.fit).length > 1;
    if (partsWhenCloser) show(viewAround(mark));
    else onChoose(mark[0].vehicleId);
  }

  return marksOf(stops, zoom).map((mark) => (
    <MapMarker
      key={mark[0].vehicleId}
      position={mark[0]}
      label={mark.map(nameOf).join(', ')}
      onPress={() => open(mark)}
    >
      <View style={styles.target}>
        <StopNumber mark={mark} isNext={mark[0] === stops[0]} onMap />
      </View>
    </MapMarker>
  ));
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
