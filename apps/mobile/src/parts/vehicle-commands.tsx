import type { DeviceCommandKind } from '@fleet/domain/command';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useState } from 'react';
import { useCommandRun, type SentCommands } from '../data/use-command-run';
import { Stack } from '../ui/stack';
import { CommandOutcome } from './command-outcome';
import { DeviceKeys } from './device-keys';

interface Props {
  vehicle: Vehicle;
  kinds?: readonly DeviceCommandKind[];
}

/** Device commands for one vehicle, with the live result. */
export function VehicleCommands({ vehicle, kinds }: Props) {
  const [sent, setSent] = useState<SentCommands>();
  const run = useCommandRun(sent, setSent);
  return (
    <Stack gap="sm">
      <DeviceKeys vehicles={[vehicle]} run={run} kinds={kinds} />
      <CommandOutcome vehicles={[vehicle]} run={run} />
    </Stack>
  );
}
