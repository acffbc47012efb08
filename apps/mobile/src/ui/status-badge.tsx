import type { VehicleStatus } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';
import { IconTile } from './icon-tile';
import { offlineFill, statusLook, statusRim } from './status';

export function StatusBadge({ status }: { status: VehicleStatus }) {
  const { t } = useTranslation();
  const look = statusLook[status];
  return <Badge label={t(look.label)} icon={look.icon} look={look} />;
}

interface MarkProps {
  status: VehicleStatus;
  offline?: boolean;
  size?: number;
}

/** The status without words, for the start of a row that names it. */
export function StatusMark({ status, offline, size }: MarkProps) {
  const { icon, ...look } = statusLook[status];
  const { fill, onFill } = offline ? { fill: offlineFill, onFill: '#FFFFFF' } : look;
  return <IconTile icon={icon} fill={fill} onFill={onFill} size={size} rim={statusRim} />;
}
