import type { Vehicle } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/organisation';
import { Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';

export function Registration({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const units = useUnits().data;

  function unitName() {
    if (vehicle.unitId === null) return t('common.none');
    if (!units) return t('common.unknown');
    return units.find(({ id }) => id === vehicle.unitId)?.name ?? t('vehicle.anotherUnit');
  }

  return (
    <Panel title={t('vehicle.title')}>
      <Facts
        items={[
          { label: t('vehicle.fact.code'), value: vehicle.qrCode },
          { label: t('vehicle.fact.type'), value: t(`common.vehicleType.${vehicle.type}`) },
          { label: t('vehicle.fact.model'), value: vehicle.model },
          { label: t('vehicle.fact.unit'), value: unitName() },
          { label: t('vehicle.fact.device'), value: vehicle.iotDeviceId, wide: true },
        ]}
      />
    </Panel>
  );
}
