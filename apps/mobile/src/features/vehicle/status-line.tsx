import type { Vehicle } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useStaff } from '../../data/organisation';
import { useUnsentActions } from '../../data/queue';
import { NotSentBadge } from '../../parts/report-row';
import { Inline, Stack } from '../../ui/stack';
import { StatusMark } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { useIsCramped } from '../../ui/theme';

export function StatusLine({ vehicle: { id, status, locked, holderId } }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const isUnsent = useUnsentActions().some(({ body }) => body.vehicleId === id);
  const lock = locked === null ? 'lockUnknown' : locked ? 'locked' : 'unlocked';
  return (
    <Inline gap={isCramped ? 'sm' : 'md'}>
      <StatusMark status={status} size={isCramped ? 36 : 56} />
      <Stack grow gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {t(`common.status.${status}`)}
        </Text>
        <Inline wrap>
          <Text tone="inkMuted">
            {t(`vehicle.${lock}`)}
            {holderId !== null && <Holder staffId={holderId} />}
            {holderId === null && status === 'collected' && ` · ${t('van.atDepot')}`}
          </Text>
          {isUnsent && <NotSentBadge />}
        </Inline>
      </Stack>
    </Inline>
  );
}

function Holder({ staffId }: { staffId: string }) {
  const { t } = useTranslation();
  const me = useMe();
  const name = useStaff().data?.find(({ id }) => id === staffId)?.displayName;
  if (staffId === me.id) return ` · ${t('vehicle.heldByYou')}`;
  return ` · ${name ? t('vehicle.heldBy', { name }) : t('vehicle.heldByColleague')}`;
}
