import type { Task } from '@fleet/domain/task';
import { useTranslation } from 'react-i18next';
import { useDistanceTo } from '../../data/use-distance-to';
import { useFormat } from '../../i18n/format';
import { useConfirm } from '../../ui/confirm';

/** Leaves room for the errors of both the phone's fix and the vehicle's. */
const besideWithinM = 100;

/**
 * Done cannot be taken back: an entry leaves the queue only by the server's answer. Away from the
 * vehicle it is likely to be a slip, so there it asks first.
 */
export function useIsDoneMeant({ vehicleId, qrCode: code }: Pick<Task, 'vehicleId' | 'qrCode'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const metres = useDistanceTo(vehicleId);

  return async () => {
    if (metres !== undefined && metres <= besideWithinM) return true;
    return confirm({
      title: t('tasks.confirmDone.title', { code }),
      message:
        metres === undefined
          ? t('tasks.confirmDone.final')
          : t('tasks.confirmDone.far', { distance: format.distance(metres) }),
      confirmLabel: t('tasks.confirmDone.action'),
    });
  };
}
