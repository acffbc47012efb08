import { useRouter } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { useReports } from '../../data/use-reports';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { ReportRow, ReportState } from '../../parts/report-row';
import type { ShownReport } from '../../sync/pending-reports';
import { DataList } from '../../ui/data-list';
import { ReportMark, SeverityBadge } from '../../ui/report-look';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { ReportFilters, useReportFilter } from './report-filters';

export function ReportsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { filter, isNarrowed, clear } = useReportFilter();
  const { query, reports } = useReports(filter);
  const columns = useColumns();
  const isKnown = query.data !== undefined || reports.length > 0;

  return (
    <Screen
      title={t('common.section.reports')}
      back="/more"
      width="wide"
      scroll={false}
      toolbar={<ReportFilters filter={filter} />}
    >
      <QueryView query={{ ...query, data: isKnown ? reports : undefined }}>
        {(items) => (
          <DataList
            label={t('common.section.reports')}
            items={items}
            keyOf={({ id }) => id}
            renderRow={(report) => <ReportRow withCode report={report} />}
            columns={columns}
            onOpen={({ id }) => router.push(`/reports/${id}`)}
            onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
            loadingMore={query.isFetchingNextPage}
            empty={
              <EmptyState
                icon={ClipboardCheck}
                title={t('reports.list.empty')}
                message={t(
                  isNarrowed ? 'reports.list.filteredMessage' : 'reports.list.emptyMessage',
                )}
                action={
                  isNarrowed ? { label: t('common.clearFilters'), onPress: clear } : undefined
                }
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function useColumns(): Column<ShownReport>[] {
  const { t } = useTranslation();
  const format = useFormat();
  return [
    { title: t('reports.fact.vehicle'), minWidth: 60, render: ({ qrCode }) => qrCode },
    {
      title: t('reports.fact.issue'),
      flex: 3,
      render: (report) => (
        <>
          <ReportMark {...report} />
          <Stack grow gap="xs">
            <Text>{t(`reports.category.${report.category}`)}</Text>
            {report.description ? (
              <Text variant="small" tone="inkMuted" numberOfLines={2}>
                {report.description}
              </Text>
            ) : null}
          </Stack>
        </>
      ),
    },
    {
      title: t('reports.fact.severity'),
      flex: 1.1,
      minWidth: 88,
      render: (report) => <SeverityBadge {...report} />,
    },
    {
      title: t('reports.fact.status'),
      flex: 1.4,
      minWidth: 108,
      render: (report) => <ReportState report={report} />,
    },
    { title: t('reports.fact.place'), flex: 2, render: ({ address }) => address ?? '' },
    { title: t('reports.fact.reportedBy'), flex: 1.5, render: ({ staffName }) => staffName },
    {
      title: t('reports.fact.reported'),
      flex: 1.4,
      render: ({ createdAt }) => format.dateTime(createdAt),
    },
  ];
}
