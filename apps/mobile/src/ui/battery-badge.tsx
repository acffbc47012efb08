import { chargedFromPct, emptyBelowPct, lowBelowPct } from '@fleet/domain/battery';
import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/format';
import { Badge } from './badge';

export function BatteryBadge({ percent }: { percent: number | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = percent === null ? t('common.unknown') : format.percent(percent);
  return (
    <View accessible role="img" aria-label={format.battery(percent)}>
      <Badge label={label} {...batteryLook(percent)} />
    </View>
  );
}

export function batteryLook(percent: number | null) {
  if (percent === null) return { tone: 'neutral', icon: Battery } as const;
  if (percent < emptyBelowPct) return { tone: 'danger', icon: BatteryWarning } as const;
  if (percent < lowBelowPct) return { tone: 'caution', icon: BatteryLow } as const;
  return { tone: 'good', icon: percent < chargedFromPct ? BatteryMedium : BatteryFull } as const;
}
