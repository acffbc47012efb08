import { maxListedTasks, type TaskFilter } from '@fleet/domain/task';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useTasks } from '../../data/use-tasks';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/states';
import { TaskList } from './task-list';

export function UnitTasks({ filter, onClear }: { filter: TaskFilter; onClear: () => void }) {
  const { t } = useTranslation();
  const limit = useFormat().number(maxListedTasks);
  const query = useTasks(filter);

  const whyEmpty = reasonForNone(filter);
  const empty = (
    <EmptyState
      icon={ListChecks}
      title={t(`tasks.empty.${whyEmpty}.title`)}
      message={t(`tasks.empty.${whyEmpty}.message`)}
      action={
        whyEmpty === 'unit' ? undefined : { label: t('common.clearFilters'), onPress: onClear }
      }
    />
  );
  return (
    <QueryView query={query}>
      {({ items, truncated }) => (
        <TaskList
          label={t('tasks.unit')}
          tasks={items}
          header={truncated && <Banner message={t('tasks.truncated', { limit })} />}
          empty={empty}
        />
      )}
    </QueryView>
  );
}

function reasonForNone({ doneToday, zoneId, unitId }: TaskFilter) {
  if (doneToday) return 'done';
  return (zoneId ?? unitId) ? 'filtered' : 'unit';
}
