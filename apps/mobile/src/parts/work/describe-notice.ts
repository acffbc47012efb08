import type { Notice } from '@fleet/domain/notification';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { batchIcon, taskIcons, taskName } from './looks';

interface Description {
  title: string;
  detail: string;
  icon: LucideIcon;
  href: `/${string}`;
}

export function describeNotice(t: TFunction, notice: Notice): Description {
  const name = notice.byName;
  switch (notice.kind) {
    case 'taskAssigned':
      return {
        title: t('inbox.taskAssigned', { task: taskName(t, { ...notice, type: notice.taskType }) }),
        detail: t('inbox.assignedBy', { name }),
        icon: taskIcons[notice.taskType],
        href: '/tasks?view=mine',
      };
    case 'batchAssigned':
    case 'batchExtended':
      return {
        title: t(`inbox.${notice.kind}`, {
          batch: t(`batches.name.${notice.batchType}`),
          count: notice.count,
        }),
        detail: t('inbox.assignedBy', { name }),
        icon: batchIcon(notice.batchType),
        href: `/batches/${notice.batchId}`,
      };
    case 'statusSuperseded':
      return {
        title: t('inbox.statusSuperseded', { code: notice.qrCode }),
        detail: t('inbox.supersededBy', {
          name,
          status: t(`common.status.${notice.status}`),
          laterStatus: t(`common.status.${notice.laterStatus}`),
        }),
        icon: ArrowLeftRight,
        href: `/vehicles/${notice.vehicleId}`,
      };
  }
}
