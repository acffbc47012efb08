import type { Swap, SwapState } from '@fleet/domain/swap';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { useNow } from '../i18n/use-now';
import { Badge } from '../ui/badge';
import { Row, type RowProps } from '../ui/row';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import type { Tone } from '../ui/theme';
import { space } from '../ui/theme';
import { taskIcons } from './work/looks';

const looks: Record<SwapState, { tone: Tone; icon: LucideIcon }> = {
  verified: { tone: 'good', icon: BadgeCheck },
  waiting: { tone: 'accent', icon: Radio },
  unverified: { tone: 'danger', icon: CircleAlert },
};

export function SwapBadge({ state }: { state: SwapState }) {
  const { t } = useTranslation();
  return <Badge label={t(`followUp.swap.state.${state}`)} {...looks[state]} />;
}

export function useRiseText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ fromPct, toPct }: Swap) => {
    if (fromPct === null || toPct === null) return t('followUp.swap.noLevel');
    if (fromPct === toPct) return t('followUp.swap.noRise', { level: format.percent(toPct) });
    return t('followUp.swap.rise', { from: format.percent(fromPct), to: format.percent(toPct) });
  };
}

export function SwapRow({ swap, ...row }: { swap: Swap } & Pick<RowProps, 'title' | 'onPress'>) {
  const format = useFormat();
  const nowMs = useNow();
  const riseText = useRiseText();
  return (
    <Row
      {...row}
      icon={taskIcons.charge}
      subtitle={`${swap.staffName} · ${format.ago(swap.doneAt, nowMs)}`}
    >
      <Inline wrap style={{ marginTop: space.xs }}>
        <SwapBadge state={swap.state} />
        <Text variant="small">{riseText(swap)}</Text>
      </Inline>
    </Row>
  );
}
