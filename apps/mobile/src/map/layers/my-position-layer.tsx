import { memo } from 'react';
import type { Fix } from '../../ports';
import { useTheme } from '../../ui/theme';
import { metresPerPixel, zooms } from '../camera';
import { featureCollection, pointFeature } from '../features';
import { MapLayer, MapSource } from '../map-layer';
import { pinColors } from '../pins/pin-art';

/** A dot, inside a disc as wide as the fix is uncertain. */
export const MyPositionLayer = memo(function MyPositionLayer({ fix }: { fix: Fix | null }) {
  const { colors } = useTheme();
  const radiusAt = (zoom: number) => (fix ? (fix.accuracyM ?? 0) / metresPerPixel(fix, zoom) : 0);

  return (
    <MapSource id="my-position" data={featureCollection(fix ? [pointFeature(fix, {})] : [])}>
      <MapLayer
        id="my-accuracy"
        level="areas"
        type="circle"
        paint={{
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            zooms.world,
            radiusAt(zooms.world),
            zooms.max,
            radiusAt(zooms.max),
          ],
          'circle-color': colors.accent,
          'circle-opacity': 0.1,
        }}
      />
      <MapLayer
        id="my-halo"
        level="lines"
        type="circle"
        paint={{ 'circle-radius': 20, 'circle-color': colors.accent, 'circle-opacity': 0.25 }}
      />
      <MapLayer
        id="my-position"
        level="labels"
        type="circle"
        paint={{
          'circle-radius': 7,
          'circle-color': colors.accent,
          'circle-stroke-color': pinColors.rim,
          'circle-stroke-width': 3,
        }}
      />
    </MapSource>
  );
});
