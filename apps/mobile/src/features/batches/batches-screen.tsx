import type { Batch } from '@fleet/domain/batch';
import { canLead } from '@fleet/domain/staff';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useBatches } from '../../data/use-batches';
import { useUnitNames } from '../../data/use-unit-names';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { BatchProgress, BatchRow, BatchStatusBadge } from '../../parts/work/batch-row';
import { batchIcon } from '../../parts/work/looks';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/table';
import { Text } from '../../ui/text';

const views = ['open', 'finished'] as const;

export function BatchesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isLead = canLead(useMe());
  const params = useLocalSearchParams<{ view?: string }>();
  const view = views.find((each) => each === params.view) ?? 'open';
  const query = useBatches(view);
  const columns = useColumns();
  const open = ({ id }: Batch) => router.push(`/batches/${id}`);

  return (
    <Screen
      title={t('common.section.batches')}
      back="/more"
      scroll={false}
      width="wide"
      toolbar={
        <Segmented
          label={t('batches.views')}
          options={views.map((value) => ({ value, label: t(`batches.${value}`) }))}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      }
      footer={
        isLead && (
          <Button
            kind="trigger"
            icon={Plus}
            label={t('batches.create.title')}
            onPress={() => router.push('/batches/new')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(batches) => (
          <DataList
            label={t('common.section.batches')}
            items={batches}
            keyOf={({ id }) => id}
            columns={columns}
            onOpen={open}
            renderRow={(batch) => <BatchRow batch={batch} onPress={() => open(batch)} />}
            onEndReached={query.loadMore}
            loadingMore={query.isLoadingMore}
            empty={
              <EmptyState
                icon={Boxes}
                title={t(`batches.empty.${view}.title`)}
                message={t(`batches.empty.${view}.message`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function useColumns(): Column<Batch>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const unitNames = useUnitNames();
  return [
    {
      title: t('batches.field.batch'),
      flex: 1.4,
      render: ({ type }) => (
        <>
          <Icon icon={batchIcon(type)} tone="accent" />
          <Text variant="strong">{t(`batches.name.${type}`)}</Text>
        </>
      ),
    },
    {
      title: t('batches.field.progress'),
      flex: 1.3,
      render: (batch) => <BatchProgress batch={batch} />,
    },
    {
      title: t('tasks.field.status'),
      flex: 0.8,
      minWidth: 96,
      render: ({ status }) => <BatchStatusBadge status={status} />,
    },
    {
      title: t('tasks.field.assignee'),
      render: ({ assigneeName }) => assigneeName ?? t('tasks.assignee.none'),
    },
    { title: t('batches.field.unit'), render: ({ unitId }) => unitNames([unitId]) },
    { title: t('batches.field.created'), render: ({ createdAt }) => format.dateTime(createdAt) },
  ];
}
