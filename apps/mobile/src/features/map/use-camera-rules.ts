import { positionOf, type Address } from '@fleet/domain/address';
import { boundsOf, hasPosition, type Position } from '@fleet/domain/geo';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import type { Zone } from '@fleet/domain/zone';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useClient } from '../../data/root';
import { zooms, type MapTarget, type Padding } from '../../map/camera';
import type { MapHandle } from '../../map/map-view';
import { firstView, viewOfFilter } from './views';

interface Scene {
  zones: Zone[];
  me: Position | null;
  filter: VehicleFilter;
  selected: Vehicle | undefined;
  /** Picked from the search results. */
  address: Address | undefined;
  /** A new object each time that Nearest finds the selected vehicle. */
  nearest: object | undefined;
  /** What covers the map while a vehicle is selected. */
  selectionPadding: Padding;
}

/** Moves the camera as the selection, the filter and the first fix ask. Returns where it starts. */
export function useCameraRules(map: RefObject<MapHandle | null>, scene: Scene): MapTarget {
  const { zones, me, filter, selected, address, nearest, selectionPadding } = scene;
  const { fleet } = useClient();
  const surroundings = () => ({ vehicles: fleet.all(), zones });
  const bestView = () => viewOfFilter(surroundings(), filter) ?? firstView(surroundings(), me);
  const [initialView] = useState(bestView);

  function send(target: MapTarget | undefined, padding?: Padding) {
    if (target) map.current?.show(target, padding);
  }

  // A fix or the zones may come late, but never take the map from someone who is using it.
  const settle = useEffectEvent(() => map.current?.suggest(bestView()));
  const hasFix = me !== null;
  const hasZones = zones.length > 0;
  useEffect(() => settle(), [hasFix, hasZones]);

  const showPlace = useEffectEvent(() => send(viewOfFilter(surroundings(), filter)));
  const zoneIds = filter.zoneIds?.join();
  useEffect(() => showPlace(), [zoneIds, filter.outsideZones]);

  const showSelected = useEffectEvent(() => {
    if (!selected || !hasPosition(selected)) return;
    const both = nearest && me ? boundsOf([me, selected]) : undefined;
    const zoom = Math.max(map.current?.viewport().zoom ?? 0, zooms.street);
    send(both ? { bounds: both } : { center: selected, zoom }, selectionPadding);
  });
  useEffect(() => showSelected(), [selected?.id, nearest]);

  const showAddress = useEffectEvent(() => send(address && { center: positionOf(address) }));
  useEffect(() => showAddress(), [address]);

  return initialView;
}
