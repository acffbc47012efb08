import { useEffect } from 'react';
import type { LayerStyle, SourceProps } from './engine/engine';
import { engine } from './engine/maplibre';
import { useEnclosingMap } from './map-context';
import { ceilingOf, type Level } from './map-style';
import type { FeaturePressHandler } from './press-targets';

/** Its tiles are exact to 15 cm. Closer up, one or two fill the screen, where a dozen would. */
const finestTileZoom = 14;

/**
 * GeoJSON, with the layers that draw it as its direct children. The native source serialises its
 * data on every render, so wrap a component with a large one in `memo`. Give text a source of its
 * own: a source whose glyphs fail draws nothing.
 */
export function MapSource(props: SourceProps) {
  return <engine.Source {...props} maxzoom={finestTileZoom} />;
}

type MapLayerProps = LayerStyle & { level: Level; onPress?: FeaturePressHandler };

/** Phones read any list that starts with a string as an expression, so wrap others in `literal`. */
export function MapLayer({ level, onPress, ...style }: MapLayerProps) {
  const { pressTargets } = useEnclosingMap();

  useEffect(() => {
    if (!onPress) return;
    const target = { layerId: style.id, level, onPress };
    pressTargets.add(target);
    return () => void pressTargets.delete(target);
  }, [pressTargets, style.id, level, onPress]);

  return <engine.Layer {...style} beforeId={ceilingOf(level)} />;
}
