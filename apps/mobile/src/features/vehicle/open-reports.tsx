import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOpenReports } from '../../data/use-reports';
import { ReportRow } from '../../parts/report-row';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

export function OpenReports({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { query, reports } = useOpenReports(vehicleId);
  return (
    <Panel
      title={t('vehicle.openReports.title')}
      flush={reports.length > 0}
      action={
        <Button
          kind="quiet"
          label={t('vehicle.openReports.all')}
          onPress={() => router.push(`/reports?status=all&vehicleId=${vehicleId}`)}
          style={{ marginRight: -space.md }}
        />
      }
    >
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      {reports.length === 0 && (
        <Text tone="inkMuted">
          {t(query.data ? 'vehicle.openReports.none' : 'vehicle.openReports.notKnown')}
        </Text>
      )}
    </Panel>
  );
}
