import type { Unit } from '@fleet/domain/unit';
import { zoneDetailsSchema, type ZoneDetails } from '@fleet/domain/zone-input';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../data/use-attempt';
import { SubmitKey } from '../../parts/submit-key';
import { unitChoices } from '../../parts/unit-choices';
import { ChoiceList } from '../../ui/choice-list';
import { fieldErrorText, FormField } from '../../ui/form-field';
import { Labelled } from '../../ui/labelled';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';

interface Props {
  zone: ZoneDetails | undefined;
  units: Unit[];
  attempt: Attempt;
  onSave: (details: ZoneDetails) => void;
  onClose: () => void;
}

export function ZoneDetailsSheet({ zone, units, attempt, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const onlyUnit = units.length === 1 ? units[0] : undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver: schemaResolver(zoneDetailsSchema),
    defaultValues: { name: zone?.name ?? '', unitId: zone?.unitId ?? onlyUnit?.id ?? '' },
  });
  const { value: unitId, onChange: setUnitId } = useController({ control, name: 'unitId' }).field;

  return (
    <Sheet
      open
      title={t('zones.editor.details')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitKey
          label={t('zones.editor.save')}
          attempt={attempt}
          onSubmit={handleSubmit(onSave)}
        />
      }
    >
      <FormField control={control} name="name" label={t('zones.editor.name')} />
      <Labelled label={t('zones.editor.unit')}>
        <ChoiceList
          label={t('zones.editor.unit')}
          options={unitChoices(units)}
          value={unitId}
          onChange={setUnitId}
          error={fieldErrorText(formState.errors.unitId)}
        />
      </Labelled>
    </Sheet>
  );
}
