import type { Vehicle } from '@fleet/domain/vehicle';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { useTheme } from '../../ui/theme';
import { featureCollection } from '../features';
import { MapLayer, MapSource } from '../map-layer';
import type { Group } from '../pins/group-pins';
import {
  clusterCounts,
  clusterDiscs,
  clusterMark,
  clusterRings,
  clusterSegments,
} from './cluster-marks';
import { pinBatteries, pinIcons, pinMark, pinTimes } from './pin-marks';

interface Props {
  groups: Group<Vehicle>[];
  zoom: number;
  onPress: (group: Group<Vehicle>) => void;
}

/**
 * A pin for each group of one, and a cluster for each of the others. They share their sources,
 * because a change costs the map a round trip to its worker for each tile of each source.
 */
export function GroupLayers({ groups, zoom, onPress }: Props) {
  const { colors } = useTheme();
  const format = useFormat();
  const nowMs = useNow();

  const { shapes, texts } = useMemo(() => {
    const setting = { format, nowMs, zoom };
    const marks = groups.map((group) =>
      group.length === 1 ? pinMark(group[0], setting) : clusterMark(group, setting),
    );
    return {
      shapes: featureCollection(marks.flatMap((mark) => mark.shapes)),
      texts: featureCollection(marks.map((mark) => mark.text)),
    };
  }, [groups, format, nowMs, zoom]);

  function press({ properties }: Feature) {
    const group = groups.find(([{ id }]) => id === properties?.id);
    if (group) onPress(group);
  }

  return (
    <>
      <MapSource id="pins" data={shapes} buffer={0}>
        <MapLayer level="points" {...clusterDiscs} onPress={press} />
        <MapLayer level="points" {...clusterRings} />
        <MapLayer level="points" {...clusterSegments} />
        <MapLayer level="points" {...pinIcons} onPress={press} />
      </MapSource>
      <MapSource id="pin-texts" data={texts} buffer={0}>
        <MapLayer level="labels" {...clusterCounts} />
        <MapLayer level="labels" {...pinTimes(colors)} />
        <MapLayer level="labels" {...pinBatteries} />
      </MapSource>
    </>
  );
}
