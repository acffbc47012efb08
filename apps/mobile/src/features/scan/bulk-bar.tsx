import type { BatchConflict } from '@fleet/domain/batch';
import { refuse } from '@fleet/domain/refusal';
import { canLead } from '@fleet/domain/staff';
import type { StatusChoice } from '@fleet/domain/status-change';
import type { Vehicle } from '@fleet/domain/vehicle';
import Boxes from 'lucide-react-native/icons/boxes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { useMe } from '../../data/me';
import type { CommandRun } from '../../data/use-command-run';
import { useQueueStatus } from '../../data/use-queue-status';
import { refusalText } from '../../i18n/refusal-text';
import { AddToBatchSheet } from '../../parts/add-to-batch-sheet';
import { CommandOutcome } from '../../parts/command-outcome';
import { DeviceKeys } from '../../parts/device-keys';
import { StatusSheet } from '../../parts/status-sheet';
import { ConflictNotice, skippedParam } from '../../parts/work/conflict-notice';
import { commandIcons } from '../../ui/command-look';
import { useConfirm } from '../../ui/confirm';
import { PadKey } from '../../ui/pad-key';
import { Inline, Stack } from '../../ui/stack';
import { statusLook } from '../../ui/status';
import { toast } from '../../ui/toast';

export type BulkSheet = 'sendStatus' | 'queueStatus' | 'batch';

interface Props {
  vehicles: Vehicle[];
  run: CommandRun;
  sheet: BulkSheet | undefined;
  setSheet: (sheet: BulkSheet | undefined) => void;
}

export function BulkBar({ vehicles, run, sheet, setSheet }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const queueStatus = useQueueStatus();
  const me = useMe();
  const [conflicts, setConflicts] = useState<BatchConflict[]>([]);
  const vehicleIds = vehicles.map(({ id }) => id);
  const skipped = conflicts.filter(({ vehicleId }) => vehicleIds.includes(vehicleId));
  const disabled = run.isSending || vehicles.length === 0;
  const needsConnection = refusalText(refuse('commandsNeedConnection'));

  async function offerQueue() {
    const isAccepted = await confirm({
      title: needsConnection,
      message: t('scan.queue.offer'),
      confirmLabel: t('scan.queue.accept'),
    });
    if (isAccepted) run.forget();
    return isAccepted;
  }

  async function chooseStatus() {
    if (!isOffline) setSheet('sendStatus');
    else if (await offerQueue()) setSheet('queueStatus');
  }

  async function setStatus({ status, note }: StatusChoice) {
    if (!isOffline) run.send({ kind: 'set_status', vehicleIds, payload: status, note });
    else if (await offerQueue()) queue({ status, note });
  }

  function queue(choice: StatusChoice) {
    const refusal = queueStatus(vehicles, choice);
    if (refusal) toast.refused(refusal);
    else toast.done(t('vehicle.status.saved'));
  }

  function chooseBatch() {
    if (!canLead(me)) toast.refused(refuse('leadsOnly'));
    else if (isOffline) toast.error(needsConnection);
    else setSheet('batch');
  }

  return (
    <Stack gap="sm">
      <ConflictNotice skipped={skippedParam(skipped)} />
      <CommandOutcome vehicles={vehicles} run={run} />
      <Inline>
        <PadKey
          label={t('scan.command.set_status')}
          icon={commandIcons.set_status}
          disabled={disabled}
          onPress={() => void chooseStatus()}
        />
        <PadKey
          label={t('scan.bar.addToBatch')}
          icon={Boxes}
          disabled={disabled}
          onPress={chooseBatch}
        />
        <PadKey
          label={t('scan.bar.markCollected')}
          icon={statusLook.collected.icon}
          disabled={disabled}
          onPress={() => void setStatus({ status: 'collected' })}
        />
      </Inline>
      <DeviceKeys vehicles={vehicles} run={run} />
      <StatusSheet
        open={sheet === 'sendStatus' || sheet === 'queueStatus'}
        vehicles={vehicles}
        onChoose={sheet === 'sendStatus' ? (choice) => void setStatus(choice) : undefined}
        onClose={() => setSheet(undefined)}
      />
      <AddToBatchSheet
        open={sheet === 'batch'}
        vehicleIds={vehicleIds}
        onAdded={setConflicts}
        onClose={() => setSheet(undefined)}
      />
    </Stack>
  );
}
