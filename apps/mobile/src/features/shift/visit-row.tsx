import type { Visit } from '@fleet/domain/shift';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { dotted } from '../../i18n/dotted';
import { BatteryBadge } from '../../ui/battery-badge';
import { Row, type RowProps } from '../../ui/row';

interface Props extends Pick<RowProps, 'leading' | 'onPress'> {
  visit: Visit;
  detail?: string;
}

export function VisitRow({ visit: { vehicleId, qrCode, tasks }, detail, ...row }: Props) {
  const { t } = useTranslation();
  const vehicle = useVehicle(vehicleId);
  const work = tasks.map(({ type }) => t(`tasks.type.${type}`));
  return (
    <Row
      title={qrCode}
      subtitle={dotted(...work, detail)}
      trailing={vehicle && <BatteryBadge percent={vehicle.batteryPct} />}
      {...row}
    />
  );
}
