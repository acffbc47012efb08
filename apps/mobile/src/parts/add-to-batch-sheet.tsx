import type { BatchConflict } from '@fleet/domain/batch';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../data/use-batches';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Panel } from '../ui/panel';
import { Sheet } from '../ui/sheet';
import { LoadingState } from '../ui/states';
import { Text } from '../ui/text';
import { QueryView } from './query-view';
import { BatchRow } from './work/batch-row';
import { useAddVehicles } from './work/use-add-vehicles';

interface Props {
  vehicleIds: string[];
  onClose: () => void;
  /** The caller shows the conflicts: the vehicles that were left out. */
  onAdded: (conflicts: BatchConflict[]) => void;
}

/** For leads. */
export function AddToBatchSheet({ open, ...props }: Props & { open: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();

  function startNew() {
    props.onClose();
    router.push(`/batches/new?by=selected&vehicles=${props.vehicleIds.join()}`);
  }

  return (
    <Sheet
      open={open}
      title={t('batches.add.title')}
      onClose={props.onClose}
      footer={<Button icon={Plus} label={t('batches.create.title')} onPress={startNew} />}
    >
      <OpenBatches {...props} />
    </Sheet>
  );
}

function OpenBatches({ vehicleIds, onClose, onAdded }: Props) {
  const { t } = useTranslation();
  const query = useBatches('open');
  const { add, busy, problem } = useAddVehicles((conflicts) => {
    onAdded(conflicts);
    onClose();
  });

  if (busy) return <LoadingState />;
  if (query.data?.length === 0) return <Text tone="inkMuted">{t('batches.add.none')}</Text>;
  return (
    <QueryView query={query}>
      {(batches) => (
        <>
          <ProblemBanner problem={problem} />
          <Panel flush>
            {batches.map((batch) => (
              <BatchRow
                key={batch.id}
                batch={batch}
                onPress={() => add({ id: batch.id, vehicleIds })}
              />
            ))}
          </Panel>
          {query.loadMore && (
            <Button
              kind="quiet"
              label={t('batches.add.older')}
              busy={query.isLoadingMore}
              onPress={query.loadMore}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
