import type {
  ExpressionSpecification as Expression,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Palette } from './palettes';
import { deepestTileZoom, type TileLayer } from './tiles';

/** Named as in production's styles, because the app's own layers ask for fonts by these names. */
export const fontFiles = {
  'Noto Sans Regular': '500Medium',
  'Noto Sans Italic': '500Medium_Italic',
  'Noto Sans Bold': '700Bold',
};

const from = (layer: TileLayer) => ({ source: 'sampletown', 'source-layer': layer });
const isSideStreet: Expression = ['==', ['get', 'kind'], 'residential'];

function byKind<T extends number | string>(primary: T, secondary: T, residential: T): Expression {
  return ['match', ['get', 'kind'], 'primary', primary, 'secondary', secondary, residential];
}

function fadeIn(zoom: number): Expression {
  return ['interpolate', ['linear'], ['zoom'], zoom, 0, zoom + 1, 1];
}

function fill(layer: TileLayer, color: string, opacity?: Expression): FillLayerSpecification {
  const paint = { 'fill-color': color, 'fill-opacity': opacity ?? 1 };
  return { id: `base-${layer}`, type: 'fill', ...from(layer), paint };
}

function roads(
  id: string,
  edge: number,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  const far = byKind(1.6 + edge, 0.9 + edge, 0.25 + edge);
  const near = byKind(46 + edge, 38 + edge, 27 + edge);
  return {
    id,
    type: 'line',
    ...from('roads'),
    layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': byKind(3, 2, 1) },
    paint: {
      ...paint,
      'line-width': ['interpolate', ['exponential', 1.65], ['zoom'], 10, far, 18, near],
    },
  };
}

function label(
  id: string,
  layer: TileLayer,
  colors: { text: string; halo: string },
  { layout, ...rest }: Pick<SymbolLayerSpecification, 'layout' | 'minzoom' | 'filter'>,
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    ...from(layer),
    ...rest,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [layer === 'roads' ? 'Noto Sans Regular' : 'Noto Sans Italic'],
      'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10.5, 18, 14],
      ...layout,
    },
    paint: { 'text-color': colors.text, 'text-halo-color': colors.halo, 'text-halo-width': 1.2 },
  };
}

function labels(palette: Palette): SymbolLayerSpecification[] {
  const onRoad = { text: palette.label, halo: palette.halo };
  const onPark = { text: palette.parkLabel, halo: palette.park };
  const onWater = { text: palette.waterLabel, halo: palette.water };
  const along = { 'symbol-placement': 'line', 'symbol-spacing': 320 } as const;
  return [
    label('one-way-marks', 'roads', onRoad, {
      minzoom: 16,
      filter: ['get', 'oneWay'],
      layout: { ...along, 'symbol-spacing': 130, 'text-field': '›', 'text-keep-upright': false },
    }),
    label('street-names', 'roads', onRoad, { minzoom: 14.5, filter: isSideStreet, layout: along }),
    label('road-names', 'roads', onRoad, {
      minzoom: 12.5,
      filter: ['!', isSideStreet],
      layout: along,
    }),
    label('garden-names', 'parkNames', onPark, { minzoom: 15, filter: ['!', ['get', 'large']] }),
    label('park-names', 'parkNames', onPark, { minzoom: 12.5, filter: ['get', 'large'] }),
    label('river-name', 'river', onWater, {
      minzoom: 12.5,
      layout: { ...along, 'symbol-spacing': 600, 'text-letter-spacing': 0.15 },
    }),
  ];
}

export function baseMapStyle(palette: Palette, mapUrl: string): StyleSpecification {
  return {
    version: 8,
    name: 'Sampletown',
    'font-faces': Object.fromEntries(
      Object.entries(fontFiles).map(([name, file]) => [
        name,
        [{ url: `${mapUrl}/fonts/${file}.ttf`, 'unicode-range': ['U+0020-20FF'] }],
      ]),
    ),
    sources: {
      sampletown: {
        type: 'vector',
        tiles: [`${mapUrl}/tiles/{z}/{x}/{y}`],
        maxzoom: deepestTileZoom,
      },
    },
    layers: [
      { id: 'country', type: 'background', paint: { 'background-color': palette.country } },
      fill('woods', palette.wood),
      fill('town', palette.town),
      fill('parks', palette.park),
      fill('water', palette.water),
      fill('buildings', palette.building, fadeIn(deepestTileZoom - 1)),
      roads('road-edges', 1.6, { 'line-color': palette.roadEdge, 'line-opacity': fadeIn(12.5) }),
      roads('roads', 0, { 'line-color': byKind(palette.mainRoad, palette.street, palette.street) }),
      ...labels(palette),
    ],
  };
}
