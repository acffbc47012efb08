import { offlineTest, type Vehicle } from '@fleet/domain/vehicle';
import { useMemo } from 'react';
import { useFormat } from '../../i18n/format';
import { featureCollection, pointFeature } from '../features';
import { MapLayer, MapSource } from '../map-layer';
import type { Group } from '../pins/group-pins';
import { lookFill, pinColors, ringRadius, ringWidth } from '../pins/pin-art';
import { ringOf, ringSegments, segmentImageName, type PinLook } from '../pins/pin-looks';
import { alwaysShownIcon, alwaysShownText } from './symbols';

interface ClusterLayerProps {
  clusters: Group<Vehicle>[];
  nowMs: number;
  onPress: (cluster: Group<Vehicle>) => void;
}

/** Grows with each digit of the count. */
const scaleFor = (count: number) => 0.66 + 0.17 * String(count).length;

/** A circle costs the map far less than an icon, so the commonest look is one, under the others. */
function featuresOf(cluster: Group<Vehicle>, count: string, nowMs: number) {
  const [first] = cluster;
  const scale = scaleFor(cluster.length);
  const isOffline = offlineTest(nowMs);
  const ring = ringOf(cluster.map((each) => (isOffline(each) ? 'offline' : each.status)));
  const spanOf = (look: PinLook) => ring.lastIndexOf(look) - ring.indexOf(look);
  const commonest = ring.reduce((best, look) => (spanOf(look) > spanOf(best) ? look : best));
  return {
    disc: pointFeature(first, { id: first.id, count, scale, color: lookFill(commonest) }),
    segments: ring.flatMap((look, at) => {
      const segment = { scale, image: segmentImageName(look), turn: (360 * at) / ringSegments };
      return look === commonest ? [] : pointFeature(first, segment);
    }),
  };
}

/** A count inside a ring that shows the share of each status. */
export function ClusterLayer({ clusters, nowMs, onPress }: ClusterLayerProps) {
  const format = useFormat();

  const { discs, segments } = useMemo(() => {
    const all = clusters.map((each) => featuresOf(each, format.number(each.length), nowMs));
    return {
      discs: featureCollection(all.map(({ disc }) => disc)),
      segments: featureCollection(all.flatMap((each) => each.segments)),
    };
  }, [clusters, nowMs, format]);

  return (
    <>
      <MapSource id="clusters" data={discs}>
        <MapLayer
          id="clusters"
          level="points"
          type="circle"
          paint={{
            'circle-radius': ['*', ['get', 'scale'], ringRadius + 4.5],
            'circle-color': pinColors.rim,
            'circle-stroke-color': pinColors.shade,
            'circle-stroke-opacity': 0.28,
            'circle-stroke-width': 1,
          }}
          onPress={({ properties }) => {
            const cluster = clusters.find(([{ id }]) => id === properties?.id);
            if (cluster) onPress(cluster);
          }}
        />
        <MapLayer
          id="cluster-rings"
          level="points"
          type="circle"
          paint={{
            'circle-radius': ['*', ['get', 'scale'], ringRadius - ringWidth / 2],
            'circle-color': pinColors.rim,
            'circle-stroke-color': ['get', 'color'],
            'circle-stroke-width': ['*', ['get', 'scale'], ringWidth],
          }}
        />
      </MapSource>
      <MapSource id="cluster-segments" data={segments}>
        <MapLayer
          id="cluster-segments"
          level="points"
          type="symbol"
          layout={{
            ...alwaysShownIcon,
            'icon-image': ['get', 'image'],
            'icon-rotate': ['get', 'turn'],
            'icon-size': ['get', 'scale'],
          }}
        />
      </MapSource>
      <MapSource id="cluster-counts" data={discs}>
        <MapLayer
          id="cluster-counts"
          level="labels"
          type="symbol"
          layout={{ ...alwaysShownText, 'text-field': ['get', 'count'], 'text-size': 14 }}
          paint={{ 'text-color': pinColors.figure }}
        />
      </MapSource>
    </>
  );
}
