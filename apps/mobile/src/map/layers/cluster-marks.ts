/** A cluster is a count inside a ring that shows the share of each status. */
import type { Position } from '@fleet/domain/geo';
import { offlineTest, type Vehicle } from '@fleet/domain/vehicle';
import { project, unproject } from '../camera';
import type { LayerStyle } from '../engine/engine';
import { pointFeature } from '../features';
import type { Group } from '../pins/group-pins';
import { lookFill, pinColors, ringRadius, ringWidth } from '../pins/pin-art';
import { ringOf, ringSegments, segmentImageName, type PinLook } from '../pins/pin-looks';
import { alwaysShownIcon, alwaysShownText, type Mark, type MarkSetting } from './symbols';

/** Grows with each digit of the count. */
const scaleFor = (count: number) => 0.66 + 0.17 * String(count).length;

const gridPixels = 8;

/** On a grid, so that a cluster does not tremble, and need drawing again, as its vehicle's fix wanders. */
function steadied(position: Position, zoom: number): Position {
  const { x, y } = project(position, zoom);
  const snap = (pixels: number) => Math.round(pixels / gridPixels) * gridPixels;
  return unproject({ x: snap(x), y: snap(y) }, zoom);
}

/** A circle costs the map far less than an icon, so the commonest look is one, under the others. */
export function clusterMark(cluster: Group<Vehicle>, { format, nowMs, zoom }: MarkSetting): Mark {
  const [first] = cluster;
  const position = steadied(first, zoom);
  const scale = scaleFor(cluster.length);
  const isOffline = offlineTest(nowMs);
  const ring = ringOf(cluster.map((each) => (isOffline(each) ? 'offline' : each.status)));
  const spanOf = (look: PinLook) => ring.lastIndexOf(look) - ring.indexOf(look);
  const commonest = ring.reduce((best, look) => (spanOf(look) > spanOf(best) ? look : best));
  const segments = ring.flatMap((look, at) => {
    const segment = { segment: segmentImageName(look), turn: (360 * at) / ringSegments, scale };
    return look === commonest ? [] : pointFeature(position, segment);
  });
  return {
    shapes: [
      pointFeature(position, { id: first.id, scale, color: lookFill(commonest) }),
      ...segments,
    ],
    text: pointFeature(position, { count: format.number(cluster.length) }),
  };
}

export const clusterDiscs: LayerStyle = {
  id: 'clusters',
  type: 'circle',
  filter: ['has', 'color'],
  paint: {
    'circle-radius': ['*', ['get', 'scale'], ringRadius + 4.5],
    'circle-color': pinColors.rim,
    'circle-stroke-color': pinColors.shade,
    'circle-stroke-opacity': 0.28,
    'circle-stroke-width': 1,
  },
};

export const clusterRings: LayerStyle = {
  id: 'cluster-rings',
  type: 'circle',
  filter: ['has', 'color'],
  paint: {
    'circle-radius': ['*', ['get', 'scale'], ringRadius - ringWidth / 2],
    'circle-color': pinColors.rim,
    'circle-stroke-color': ['get', 'color'],
    'circle-stroke-width': ['*', ['get', 'scale'], ringWidth],
  },
};

export const clusterSegments: LayerStyle = {
  id: 'cluster-segments',
  type: 'symbol',
  filter: ['has', 'segment'],
  layout: {
    ...alwaysShownIcon,
    'icon-image': ['get', 'segment'],
    'icon-rotate': ['get', 'turn'],
    'icon-size': ['get', 'scale'],
  },
};

export const clusterCounts: LayerStyle = {
  id: 'cluster-counts',
  type: 'symbol',
  filter: ['has', 'count'],
  layout: { ...alwaysShownText, 'text-field': ['get', 'count'], 'text-size': 14 },
  paint: { 'text-color': pinColors.figure },
};
