import { lonLat } from '@fleet/domain/geo';
import { decodeLine, type Leg } from '@fleet/domain/route';
import { memo } from 'react';
import { featureCollection } from '../../map/features';
import { PathLayer } from '../../map/layers/path-layer';
import { MapLayer, MapSource } from '../../map/map-layer';
import { useTheme } from '../../ui/theme';

/** The way to the next stop is bold and the rest is fainter. An estimated leg is dashed. */
export const RouteLine = memo(function RouteLine({ legs: [next, ...later] }: { legs: Leg[] }) {
  const { colors } = useTheme();
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const paint = { 'line-color': colors.accent, 'line-width': 3.5, 'line-opacity': 0.6 };
  const lines = later.map(({ polyline, estimated }) => ({
    type: 'Feature' as const,
    geometry: { type: 'LineString' as const, coordinates: decodeLine(polyline).map(lonLat) },
    properties: { estimated },
  }));

  return (
    <>
      <MapSource id="later-legs" data={featureCollection(lines)}>
        <MapLayer
          id="later-legs-on-roads"
          level="lines"
          type="line"
          filter={['==', ['get', 'estimated'], false]}
          layout={layout}
          paint={paint}
        />
        <MapLayer
          id="later-legs-estimated"
          level="lines"
          type="line"
          filter={['==', ['get', 'estimated'], true]}
          layout={layout}
          paint={{ ...paint, 'line-dasharray': [1, 2] }}
        />
      </MapSource>
      {next && <PathLayer id="next-leg" path={decodeLine(next.polyline)} dashed={next.estimated} />}
    </>
  );
});
