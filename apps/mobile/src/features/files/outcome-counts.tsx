import { importOutcomes, type ImportReport } from '@fleet/domain/files';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Panel } from '../../ui/panel';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';

const tones = { added: 'good', changed: 'accent', unchanged: 'ink', refused: 'danger' } as const;

export function OutcomeCounts({
  title,
  counts,
}: Pick<ImportReport, 'counts'> & { title?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel title={title}>
      <Inline gap="lg" wrap>
        {importOutcomes.map((outcome) => (
          <View key={outcome} accessible style={styles.figure}>
            <Text variant="display" tone={counts[outcome] > 0 ? tones[outcome] : 'inkMuted'}>
              {format.number(counts[outcome])}
            </Text>
            <Text variant="label" tone="inkMuted">
              {t(`files.outcome.${outcome}`)}
            </Text>
          </View>
        ))}
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
