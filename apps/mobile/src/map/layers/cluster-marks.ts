/** A cluster is a count inside a ring that shows the share of each status. */
import { offlineTest, type Vehicle } from '@fleet/domain/vehicle';
import type { Format } from '../../i18n/format';
import type { LayerStyle } from '../engine/engine';
import { pointFeature } from '../features';
import type { Group } from '../pins/group-pins';
import { lookFill, pinColors, ringRadius, ringWidth } from '../pins/pin-art';
import { ringOf, ringSegments, segmentImageName, type PinLook } from '../pins/pin-looks';
import { alwaysShownIcon, alwaysShownText, type Mark } from './symbols';

/** Grows with each digit of the count. */
const scaleFor = (count: number) => 0.66 + 0.17 * String(count).length;

/** A circle costs the map far less than an icon, so the commonest look is one, under the others. */
export function clusterMark(cluster: Group<Vehicle>, format: Format, nowMs: number): Mark {
  const [first] = cluster;
  const scale = scaleFor(cluster.length);
  const isOffline = offlineTest(nowMs);
  const ring = ringOf(cluster.map((each) => (isOffline(each) ? 'offline' : each.status)));
  const spanOf = (look: PinLook) => ring.lastIndexOf(look) - ring.indexOf(look);
  const commonest = ring.reduce((best, look) => (spanOf(look) > spanOf(best) ? look : best));
  const segments = ring.flatMap((look, at) => {
    const segment = { segment: segmentImageName(look), turn: (360 * at) / ringSegments, scale };
    return look === commonest ? [] : pointFeature(first, segment);
  });
  return {
    shapes: [pointFeature(first, { id: first.id, scale, color: lookFill(commonest) }), ...segments],
    text: pointFeature(first, { count: format.number(cluster.length) }),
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
