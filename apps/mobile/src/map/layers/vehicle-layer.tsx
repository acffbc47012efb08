import { boundsOf, distanceM } from '@fleet/domain/geo';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { zooms } from '../camera';
import { useEnclosingMap } from '../map-context';
import { groupPins, pinWindow, type Group } from '../pins/group-pins';
import { GroupLayers } from './group-layers';

interface VehicleLayerProps {
  vehicles: readonly Vehicle[];
  onPress: (vehicle: Vehicle) => void;
  /** For vehicles that stand too close together for zooming to part them. */
  onPressGroup: (vehicles: Vehicle[]) => void;
}

const sameSpotM = 8;

const isRidden = ({ status }: Vehicle) => status === 'in_use';

/** Pins where there is room for them, and clusters elsewhere. Pressing a cluster zooms into it. */
export function VehicleLayer({ onPress, onPressGroup, ...props }: VehicleLayerProps) {
  const map = useEnclosingMap();
  // Deferred, so that a tap is answered first, and one that also moves the map groups only once.
  const vehicles = useDeferredValue(props.vehicles);
  const window = useDeferredValue(useStore(map.viewport, useShallow(pinWindow)));
  const groups = useMemo(() => groupPins(vehicles, window, isRidden), [vehicles, window]);

  function open(group: Group<Vehicle>) {
    const [first] = group;
    const bounds = boundsOf(group);
    if (group.length === 1) onPress(first);
    else if (group.every((vehicle) => distanceM(vehicle, first) < sameSpotM)) onPressGroup(group);
    else if (bounds) map.show({ bounds, maxZoom: Math.min(window.zoom + 2.5, zooms.max) });
  }

  return map.hasPinImages && <GroupLayers groups={groups} zoom={window.zoom} onPress={open} />;
}
