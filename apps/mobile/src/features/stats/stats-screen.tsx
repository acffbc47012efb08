import { statsFilterSchema, type Stats } from '@fleet/domain/stats';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../data/live-query';
import { useFormat } from '../../i18n/format';
import { PlaceChips } from '../../parts/place-chips';
import { QueryView } from '../../parts/query-view';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { Inline, Stack } from '../../ui/stack';
import { useIsDesk } from '../../ui/theme';
import { BatteryChart } from './battery-chart';
import { HeadlineFigures } from './headline-figures';
import { StatusChart } from './status-chart';
import { useLinks } from './use-links';

export function StatsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const isDesk = useIsDesk();
  const filter = statsFilterSchema.safeParse(useLocalSearchParams()).data ?? {};
  const open = useLinks(filter);
  const query = useLiveQuery<Stats>(`stats.byUnit/${JSON.stringify(filter)}`, (socket, handlers) =>
    socket.stats.byUnit.subscribe(filter, handlers),
  );
  const count = query.data?.inZones;
  const Charts = isDesk ? Inline : Stack;

  return (
    <Screen
      width="wide"
      back="/more"
      title={t('common.section.stats')}
      subtitle={
        count === undefined ? undefined : t('stats.inZones', { count, total: format.number(count) })
      }
      toolbar={<PlaceChips filter={filter} onChange={(changed) => router.setParams(changed)} />}
    >
      <QueryView query={query}>
        {(stats) => (
          <>
            {stats.inZones === 0 && <Banner message={t('stats.noVehicles')} />}
            <HeadlineFigures stats={stats} open={open} />
            <Charts gap="lg" align="stretch">
              <Stack grow={isDesk}>
                <StatusChart stats={stats} open={open} />
              </Stack>
              <Stack grow={isDesk}>
                <BatteryChart stats={stats} open={open} />
              </Stack>
            </Charts>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
