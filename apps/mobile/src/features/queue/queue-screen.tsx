import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { useActionsNeedingAttention, useUnsentActions } from '../../data/queue';
import { useClient } from '../../data/root';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Inline } from '../../ui/stack';
import { EmptyState } from '../../ui/states';
import { ActionRow } from './action-row';
import { HeldAction } from './held-action';

export function QueueScreen() {
  const { t } = useTranslation();
  const { queue } = useClient();
  const isOffline = useIsOffline();
  const unsent = useUnsentActions();
  const held = useActionsNeedingAttention();

  const sendNow = (
    <Button
      kind="trigger"
      icon={CloudUpload}
      label={t('queue.sendNow')}
      onPress={() => queue.sendNow()}
    />
  );
  return (
    <Screen title={t('common.section.queue')} back="/more" footer={unsent.length > 0 && sendNow}>
      {unsent.length + held.length === 0 && (
        <EmptyState
          tone="good"
          icon={CloudCheck}
          title={t('queue.empty.title')}
          message={t('queue.empty.message')}
        />
      )}
      {held.length > 0 && (
        <Panel flush title={t('queue.needsAttention')}>
          {held.map((action) => (
            <HeldAction key={action.key} action={action} />
          ))}
        </Panel>
      )}
      {unsent.length > 0 && isOffline && (
        <Banner icon={CloudOff} message={t('queue.offlineHint')} />
      )}
      {unsent.length > 0 && (
        <Panel flush title={t('queue.unsent')}>
          {unsent.map((action) => (
            <ActionRow key={action.key} action={action}>
              {action.attempts > 0 && !isOffline && (
                <Inline wrap justify="space-between">
                  <Badge tone="caution" label={t('queue.tries', { count: action.attempts })} />
                  <Button label={t('queue.setAside')} onPress={() => queue.setAside(action)} />
                </Inline>
              )}
            </ActionRow>
          ))}
        </Panel>
      )}
    </Screen>
  );
}
