import type { Batch } from '@fleet/domain/batch';
import { canLead } from '@fleet/domain/staff';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { useBatch } from '../../data/use-batches';
import { useUnitNames } from '../../data/use-unit-names';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { SubmitKey } from '../../parts/submit-key';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { BatchSummary } from './batch-summary';
import { ConflictNotice, skippedParam } from '../../parts/work/conflict-notice';
import { ItemList } from './item-list';

export function BatchScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const unitNames = useUnitNames();
  const isLead = canLead(useMe());
  const { id, skipped } = useLocalSearchParams<{ id: string; skipped?: string }>();
  const query = useBatch(id);
  const batch = query.data;

  const buildRoute = batch?.status === 'active' && (
    <Button
      kind="trigger"
      icon={Route}
      label={t('batches.buildRoute')}
      onPress={() => router.dismissTo(`/route?batch=${id}`)}
    />
  );
  const start = batch?.status === 'draft' && isLead && <StartDraft batch={batch} />;

  return (
    <Screen
      title={batch ? t(`batches.name.${batch.type}`) : t('batches.field.batch')}
      subtitle={batch && dotted(unitNames([batch.unitId]), format.dateTime(batch.createdAt))}
      back="/batches"
      scroll={false}
      width="wide"
      footer={buildRoute || start}
    >
      <QueryView query={query}>
        {(loaded) => (
          <ItemList
            batch={loaded}
            header={
              <>
                <ConflictNotice skipped={skipped} />
                <BatchSummary batch={loaded} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function StartDraft({ batch: { id } }: { batch: Batch }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { api } = useClient();
  const { run, busy, problem } = useAttempt();

  async function start() {
    const { conflicts } = await api.batches.activate.mutate({ id });
    router.setParams({ skipped: skippedParam(conflicts) });
  }
  return (
    <SubmitKey
      icon={Play}
      label={t('batches.activate')}
      attempt={{ busy, problem }}
      onSubmit={() => run(start)}
    />
  );
}
