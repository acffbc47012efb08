import { moveSchema } from '@fleet/domain/custody';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDuty } from '../../data/duty';
import { useIsFleetLoaded } from '../../data/fleet';
import { useMyLoad } from '../../data/use-van';
import { CodeScanner } from '../../parts/code-scanner/code-scanner';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { LoadList } from './load-list';
import { useMoveByScan } from './use-move-by-scan';

const destinations = moveSchema.shape.to.options;

export function MoveScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ to?: string; leaving?: string }>();
  const to = destinations.find((each) => each === params.to) ?? 'depot';
  const load = useMyLoad();
  const { leave } = useDuty();
  const { takeScan, caption } = useMoveByScan(to);
  const isEmpty = useIsFleetLoaded() && load.length === 0;
  const endsDuty = isEmpty && params.leaving !== undefined;

  function finish() {
    if (endsDuty) leave();
    goBack('/van');
  }

  return (
    <Screen
      title={t('van.scan.title')}
      subtitle={t('van.count', { count: load.length })}
      back="/van"
      footer={
        <Button
          kind="trigger"
          label={t(endsDuty ? 'van.leaving.finish' : 'common.done')}
          onPress={finish}
        />
      }
    >
      <Stack gap="sm">
        <Segmented
          label={t('van.scan.where')}
          options={destinations.map((value) => ({ value, label: t(`van.scan.to.${value}`) }))}
          value={to}
          onChange={(value) => router.setParams({ to: value })}
        />
        <Text variant="small" tone="inkMuted">
          {t(`van.scan.hint.${to}`)}
        </Text>
      </Stack>
      <CodeScanner onText={takeScan} caption={caption} style={styles.finder} />
      {load.length > 0 && <LoadList load={load} title={t('van.scan.onBoard')} />}
      {isEmpty && to !== 'van' && <Banner tone="good" title={t('van.empty.title')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ finder: { height: 340 } });
