import { distanceM, type Position } from '@fleet/domain/geo';
import type { Feature } from 'geojson';
import type { MapPress } from './engine/engine';
import { levels, type Level } from './map-style';

export type FeaturePressHandler = (feature: Feature, position: Position) => void;

export interface PressTarget {
  layerId: string;
  level: Level;
  onPress: FeaturePressHandler;
}

function gapM({ geometry }: Feature, position: Position): number {
  if (geometry.type !== 'Point') return 0;
  const [lon = 0, lat = 0] = geometry.coordinates;
  return distanceM({ lat, lon }, position);
}

/** Gives the press to the closest feature of the highest layer that has one. False if none has. */
export async function offerPress(targets: Iterable<PressTarget>, press: MapPress) {
  const topFirst = [...targets].sort((a, b) => levels.indexOf(b.level) - levels.indexOf(a.level));
  for (const { layerId, onPress } of topFirst) {
    const features = await press.featuresIn(layerId);
    const [closest] = features.sort((a, b) => gapM(a, press.position) - gapM(b, press.position));
    if (!closest) continue;
    onPress(closest, press.position);
    return true;
  }
  return false;
}
