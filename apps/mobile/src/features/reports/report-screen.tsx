import { hasPosition } from '@fleet/domain/geo';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useFocus, useVehicle } from '../../data/fleet';
import { useReport, type ReportWithSteps } from '../../data/use-reports';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { ReportState } from '../../parts/report-row';
import { VehicleRow } from '../../parts/vehicle-row';
import { Banner } from '../../ui/banner';
import { Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';
import { reportStatusLook, SeverityBadge } from '../../ui/report-look';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PhotoGrid } from './photo-grid';
import { ReportActions } from './report-actions';

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);
  const report = query.data;
  return (
    <Screen
      title={
        report
          ? t('reports.page.titleOf', { category: t(`reports.category.${report.category}`) })
          : t('reports.page.title')
      }
      subtitle={report?.qrCode}
      back="/reports"
      footer={report && !report.isUnsent && <ReportActions report={report} />}
    >
      <QueryView query={query}>{(known) => <Report report={known} />}</QueryView>
    </Screen>
  );
}

function Report({ report }: { report: ReportWithSteps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const vehicle = useVehicle(report.vehicleId);
  useFocus({ vehicleIds: [report.vehicleId] });

  const coordinates = hasPosition(report)
    ? `${report.lat.toFixed(5)}, ${report.lon.toFixed(5)}`
    : t('common.unknown');
  return (
    <>
      {report.isUnsent && (
        <Banner tone="caution" icon={CloudUpload} message={t('reports.page.unsent')} />
      )}
      <Panel>
        <PhotoGrid photoIds={report.photoIds} isUnsent={report.isUnsent ?? false} />
        {report.description ? <Text selectable>{report.description}</Text> : null}
        <Facts
          items={[
            { label: t('reports.fact.severity'), value: <SeverityBadge {...report} /> },
            { label: t('reports.fact.status'), value: <ReportState report={report} /> },
            { label: t('reports.fact.reportedBy'), value: report.staffName },
            { label: t('reports.fact.reported'), value: format.dateTime(report.createdAt) },
            { label: t('reports.fact.place'), value: report.address ?? coordinates, wide: true },
          ]}
        />
      </Panel>
      {vehicle && (
        <Panel flush>
          <VehicleRow vehicle={vehicle} onPress={() => router.push(`/vehicles/${vehicle.id}`)} />
        </Panel>
      )}
      {report.steps.length > 0 && (
        <Panel flush title={t('reports.page.progress')}>
          {report.steps.map((step) => (
            <Row
              key={step.id}
              title={t(`reports.page.step.${step.status}`)}
              subtitle={`${format.dateTime(step.at)} · ${step.staffName}`}
              icon={reportStatusLook[step.status].icon}
            >
              {step.note ? <Text variant="small">{step.note}</Text> : null}
            </Row>
          ))}
        </Panel>
      )}
    </>
  );
}
