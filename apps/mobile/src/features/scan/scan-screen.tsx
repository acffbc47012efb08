import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCommandRun, type SentCommands } from '../../data/use-command-run';
import { CodeScanner } from '../../parts/code-scanner/code-scanner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { useIsCramped, useIsDesk } from '../../ui/theme';
import { BulkBar, type BulkSheet } from './bulk-bar';
import { ClearListKey } from './clear-list-key';
import { ScannedVehicles } from './scanned-vehicles';
import { useScanList } from './use-scan-list';
import { useTakeScan } from './use-take-scan';

export const ScanScreen = memo(function ScanScreen() {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const isCramped = useIsCramped();
  const list = useScanList();
  const takeScan = useTakeScan(list);
  const run = useCommandRun(list.sent, list.setSent);
  const [sheet, setSheet] = useState<BulkSheet>();
  const [reviewed, setReviewed] = useState<SentCommands>();

  const isBulk = list.mode === 'bulk';
  const count = list.vehicles.length;
  const latest = isBulk ? list.vehicles.at(-1) : undefined;
  const hasNewResults = run.isSending || (list.sent !== undefined && list.sent !== reviewed);
  // A phone has room for the camera or for the results, but not for both.
  const isReviewing = !isDesk && latest !== undefined && hasNewResults;
  const bar = <BulkBar vehicles={list.vehicles} run={run} sheet={sheet} setSheet={setSheet} />;

  return (
    <Screen
      title={t('common.section.scan')}
      subtitle={latest && t('scan.list.count', { count })}
      back={false}
      width={isBulk ? 'wide' : 'reading'}
      actions={latest && <ClearListKey onClear={list.clear} />}
      footer={isBulk && !isDesk && (count > 0 || !isCramped) && bar}
    >
      <Stack gap={isDesk ? 'xl' : 'md'} style={[styles.fill, isDesk && styles.sideBySide]}>
        <Stack gap="md" grow={isDesk} style={!isReviewing && styles.fill}>
          <Segmented
            label={t('scan.mode.label')}
            options={[
              { value: 'single', label: t('scan.mode.single'), icon: ScanLine },
              { value: 'bulk', label: t('scan.mode.bulk'), icon: ListChecks },
            ]}
            value={list.mode}
            onChange={list.setMode}
          />
          {isReviewing ? (
            <Button
              label={t('scan.list.more')}
              icon={ScanLine}
              onPress={() => setReviewed(list.sent)}
            />
          ) : (
            <CodeScanner
              onText={takeScan}
              paused={sheet !== undefined}
              caption={latest && t('scan.list.running', { total: count, code: latest.qrCode })}
              style={isDesk ? styles.deskFinder : styles.fill}
            />
          )}
        </Stack>
        {isBulk && (
          <Stack grow={isDesk}>
            {isDesk && bar}
            <ScannedVehicles list={list} results={run.results} />
          </Stack>
        )}
      </Stack>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  deskFinder: { height: 520 },
});
