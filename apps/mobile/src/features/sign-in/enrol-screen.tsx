import { codeMinutes } from '@fleet/domain/sign-in';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { SubmitKey } from '../../parts/submit-key';
import { Button } from '../../ui/button';
import { CodeStep } from './code-step';
import { EmailField, useEmailForm } from './email-field';
import { Gate } from './gate';

export function EnrolScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  // In the address, because a phone's browser may reload the page while the person reads their mail.
  const { sentTo } = useLocalSearchParams<{ sentTo?: string }>();
  const words = sentTo
    ? {
        title: t('auth.enrol.codeTitle'),
        message: t('auth.enrol.codeMessage', { email: sentTo, minutes: codeMinutes }),
      }
    : { title: t('auth.enrol.title'), message: t('auth.enrol.message') };

  return (
    <Gate {...words}>
      {sentTo ? (
        <CodeStep email={sentTo} />
      ) : (
        <EmailStep onSent={(email) => router.setParams({ sentTo: email })} />
      )}
      <Button
        kind="quiet"
        label={t('auth.enrol.back')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </Gate>
  );
}

function EmailStep({ onSent }: { onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { publicApi } = useAccount();
  const { control, handleSubmit } = useEmailForm();
  const { run, busy, problem } = useAttempt(t('auth.unavailable'));

  async function sendCode(email: string) {
    await publicApi.auth.requestCode.mutate({ email });
    onSent(email);
  }
  const submit = () => void handleSubmit(({ email }) => run(() => sendCode(email)))();

  return (
    <>
      <EmailField control={control} onSubmit={submit} />
      <SubmitKey
        icon={Mail}
        label={t('auth.enrol.sendCode')}
        attempt={{ busy, problem }}
        onSubmit={submit}
      />
    </>
  );
}
