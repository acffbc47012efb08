import { batchSize, isFinished, type Batch, type BatchStatus } from '@fleet/domain/batch';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, type Tone } from '../../ui/theme';
import { DueBadge } from './due-badge';
import { batchIcon } from './looks';

export function BatchRow({ batch, onPress }: { batch: Batch; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const assignee = batch.assigneeName ?? t('tasks.assignee.none');
  return (
    <Row
      icon={batchIcon(batch.type)}
      title={t(`batches.name.${batch.type}`)}
      subtitle={`${assignee} · ${format.dateTime(batch.createdAt)}`}
      onPress={onPress}
    >
      <Stack gap="sm" style={{ marginTop: space.xs }}>
        <Inline>
          {batch.status !== 'active' && <BatchStatusBadge status={batch.status} />}
          <BatchProgress batch={batch} />
        </Inline>
        {!isFinished(batch) && batch.dueAt !== null && <DueBadge dueAt={batch.dueAt} />}
      </Stack>
    </Row>
  );
}

/** Takes the rest of its line. */
export function BatchProgress({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const total = batchSize(batch);
  const finished = total - batch.progress.pending;
  return (
    <Inline grow>
      <Stack grow>
        <ProgressBar label={t('batches.field.progress')} value={finished} total={total} />
      </Stack>
      <Text variant="label">{t('batches.progress', { finished, total })}</Text>
    </Inline>
  );
}

const statusTones: Record<BatchStatus, Tone> = {
  draft: 'caution',
  active: 'accent',
  completed: 'good',
  cancelled: 'neutral',
};

export function BatchStatusBadge({ status }: { status: BatchStatus }) {
  const { t } = useTranslation();
  return <Badge tone={statusTones[status]} label={t(`batches.status.${status}`)} />;
}
