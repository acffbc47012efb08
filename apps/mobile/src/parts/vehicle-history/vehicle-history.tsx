import { telemetryKeptDays } from '@fleet/domain/telemetry-message';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { Chip, ChipRow } from '../../ui/chip';
import { Stack } from '../../ui/stack';
import { QueryView } from '../query-view';
import { HistoryView } from './history-view';
import { useHistory, type Period } from './use-history';

/** Where a vehicle's device has reported from, and its battery, for one day at a time. */
export const VehicleHistory = memo(function VehicleHistory({ vehicleId }: { vehicleId: string }) {
  const [period, setPeriod] = useState<Period>('lastDay');
  const query = useHistory(vehicleId, period);
  return (
    <Stack>
      <PeriodPicker value={period} onChange={setPeriod} />
      <QueryView query={query}>
        {(history) => <HistoryView key={`${vehicleId} ${period}`} history={history} />}
      </QueryView>
    </Stack>
  );
});

function PeriodPicker({ value, onChange }: { value: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = startOfDay(useNow());
  const days = Array.from({ length: telemetryKeptDays + 1 }, (_, back) => subDays(today, back));
  const periods: Period[] = ['lastDay', ...days.map(Number)];

  return (
    <ChipRow>
      {periods.map((period) => (
        <Chip
          key={period}
          label={period === 'lastDay' ? t('history.lastDay') : format.date(period)}
          selected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </ChipRow>
  );
}
