import { expect, test } from 'vitest';
import { wholeWorld } from '../../map/camera';
import { firstView } from './views';

const zoneOf = ([west, south, east, north]) => ({
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, south],
      ],
    ],
  },
});
const zones = [zoneOf([28.9, 41, 29, 41.1]), zoneOf([30, 40, 31, 41])];
const vehicles = [
  { lat: 41.01, lon: 28.97 },
  { lat: 41.05, lon: 28.99 },
  { lat: null, lon: null },
];
const atWork = { lat: 41.012, lon: 28.976 };
const atHome = { lat: 39.9, lon: 32.8 };

test.each([
  ['their own position near the fleet', { vehicles, zones }, atWork, { center: atWork }],
  ['the first zone far from it', { vehicles, zones }, atHome, { bounds: [28.9, 41, 29, 41.1] }],
  [
    'the vehicles with no zone',
    { vehicles, zones: [] },
    null,
    { bounds: [28.97, 41.01, 28.99, 41.05] },
  ],
  [
    'their own position on a fresh install',
    { vehicles: [], zones: [] },
    atHome,
    { center: atHome },
  ],
  ['the world when nothing is known', { vehicles: [], zones: [] }, null, wholeWorld],
])('a person first sees %s', (_, surroundings, me, view) => {
  expect(firstView(surroundings, me)).toEqual(view);
});
