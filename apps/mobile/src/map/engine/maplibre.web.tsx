import 'maplibre-gl/dist/maplibre-gl.css';
import { lonLat } from '@fleet/domain/geo';
import * as MapLibre from '@vis.gl/react-maplibre';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTheme } from '../../ui/theme';
import { zooms, type Camera, type Size } from '../camera';
import {
  cameraMoveMs,
  pressReach,
  type CanvasProps,
  type MapEngine,
  type MapImage,
  type MarkerProps,
} from './engine';

/** The library and its worker load while the first screen is still being laid out. */
const library = import('maplibre-gl').then((loaded) => {
  loaded.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  loaded.prewarm();
  return loaded;
});

function toCamera({ latitude, longitude, zoom }: MapLibre.ViewState): Camera {
  return { center: { lat: latitude, lon: longitude }, zoom };
}

function featuresNear({ target: map, point: { x, y } }: MapLibre.MapMouseEvent, ids: string[]) {
  const reach: [MapLibre.PointLike, MapLibre.PointLike] = [
    [x - pressReach, y - pressReach],
    [x + pressReach, y + pressReach],
  ];
  // While a new style loads, the app's layers are gone for a moment.
  const layers = ids.filter((id) => map.getLayer(id));
  return layers.length ? map.queryRenderedFeatures(reach, { layers }) : [];
}

function Canvas({ camera, padding, ...props }: CanvasProps) {
  const [isOverFeature, setIsOverFeature] = useState(false);

  function press(event: MapLibre.MapMouseEvent) {
    // A click on a marker bubbles up to the map.
    if (event.originalEvent.target !== event.target.getCanvas()) return;
    props.onPress({
      position: { lat: event.lngLat.lat, lon: event.lngLat.lng },
      featuresIn: (id) => Promise.resolve(featuresNear(event, [id])),
    });
  }

  return (
    <MapLibre.Map
      mapLib={library}
      style={{ position: 'absolute', zIndex: 0 }}
      locale={{ 'Map.Title': props.label }}
      mapStyle={props.mapStyle}
      initialViewState={{
        latitude: camera.center.lat,
        longitude: camera.center.lon,
        zoom: camera.zoom,
      }}
      minZoom={zooms.world}
      maxZoom={zooms.max}
      maxPitch={0}
      dragPan={props.panEnabled}
      dragRotate={false}
      renderWorldCopies={false}
      trackResize={false}
      fadeDuration={0}
      attributionControl={false}
      onMove={({ viewState, originalEvent }) =>
        props.onMove(toCamera(viewState), Boolean(originalEvent))
      }
      onMoveEnd={({ viewState, originalEvent }) =>
        props.onMoveEnd(toCamera(viewState), Boolean(originalEvent))
      }
      cursor={isOverFeature ? 'pointer' : undefined}
      onMouseMove={(event) =>
        setIsOverFeature(featuresNear(event, props.pressableLayerIds()).length > 0)
      }
      onClick={press}
      onIdle={props.onDrawn}
      onError={({ target, error }) => {
        console.warn(error);
        // A tile that fails is reported here too, but leaves the style in place.
        if (!(target as MapLibre.MapInstance | null)?.getStyle()) props.onStyleError();
      }}
    >
      <Attribution bottom={padding.bottom} />
      <Resizing {...props.size} />
      <CameraFlights camera={camera} />
      <Images images={props.images} />
      {props.children}
    </MapLibre.Map>
  );
}

function Attribution({ bottom = 0 }: { bottom: number | undefined }) {
  const filter = useTheme().dark ? 'invert(1)' : 'none';
  return (
    <MapLibre.AttributionControl
      position="bottom-left"
      compact={false}
      style={{ marginBottom: bottom, font: '10px/15px sans-serif', color: 'black', filter }}
    />
  );
}

/** Left to itself, a map that another screen hides would shrink, and load and draw itself anew. */
function Resizing({ width, height }: Size) {
  const map = MapLibre.useMap().current?.getMap();
  const isInFront = useIsFocused();

  useEffect(() => {
    if (!map || !isInFront) return;
    const [canvas, frame] = [map.getCanvas(), map.getContainer()];
    const fits =
      canvas.clientWidth === frame.clientWidth && canvas.clientHeight === frame.clientHeight;
    if (!fits) map.resize();
  }, [map, isInFront, width, height]);

  return null;
}

function CameraFlights({ camera }: { camera: Camera }) {
  const map = MapLibre.useMap().current?.getMap();
  const [first] = useState(camera);

  useEffect(() => {
    map?.touchZoomRotate.disableRotation();
    map?.keyboard.disableRotation();
  }, [map]);

  // The library loads late, so even the first camera here may be newer than the initial one.
  useEffect(() => {
    const duration = camera === first ? 0 : cameraMoveMs;
    map?.flyTo({ center: lonLat(camera.center), zoom: camera.zoom, duration });
  }, [map, camera, first]);

  return null;
}

async function decode(image: MapImage) {
  const bitmap = Object.assign(new Image(), { src: image.uri });
  await bitmap.decode();
  return { ...image, bitmap };
}

function Images({ images }: { images: MapImage[] }) {
  const map = MapLibre.useMap().current?.getMap();

  useEffect(() => {
    if (!map) return;
    const decoded = Promise.all(images.map(decode));
    // All in one turn, because the map redraws itself after each turn that adds one.
    const addAll = async () => {
      for (const { name, bitmap, scale } of await decoded) {
        if (!map.hasImage(name)) map.addImage(name, bitmap, { pixelRatio: scale });
      }
    };
    // Added ahead of need too: a missing image waits for the base map's sprite, which may hang.
    // It fails while a style is loading, and is done again once that has loaded.
    const addAhead = () => void addAll().catch(() => undefined);
    addAhead();
    map.setMissingStyleImageResolver(addAll);
    const styleLoads = map.on('style.load', addAhead);
    return () => styleLoads.unsubscribe();
  }, [map, images]);

  return null;
}

function Marker({ position, anchor, label, onPress, children }: MarkerProps) {
  return (
    <MapLibre.Marker
      latitude={position.lat}
      longitude={position.lon}
      anchor={anchor}
      style={{ pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {onPress ? (
        <button type="button" aria-label={label} onClick={onPress} style={bareButton}>
          {children}
        </button>
      ) : (
        <div role="img" aria-label={label}>
          {children}
        </div>
      )}
    </MapLibre.Marker>
  );
}

const bareButton = {
  display: 'flex',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};

export const engine: MapEngine = {
  Canvas,
  Source: (props) => <MapLibre.Source type="geojson" {...props} />,
  Layer: MapLibre.Layer,
  Marker,
};
