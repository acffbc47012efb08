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
  const window = useStore(map.viewport, useShallow(pinWindow));
  // New vehicles wait until a tap has been answered, or go along with a move that it has caused.
  const hasMoved = useDeferredValue(window) !== window;
  const deferred = useDeferredValue(props.vehicles);
  const vehicles = hasMoved ? props.vehicles : deferred;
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
