import type { MarkerProps } from './engine/engine';
import { engine } from './engine/maplibre';

type MapMarkerProps = Omit<MarkerProps, 'anchor'> & Partial<Pick<MarkerProps, 'anchor'>>;

/** A view that stands at a position, above every layer. For more than about fifty, use a layer. */
export function MapMarker({ anchor = 'center', ...props }: MapMarkerProps) {
  return <engine.Marker anchor={anchor} {...props} />;
}
