import type { Leg } from '@fleet/domain/route';
import { useTranslation } from 'react-i18next';
import { useFormat } from './format';

/** "1.2 km · 4 min". No travel time is known to the second, so the least is a minute. */
export function useLegText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ distanceM, durationS }: Pick<Leg, 'distanceM' | 'durationS'>) =>
    t('route.totals', {
      distance: format.distance(distanceM),
      duration: format.duration(Math.max(durationS, 60)),
    });
}
