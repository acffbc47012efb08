import { isBlocked } from '@fleet/domain/rentable';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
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
  const { data } = useQuery(
    useTRPC().vehicles.riderPlatform.queryOptions(
      { id },
      {
        staleTime: 0,
        refetchInterval: ({ state: { data: told } }) =>
          told && isBlocked(status) && told.confirmed?.status !== status ? askEveryMs : false,
      },
    ),
  );

  if (!data || !isBlocked(status)) return null;
  if (data.confirmed?.status === status) {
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
