import { lonLat, type Position } from '@fleet/domain/geo';
import type { Feature, FeatureCollection, Point } from 'geojson';

export function pointFeature<Properties>(
  position: Position,
  properties: Properties,
): Feature<Point, Properties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: lonLat(position) },
    properties,
  };
}

export function featureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
