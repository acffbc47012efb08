import { itemOutcomeSchema, type BatchItem } from '@fleet/domain/batch';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLogNotFound } from '../data/use-searches';
import { useWorkActions } from '../data/use-work-actions';
import { refusalText } from '../i18n/refusal-text';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { FormField } from '../ui/form-field';
import { schemaResolver } from '../ui/schema-resolver';
import { Sheet } from '../ui/sheet';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';

type Item = Pick<BatchItem, 'id' | 'vehicleId' | 'taskId' | 'qrCode'>;

const commonReasons = ['notFound', 'noAccess', 'inUse', 'notNeeded'] as const;

/** Open while it has an item. */
export function SkipSheet({ item, onClose }: { item: Item | undefined; onClose: () => void }) {
  return item ? <SkipForm key={item.id} item={item} onClose={onClose} /> : null;
}

function SkipForm({ item, onClose }: { item: Item; onClose: () => void }) {
  const { t } = useTranslation();
  const { skip } = useWorkActions();
  const logNotFound = useLogNotFound(item.vehicleId);
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: schemaResolver(itemOutcomeSchema),
    defaultValues: { state: 'skipped' as const, skipReason: '' },
  });
  const reason = useWatch({ control, name: 'skipReason' }) ?? '';
  const offered: string[] = commonReasons.map((key) => t(`batches.skip.common.${key}`));
  const isNotFound = reason.startsWith(t('batches.skip.common.notFound'));

  const save = handleSubmit(({ skipReason }) => {
    const refusal = skip(item, skipReason ?? '') ?? (isNotFound ? logNotFound() : undefined);
    if (refusal) setError('skipReason', { message: refusalText(refusal) });
    else onClose();
  });

  return (
    <Sheet
      open
      title={t('batches.skip.title', { code: item.qrCode })}
      dirty={reason !== '' && !offered.includes(reason)}
      onClose={onClose}
      footer={
        <Button
          kind="trigger"
          label={t('batches.skip.save')}
          busy={formState.isSubmitting}
          onPress={() => void save()}
        />
      }
    >
      <Inline wrap>
        {offered.map((each) => (
          <Chip
            key={each}
            label={each}
            selected={each === reason}
            onPress={() => setValue('skipReason', each, { shouldValidate: true })}
          />
        ))}
      </Inline>
      <FormField control={control} name="skipReason" label={t('batches.skip.reason')} />
      {isNotFound && (
        <Text variant="small" tone="inkMuted">
          {t('followUp.search.warning')}
        </Text>
      )}
    </Sheet>
  );
}
