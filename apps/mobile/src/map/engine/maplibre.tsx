import { lonLat } from '@fleet/domain/geo';
import * as MapLibre from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { space } from '../../ui/theme';
import { zooms, type Camera } from '../camera';
import {
  cameraMoveMs,
  pressReach,
  type CanvasProps,
  type MapEngine,
  type MarkerProps,
} from './engine';

function toCamera({ center: [lon, lat], zoom }: MapLibre.ViewState): Camera {
  return { center: { lat, lon }, zoom };
}

function Canvas({ images, padding: { bottom = 0 }, ...props }: CanvasProps) {
  const map = useRef<MapLibre.MapRef>(null);
  const imageSources = useMemo(
    () => Object.fromEntries(images.map(({ name, ...source }) => [name, { source }])),
    [images],
  );

  function press({ lngLat: [lon, lat], point: [x, y] }: MapLibre.PressEvent) {
    const reach: MapLibre.PixelPointBounds = [
      [x - pressReach, y - pressReach],
      [x + pressReach, y + pressReach],
    ];
    props.onPress({
      position: { lat, lon },
      featuresIn: async (id) =>
        (await map.current?.queryRenderedFeatures(reach, { layers: [id] })) ?? [],
    });
  }

  return (
    <MapLibre.Map
      ref={map}
      accessibilityLabel={props.label}
      mapStyle={props.mapStyle}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      dragPan={props.panEnabled}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution
      attributionPosition={{ bottom: bottom + space.sm, left: space.sm }}
      onRegionIsChanging={({ nativeEvent }) =>
        props.onMove(toCamera(nativeEvent), nativeEvent.userInteraction)
      }
      onRegionDidChange={({ nativeEvent }) =>
        props.onMoveEnd(toCamera(nativeEvent), nativeEvent.userInteraction)
      }
      onPress={({ nativeEvent }) => press(nativeEvent)}
      onDidFinishRenderingMapFully={props.onDrawn}
      onDidFailLoadingMap={props.onStyleError}
    >
      <CameraFlights camera={props.camera} />
      <MapLibre.Images images={imageSources} />
      {props.children}
    </MapLibre.Map>
  );
}

/** Inside the map, because the native camera exists only once the map has been laid out. */
function CameraFlights({ camera }: { camera: Camera }) {
  const native = useRef<MapLibre.CameraRef>(null);
  const [first] = useState(camera);

  useEffect(() => {
    if (camera === first) return;
    const { center, zoom } = camera;
    native.current?.flyTo({ center: lonLat(center), zoom, duration: cameraMoveMs });
  }, [camera, first]);

  return (
    <MapLibre.Camera
      ref={native}
      initialViewState={{ center: lonLat(first.center), zoom: first.zoom }}
      minZoom={zooms.world}
      maxZoom={zooms.max}
    />
  );
}

function Marker({ position, anchor, label, onPress, children }: MarkerProps) {
  return (
    <MapLibre.Marker
      lngLat={lonLat(position)}
      anchor={anchor}
      onPress={(event) => {
        // It would bubble up, and count as a press on the map as well.
        if (onPress) event.stopPropagation();
        onPress?.();
      }}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={onPress}
      >
        {children}
      </View>
    </MapLibre.Marker>
  );
}

export const engine: MapEngine = {
  Canvas,
  Source: MapLibre.GeoJSONSource,
  Layer: MapLibre.Layer,
  Marker,
};
