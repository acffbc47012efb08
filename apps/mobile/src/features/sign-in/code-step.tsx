import { isRefusal } from '@fleet/domain/refusal';
import { codeSchema } from '@fleet/domain/sign-in';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { useMakePasskey } from '../../data/use-make-passkey';
import { SubmitKey } from '../../parts/submit-key';
import type { PasskeyOffer } from '../../ports';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { schemaResolver } from '../../ui/schema-resolver';
import { typography } from '../../ui/theme';
import { toast } from '../../ui/toast';

export function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const account = useAccount();
  const makePasskey = useMakePasskey();
  const { run, busy, problem } = useAttempt(t('auth.unavailable'));
  const form = useForm({ resolver: schemaResolver(codeSchema), defaultValues: { code: '' } });
  // The code is spent on the offer. Keeping that lets a dismissed prompt be opened again.
  const [unusedOffer, setUnusedOffer] = useState<PasskeyOffer>();
  const { auth } = account.publicApi;

  async function enrol(code: string) {
    const offer = unusedOffer ?? (await auth.beginEnrolment.mutate({ email, code }));
    const passkey = await makePasskey(offer);
    setUnusedOffer(isRefusal(passkey) ? offer : undefined);
    if (isRefusal(passkey)) return passkey;
    return account.signIn((await auth.finishEnrolment.mutate(passkey)).token);
  }

  async function sendAgain() {
    await auth.requestCode.mutate({ email });
    setUnusedOffer(undefined);
    form.reset();
    toast.done(t('auth.enrol.sentAgain'));
  }

  const submit = () => void form.handleSubmit(({ code }) => run(() => enrol(code)))();

  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label={t('auth.enrol.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        style={styles.code}
      />
      <SubmitKey
        icon={KeyRound}
        label={t('auth.enrol.action')}
        attempt={{ busy, problem }}
        onSubmit={submit}
      />
      <Button label={t('auth.enrol.sendAgain')} disabled={busy} onPress={() => run(sendAgain)} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
