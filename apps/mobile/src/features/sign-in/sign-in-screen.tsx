import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount, usePorts } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { refusalText } from '../../i18n/refusal-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { EmailField, useEmailForm } from './email-field';
import { Gate } from './gate';

export function SignInScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const { passkeys, ExtraSignIn } = usePorts();
  const { endedBy, client } = useStore(account.state);
  const form = useEmailForm(endedBy && client?.session.me.email);
  const { run, busy, problem } = useAttempt(t('auth.unavailable'));

  async function proveByPasskey(email: string) {
    const { auth } = account.publicApi;
    const request = await auth.beginSignIn.mutate({ email });
    const credential = await passkeys.get(request);
    if (isRefusal(credential)) return credential;
    return (await auth.finishSignIn.mutate({ challenge: request.challenge, credential })).token;
  }

  const signInWith = (getToken: () => Promise<string | Refusal>) =>
    run(async () => {
      const token = await getToken();
      return isRefusal(token) ? token : account.signIn(token);
    });
  const submit = () =>
    void form.handleSubmit(({ email }) => signInWith(() => proveByPasskey(email)))();

  return (
    <Gate title={t('auth.signIn.title')} message={t('auth.signIn.message')}>
      <EmailField control={form.control} onSubmit={submit} />
      {problem ? (
        <Banner tone="danger" message={problem} />
      ) : (
        endedBy && <Banner tone="caution" message={refusalText(endedBy)} />
      )}
      <Stack gap="sm">
        <Button
          kind="trigger"
          icon={KeyRound}
          label={t('auth.signIn.action')}
          busy={busy}
          onPress={submit}
        />
        <Button
          kind="quiet"
          label={t('auth.enrol.title')}
          onPress={() => router.push({ pathname: '/enrol', params: form.getValues() })}
        />
      </Stack>
      {ExtraSignIn && <ExtraSignIn signInWith={signInWith} busy={busy} />}
    </Gate>
  );
}
