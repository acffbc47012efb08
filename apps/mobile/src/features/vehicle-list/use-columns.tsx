import { hasPosition } from '@fleet/domain/geo';
import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useZones } from '../../data/organisation';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { BatteryBadge } from '../../ui/battery-badge';
import { StatusBadge } from '../../ui/status-badge';
import type { Column } from '../../ui/table';

export function useColumns(now: number): Column<Vehicle>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: zones = [] } = useZones();

  function zoneName(vehicle: Vehicle) {
    if (vehicle.zoneId === null && hasPosition(vehicle)) return t('common.outsideZones');
    return zones.find(({ id }) => id === vehicle.zoneId)?.name ?? t('common.unknown');
  }

  function lastReport(vehicle: Vehicle) {
    if (vehicle.lastTelemetryAt === null) return t('common.neverReported');
    const ago = format.ago(vehicle.lastTelemetryAt, now);
    return isOffline(vehicle, now) ? (
      <Badge icon={WifiOff} label={`${t('common.offline')} · ${ago}`} />
    ) : (
      ago
    );
  }

  return [
    { title: t('stats.list.code'), flex: 0.7, render: ({ qrCode }) => qrCode },
    {
      title: t('stats.list.status'),
      flex: 1.2,
      render: ({ status }) => <StatusBadge status={status} />,
    },
    {
      title: t('common.battery'),
      flex: 0.8,
      render: ({ batteryPct }) => <BatteryBadge percent={batteryPct} />,
    },
    {
      title: t('stats.list.model'),
      flex: 1.2,
      render: ({ type, model }) => `${t(`common.vehicleType.${type}`)} · ${model}`,
    },
    { title: t('stats.zone'), render: zoneName },
    { title: t('stats.list.lastReport'), flex: 1.2, render: lastReport },
  ];
}
