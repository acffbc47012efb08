import type { Vehicle } from '@fleet/domain/vehicle';
import { VehicleCommands } from '../../parts/vehicle-commands';
import { VehicleWork } from '../../parts/vehicle-work';
import { Condition } from './condition';
import { OpenReports } from './open-reports';
import { Registration } from './registration';

export function Overview({ vehicle }: { vehicle: Vehicle }) {
  return (
    <>
      <Condition vehicle={vehicle} />
      <VehicleCommands vehicle={vehicle} />
      <OpenReports vehicleId={vehicle.id} />
      <VehicleWork vehicleId={vehicle.id} />
      <Registration vehicle={vehicle} />
    </>
  );
}
