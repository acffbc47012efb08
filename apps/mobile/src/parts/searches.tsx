import type { FailedSearch } from '@fleet/domain/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useSought } from '../data/use-searches';
import { dotted } from '../i18n/dotted';
import { useFormat } from '../i18n/format';
import { useNow } from '../i18n/use-now';
import { Badge } from '../ui/badge';
import { Banner } from '../ui/banner';
import type { Action } from '../ui/button';

const searchesShown = 3;

export function useSearchText() {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNow();
  return ({ staffName: name, at, address, fromPinM }: FailedSearch) => {
    const fromPin =
      fromPinM !== null && t('followUp.search.fromPin', { distance: format.distance(fromPinM) });
    const who = t('followUp.search.byWhom', { name, ago: format.ago(at, nowMs) });
    return dotted(who, address, fromPin);
  };
}

function useLook(vehicleId: string) {
  const { t } = useTranslation();
  const sought = useSought(vehicleId);
  if (!sought) return undefined;
  return sought.missing
    ? ({ ...sought, tone: 'danger', label: t('followUp.search.missing') } as const)
    : ({ ...sought, tone: 'caution', label: t('followUp.search.once') } as const);
}

/** Like the notice, it draws nothing unless a search has failed. */
export function SearchBadge({ vehicleId }: { vehicleId: string }) {
  const look = useLook(vehicleId);
  return look && <Badge icon={SearchX} tone={look.tone} label={look.label} />;
}

/** Tells the next person who has looked already, where and when. */
export function SearchNotice({ vehicleId, action }: { vehicleId: string; action?: Action }) {
  const look = useLook(vehicleId);
  const searchText = useSearchText();
  if (!look) return null;
  const message = look.searches.slice(0, searchesShown).map(searchText).join('\n');
  return (
    <Banner icon={SearchX} tone={look.tone} title={look.label} message={message} action={action} />
  );
}
