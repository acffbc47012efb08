import { canLead } from '@fleet/domain/staff';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useMe } from '../data/me';
import { useBatch } from '../data/use-batches';
import { useTasks } from '../data/use-tasks';
import { Button } from '../ui/button';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';
import { BatchRow } from './work/batch-row';
import { TaskRow } from './work/task-row';

/** A vehicle's open tasks, and the batch that is waiting for it. */
export function VehicleWork({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const tasks = useTasks({ vehicleId }).data?.items;
  const batch = useBatch(tasks?.find(({ batchId }) => batchId !== null)?.batchId).data;
  const hasWork = Boolean(tasks?.length);

  const newTask = canLead(useMe()) && (
    <Button
      kind="quiet"
      icon={Plus}
      label={t('tasks.create.title')}
      onPress={() => router.push(`/tasks/new?vehicle=${vehicleId}`)}
    />
  );
  return (
    <Panel title={t('tasks.onVehicle.title')} action={newTask} flush={hasWork}>
      {tasks?.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {batch && <BatchRow batch={batch} onPress={() => router.push(`/batches/${batch.id}`)} />}
      {!hasWork && (
        <Text tone="inkMuted">{t(tasks ? 'tasks.onVehicle.none' : 'tasks.onVehicle.unknown')}</Text>
      )}
    </Panel>
  );
}
