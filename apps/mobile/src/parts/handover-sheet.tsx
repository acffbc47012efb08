import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueue } from '../data/queue';
import { refusalText } from '../i18n/refusal-text';
import { Button } from '../ui/button';
import { FieldError } from '../ui/field-error';
import { Sheet } from '../ui/sheet';
import { toast } from '../ui/toast';
import { AssigneeChoices } from './work/assignee-choices';

interface Load {
  holderId: string;
  vehicleIds: string[];
}

/** The parts of a sheet that hands a load over, for a sheet that may already be open. */
export function useHandover({ holderId, vehicleIds }: Load, onDone: () => void) {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const [receiverId, setReceiverId] = useState<string | null>(null);
  const [problem, setProblem] = useState<string>();

  function handOver() {
    if (receiverId === null) return;
    for (const vehicleId of vehicleIds) {
      const body = { vehicleId, to: 'van' as const, receiverId };
      const refusal = enqueue({ kind: 'vehicles.move', body });
      if (refusal) {
        setProblem(refusalText(refusal));
        return;
      }
    }
    toast.done(t('van.handover.done'));
    onDone();
  }

  return {
    title: t('van.handover.title', { count: vehicleIds.length }),
    children: (
      <>
        <AssigneeChoices
          unitId={null}
          takesOverFrom={holderId}
          value={receiverId}
          onChange={setReceiverId}
        />
        <FieldError message={problem} />
      </>
    ),
    footer: (
      <Button
        kind="trigger"
        label={t('van.handover.action')}
        disabled={receiverId === null}
        onPress={handOver}
      />
    ),
  };
}

export function HandoverSheet({ onClose, ...load }: Load & { onClose: () => void }) {
  return <Sheet open onClose={onClose} {...useHandover(load, onClose)} />;
}
