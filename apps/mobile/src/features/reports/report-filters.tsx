import { reportFilterSchema, type ReportFilter } from '@fleet/domain/report';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { PlaceChips } from '../../parts/place-chips';
import { Chip } from '../../ui/chip';
import { severityLook } from '../../ui/report-look';
import { Segmented } from '../../ui/segmented';

const views = ['unresolved', 'resolved', 'all'] as const;

/** The filter lives in the address, so it survives a reload and other screens can link to it. */
export function useReportFilter() {
  const router = useRouter();
  const params = useLocalSearchParams();
  const view = views.find((each) => each === params.status) ?? 'unresolved';
  const narrowing = reportFilterSchema.omit({ status: true }).safeParse(params).data ?? {};
  const filter: ReportFilter = { ...narrowing, status: view === 'all' ? undefined : view };
  return {
    filter,
    isNarrowed: Object.values(narrowing).some(Boolean),
    clear: () =>
      router.setParams(Object.fromEntries(Object.keys(narrowing).map((key) => [key, undefined]))),
  };
}

export function ReportFilters({ filter }: { filter: ReportFilter }) {
  const { t } = useTranslation();
  const router = useRouter();
  const vehicle = useVehicle(filter.vehicleId);
  const severity = filter.severity ?? 'high';
  return (
    <>
      <Segmented<string>
        label={t('reports.fact.status')}
        options={views.map((value) => ({ value, label: t(`reports.list.view.${value}`) }))}
        value={filter.status ?? 'all'}
        onChange={(status) => router.setParams({ status })}
      />
      <PlaceChips filter={filter} onChange={(place) => router.setParams(place)}>
        {filter.vehicleId !== undefined && (
          <Chip
            selected
            label={vehicle?.qrCode ?? t('reports.fact.vehicle')}
            onPress={() => router.setParams({ vehicleId: undefined })}
          />
        )}
        <Chip
          label={t(`reports.severity.${severity}`)}
          icon={severityLook[severity].icon}
          selected={filter.severity !== undefined}
          onPress={() => router.setParams({ severity: filter.severity ? undefined : severity })}
        />
      </PlaceChips>
    </>
  );
}
