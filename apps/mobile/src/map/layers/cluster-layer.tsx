import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import { useMemo } from 'react';
import { useFormat } from '../../i18n/format';
import { featureCollection, pointFeature } from '../features';
import { MapLayer, MapSource } from '../map-layer';
import type { Group } from '../pins/group-pins';
import { pinColors, ringRadius } from '../pins/pin-art';
import { ringOf, ringSegments, segmentImageName } from '../pins/pin-looks';
import { alwaysShownIcon, alwaysShownText } from './symbols';

interface ClusterLayerProps {
  clusters: Group<Vehicle>[];
  nowMs: number;
  onPress: (cluster: Group<Vehicle>) => void;
}

const segmentKey = (segment: number) => `segment${segment}`;

/** Grows with each digit of the count. */
const scaleFor = (count: number) => 0.66 + 0.17 * String(count).length;

/** A count inside a ring that shows the share of each status. */
export function ClusterLayer({ clusters, nowMs, onPress }: ClusterLayerProps) {
  const format = useFormat();

  const data = useMemo(
    () =>
      featureCollection(
        clusters.map((cluster) => {
          const ring = ringOf(
            cluster.map((vehicle) => (isOffline(vehicle, nowMs) ? 'offline' : vehicle.status)),
          );
          return pointFeature(cluster[0], {
            id: cluster[0].id,
            count: format.number(cluster.length),
            scale: scaleFor(cluster.length),
            ...Object.fromEntries(ring.map((look, at) => [segmentKey(at), segmentImageName(look)])),
          });
        }),
      ),
    [clusters, nowMs, format],
  );

  return (
    <>
      <MapSource id="clusters" data={data}>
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
        {Array.from({ length: ringSegments }, (_, segment) => (
          <MapLayer
            key={segment}
            id={`cluster-${segmentKey(segment)}`}
            level="points"
            type="symbol"
            layout={{
              ...alwaysShownIcon,
              'icon-image': ['get', segmentKey(segment)],
              'icon-rotate': (360 * segment) / ringSegments,
              'icon-size': ['get', 'scale'],
            }}
          />
        ))}
      </MapSource>
      <MapSource id="cluster-counts" data={data}>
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
