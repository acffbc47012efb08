import type { BatchAddition, BatchConflict } from '@fleet/domain/batch';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { toast } from '../../ui/toast';

export function useAddVehicles(onAdded: (conflicts: BatchConflict[]) => void) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { run, busy, problem } = useAttempt();

  const add = (addition: BatchAddition) =>
    run(async () => {
      const { conflicts } = await api.batches.addVehicles.mutate(addition);
      const count = addition.vehicleIds.length - conflicts.length;
      if (count) toast.done(t('batches.add.done', { count }));
      onAdded(conflicts);
    });
  return { add, busy, problem };
}
