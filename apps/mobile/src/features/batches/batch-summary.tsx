import { isFinished, type Batch } from '@fleet/domain/batch';
import { canLead } from '@fleet/domain/staff';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { AssignmentSheet, type AssignmentField } from '../../parts/work/assignment';
import { BatchProgress, BatchStatusBadge } from '../../parts/work/batch-row';
import { DueBadge } from '../../parts/work/due-badge';
import { LeadKeys } from '../../parts/work/lead-keys';
import { useLeadActions } from '../../parts/work/use-lead-actions';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/panel';
import { Inline } from '../../ui/stack';

export function BatchSummary({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const isLead = canLead(useMe());
  return (
    <>
      {batch.status === 'draft' && <Banner message={t('batches.draftNotice')} />}
      {batch.status === 'completed' && (
        <Banner
          tone="good"
          title={t('batches.completed')}
          message={t('batches.outcome', batch.progress)}
        />
      )}
      <Panel>
        <Inline wrap>
          <BatchStatusBadge status={batch.status} />
          <Badge icon={UserRound} label={batch.assigneeName ?? t('tasks.assignee.none')} />
          {!isFinished(batch) && batch.dueAt !== null && <DueBadge dueAt={batch.dueAt} />}
        </Inline>
        <Inline>
          <BatchProgress batch={batch} />
        </Inline>
      </Panel>
      {isLead && !isFinished(batch) && <BatchKeys batch={batch} />}
    </>
  );
}

function BatchKeys({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const router = useRouter();
  const actions = useLeadActions('batches', batch.id);
  const [field, setField] = useState<AssignmentField>();
  const addVehicles = {
    icon: Plus,
    label: t('batches.add.vehicles'),
    onPress: () => router.push(`/batches/${batch.id}/add?kind=${batch.type}`),
  };
  return (
    <>
      <LeadKeys work={batch} actions={actions} onEdit={setField} more={[addVehicles]} />
      <AssignmentSheet
        work={batch}
        field={field}
        onChange={actions.change}
        onClose={() => setField(undefined)}
      />
    </>
  );
}
