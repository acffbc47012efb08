import { hasThreshold, thresholds, workRuleSchema, type WorkRule } from '@fleet/domain/work-rule';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useSave } from '../../data/use-save';
import { SubmitKey } from '../../parts/submit-key';
import { FieldError } from '../../ui/field-error';
import { Labelled } from '../../ui/labelled';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { Toggle } from '../../ui/toggle';
import { RulePreview } from './rule-preview';

const asEdit = { shouldDirty: true, shouldValidate: true };

export function RuleSheet({ rule, onClose }: { rule: WorkRule; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { save, attempt } = useSave('rules', onClose);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: schemaResolver(workRuleSchema),
    defaultValues: rule,
  });
  const [enabled, threshold = null] = useWatch({ control, name: ['enabled', 'threshold'] });
  const { type } = rule;
  const error = formState.errors.threshold?.message;
  const submit = handleSubmit((fields) =>
    save(t('rules.saved'), () => api.rules.set.mutate(fields)),
  );
  const edited = workRuleSchema.safeParse({ ...rule, enabled, threshold }).data;

  return (
    <Sheet
      open
      title={t(`rules.name.${type}`)}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitKey label={t('common.save')} attempt={attempt} onSubmit={submit} />}
    >
      <Toggle
        label={t('rules.enabled')}
        hint={t('rules.enabledHint')}
        value={enabled}
        onChange={(value) => setValue('enabled', value, asEdit)}
      />
      {hasThreshold(type) && (
        <Labelled label={t(`rules.threshold.${type}`)}>
          <Stepper
            {...thresholds[type]}
            label={t(`rules.threshold.${type}`)}
            value={threshold ?? NaN}
            onChange={(value) => setValue('threshold', value, asEdit)}
          />
          <FieldError message={error} />
        </Labelled>
      )}
      {edited && <RulePreview rule={edited} />}
    </Sheet>
  );
}
