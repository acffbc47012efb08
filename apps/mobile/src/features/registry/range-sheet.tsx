import { modelRangeSchema, type ModelRange } from '@fleet/domain/registration';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useClient } from '../../data/root';
import { useSave } from '../../data/use-save';
import { SubmitKey } from '../../parts/submit-key';
import { FormField } from '../../ui/form-field';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';

/** Many keypads offer only a decimal comma. */
const typedRangeSchema = modelRangeSchema.extend({
  fullRangeKm: z
    .string()
    .transform((typed) => Number(typed.replace(',', '.')))
    .pipe(modelRangeSchema.shape.fullRangeKm),
});

export function RangeSheet({ model, onClose }: { model: ModelRange; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { save, attempt } = useSave('vehicles', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: schemaResolver(typedRangeSchema),
    defaultValues: { name: model.name, fullRangeKm: String(model.fullRangeKm) },
  });
  const submit = handleSubmit((range) =>
    save(t('registry.models.saved'), () => api.vehicles.setModelRange.mutate(range)),
  );

  return (
    <Sheet
      open
      title={model.name}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitKey label={t('common.save')} attempt={attempt} onSubmit={submit} />}
    >
      <FormField
        control={control}
        name="fullRangeKm"
        label={t('registry.models.field')}
        hint={t('registry.models.hint')}
        inputMode="decimal"
      />
    </Sheet>
  );
}
