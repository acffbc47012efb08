import { newTaskSchema, taskTypes } from '@fleet/domain/task';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { SubmitKey } from '../../parts/submit-key';
import { AssignmentRows, AssignmentSheet, type AssignmentField } from '../../parts/work/assignment';
import { taskIcons } from '../../parts/work/looks';
import { Banner } from '../../ui/banner';
import { ChoiceGrid } from '../../ui/choice-grid';
import { FieldError } from '../../ui/field-error';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/go-back';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { schemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { VehicleField } from './vehicle-field';

export function NewTaskScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { api } = useClient();
  const attempt = useAttempt();
  const params = useLocalSearchParams<{ vehicle?: string }>();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: schemaResolver(newTaskSchema),
    defaultValues: { vehicleId: params.vehicle ?? '', type: 'charge' as const, note: '' },
  });
  const task = useWatch({ control });
  const vehicle = useVehicle(task.vehicleId);
  const [field, setField] = useState<AssignmentField>();
  const leave = useDiscardGuard(Boolean(task.note));

  const save = handleSubmit((values) =>
    attempt.run(async () => {
      await api.tasks.create.mutate(values);
      toast.done(t('tasks.create.done'));
      leave(() => goBack('/tasks'));
    }),
  );
  const makeBatch = {
    label: t('tasks.create.useBatch'),
    onPress: () => router.replace(`/batches/new?kind=collection&vehicles=${vehicle?.id ?? ''}`),
  };

  return (
    <Screen
      title={t('tasks.create.title')}
      back="/tasks"
      footer={
        <>
          {formState.errors.vehicleId && <FieldError message={t('common.incomplete')} />}
          <SubmitKey label={t('tasks.create.save')} attempt={attempt} onSubmit={save} />
        </>
      }
    >
      <VehicleField
        vehicle={vehicle}
        error={formState.errors.vehicleId?.message}
        onChange={(id) => setValue('vehicleId', id, { shouldValidate: formState.isSubmitted })}
      />
      <Panel title={t('tasks.field.type')}>
        <ChoiceGrid
          label={t('tasks.field.type')}
          columns={2}
          options={taskTypes.map((value) => ({
            value,
            label: t(`tasks.type.${value}`),
            mark: <Icon icon={taskIcons[value]} tone="accent" />,
          }))}
          value={task.type}
          onChange={(type) => setValue('type', type)}
        />
        {task.type === 'collect' && (
          <Banner message={t('tasks.create.collectHint')} action={makeBatch} />
        )}
      </Panel>
      <Panel flush>
        <AssignmentRows work={task} onEdit={setField} />
      </Panel>
      <FormField control={control} name="note" label={t('tasks.create.note')} multiline />
      <AssignmentSheet
        work={{ ...task, unitId: vehicle?.unitId }}
        field={field}
        onChange={setValue}
        onClose={() => setField(undefined)}
      />
    </Screen>
  );
}
