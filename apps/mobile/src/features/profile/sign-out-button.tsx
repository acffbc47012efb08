import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { useActionsNeedingAttention, useUnsentActions } from '../../data/queue';
import { useAccount } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { useMyLoad } from '../../data/use-van';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';

export function SignOutButton() {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const { run, busy } = useAttempt();
  const count = useUnsentActions().length + useActionsNeedingAttention().length;
  const held = useMyLoad().length;
  const warnings = [
    count > 0 && t('profile.signOut.unsent', { count }),
    held > 0 && t('van.signingOut', { count: held }),
  ].filter(Boolean);

  async function signOut() {
    await account.signOut();
    if (isOffline) toast.info(t('profile.signOut.onlyHere'));
  }

  async function ask() {
    const confirmed = await confirm({
      title: t('profile.signOut.question'),
      message: warnings.join('\n\n') || t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.action'),
      danger: warnings.length > 0,
    });
    if (confirmed) run(signOut);
  }

  return (
    <Button
      icon={LogOut}
      label={t('profile.signOut.action')}
      busy={busy}
      onPress={() => void ask()}
    />
  );
}
