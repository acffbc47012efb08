import { provingRisePct, type Swap } from '@fleet/domain/swap';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSwaps } from '../../data/use-swaps';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { SwapBadge, SwapRow, useRiseText } from '../../parts/swap-row';
import { taskIcons } from '../../parts/work/looks';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/table';
import { Text } from '../../ui/text';

export function SwapList() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const riseText = useRiseText();
  const open = ({ vehicleId }: Swap) => router.push(`/vehicles/${vehicleId}`);

  const columns: Column<Swap>[] = [
    {
      title: t('followUp.field.vehicle'),
      render: ({ qrCode }) => <Text variant="strong">{qrCode}</Text>,
    },
    { title: t('followUp.field.proof'), render: ({ state }) => <SwapBadge state={state} /> },
    { title: t('followUp.field.battery'), render: riseText },
    { title: t('followUp.field.doneBy'), render: ({ staffName }) => staffName },
    { title: t('followUp.field.when'), render: ({ doneAt }) => format.dateTime(doneAt) },
  ];

  return (
    <QueryView query={useSwaps()}>
      {(swaps) => (
        <DataList
          label={t('followUp.view.swaps')}
          items={swaps}
          keyOf={({ taskId }) => taskId}
          columns={columns}
          onOpen={open}
          renderRow={(swap) => (
            <SwapRow swap={swap} title={swap.qrCode} onPress={() => open(swap)} />
          )}
          empty={
            <EmptyState
              icon={taskIcons.charge}
              title={t('followUp.swap.empty.title')}
              message={t('followUp.swap.empty.message', { points: provingRisePct })}
            />
          }
        />
      )}
    </QueryView>
  );
}
