import { Chip, ChipRow } from '@fleet/mobile/src/ui/chip';
import { SearchField } from '@fleet/mobile/src/ui/search-field';
import { Text } from '@fleet/mobile/src/ui/text';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { useNearbyVehicles } from '../use-nearby-vehicles';
import { DeviceControls } from './device-controls';

/** The vehicle that is chosen on the map, or whose details are open. */
function useVehicleOnScreen(): string | undefined {
  const { vehicle } = useGlobalSearchParams<{ vehicle?: string }>();
  return /^\/vehicles\/(\d+)/.exec(usePathname())?.[1] ?? vehicle;
}

export function VehicleControls({ onDone }: { onDone: () => void }) {
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState(useVehicleOnScreen());
  const matches = useNearbyVehicles().filter(({ qrCode }) =>
    qrCode.includes(typed.trim().toUpperCase()),
  );
  const chosen = matches.find(({ id }) => id === chosenId) ?? matches[0];

  return (
    <>
      <SearchField label="Any vehicle’s code" value={typed} onChangeText={setTyped} />
      <ChipRow>
        {matches.slice(0, 5).map(({ id, qrCode }) => (
          <Chip
            key={id}
            label={qrCode}
            selected={id === chosen?.id}
            onPress={() => setChosenId(id)}
          />
        ))}
      </ChipRow>
      {chosen ? (
        <DeviceControls vehicleId={chosen.id} onDone={onDone} />
      ) : (
        <Text tone="inkMuted">No vehicle in your zones matches.</Text>
      )}
    </>
  );
}
