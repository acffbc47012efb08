import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { refusalText } from '../../i18n/refusal-text';
import type { QueuedAction } from '../../sync/queue/queue-store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Inline } from '../../ui/stack';
import { toast } from '../../ui/toast';
import { ActionRow } from './action-row';

export function HeldAction({ action }: { action: QueuedAction }) {
  const { t } = useTranslation();
  const { queue } = useClient();
  const confirm = useConfirm();

  function resend() {
    const refusal = queue.resend(action);
    if (refusal) toast.refused(refusal);
  }

  async function dismiss() {
    const question = {
      title: t('queue.confirmDismiss.title'),
      message: t('queue.confirmDismiss.message'),
      confirmLabel: t('queue.dismiss'),
      danger: true,
    };
    if (await confirm(question)) await queue.dismiss(action);
  }

  return (
    <ActionRow action={action}>
      {action.hold?.why === 'refused' ? (
        <Banner tone="danger" message={refusalText(action.hold)} />
      ) : (
        <Banner tone="neutral" message={t('queue.wasSetAside')} />
      )}
      <Inline>
        <Button grow label={t('queue.resend')} onPress={resend} />
        <Button grow label={t('queue.dismiss')} onPress={() => void dismiss()} />
      </Inline>
    </ActionRow>
  );
}
