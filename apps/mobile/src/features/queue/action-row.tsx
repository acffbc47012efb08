import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import type { QueuedAction } from '../../sync/queue/queue-store';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { describeWork } from './describe-work';

export function ActionRow({ action, children }: PropsWithChildren<{ action: QueuedAction }>) {
  const { t } = useTranslation();
  const ago = useFormat().ago(action.createdAt, useNow());
  const vehicle = useVehicle(action.body.vehicleId);
  const { what, words } = describeWork(t, action);

  return (
    <Row
      title={vehicle?.qrCode ?? t('queue.unknownVehicle')}
      subtitle={t('queue.doneAgo', { what, ago })}
    >
      <Stack gap="md" style={{ marginTop: space.xs }}>
        {words ? <Text>{words}</Text> : null}
        {children}
      </Stack>
    </Row>
  );
}
