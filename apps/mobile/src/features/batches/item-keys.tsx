import type { Batch, BatchItem, BatchItemState } from '@fleet/domain/batch';
import { canLead } from '@fleet/domain/staff';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { useWorkActions } from '../../data/use-work-actions';
import { useIsDoneMeant } from '../../parts/work/use-is-done-meant';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import type { Tone } from '../../ui/theme';
import { toast } from '../../ui/toast';

const looks: Record<BatchItemState, { tone: Tone; icon?: LucideIcon }> = {
  pending: { tone: 'neutral' },
  done: { tone: 'good', icon: Check },
  skipped: { tone: 'caution', icon: SkipForward },
};

interface Props {
  batch: Batch;
  item: BatchItem;
  onSkip: () => void;
}

/** What can be done with an item, or else what became of it. */
export function ItemKeys({ batch, item, onSkip }: Props) {
  const { t } = useTranslation();
  const isLead = canLead(useMe());
  const { completeItem } = useWorkActions();
  const isDoneMeant = useIsDoneMeant(item);
  const code = item.qrCode;

  if (batch.status === 'draft' && isLead) return <RemoveKey key={item.id} item={item} />;
  if (batch.status !== 'active' || item.state !== 'pending') {
    return <Badge {...looks[item.state]} label={t(`batches.itemState.${item.state}`)} />;
  }

  async function complete() {
    if (!(await isDoneMeant())) return;
    const refusal = completeItem(item, batch.type);
    if (refusal) toast.refused(refusal);
  }
  return (
    <>
      <Button
        kind="quiet"
        label={t('batches.skip.action')}
        spokenLabel={t('batches.skip.title', { code })}
        onPress={onSkip}
      />
      <Button
        label={t('common.done')}
        spokenLabel={t('batches.doneItem', { code })}
        onPress={() => void complete()}
      />
    </>
  );
}

function RemoveKey({ item: { batchId, vehicleId, qrCode } }: { item: BatchItem }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { run, busy, problem } = useAttempt();
  useEffect(() => {
    if (problem) toast.error(problem);
  }, [problem]);

  return (
    <Button
      label={t('common.remove')}
      spokenLabel={t('batches.removeItem', { code: qrCode })}
      busy={busy}
      onPress={() => run(() => api.batches.removeVehicle.mutate({ id: batchId, vehicleId }))}
    />
  );
}
