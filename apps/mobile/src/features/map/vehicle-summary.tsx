import { distanceM, hasPosition, type Position } from '@fleet/domain/geo';
import { isOffline, type Vehicle } from '@fleet/domain/vehicle';
import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Radar from 'lucide-react-native/icons/radar';
import UserCheck from 'lucide-react-native/icons/user-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useZones } from '../../data/organisation';
import { useClaims } from '../../data/use-tasks';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { SearchBadge } from '../../parts/searches';
import { Badge } from '../../ui/badge';
import { BatteryBadge } from '../../ui/battery-badge';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Inline, Stack } from '../../ui/stack';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { useIsCramped } from '../../ui/theme';

interface Props {
  vehicle: Vehicle;
  me: Position | null;
  isNearest: boolean;
  onClose: () => void;
}

export const VehicleSummary = memo(function VehicleSummary({
  vehicle,
  me,
  isNearest,
  onClose,
}: Props) {
  const { id, qrCode, rangeKm, lastTelemetryAt } = vehicle;
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const nowMs = useNow();
  const claimedBy = useClaims().get(id);
  const zone = useZones().data?.find((each) => each.id === vehicle.zoneId);
  const isCramped = useIsCramped();
  const lines = isCramped ? 'small' : 'body';
  const isPlaced = hasPosition(vehicle);

  const what = [
    t(`common.vehicleType.${vehicle.type}`),
    vehicle.model,
    rangeKm !== null && t('map.summary.range', { distance: format.range(rangeKm) }),
  ];
  const where = [
    zone?.name,
    !vehicle.zoneId && t(isPlaced ? 'common.outsideZones' : 'map.summary.noPosition'),
    lastTelemetryAt
      ? t('common.lastSeen', { ago: format.ago(lastTelemetryAt, nowMs) })
      : t('common.neverReported'),
  ];

  return (
    <Stack gap={isCramped ? 'sm' : 'md'}>
      <Inline>
        <Inline grow wrap gap="md" align="baseline">
          <Text role="heading" aria-level={2} variant="display">
            {qrCode}
          </Text>
          {me && isPlaced && (
            <Text variant="strong" tone="accent">
              {t('map.summary.away', { distance: format.distance(distanceM(me, vehicle)) })}
            </Text>
          )}
        </Inline>
        <IconButton kind="quiet" label={t('common.close')} icon={X} onPress={onClose} />
      </Inline>

      <Inline wrap>
        <StatusBadge status={vehicle.status} />
        <BatteryBadge percent={vehicle.batteryPct} />
        <SearchBadge vehicleId={id} />
        {isNearest && <Badge tone="accent" icon={Radar} label={t('map.nearest')} />}
        {lastTelemetryAt !== null && isOffline(vehicle, nowMs) && (
          <Badge
            tone="caution"
            icon={WifiOff}
            label={t('map.summary.offlineSince', { time: format.dateTime(lastTelemetryAt) })}
          />
        )}
        {claimedBy !== undefined && (
          <Badge
            tone="caution"
            icon={UserCheck}
            label={t('map.summary.claimedBy', { name: claimedBy })}
          />
        )}
      </Inline>

      <Stack gap="xs">
        <Text variant={lines} tone="inkMuted">
          {dotted(...what)}
        </Text>
        <Text variant={lines} tone="inkMuted">
          {dotted(...where)}
        </Text>
      </Stack>

      <Inline>
        <Button
          grow
          label={t('map.summary.details')}
          onPress={() => router.push(`/vehicles/${id}`)}
        />
        <Button
          grow
          kind="trigger"
          label={t('map.summary.navigate')}
          icon={Navigation}
          disabled={!isPlaced}
          onPress={() => router.navigate(`/route?vehicle=${id}`)}
        />
      </Inline>
    </Stack>
  );
});
