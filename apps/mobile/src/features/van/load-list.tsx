import type { Vehicle } from '@fleet/domain/vehicle';
import { useRouter } from 'expo-router';
import { VehicleRow } from '../../parts/vehicle-row';
import { Panel } from '../../ui/panel';

export function LoadList({ load, title }: { load: Vehicle[]; title?: string }) {
  const router = useRouter();
  return (
    <Panel flush title={title}>
      {load.map((vehicle) => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => router.push(`/vehicles/${vehicle.id}`)}
        />
      ))}
    </Panel>
  );
}
