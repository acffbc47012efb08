import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import { dotted } from '../i18n/dotted';
import { useNow } from '../i18n/use-now';
import { BatteryBadge } from '../ui/battery-badge';
import { Row, type RowProps } from '../ui/row';
import { StatusMark } from '../ui/status-badge';

interface Props extends Pick<RowProps, 'trailing' | 'action' | 'onPress' | 'children'> {
  vehicle: Pick<Vehicle, 'qrCode' | 'type' | 'status' | 'batteryPct' | 'lastTelemetryAt'>;
  /** Follows the status on the second line, in place of the vehicle's type. */
  detail?: string;
}

/** A vehicle in any list. It ends in the battery level unless given something else. */
export function VehicleRow({ vehicle, detail, trailing, ...row }: Props) {
  const { t } = useTranslation();
  const offline = isOffline(vehicle, useNow());
  const facts = dotted(
    t(`common.status.${vehicle.status}`),
    offline && t('common.offline'),
    detail ?? t(`common.vehicleType.${vehicle.type}`),
  );
  return (
    <Row
      title={vehicle.qrCode}
      subtitle={facts}
      leading={<StatusMark status={vehicle.status} offline={offline} />}
      trailing={trailing ?? <BatteryBadge percent={vehicle.batteryPct} />}
      {...row}
    />
  );
}
