import { deviceCommandKinds, type DeviceCommandKind } from '@fleet/domain/command';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../data/connection';
import type { CommandRun } from '../data/use-command-run';
import { Button } from '../ui/button';
import { commandIcons } from '../ui/command-look';
import { useConfirm } from '../ui/confirm';
import { PadKey } from '../ui/pad-key';
import { Inline, Stack } from '../ui/stack';

interface Props {
  vehicles: readonly Vehicle[];
  run: CommandRun;
  kinds?: readonly DeviceCommandKind[];
}

/** A key for each device command. All but Lock ask first. */
export function DeviceKeys({ vehicles, run, kinds = deviceCommandKinds }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  const isMeant = (kind: Exclude<DeviceCommandKind, 'lock'>) =>
    confirm({
      title: t(`scan.run.ask.${kind}`, { count: vehicles.length, code: vehicles[0]?.qrCode ?? '' }),
      message: t(`scan.run.warning.${kind}`),
      confirmLabel: t(`scan.command.${kind}`),
    });

  async function send(kind: DeviceCommandKind) {
    // Offline it will be refused, so there is nothing to ask.
    if (kind === 'lock' || isOffline || (await isMeant(kind))) {
      run.send({ kind, vehicleIds: vehicles.map(({ id }) => id) });
    }
  }

  const [Keys, CommandKey] = kinds.length > 1 ? [Inline, PadKey] : [Stack, Button];
  return (
    <Keys>
      {kinds.map((kind) => (
        <CommandKey
          key={kind}
          label={t(`scan.command.${kind}`)}
          icon={commandIcons[kind]}
          disabled={run.isSending || vehicles.length === 0}
          onPress={() => void send(kind)}
        />
      ))}
    </Keys>
  );
}
