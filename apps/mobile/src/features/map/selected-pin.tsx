import type { Position } from '@fleet/domain/geo';
import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../i18n/use-now';
import { MapCallout } from '../../map/map-callout';
import { StatusMark } from '../../ui/status-badge';

export function SelectedPin({ vehicle }: { vehicle: Vehicle & Position }) {
  const { t } = useTranslation();
  const offline = isOffline(vehicle, useNow());
  return (
    <MapCallout
      position={vehicle}
      text={vehicle.qrCode}
      label={t('map.summary.pin', { code: vehicle.qrCode })}
      leading={<StatusMark status={vehicle.status} offline={offline} size={32} />}
    />
  );
}
