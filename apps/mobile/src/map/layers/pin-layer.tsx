import type { Position } from '@fleet/domain/geo';
import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../ui/theme';
import { featureCollection, pointFeature } from '../features';
import { mapFont } from '../map-font';
import { MapLayer, MapSource } from '../map-layer';
import { badgeDrop, pinColors } from '../pins/pin-art';
import { pinImageName } from '../pins/pin-looks';
import { alwaysShownIcon, alwaysShownText } from './symbols';

interface PinLayerProps {
  vehicles: (Vehicle & Position)[];
  nowMs: number;
  onPress?: (vehicle: Vehicle) => void;
}

const textSize = 12;

/** A status pin with a battery badge. An offline one is grey, over the time of its last report. */
export function PinLayer({ vehicles, nowMs, onPress }: PinLayerProps) {
  const { colors } = useTheme();
  const format = useFormat();

  const pins = useMemo(() => {
    const when = (at: string) => (isSameDay(at, nowMs) ? format.time(at) : format.date(at));
    return featureCollection(
      vehicles.map((vehicle) => {
        const { id, status, batteryPct, lastTelemetryAt } = vehicle;
        const offline = isOffline(vehicle, nowMs);
        return pointFeature(vehicle, {
          id,
          image: pinImageName(status, offline),
          battery: batteryPct === null ? '?' : format.percent(batteryPct),
          lastSeen: offline && lastTelemetryAt ? when(lastTelemetryAt) : '',
        });
      }),
    );
  }, [vehicles, nowMs, format]);

  return (
    <>
      <MapSource id="pins" data={pins}>
        <MapLayer
          id="pins"
          level="points"
          type="symbol"
          layout={{ ...alwaysShownIcon, 'icon-image': ['get', 'image'] }}
          onPress={
            onPress &&
            (({ properties }) => {
              const vehicle = vehicles.find(({ id }) => id === properties?.id);
              if (vehicle) onPress(vehicle);
            })
          }
        />
      </MapSource>
      <MapSource id="pin-texts" data={pins}>
        <MapLayer
          id="pin-last-seen"
          level="labels"
          type="symbol"
          layout={{
            'text-field': ['get', 'lastSeen'],
            'text-font': mapFont,
            'text-size': textSize,
            'text-offset': [0, (badgeDrop + 17) / textSize],
            'text-padding': 0,
          }}
          paint={{
            'text-color': colors.inkMuted,
            'text-halo-color': colors.surface,
            'text-halo-width': 1.5,
          }}
        />
        <MapLayer
          id="pin-batteries"
          level="labels"
          type="symbol"
          layout={{
            ...alwaysShownText,
            'text-field': ['get', 'battery'],
            'text-size': textSize,
            'text-offset': [0, badgeDrop / textSize],
            'text-padding': 0,
          }}
          paint={{ 'text-color': pinColors.figure }}
        />
      </MapSource>
    </>
  );
}
