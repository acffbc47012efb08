import type { ShiftStop } from '@fleet/domain/shift';
import { useRouter } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useClient } from '../../data/root';
import { useSave } from '../../data/use-save';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { MapWithPane } from '../../map/map-with-pane';
import type { Outputs } from '../../sync/api';
import { Banner, ProblemBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Inline } from '../../ui/stack';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { useConfirmDiscard } from '../../ui/use-discard-guard';
import { useWhileInFront } from '../../ui/use-while-in-front';
import { CrewCard } from './crew-card';
import { publicationOf, type Draft } from './draft';
import { LeftOut } from './left-out';
import { MoveSheet } from './move-sheet';
import { PlanMap } from './plan-map';

interface Props {
  draft: Draft;
  onMove: (stop: ShiftStop, staffId: string | null) => void;
  onDrop: () => Promise<void>;
}

export function PlanScreen({ draft, onMove, onDrop }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const { api } = useClient();
  const ago = useFormat().ago(draft.plannedAt, useNow());
  const [openedId, setOpenedId] = useState<string>();
  const [chosen, choose] = useState<ShiftStop>();
  const confirmDiscard = useConfirmDiscard();
  const whileInFront = useWhileInFront();
  const { save, attempt } = useSave('batches', () =>
    whileInFront(() => router.replace('/batches')),
  );

  const drop = () => void onDrop();
  const toggle = (staffId: string) => setOpenedId(staffId === openedId ? undefined : staffId);
  const stopCount = draft.routes.flatMap(({ stops }) => stops).length;

  async function publish() {
    const outcome = await api.shift.publish.mutate(publicationOf(draft));
    // Before the lead is told, so that no restart brings a published plan back.
    await onDrop();
    return outcome;
  }

  function tell({ taskCount, passedOverCount }: Outputs['shift']['publish']) {
    toast.done(t('shift.published', { count: taskCount }));
    if (passedOverCount) toast.info(t('shift.passedOver', { count: passedOverCount }));
  }

  const keys = (
    <>
      <ProblemBanner problem={attempt.problem} />
      <Inline align="stretch">
        <Button
          label={t('shift.change')}
          disabled={attempt.busy}
          onPress={() => (draft.isEdited ? confirmDiscard(drop) : drop())}
        />
        <Button
          grow
          kind="trigger"
          icon={Send}
          label={t('shift.publish')}
          busy={attempt.busy}
          disabled={stopCount === 0}
          onPress={() => save(tell, publish)}
        />
      </Inline>
    </>
  );
  const frame = {
    title: t('shift.review'),
    subtitle: dotted(t('shift.stops', { count: stopCount }), t('shift.planned', { ago })),
    footer: keys,
  };

  if (draft.routes.length === 0) {
    return (
      <Screen {...frame}>
        <Banner tone="caution" message={t('shift.nothingReachable')} />
        <LeftOut plan={draft} onChoose={choose} />
      </Screen>
    );
  }
  return (
    <Screen {...frame} scroll={false} width="full">
      <MapWithPane
        map={<PlanMap draft={draft} openedId={openedId} onOpen={toggle} onChoose={choose} />}
      >
        <ScrollView contentContainerStyle={styles.list}>
          {draft.waiting.length > 0 && (
            <Banner
              tone="caution"
              title={t('shift.waiting', { count: draft.waiting.length })}
              message={draft.isEdited ? undefined : t('shift.waitingHint')}
            />
          )}
          {draft.routes.map((route, crew) => (
            <CrewCard
              key={route.staffId}
              route={route}
              crew={crew}
              isOpen={route.staffId === openedId}
              onPress={() => toggle(route.staffId)}
              onChoose={choose}
            />
          ))}
          <LeftOut plan={draft} onChoose={choose} />
        </ScrollView>
      </MapWithPane>
      {chosen && (
        <MoveSheet plan={draft} stop={chosen} onMove={onMove} onClose={() => choose(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, padding: space.lg } });
