import { requiredText } from '@fleet/domain/fields';
import { maxStickerLength } from '@fleet/domain/sticker';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';

/** Resolves with what is wrong with the text, in words, if anything is. */
export type TakeText = (text: string) => Promise<string | undefined>;

const schema = z.object({ code: requiredText(maxStickerLength) });

export function TypedCodeSheet({ onText, onClose }: { onText: TakeText; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: schemaResolver(schema),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(async ({ code }) => {
    const message = await onText(code);
    if (message) setError('code', { message }, { shouldFocus: true });
    else onClose();
  });

  return (
    <Sheet
      open
      title={t('scan.typed.open')}
      dirty={formState.isDirty && !formState.errors.code}
      onClose={onClose}
      footer={
        <Button
          kind="trigger"
          label={t('scan.typed.submit')}
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <FormField
        control={control}
        name="code"
        label={t('scan.typed.label')}
        hint={t('scan.typed.hint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
