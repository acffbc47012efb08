import type { Staff } from '@fleet/domain/staff';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Inline } from '../../ui/stack';

interface Props {
  person: Staff;
  isInvited: boolean;
  /** These close the sheet, so they wait while it holds unsaved changes. */
  disabled: boolean;
  save: (done: string, change: () => Promise<unknown>) => void;
}

export function AccountActions({ person, isInvited, disabled, save }: Props) {
  const { id, displayName, active } = person;
  const { t } = useTranslation();
  const { staff } = useClient().api;
  const confirm = useConfirm();
  const actions = {
    resetPasskeys: { icon: KeyRound, change: () => staff.resetPasskeys.mutate({ id }) },
    deactivate: { icon: UserX, change: () => staff.update.mutate({ id, active: false }) },
    reactivate: { icon: UserCheck, change: () => staff.update.mutate({ id, active: true }) },
  };

  async function ask(name: keyof typeof actions) {
    const confirmed = await confirm({
      title: t(`staff.${name}.question`, { name: displayName }),
      message: t(`staff.${name}.message`),
      confirmLabel: t(`staff.${name}.action`),
      danger: name !== 'reactivate',
    });
    if (confirmed) save(t(`staff.${name}.done`), actions[name].change);
  }

  const keyFor = (name: keyof typeof actions) => (
    <Button
      grow
      disabled={disabled}
      icon={actions[name].icon}
      label={t(`staff.${name}.action`)}
      onPress={() => void ask(name)}
    />
  );
  const inviteAgain = () => save(t('staff.invitationSent'), () => staff.inviteAgain.mutate({ id }));

  return (
    <Inline wrap>
      {active && isInvited && (
        <Button
          grow
          disabled={disabled}
          icon={Mail}
          label={t('staff.inviteAgain')}
          onPress={inviteAgain}
        />
      )}
      {!isInvited && keyFor('resetPasskeys')}
      {keyFor(active ? 'deactivate' : 'reactivate')}
    </Inline>
  );
}
