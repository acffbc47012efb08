import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLegText } from '../../i18n/use-leg-text';
import { SearchNotice } from '../../parts/searches';
import { VehicleCommands } from '../../parts/vehicle-commands';
import { taskIcons } from '../../parts/work/looks';
import type { LiveStop } from '../../sync/route/active-route';
import { useAnnouncement } from '../../ui/announce';
import { Badge } from '../../ui/badge';
import { BatteryBadge } from '../../ui/battery-badge';
import { IconButton } from '../../ui/icon-button';
import { Panel } from '../../ui/panel';
import { Inline, Stack } from '../../ui/stack';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { FlagBadge } from './flag-badge';

export function NextStopCard({ stop }: { stop: LiveStop }) {
  const { t } = useTranslation();
  const router = useRouter();
  const legText = useLegText();
  const { vehicleId, vehicle, job, address, leg, flag } = stop;
  useAnnouncement(t('route.nextStop'), job.qrCode, address);

  return (
    <View role="region" aria-label={t('route.nextStop')} aria-live="polite">
      <Panel>
        <Inline align="flex-start">
          <Stack gap="xs" grow>
            <Text variant="label" tone="inkMuted">
              {t('route.nextStopIn', { way: legText(leg) })}
            </Text>
            <Text variant="display">{job.qrCode}</Text>
            {address ? <Text>{address}</Text> : null}
          </Stack>
          {vehicle && (
            <IconButton
              label={t('route.openVehicle')}
              icon={ChevronRight}
              onPress={() => router.push(`/vehicles/${vehicleId}`)}
            />
          )}
        </Inline>
        <Inline wrap>
          <FlagBadge flag={flag} />
          {job.task && (
            <Badge
              tone="accent"
              icon={taskIcons[job.task.type]}
              label={t(`tasks.type.${job.task.type}`)}
            />
          )}
          {vehicle && <StatusBadge status={vehicle.status} />}
          {vehicle && <BatteryBadge percent={vehicle.batteryPct} />}
        </Inline>
        <SearchNotice vehicleId={vehicleId} />
        {vehicle && job.task?.type === 'charge' && (
          <VehicleCommands
            key={vehicleId}
            vehicle={vehicle}
            kinds={['open_battery']}
            outcomeAbove
          />
        )}
      </Panel>
    </View>
  );
}
