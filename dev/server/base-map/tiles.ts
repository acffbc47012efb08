import { lonLat, type Position } from '@fleet/domain/geo';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { Outline, Town } from '../town/generate';

export const deepestTileZoom = 15;

function feature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

const area = (outline: Outline) => feature({ type: 'Polygon', coordinates: [outline.map(lonLat)] });
const line = (path: Position[], properties: GeoJsonProperties) =>
  feature({ type: 'LineString', coordinates: path.map(lonLat) }, properties);

function layersOf(town: Town) {
  return {
    town: [area(town.limits)],
    woods: town.woods.map(area),
    parks: [town.river.shores, ...town.parks.map(({ outline }) => outline)].map(area),
    water: [town.river.outline, ...town.ponds].map(area),
    buildings: town.buildings().map(area),
    roads: town.roads.map(({ nodes, ...road }) => line(nodes, road)),
    river: [line(town.river.course, { name: town.river.name })],
    parkNames: town.parks.map(({ name, large, middle }) =>
      feature({ type: 'Point', coordinates: lonLat(middle) }, { name: name ?? '', large }),
    ),
  };
}
export type TileLayer = keyof ReturnType<typeof layersOf>;

/** Cuts the town into vector tiles as they are asked for. */
export function tileCutter(town: Town) {
  const indexes = Object.entries(layersOf(town)).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: deepestTileZoom }),
  }));
  return (z: number, x: number, y: number) => {
    const layers = indexes
      .filter(({ name }) => name !== 'buildings' || z >= deepestTileZoom - 1)
      .map(({ name, index }) => [name, index.getTile(z, x, y) ?? { features: [] }] as const);
    return Buffer.from(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 }));
  };
}
