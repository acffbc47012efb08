import { boundsOf, distanceM } from '@fleet/domain/geo';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useNow } from '../../i18n/use-now';
import { zooms } from '../camera';
import { useEnclosingMap } from '../map-context';
import { groupPins, pinWindow, type Group } from '../pins/group-pins';
import { ClusterLayer } from './cluster-layer';
import { PinLayer } from './pin-layer';

interface VehicleLayerProps {
  vehicles: readonly Vehicle[];
  onPress?: (vehicle: Vehicle) => void;
  /** For vehicles that stand too close together for zooming to part them. */
  onPressGroup?: (vehicles: Vehicle[]) => void;
}

const sameSpotM = 8;

/** Pins where there is room for them, and clusters elsewhere. Pressing a cluster zooms into it. */
export function VehicleLayer({ vehicles, onPress, onPressGroup }: VehicleLayerProps) {
  const map = useEnclosingMap();
  const window = useStore(map.viewport, useShallow(pinWindow));
  const nowMs = useNow();

  const { alone, clusters } = useMemo(() => {
    // A cluster that stood on a ridden vehicle would ride along with it.
    const parkedFirst = [
      ...vehicles.filter(({ status }) => status !== 'in_use'),
      ...vehicles.filter(({ status }) => status === 'in_use'),
    ];
    const groups = groupPins(parkedFirst, window);
    return {
      alone: groups.filter(({ length }) => length === 1).flat(),
      clusters: groups.filter(({ length }) => length > 1),
    };
  }, [vehicles, window]);

  function open(cluster: Group<Vehicle>) {
    const isOneSpot = cluster.every((vehicle) => distanceM(vehicle, cluster[0]) < sameSpotM);
    const bounds = boundsOf(cluster);
    if (isOneSpot && onPressGroup) onPressGroup(cluster);
    else if (bounds) map.show({ bounds, maxZoom: Math.min(window.zoom + 2.5, zooms.max) });
  }

  if (!map.hasPinImages) return null;
  return (
    <>
      <ClusterLayer clusters={clusters} nowMs={nowMs} onPress={open} />
      <PinLayer vehicles={alone} nowMs={nowMs} onPress={onPress} />
    </>
  );
}
