import { useIsSignedIn } from '@fleet/mobile/src/data/me';
import { Segmented } from '@fleet/mobile/src/ui/segmented';
import { Sheet } from '@fleet/mobile/src/ui/sheet';
import { useState } from 'react';
import { FaultControls } from './fault-controls';
import { MailList } from './mail-list';
import { PhoneControls } from './phone-controls';
import { VehicleControls } from './vehicle-controls';

const sections = [
  { value: 'vehicle', label: 'Vehicle', Controls: VehicleControls, needsSession: true },
  { value: 'phone', label: 'Phone', Controls: PhoneControls, needsSession: true },
  { value: 'faults', label: 'Faults', Controls: FaultControls, needsSession: false },
  { value: 'mail', label: 'Mail', Controls: MailList, needsSession: false },
];

export function DevPanel({ onClose }: { onClose: () => void }) {
  const isSignedIn = useIsSignedIn();
  const [chosen, setChosen] = useState(isSignedIn ? 'vehicle' : 'mail');
  const offered = sections.filter(({ needsSession }) => isSignedIn || !needsSession);
  const section = offered.find(({ value }) => value === chosen);

  return (
    <Sheet open title="Dev panel" onClose={onClose}>
      <Segmented label="Section" options={offered} value={chosen} onChange={setChosen} />
      {section && <section.Controls onDone={onClose} />}
    </Sheet>
  );
}
