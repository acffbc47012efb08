import type { Notice } from '@fleet/domain/notification';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Radar from 'lucide-react-native/icons/radar';
import Truck from 'lucide-react-native/icons/truck';
import { batchIcon, taskIcons, taskName } from './looks';

interface Description {
  title: string;
  detail: string;
  icon: LucideIcon;
  href: `/${string}`;
}

export function describeNotice(t: TFunction, notice: Notice): Description {
  switch (notice.kind) {
    case 'loadHandedOver':
      return {
        title: t('inbox.loadHandedOver'),
        detail: t('inbox.handedOverBy', { name: notice.byName }),
        icon: Truck,
        href: '/van',
      };
    case 'missingSignalled':
      return {
        title: t('inbox.missingSignalled', { code: notice.qrCode }),
        detail: t('inbox.seeWhere'),
        icon: Radar,
        href: `/?vehicle=${notice.vehicleId}`,
      };
    case 'taskAssigned':
      return {
        title: t('inbox.taskAssigned', { task: taskName(t, { ...notice, type: notice.taskType }) }),
        detail: t('inbox.assignedBy', { name: notice.byName }),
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
        detail: t('inbox.assignedBy', { name: notice.byName }),
        icon: batchIcon(notice.batchType),
        href: `/batches/${notice.batchId}`,
      };
    case 'statusSuperseded':
      return {
        title: t('inbox.statusSuperseded', { code: notice.qrCode }),
        detail: t('inbox.supersededBy', {
          name: notice.byName,
          status: t(`common.status.${notice.status}`),
          laterStatus: t(`common.status.${notice.laterStatus}`),
        }),
        icon: ArrowLeftRight,
        href: `/vehicles/${notice.vehicleId}`,
      };
  }
}
