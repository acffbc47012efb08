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
  /** For keys at the foot of what is in view, where a result under them would go unseen. */
  outcomeAbove?: boolean;
}

/** Device commands for one vehicle, with the live result. */
export function VehicleCommands({ vehicle, kinds, outcomeAbove }: Props) {
  const [sent, setSent] = useState<SentCommands>();
  const run = useCommandRun(sent, setSent);
  const outcome = <CommandOutcome vehicles={[vehicle]} run={run} />;
  return (
    <Stack gap="sm">
      {outcomeAbove && outcome}
      <DeviceKeys vehicles={[vehicle]} run={run} kinds={kinds} />
      {!outcomeAbove && outcome}
    </Stack>
  );
}
