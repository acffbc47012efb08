import type { Position } from '@fleet/domain/geo';
import { useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../ui/theme';
import type { MapTarget, Padding, ScreenPoint, Size, Viewport } from './camera';
import type { MapPress, MapStyle } from './engine/engine';
import { engine } from './engine/maplibre';
import { MapContext } from './map-context';
import { MapLoading } from './map-loading';
import { PinImages } from './pins/pin-images';
import { usePinImages } from './pins/use-pin-images';
import { offerPress, type PressTarget } from './press-targets';
import { useCamera } from './use-camera';
import { useMapStyle } from './use-map-style';

export interface MapHandle {
  /** Flies to a point or fits a box. Without a padding, the map's own is used. */
  show: (target: MapTarget, padding?: Padding) => void;
  /** For a better first view that comes late. It does nothing once the map has been moved. */
  suggest: (target: MapTarget) => void;
  /** For a point measured from the map's top left corner. */
  positionAt: (point: ScreenPoint) => Position;
  zoomBy: (steps: number) => void;
  viewport: () => Viewport;
}

interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialView: MapTarget;
  /** What floats over the map's edges. */
  padding?: Padding;
  /** Turn it off while a finger draws or drags something. */
  panEnabled?: boolean;
  /** A press that no layer and no marker took. */
  onPress?: (position: Position) => void;
  /** Called at the start, and whenever the map comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Called whenever all that is in view has been drawn. */
  onDrawn?: () => void;
  children?: ReactNode;
}

/** Fills its parent. */
export function MapView({ ref, ...props }: MapViewProps) {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>();
  const pins = usePinImages();
  const [pressTargets] = useState(() => new Set<PressTarget>());
  const { mapStyle, isBaseMapComing, dropBaseMap } = useMapStyle();
  const [drawnStyle, setDrawnStyle] = useState<MapStyle>();
  const isLoading = isBaseMapComing || !mapStyle || mapStyle !== drawnStyle;
  const { camera, viewport, show, suggest, positionAt, onMove, onMoveEnd } = useCamera(size, props);

  useImperativeHandle(ref, () => ({
    show,
    suggest,
    positionAt,
    viewport: viewport.getState,
    zoomBy(steps) {
      const { center, zoom } = viewport.getState();
      show({ center, zoom: zoom + steps }, {});
    },
  }));

  const hasPinImages = pins.images.length > 0;
  const drawsPins = !hasPinImages || (pins.areStale && !isLoading);
  const enclosing = useMemo(
    () => ({ viewport, pressTargets, hasPinImages, show }),
    [viewport, pressTargets, hasPinImages, show],
  );

  async function press(event: MapPress) {
    if (!(await offerPress(pressTargets, event))) props.onPress?.(event.position);
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another measures zero in a browser.
        if (layout.width && layout.height) setSize(layout);
      }}
    >
      {size && drawsPins && <PinImages onDrawn={pins.keep} />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sunken }]}>
        {size && camera && mapStyle && (
          <MapContext value={enclosing}>
            <engine.Canvas
              label={props.label}
              size={size}
              mapStyle={mapStyle}
              images={pins.images}
              camera={camera}
              padding={props.padding ?? {}}
              panEnabled={props.panEnabled ?? true}
              onMove={onMove}
              onMoveEnd={onMoveEnd}
              onPress={(event) => void press(event)}
              pressableLayerIds={() => Array.from(pressTargets, ({ layerId }) => layerId)}
              onStyleError={dropBaseMap}
              onDrawn={() => {
                setDrawnStyle(mapStyle);
                props.onDrawn?.();
              }}
            >
              {props.children}
            </engine.Canvas>
          </MapContext>
        )}
      </View>
      {isLoading && <MapLoading top={props.padding?.top} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
