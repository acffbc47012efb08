import type { Leg } from '@fleet/domain/route';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';

/** Draws nothing for a way that is all on roads. */
export function EstimateBadge({ legs }: { legs: Leg[] }) {
  const { t } = useTranslation();
  const count = legs.filter(({ estimated }) => estimated).length;
  if (count === 0) return null;
  const label = t(count === legs.length ? 'route.estimated' : 'route.partlyEstimated');
  return <Badge tone="caution" icon={Ruler} label={label} />;
}
