import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { useDuty } from '../../data/duty';
import { useMe } from '../../data/me';
import { useActiveBatches } from '../../data/use-batches';
import { useMyTasks } from '../../data/use-tasks';
import { QueryView } from '../../parts/query-view';
import { BatchRow } from '../../parts/work/batch-row';
import { LongPanel } from '../../ui/long-panel';
import { EmptyState } from '../../ui/states';
import { OffDutyNotice } from './off-duty-notice';
import { TaskList } from './task-list';

/** More would push the tasks out of view. */
const batchesShown = 3;

export function MyTasks() {
  const { t } = useTranslation();
  const router = useRouter();
  const myId = useMe().id;
  const query = useMyTasks();
  const batches = useActiveBatches()
    .filter(({ assigneeId }) => assigneeId === myId)
    .sort((a, b) => b.progress.pending - a.progress.pending);

  const isOffline = useIsOffline();
  const mayGoOnDuty = useDuty().state === 'off' && !isOffline;

  const header = (mayGoOnDuty || batches.length > 0) && (
    <>
      {mayGoOnDuty && <OffDutyNotice />}
      <LongPanel items={batches} shownAtFirst={batchesShown}>
        {(batch) => (
          <BatchRow
            key={batch.id}
            batch={batch}
            onPress={() => router.push(`/batches/${batch.id}`)}
          />
        )}
      </LongPanel>
    </>
  );

  const empty = (
    <EmptyState
      icon={ListChecks}
      title={t('tasks.empty.mine.title')}
      message={t('tasks.empty.mine.message')}
      action={{
        label: t('tasks.empty.showUnit'),
        onPress: () => router.setParams({ view: 'unit' }),
      }}
    />
  );
  return (
    <QueryView query={query}>
      {(tasks) => <TaskList label={t('tasks.mine')} tasks={tasks} header={header} empty={empty} />}
    </QueryView>
  );
}
