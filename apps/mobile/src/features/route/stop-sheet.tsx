import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { VehicleRow } from '../../parts/vehicle-row';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Sheet } from '../../ui/sheet';
import { Inline } from '../../ui/stack';
import { FlagBadge } from './flag-badge';
import type { Drive } from './use-drive';

interface Props {
  drive: Drive;
  /** Open while this is a stop ahead. */
  vehicleId: string | undefined;
  onClose: () => void;
}

/** Moves a stop without dragging. */
export function StopSheet({ drive: { stops, move }, vehicleId, onClose }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const index = stops.findIndex((stop) => stop.vehicleId === vehicleId);
  const stop = stops[index];
  if (!stop) return null;

  const goHereNext = () => {
    move(index, 0);
    onClose();
  };
  const openVehicle = () => {
    onClose();
    router.push(`/vehicles/${stop.vehicleId}`);
  };

  return (
    <Sheet
      open
      title={t('route.stop', { number: stop.order + 1, code: stop.job.qrCode })}
      onClose={onClose}
      footer={
        <Button
          kind="trigger"
          label={t('route.move.first')}
          icon={ArrowUpToLine}
          disabled={index === 0}
          onPress={goHereNext}
        />
      }
    >
      {stop.vehicle && (
        <Panel flush>
          <VehicleRow
            vehicle={stop.vehicle}
            detail={stop.address ?? undefined}
            onPress={openVehicle}
          >
            <FlagBadge flag={stop.flag} />
          </VehicleRow>
        </Panel>
      )}
      <Inline wrap>
        <Button
          grow
          label={t('route.move.up')}
          icon={ArrowUp}
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <Button
          grow
          label={t('route.move.down')}
          icon={ArrowDown}
          disabled={index === stops.length - 1}
          onPress={() => move(index, index + 1)}
        />
      </Inline>
    </Sheet>
  );
}
