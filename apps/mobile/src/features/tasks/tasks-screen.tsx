import { canLead } from '@fleet/domain/staff';
import type { TaskFilter } from '@fleet/domain/task';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useMe } from '../../data/me';
import { useClient } from '../../data/root';
import { useMyTasks } from '../../data/use-tasks';
import { PlaceChips } from '../../parts/place-chips';
import { RouteTasksKey } from '../../parts/work/route-tasks-key';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { MyTasks } from './my-tasks';
import { UnitTasks } from './unit-tasks';

const views = ['mine', 'unit'] as const;

export function TasksScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isLead = canLead(useMe());
  const params = useLocalSearchParams<Partial<Record<'view' | 'zone' | 'unit' | 'done', string>>>();
  const view = views.find((each) => each === params.view) ?? (isLead ? 'unit' : 'mine');
  const filter = {
    zoneId: params.zone,
    unitId: params.unit,
    doneToday: params.done === 'today' || undefined,
  };

  const setFilter = ({ zoneId, unitId, doneToday }: TaskFilter) =>
    router.setParams({ zone: zoneId, unit: unitId, done: doneToday ? 'today' : undefined });

  const hasTasks = Boolean(useMyTasks().data?.length);
  const isDriving = useStore(useClient().routes.state, ({ route }) => route !== undefined);

  const newTask = isLead && (
    <Button
      kind="trigger"
      icon={Plus}
      label={t('tasks.create.title')}
      onPress={() => router.push('/tasks/new')}
    />
  );
  const toolbar = (
    <>
      <Segmented
        label={t('tasks.views')}
        options={views.map((value) => ({ value, label: t(`tasks.${value}`) }))}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      {view === 'unit' && (
        <PlaceChips filter={filter} onChange={(place) => setFilter({ ...filter, ...place })}>
          <Chip
            label={t('tasks.doneToday')}
            selected={filter.doneToday === true}
            onPress={() => setFilter({ ...filter, doneToday: !filter.doneToday })}
          />
        </PlaceChips>
      )}
    </>
  );

  return (
    <Screen
      title={t('common.section.tasks')}
      back={false}
      scroll={false}
      width="wide"
      actions={
        <IconButton
          kind="housing"
          icon={Boxes}
          label={t('common.section.batches')}
          onPress={() => router.push('/batches')}
        />
      }
      toolbar={toolbar}
      footer={view === 'mine' && hasTasks && !isDriving ? <RouteTasksKey /> : newTask}
    >
      {view === 'mine' ? <MyTasks /> : <UnitTasks filter={filter} onClear={() => setFilter({})} />}
    </Screen>
  );
}
