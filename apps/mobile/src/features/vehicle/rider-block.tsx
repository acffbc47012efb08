import { isBlocked } from '@fleet/domain/rentable';
import type { Vehicle, VehicleStatus } from '@fleet/domain/vehicle';
import { useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
import { useSought } from '../../data/use-searches';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { Banner } from '../../ui/banner';

/** Deliveries are too many to announce, so the one screen that waits for one asks. */
const askEveryMs = 2000;

/** Whether the rider platform knows that this vehicle must not be rented. */
export function RiderBlock({ vehicle: { id, status } }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNow();
  const missing = useSought(id)?.missing ?? false;
  const needsBlock = missing || isBlocked(status);
  const isCurrent = (told: { status: VehicleStatus; missing: boolean } | null) =>
    told?.status === status && (told.missing || !missing);
  const { data } = useQuery(
    useTRPC().vehicles.riderPlatform.queryOptions(
      { id },
      {
        staleTime: 0,
        refetchInterval: ({ state: { data: told } }) =>
          told && needsBlock && !isCurrent(told.confirmed) ? askEveryMs : false,
      },
    ),
  );

  if (!data || !needsBlock) return null;
  if (data.confirmed && isCurrent(data.confirmed)) {
    return (
      <Banner
        tone="neutral"
        icon={ShieldCheck}
        title={t('followUp.block.confirmed')}
        message={t('followUp.block.confirmedAgo', { ago: format.ago(data.confirmed.at, nowMs) })}
      />
    );
  }
  const state = data.failing ? 'failing' : 'sending';
  return (
    <Banner
      tone={data.failing ? 'danger' : 'caution'}
      title={t(`followUp.block.${state}`)}
      message={t(`followUp.block.${state}Hint`)}
    />
  );
}
