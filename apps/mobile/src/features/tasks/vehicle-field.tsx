import { findByCode } from '@fleet/domain/find-by-code';
import type { Vehicle } from '@fleet/domain/vehicle';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../data/fleet';
import { VehicleRow } from '../../parts/vehicle-row';
import { FieldError } from '../../ui/field-error';
import { IconButton } from '../../ui/icon-button';
import { Panel } from '../../ui/panel';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';

interface Props {
  vehicle: Vehicle | undefined;
  error: string | undefined;
  /** An empty id takes the choice back. */
  onChange: (vehicleId: string) => void;
}

export function VehicleField({ vehicle, error, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={t('tasks.field.vehicle')} flush={vehicle !== undefined}>
      {vehicle ? (
        <VehicleRow
          vehicle={vehicle}
          action={
            <IconButton
              icon={X}
              label={t('tasks.create.changeVehicle')}
              onPress={() => onChange('')}
            />
          }
        />
      ) : (
        <CodeSearch error={error} onChange={onChange} />
      )}
    </Panel>
  );
}

function CodeSearch({ error, onChange }: Omit<Props, 'vehicle'>) {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const [search, setSearch] = useState('');
  const code = search.trim();
  const found = code ? findByCode(vehicles, code) : [];

  return (
    <>
      <SearchField
        label={t('tasks.create.findVehicle')}
        autoCapitalize="characters"
        value={search}
        onChangeText={setSearch}
      />
      <FieldError message={error} />
      {found.length > 0 && (
        <Panel flush>
          {found.map((vehicle) => (
            <VehicleRow key={vehicle.id} vehicle={vehicle} onPress={() => onChange(vehicle.id)} />
          ))}
        </Panel>
      )}
      {code !== '' && !found.length && <Text tone="inkMuted">{t('tasks.create.noVehicle')}</Text>}
    </>
  );
}
