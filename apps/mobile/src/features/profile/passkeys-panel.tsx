import { isRefusal } from '@fleet/domain/refusal';
import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { useMakePasskey } from '../../data/use-make-passkey';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { QueryView } from '../../parts/query-view';
import type { Outputs } from '../../sync/api';
import { ProblemBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/icon-button';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';

type Passkey = Outputs['auth']['passkeys'][number];

export function PasskeysPanel() {
  const { t } = useTranslation();
  const { api, trpc } = useClient();
  const confirm = useConfirm();
  const makePasskey = useMakePasskey();
  const passkeys = useQuery(trpc.auth.passkeys.queryOptions());
  const { run, busy, problem } = useAttempt();

  async function add() {
    const passkey = await makePasskey(await api.auth.beginAddPasskey.mutate());
    if (isRefusal(passkey)) return passkey;
    await api.auth.finishAddPasskey.mutate(passkey);
    toast.done(t('profile.passkeys.added'));
    return passkeys.refetch();
  }

  async function remove({ id, name }: Passkey) {
    const isLast = passkeys.data?.length === 1;
    const confirmed = await confirm({
      title: t('profile.passkeys.removeQuestion'),
      message: isLast
        ? t('profile.passkeys.removeLastMessage')
        : t('profile.passkeys.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) run(() => api.auth.removePasskey.mutate({ id }).then(() => passkeys.refetch()));
  }

  const addKey = (
    <Button
      kind="quiet"
      icon={Plus}
      label={t('profile.passkeys.add')}
      busy={busy}
      onPress={() => run(add)}
    />
  );
  return (
    <>
      <Panel flush title={t('profile.passkeys.title')} action={addKey}>
        <QueryView query={passkeys}>
          {(list) =>
            list.length ? (
              list.map((passkey) => (
                <PasskeyRow key={passkey.id} {...passkey} onRemove={() => void remove(passkey)} />
              ))
            ) : (
              <Text tone="inkMuted" style={styles.none}>
                {t('profile.passkeys.none')}
              </Text>
            )
          }
        </QueryView>
      </Panel>
      <ProblemBanner problem={problem} />
    </>
  );
}

function PasskeyRow({ name, createdAt, lastUsedAt, onRemove }: Passkey & { onRemove: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const facts = dotted(
    t('profile.passkeys.addedOn', { date: format.date(createdAt) }),
    lastUsedAt && t('profile.passkeys.lastUsed', { ago: format.ago(lastUsedAt, now) }),
  );
  return (
    <Row
      icon={KeyRound}
      title={name}
      subtitle={facts}
      action={
        <IconButton
          kind="quiet"
          icon={Trash}
          label={t('profile.passkeys.remove', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ none: { padding: space.lg, paddingTop: 0 } });
