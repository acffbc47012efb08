import type { Vehicle } from '@fleet/domain/vehicle';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { VehicleRow } from '../../parts/vehicle-row';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { emptiest } from './emptiest';
import { useMatchingVehicles } from './use-matching-vehicles';

interface Props {
  filter: VehicleFilter;
  isListed: (vehicle: Vehicle) => boolean;
  onSelect: (id: string) => void;
  /** How many rows it starts with. */
  rowsInSight?: number;
}

const pageSize = 12;

/** The pins as rows, for a screen reader, a keyboard, or vehicles that stand on one spot. */
export const VehicleList = memo(function VehicleList({
  filter,
  isListed,
  onSelect,
  rowsInSight = pageSize,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [moreRows, setMoreRows] = useState(0);
  const shown = rowsInSight + moreRows;
  const matching = useMatchingVehicles(filter);
  const vehicles = useMemo(() => matching.filter(isListed), [matching, isListed]);
  const count = vehicles.length;

  if (!count) return <Text tone="inkMuted">{t('map.list.empty')}</Text>;
  return (
    <Stack gap="md">
      <Text variant="small" tone="inkMuted">
        {t('map.list.count', { count, total: format.number(count) })}
      </Text>
      <Panel flush>
        {emptiest(vehicles, shown).map((vehicle) => (
          <ListedVehicle key={vehicle.id} vehicle={vehicle} onSelect={onSelect} />
        ))}
      </Panel>
      {count > shown && (
        <Button label={t('map.list.more')} onPress={() => setMoreRows(moreRows + pageSize)} />
      )}
    </Stack>
  );
});

const ListedVehicle = memo(function ListedVehicle({
  vehicle,
  onSelect,
}: Pick<Props, 'onSelect'> & { vehicle: Vehicle }) {
  return <VehicleRow vehicle={vehicle} onPress={() => onSelect(vehicle.id)} />;
});
