import type { CommandKind, CommandState } from '@fleet/domain/command';
import type { LucideIcon } from 'lucide-react-native';
import BatteryPlus from 'lucide-react-native/icons/battery-plus';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';
import type { Tone } from './theme';

export const commandIcons: Record<CommandKind, LucideIcon> = {
  lock: Lock,
  unlock: LockOpen,
  alarm: Siren,
  open_battery: BatteryPlus,
  set_status: Tag,
};

export const commandStateLooks: Record<CommandState, { tone: Tone; icon: LucideIcon }> = {
  sent: { tone: 'accent', icon: Radio },
  confirmed: { tone: 'good', icon: Check },
  failed: { tone: 'danger', icon: CircleAlert },
};

export function CommandStateBadge({ state }: { state: CommandState }) {
  const { t } = useTranslation();
  return <Badge label={t(`scan.state.${state}`)} {...commandStateLooks[state]} />;
}
