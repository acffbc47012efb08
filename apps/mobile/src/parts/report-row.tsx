import { useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { useNow } from '../i18n/use-now';
import type { ShownReport } from '../sync/pending-reports';
import { Badge } from '../ui/badge';
import { ReportMark, ReportStatusBadge, SeverityBadge } from '../ui/report-look';
import { Row } from '../ui/row';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

export function ReportRow({ report, withCode }: { report: ShownReport; withCode?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const category = t(`reports.category.${report.category}`);
  return (
    <Row
      title={withCode ? `${report.qrCode} · ${category}` : category}
      subtitle={`${report.staffName} · ${format.ago(report.createdAt, useNow())}`}
      leading={<ReportMark {...report} />}
      onPress={() => router.push(`/reports/${report.id}`)}
    >
      {report.description ? (
        <Text variant="small" numberOfLines={2}>
          {report.description}
        </Text>
      ) : null}
      <Inline wrap gap="xs" style={{ marginTop: space.xs }}>
        <SeverityBadge severity={report.severity} />
        <ReportState report={report} />
      </Inline>
    </Row>
  );
}

export function ReportState({ report }: { report: ShownReport }) {
  return report.isUnsent ? <NotSentBadge /> : <ReportStatusBadge status={report.status} />;
}

export function NotSentBadge() {
  const { t } = useTranslation();
  return <Badge tone="caution" icon={CloudUpload} label={t('vehicle.notSent')} />;
}
