/** All that the app asks of MapLibre. `maplibre.tsx` and its web twin each implement it. */
import type { Position } from '@fleet/domain/geo';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Feature, GeoJSON } from 'geojson';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { Camera, Padding, Size } from '../camera';

export type MapStyle = StyleSpecification;

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;
export type LayerStyle = WithoutSource<
  Extract<LayerSpecification, { type: 'fill' | 'line' | 'circle' | 'symbol' }>
>;

export interface MapImage {
  name: string;
  uri: string;
  /** Pixels of the image for each point on the screen. */
  scale: number;
}

/** How far from a finger a feature still counts as pressed. */
export const pressReach = 18;

export interface MapPress {
  position: Position;
  featuresIn: (layerId: string) => Promise<Feature[]>;
}

export const cameraMoveMs = 600;

export interface CanvasProps {
  label: string;
  size: Size;
  mapStyle: MapStyle;
  images: MapImage[];
  /** The map starts at the first, and flies to each new object. */
  camera: Camera;
  /** What covers the map's edges. The attribution stays clear of it. */
  padding: Padding;
  panEnabled: boolean;
  onMove: (camera: Camera, byHand: boolean) => void;
  onMoveEnd: (camera: Camera, byHand: boolean) => void;
  onPress: (press: MapPress) => void;
  /** The layers over which a mouse pointer becomes a hand. */
  pressableLayerIds: () => string[];
  onStyleError: () => void;
  /** Called whenever all that is in view has been drawn, or has failed to load. */
  onDrawn: () => void;
  children: ReactNode;
}

export interface MarkerProps {
  position: Position;
  anchor: 'center' | 'bottom';
  label: string;
  onPress?: () => void;
  children: ReactElement;
}

export interface SourceProps {
  id: string;
  data: GeoJSON;
  /** How many pixels each tile overlaps its neighbours by. Points need none. */
  buffer?: number;
  children: ReactNode;
}

export interface MapEngine {
  Canvas: ComponentType<CanvasProps>;
  Source: ComponentType<SourceProps & { maxzoom: number }>;
  Layer: ComponentType<LayerStyle & { beforeId: string }>;
  Marker: ComponentType<MarkerProps>;
}
