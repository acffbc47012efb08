import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Move from 'lucide-react-native/icons/move';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import type { StopFlag } from '../../sync/route/active-route';
import { Badge } from '../../ui/badge';

const icons = { served: CheckCheck, gone: MapPinOff, rented: Navigation, moved: Move };

export function FlagBadge({ flag }: { flag: StopFlag | undefined }) {
  const { t } = useTranslation();
  return flag && <Badge tone="caution" icon={icons[flag]} label={t(`route.flag.${flag}`)} />;
}
