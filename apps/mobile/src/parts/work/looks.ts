import { taskTypeOfBatch, type BatchType } from '@fleet/domain/batch';
import type { Task, TaskType } from '@fleet/domain/task';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const taskIcons: Record<TaskType, LucideIcon> = {
  charge: Zap,
  repair: Wrench,
  collect: Truck,
  redeploy: MapPinned,
  inspect: ScanSearch,
};

export const batchIcon = (type: BatchType) => taskIcons[taskTypeOfBatch[type]];

export function taskName(t: TFunction, { type, qrCode }: Pick<Task, 'type' | 'qrCode'>): string {
  return t('tasks.name', { type: t(`tasks.type.${type}`), code: qrCode });
}
