import { Panel } from '@fleet/mobile/src/ui/panel';
import { EmptyState } from '@fleet/mobile/src/ui/states';
import { Text } from '@fleet/mobile/src/ui/text';
import Mail from 'lucide-react-native/icons/mail';
import { useServerState } from '../dev-api';

export function MailList() {
  const mails = useServerState()?.mails;
  if (!mails?.length) {
    const message = 'Set up a passkey or invite someone, and the mail arrives here.';
    return <EmptyState icon={Mail} title="No mail yet" message={message} />;
  }
  return mails.map(({ to, subject, text }, index) => (
    <Panel key={index} title={subject}>
      <Text variant="small" tone="inkMuted">
        To {to}
      </Text>
      <Text selectable>{text.trim()}</Text>
    </Panel>
  ));
}
