import { emailSchema } from '@fleet/domain/sign-in';
import { useLocalSearchParams } from 'expo-router';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../ui/form-field';
import { schemaResolver } from '../../ui/schema-resolver';

/** An invitation's link carries the address, and so does the way from one screen to the other. */
export function useEmailForm(lastUsed = '') {
  const { email = lastUsed } = useLocalSearchParams<{ email?: string }>();
  return useForm({ resolver: schemaResolver(emailSchema), defaultValues: { email } });
}

interface Props {
  control: Control<{ email: string }>;
  onSubmit: () => void;
}

export function EmailField({ control, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
