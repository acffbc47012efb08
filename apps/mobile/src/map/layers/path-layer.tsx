import { lonLat, type Position } from '@fleet/domain/geo';
import { memo, useMemo } from 'react';
import { useTheme } from '../../ui/theme';
import { featureCollection } from '../features';
import { MapLayer, MapSource } from '../map-layer';

interface PathLayerProps {
  id: string;
  path: readonly Position[];
  color?: string;
  dashed?: boolean;
}

const rounded = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** A line through the positions, cased so that it stands out on any base map. */
export const PathLayer = memo(function PathLayer({ id, path, color, dashed }: PathLayerProps) {
  const { colors } = useTheme();
  const line = useMemo(() => {
    const geometry = { type: 'LineString' as const, coordinates: path.map(lonLat) };
    return featureCollection(
      path.length > 1 ? [{ type: 'Feature', geometry, properties: {} }] : [],
    );
  }, [path]);

  return (
    <MapSource id={id} data={line}>
      <MapLayer
        id={`${id}-casing`}
        level="lines"
        type="line"
        layout={rounded}
        paint={{ 'line-color': colors.surface, 'line-width': 8 }}
      />
      <MapLayer
        // A native layer keeps a paint property that is taken away, so this one is made anew.
        key={String(dashed)}
        id={`${id}-${dashed ? 'dashes' : 'line'}`}
        level="lines"
        type="line"
        layout={rounded}
        paint={{
          'line-color': color ?? colors.accent,
          'line-width': 4.5,
          ...(dashed && { 'line-dasharray': [1, 1.75] }),
        }}
      />
    </MapSource>
  );
});
