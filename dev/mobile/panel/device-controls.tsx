import { shifted } from '@fleet/dev-server/town/metres';
import { hasPosition } from '@fleet/domain/geo';
import { useFocus, useVehicle } from '@fleet/mobile/src/data/fleet';
import { VehicleRow } from '@fleet/mobile/src/parts/vehicle-row';
import { Chip } from '@fleet/mobile/src/ui/chip';
import { Panel } from '@fleet/mobile/src/ui/panel';
import { Inline } from '@fleet/mobile/src/ui/stack';
import { Toggle } from '@fleet/mobile/src/ui/toggle';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import MapPin from 'lucide-react-native/icons/map-pin';
import Move from 'lucide-react-native/icons/move';
import QrCode from 'lucide-react-native/icons/qr-code';
import { devApi, showOutcome, useServerState } from '../dev-api';
import { usePhoneState } from '../phone-state';
import { holdUpToScanner } from '../stand-ins/scanner';

interface Props {
  vehicleId: string;
  onDone: () => void;
}

export function DeviceControls({ vehicleId, onDone }: Props) {
  const server = useServerState();
  const vehicle = useVehicle(vehicleId);
  useFocus({ vehicleIds: [vehicleId] });
  if (!vehicle || !hasPosition(vehicle)) return null;

  const deviceId = vehicle.iotDeviceId;
  const setBattery = (batteryPct: number) =>
    showOutcome(devApi.setBattery.mutate({ deviceId, batteryPct }));
  const standBeside = () =>
    usePhoneState.setState({ location: 'standIn', position: shifted(vehicle, [15, -15]) });
  const actions = [
    { label: 'Scan', icon: QrCode, act: () => holdUpToScanner(vehicle.qrCode) },
    { label: 'Move 200 m', icon: Move, act: () => showOutcome(devApi.move.mutate({ deviceId })) },
    { label: 'Drain', icon: BatteryLow, act: () => setBattery(3) },
    { label: 'Charge', icon: BatteryFull, act: () => setBattery(100) },
    { label: 'Stand beside it', icon: MapPin, act: standBeside },
  ];

  return (
    <>
      <Panel flush>
        <VehicleRow vehicle={vehicle} />
      </Panel>
      <Inline wrap>
        {actions.map(({ act, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            onPress={() => {
              act();
              onDone();
            }}
          />
        ))}
      </Inline>
      <Toggle
        label="Mute the device"
        hint={
          server?.deafIds.includes(deviceId)
            ? 'This one never answers commands, muted or not.'
            : 'It stops reporting and ignores commands.'
        }
        value={server?.mutedIds.includes(deviceId) ?? false}
        onChange={(muted) => showOutcome(devApi.setMuted.mutate({ deviceId, muted }))}
      />
    </>
  );
}
