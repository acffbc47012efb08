import { Stack } from '@fleet/mobile/src/ui/stack';
import { Toggle } from '@fleet/mobile/src/ui/toggle';
import { devApi, showOutcome, useServerState } from '../dev-api';
import { usePhoneState } from '../phone-state';

const serverFaults = [
  { fault: 'routing', label: 'Fail routing', hint: 'New routes are estimated on the phone.' },
  { fault: 'push', label: 'Fail push', hint: 'New work still shows in Tasks.' },
  { fault: 'riders', label: 'Fail the rider platform', hint: 'Blocks wait unconfirmed.' },
] as const;

export function FaultControls() {
  const faults = useServerState()?.faults;
  const isCutOff = usePhoneState((state) => state.isCutOff);
  return (
    <Stack gap="xs">
      <Toggle
        label="Cut the connection"
        hint="This phone works offline."
        value={isCutOff}
        onChange={(on) => usePhoneState.setState({ isCutOff: on })}
      />
      {serverFaults.map(({ fault, ...text }) => (
        <Toggle
          key={fault}
          {...text}
          value={faults?.[fault] ?? false}
          onChange={(on) => showOutcome(devApi.setFault.mutate({ fault, on }))}
        />
      ))}
    </Stack>
  );
}
