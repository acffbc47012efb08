import type { Position } from '@fleet/domain/geo';
import type { Zone } from '@fleet/domain/zone';
import { useSettings, useZones } from '@fleet/mobile/src/data/organisation';
import { Chip } from '@fleet/mobile/src/ui/chip';
import { Panel } from '@fleet/mobile/src/ui/panel';
import { Segmented } from '@fleet/mobile/src/ui/segmented';
import { Inline } from '@fleet/mobile/src/ui/stack';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import { usePhoneState } from '../phone-state';
import { holdUpToScanner } from '../stand-ins/scanner';
import { useNearbyVehicles } from '../use-nearby-vehicles';

const sources = [
  { value: 'standIn', label: 'Stand-in' },
  { value: 'real', label: 'Real' },
  { value: 'denied', label: 'Denied' },
] as const;

export function PhoneControls({ onDone }: { onDone: () => void }) {
  const { camera, location } = usePhoneState();
  const zones = useZones().data ?? [];
  const [pattern = '{code}'] = useSettings().data?.qrPatterns ?? [];
  const vehicles = useNearbyVehicles();

  /** Among its vehicles, since the middle of a zone may be a lake. */
  function spotIn(zone: Zone) {
    const inside = vehicles.filter(({ zoneId }) => zoneId === zone.id);
    const vehicle = inside[Math.floor(inside.length / 2)];
    return vehicle ? { name: zone.name, position: { lat: vehicle.lat, lon: vehicle.lon } } : [];
  }
  const spots = [{ name: 'City centre', position: undefined }, ...zones.flatMap(spotIn)];

  function standAt(position: Position | undefined) {
    usePhoneState.setState({ location: 'standIn', position });
    onDone();
  }
  function scan(text: string) {
    holdUpToScanner(text);
    onDone();
  }

  return (
    <>
      <Panel title="My position">
        <Segmented
          label="Position"
          options={sources}
          value={location}
          onChange={(source) => usePhoneState.setState({ location: source })}
        />
        <Inline wrap>
          {spots.map(({ name, position }, index) => (
            <Chip key={index} label={name} icon={MapPin} onPress={() => standAt(position)} />
          ))}
        </Inline>
      </Panel>
      <Panel title="Camera">
        <Segmented
          label="Camera"
          options={sources}
          value={camera}
          onChange={(source) => usePhoneState.setState({ camera: source })}
        />
        <Inline wrap>
          <Chip
            label="Unregistered"
            icon={QrCode}
            onPress={() => scan(pattern.replace('{code}', 'ZZ99'))}
          />
          <Chip label="Not ours" icon={QrCode} onPress={() => scan('https://rival.example/K7Q2')} />
        </Inline>
      </Panel>
    </>
  );
}
