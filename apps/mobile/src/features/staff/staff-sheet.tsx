import { roles, type Staff } from '@fleet/domain/staff';
import { newStaffSchema } from '@fleet/domain/staff-input';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useUnits } from '../../data/organisation';
import { useClient } from '../../data/root';
import { useSave } from '../../data/use-save';
import { SubmitKey } from '../../parts/submit-key';
import { unitChoices } from '../../parts/unit-choices';
import { changedValues } from '../../ui/changed-values';
import { ChoiceList, MultiChoiceList } from '../../ui/choice-list';
import { FormField } from '../../ui/form-field';
import { Labelled } from '../../ui/labelled';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { AccountActions } from './account-actions';

interface Props {
  /** Without one, the sheet invites someone new. */
  person?: Staff;
  /** They have no passkey yet. */
  isInvited?: boolean;
  onClose: () => void;
}

/** An admin edits the whole account. A lead only chooses units. */
export function StaffSheet({ person, isInvited = false, onClose }: Props) {
  const { t } = useTranslation();
  const { api } = useClient();
  const isAdmin = useMe().role === 'admin';
  const units = useUnits().data ?? [];
  const { save, attempt } = useSave('staff', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: schemaResolver(newStaffSchema),
    defaultValues: person ?? { displayName: '', email: '', role: 'operator', unitIds: [] },
  });
  const { isDirty, dirtyFields } = formState;
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const { value: unitIds, onChange: setUnitIds } = useController({
    control,
    name: 'unitIds',
  }).field;

  const tellOfInvitation = ({ invitationSent }: { invitationSent: boolean }) =>
    invitationSent
      ? toast.done(t('staff.invitationSent'))
      : toast.error(t('staff.invitationFailed'));
  const submit = handleSubmit((fields) =>
    person
      ? save(t('staff.saved'), () =>
          api.staff.update.mutate({ id: person.id, ...changedValues(fields, dirtyFields) }),
        )
      : save(tellOfInvitation, () => api.staff.create.mutate(fields)),
  );
  const submitLabel = person ? t('common.save') : t('staff.sendInvitation');

  return (
    <Sheet
      open
      title={person?.displayName ?? t('staff.invite')}
      dirty={isDirty}
      onClose={onClose}
      footer={<SubmitKey label={submitLabel} attempt={attempt} onSubmit={submit} />}
    >
      {isAdmin && person && (
        <AccountActions person={person} isInvited={isInvited} disabled={isDirty} save={save} />
      )}
      {isAdmin && (
        <>
          <FormField
            control={control}
            name="displayName"
            label={t('staff.name')}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="email"
            label={t('staff.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Labelled label={t('staff.role')}>
            <ChoiceList
              label={t('staff.role')}
              options={roles.map((value) => ({
                value,
                label: t(`common.role.${value}`),
                hint: t(`staff.roleHint.${value}`),
              }))}
              value={role}
              onChange={setRole}
            />
          </Labelled>
        </>
      )}
      <Labelled label={t('staff.units')}>
        <MultiChoiceList
          label={t('staff.units')}
          options={unitChoices(units)}
          values={unitIds}
          onChange={setUnitIds}
        />
        {role !== 'admin' && unitIds.length === 0 && (
          <Text variant="small" tone="caution">
            {t('staff.noUnitsWarning')}
          </Text>
        )}
      </Labelled>
    </Sheet>
  );
}
