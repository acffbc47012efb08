import type { Zone } from '@fleet/domain/zone';
import { memo, useMemo } from 'react';
import { useTheme } from '../../ui/theme';
import { featureCollection, pointFeature } from '../features';
import { mapFont } from '../map-font';
import { MapLayer, MapSource } from '../map-layer';
import { zoneLabelPosition, zoneLabelZoom } from './zone-label-position';

interface ZoneLayerProps {
  zones: readonly Pick<Zone, 'name' | 'geometry'>[];
  /** Tells two zone layers on one map apart. */
  id?: string;
  color?: string;
}

/** Faint fills, each with an outline and one name. */
export const ZoneLayer = memo(function ZoneLayer({ zones, id = 'zones', color }: ZoneLayerProps) {
  const { colors } = useTheme();
  const tint = color ?? colors.accent;

  const { shapes, names } = useMemo(
    () => ({
      shapes: featureCollection(
        zones.map(({ geometry }) => ({ type: 'Feature', geometry, properties: {} })),
      ),
      // A label on the shape itself would be repeated in every tile that the shape touches.
      names: featureCollection(
        zones.map(({ geometry, name }) =>
          pointFeature(zoneLabelPosition(geometry), { name, fromZoom: zoneLabelZoom(geometry) }),
        ),
      ),
    }),
    [zones],
  );

  return (
    <>
      <MapSource id={id} data={shapes}>
        <MapLayer
          id={`${id}-fills`}
          level="areas"
          type="fill"
          paint={{
            'fill-color': tint,
            // The outline covers the edge.
            'fill-antialias': false,
            // Close up, a fill covers the whole screen and only dulls the streets.
            'fill-opacity': ['interpolate', ['linear'], ['zoom'], 11, 0.09, 15, 0.02],
          }}
        />
        <MapLayer
          id={`${id}-outlines`}
          level="areas"
          type="line"
          layout={{ 'line-join': 'round' }}
          paint={{ 'line-color': tint, 'line-opacity': 0.6, 'line-width': 1.5 }}
        />
      </MapSource>
      <MapSource id={`${id}-names`} data={names}>
        <MapLayer
          id={`${id}-names`}
          level="lines"
          type="symbol"
          filter={['>=', ['zoom'], ['get', 'fromZoom']]}
          layout={{
            'text-field': ['get', 'name'],
            'text-font': mapFont,
            'text-size': 15,
            'text-variable-anchor': ['literal', ['center', 'top', 'bottom', 'left', 'right']],
            'text-radial-offset': 1.2,
          }}
          paint={{ 'text-color': tint, 'text-halo-color': colors.surface, 'text-halo-width': 2 }}
        />
      </MapSource>
    </>
  );
});
