/** A pin shows a status over a battery badge. An offline one is grey, over its last report's time. */
import type { Position } from '@fleet/domain/geo';
import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import { isSameDay } from 'date-fns/isSameDay';
import type { Colors } from '../../ui/theme';
import type { LayerStyle } from '../engine/engine';
import { pointFeature } from '../features';
import { mapFont } from '../map-font';
import { badgeDrop, pinColors } from '../pins/pin-art';
import { pinImageName } from '../pins/pin-looks';
import { alwaysShownIcon, alwaysShownText, type Mark, type MarkSetting } from './symbols';

const textSize = 12;

export function pinMark(vehicle: Vehicle & Position, { format, nowMs }: MarkSetting): Mark {
  const { id, status, batteryPct, lastTelemetryAt } = vehicle;
  const offline = isOffline(vehicle, nowMs);
  const when = (at: string) => (isSameDay(at, nowMs) ? format.time(at) : format.date(at));
  return {
    shapes: [pointFeature(vehicle, { id, image: pinImageName(status, offline) })],
    text: pointFeature(vehicle, {
      battery: batteryPct === null ? '?' : format.percent(batteryPct),
      ...(offline && lastTelemetryAt !== null && { lastSeen: when(lastTelemetryAt) }),
    }),
  };
}

export const pinIcons: LayerStyle = {
  id: 'pins',
  type: 'symbol',
  filter: ['has', 'image'],
  layout: { ...alwaysShownIcon, 'icon-image': ['get', 'image'] },
};

export const pinBatteries: LayerStyle = {
  id: 'pin-batteries',
  type: 'symbol',
  filter: ['has', 'battery'],
  layout: {
    ...alwaysShownText,
    'text-field': ['get', 'battery'],
    'text-size': textSize,
    'text-offset': [0, badgeDrop / textSize],
    'text-padding': 0,
  },
  paint: { 'text-color': pinColors.figure },
};

export const pinTimes = (colors: Colors): LayerStyle => ({
  id: 'pin-last-seen',
  type: 'symbol',
  filter: ['has', 'lastSeen'],
  layout: {
    'text-field': ['get', 'lastSeen'],
    'text-font': mapFont,
    'text-size': textSize,
    'text-offset': [0, (badgeDrop + 17) / textSize],
    'text-padding': 0,
  },
  paint: {
    'text-color': colors.inkMuted,
    'text-halo-color': colors.surface,
    'text-halo-width': 1.5,
  },
});
