import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import { memo, useMemo } from 'react';
import { VehicleLayer } from '../../map/layers/vehicle-layer';
import { useMatchingVehicles } from './use-matching-vehicles';

interface Props {
  filter: VehicleFilter;
  /** Has a pin of its own, which no cluster swallows. */
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onSelectGroup: (ids: string[]) => void;
}

/** Live changes render from here down, and leave the screen around the map alone. */
export const FleetLayer = memo(function FleetLayer(props: Props) {
  const { filter, selectedId, onSelect, onSelectGroup } = props;
  const matching = useMatchingVehicles(filter);
  const others = useMemo(
    () => (selectedId ? matching.filter(({ id }) => id !== selectedId) : matching),
    [matching, selectedId],
  );
  return (
    <VehicleLayer
      vehicles={others}
      onPress={({ id }) => onSelect(id)}
      onPressGroup={(group) => onSelectGroup(group.map(({ id }) => id))}
    />
  );
});
