import type { Vehicle } from '@fleet/domain/vehicle';
import { memo } from 'react';
import { VehicleCommands } from '../../parts/vehicle-commands';
import { VehicleWork } from '../../parts/vehicle-work';
import { Condition } from './condition';
import { LastSwap } from './last-swap';
import { OpenReports } from './open-reports';
import { Registration } from './registration';
import { RiderBlock } from './rider-block';
import { FailedSearches, NotFoundKey } from './search-keys';

export const Overview = memo(function Overview({ vehicle }: { vehicle: Vehicle }) {
  return (
    <>
      <FailedSearches vehicleId={vehicle.id} />
      <Condition vehicle={vehicle} />
      <RiderBlock vehicle={vehicle} />
      <VehicleCommands vehicle={vehicle} />
      <OpenReports vehicleId={vehicle.id} />
      <VehicleWork vehicleId={vehicle.id} />
      <LastSwap vehicleId={vehicle.id} />
      <NotFoundKey vehicle={vehicle} />
      <Registration vehicle={vehicle} />
    </>
  );
});
