import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { QueryView } from '../../parts/query-view';
import { BatteryBadge } from '../../ui/battery-badge';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';

/** Telemetry from unknown devices is not announced. */
const refetchInterval = 5000;

export function DeviceList() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const now = useNow();
  const query = useQuery(
    useTRPC().devices.unregistered.queryOptions(undefined, { refetchInterval }),
  );
  const register = ({ deviceId }: { deviceId: string }) =>
    router.push({ pathname: '/admin/vehicles/new', params: { device: deviceId } });

  return (
    <QueryView query={query}>
      {(devices) => (
        <DataList
          label={t('registry.tab.devices')}
          items={devices}
          keyOf={({ deviceId }) => deviceId}
          onOpen={register}
          header={devices.length > 0 && <Text tone="inkMuted">{t('registry.devices.about')}</Text>}
          empty={
            <EmptyState
              icon={RadioTower}
              title={t('registry.devices.empty.title')}
              message={t('registry.devices.empty.message')}
            />
          }
          renderRow={(device) => (
            <Row
              icon={RadioTower}
              title={device.deviceId}
              subtitle={t('common.lastSeen', { ago: format.ago(device.lastSeenAt, now) })}
              trailing={<BatteryBadge percent={device.batteryPct} />}
              onPress={() => register(device)}
            />
          )}
          columns={[
            { title: t('registry.device'), flex: 2, render: ({ deviceId }) => deviceId },
            {
              title: t('common.battery'),
              render: ({ batteryPct }) => <BatteryBadge percent={batteryPct} />,
            },
            {
              title: t('registry.devices.firstHeard'),
              render: ({ firstSeenAt }) => format.dateTime(firstSeenAt),
            },
            {
              title: t('registry.lastReport'),
              render: ({ lastSeenAt }) => format.ago(lastSeenAt, now),
            },
          ]}
        />
      )}
    </QueryView>
  );
}
