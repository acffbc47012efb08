import { telemetryKeptDays } from '@fleet/domain/history';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { Chip, ChipRow } from '../../ui/chip';
import { Stack } from '../../ui/stack';
import { QueryView } from '../query-view';
import { HistoryView } from './history-view';
import { useHistory, type Period } from './use-history';

const dayParam = (period: Period) =>
  period === 'lastDay' ? undefined : lightFormat(period, 'yyyy-MM-dd');

/** Where a vehicle's device has reported from, and its battery, for the day in the address. */
export const VehicleHistory = memo(function VehicleHistory({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { day } = useLocalSearchParams<{ day?: string }>();
  const today = startOfDay(useNow());
  const days = Array.from({ length: telemetryKeptDays + 1 }, (_, back) => subDays(today, back));
  const periods: Period[] = ['lastDay', ...days.map(Number)];
  const period = periods.find((each) => dayParam(each) === day) ?? 'lastDay';
  const query = useHistory(vehicleId, period);

  return (
    <Stack>
      <ChipRow>
        {periods.map((each) => (
          <Chip
            key={each}
            label={each === 'lastDay' ? t('history.lastDay') : format.date(each)}
            selected={each === period}
            onPress={() => router.setParams({ day: dayParam(each) })}
          />
        ))}
      </ChipRow>
      <QueryView query={query}>
        {(history) => <HistoryView key={`${vehicleId} ${period}`} history={history} />}
      </QueryView>
    </Stack>
  );
});
