import type { Unit } from '@fleet/domain/unit';
import { newUnitSchema } from '@fleet/domain/unit-input';
import { branchIds, inTreeOrder } from '@fleet/domain/unit-tree';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useClient } from '../../data/root';
import { useSave } from '../../data/use-save';
import { SubmitKey } from '../../parts/submit-key';
import { unitChoices } from '../../parts/unit-choices';
import { Button } from '../../ui/button';
import { changedValues } from '../../ui/changed-values';
import { ChoiceList } from '../../ui/choice-list';
import { useConfirm } from '../../ui/confirm';
import { FormField } from '../../ui/form-field';
import { Labelled } from '../../ui/labelled';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';

interface Props {
  /** Without one, the sheet makes a new unit. */
  unit?: Unit;
  units: Unit[];
  onClose: () => void;
}

export function UnitSheet({ unit, units, onClose }: Props) {
  const { t } = useTranslation();
  const { api } = useClient();
  const confirm = useConfirm();
  const isAdmin = useMe().role === 'admin';
  const { save, attempt } = useSave('units', onClose);

  const [top] = inTreeOrder(units);
  const { control, handleSubmit, formState } = useForm({
    resolver: schemaResolver(newUnitSchema),
    defaultValues: unit ?? {
      name: '',
      parentUnitId: top?.id ?? null,
      timeZone: top?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { value: parentId, onChange: setParentId } = useController({
    control,
    name: 'parentUnitId',
  }).field;

  // Where a lead's own top unit stands is for someone above them to decide.
  const mayPlace = isAdmin || !unit || units.some(({ id }) => id === unit.parentUnitId);
  const ownBranch = unit && branchIds(units, unit.id);
  const parents = [
    ...(isAdmin ? [{ value: null, label: t('units.top') }] : []),
    ...unitChoices(units.filter(({ id }) => !ownBranch?.has(id))),
  ];

  const submit = handleSubmit((fields) =>
    save(t('units.saved'), () =>
      unit
        ? api.units.update.mutate({ id: unit.id, ...changedValues(fields, dirtyFields) })
        : api.units.create.mutate(fields),
    ),
  );

  async function remove({ id, name }: Unit) {
    const confirmed = await confirm({
      title: t('units.deleteQuestion', { name }),
      message: t('units.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) save(t('units.deleted'), () => api.units.delete.mutate({ id }));
  }

  return (
    <Sheet
      open
      title={unit?.name ?? t('units.new')}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <SubmitKey
          label={unit ? t('common.save') : t('units.create')}
          attempt={attempt}
          onSubmit={submit}
        />
      }
    >
      <FormField control={control} name="name" label={t('units.name')} />
      <FormField
        control={control}
        name="timeZone"
        label={t('units.timeZone')}
        hint={t('units.timeZoneHint')}
        autoCorrect={false}
      />
      {mayPlace && parents.length > 1 && (
        <Labelled label={t('units.parent')}>
          <ChoiceList
            label={t('units.parent')}
            options={parents}
            value={parentId}
            onChange={setParentId}
          />
        </Labelled>
      )}
      {unit && mayPlace && (
        <Button icon={Trash} label={t('units.delete')} onPress={() => void remove(unit)} />
      )}
    </Sheet>
  );
}
