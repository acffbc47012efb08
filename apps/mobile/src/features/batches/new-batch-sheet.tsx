import { newBatchSchema, type NewBatch } from '@fleet/domain/batch';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { Href } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/organisation';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { unitChoices } from '../../parts/unit-choices';
import {
  AssignmentChoices,
  AssignmentRows,
  assignmentTitles,
  type AssignmentField,
} from '../../parts/work/assignment';
import { ProblemBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceList } from '../../ui/choice-list';
import { FieldError } from '../../ui/field-error';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';
import { batchHref, ConflictNotice, skippedParam } from '../../parts/work/conflict-notice';

interface Props {
  type: NewBatch['type'];
  vehicles: Vehicle[];
  onCreated: (batch: Href) => void;
  onClose: () => void;
}

export function NewBatchSheet({ type, vehicles, onCreated, onClose }: Props) {
  const { t } = useTranslation();
  const { api } = useClient();
  const units = useUnits().data ?? [];
  const { run, busy, problem } = useAttempt();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: schemaResolver(newBatchSchema),
    defaultValues: {
      type,
      vehicleIds: vehicles.map(({ id }) => id),
      unitId: commonestUnitId(vehicles),
    },
  });
  const values = useWatch({ control });
  const [field, setField] = useState<AssignmentField | 'unitId'>();
  const [skipped, setSkipped] = useState<string>();
  const sheet = { open: true, dirty: Boolean(values.assigneeId ?? values.dueAt), onClose };

  const save = (draft: boolean) =>
    void handleSubmit((fields) =>
      run(async () => {
        const { batch, conflicts } = await api.batches.create.mutate({ ...fields, draft });
        if (batch) onCreated(batchHref(batch.id, conflicts));
        else setSkipped(skippedParam(conflicts));
      }),
    )();

  if (field) {
    const choose = (value: string | null) => {
      setValue(field, value, { shouldValidate: true });
      setField(undefined);
    };
    const title = t(field === 'unitId' ? 'batches.field.unit' : assignmentTitles[field]);
    return (
      <Sheet {...sheet} title={title} onBack={() => setField(undefined)}>
        {field === 'unitId' ? (
          <ChoiceList
            label={title}
            options={unitChoices(units)}
            value={values.unitId}
            onChange={choose}
          />
        ) : (
          <AssignmentChoices work={values} field={field} onChange={choose} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      title={t(`batches.name.${type}`)}
      footer={
        <>
          <Button
            label={t('batches.create.saveDraft')}
            disabled={busy}
            onPress={() => save(true)}
          />
          <Button
            kind="trigger"
            label={t('batches.create.save')}
            busy={busy}
            onPress={() => save(false)}
          />
        </>
      }
    >
      <ProblemBanner problem={problem} />
      <ConflictNotice skipped={skipped} />
      <Panel flush title={t('batches.vehicles', { count: vehicles.length })}>
        <Row
          icon={Network}
          title={t('batches.field.unit')}
          subtitle={units.find(({ id }) => id === values.unitId)?.name}
          onPress={() => setField('unitId')}
        >
          <FieldError message={formState.errors.unitId?.message} />
        </Row>
        <AssignmentRows work={values} onEdit={setField} />
      </Panel>
      <FieldError message={formState.errors.vehicleIds?.message} />
    </Sheet>
  );
}

function commonestUnitId(vehicles: Vehicle[]): string | undefined {
  const counts = new Map<string, number>();
  for (const { unitId } of vehicles) {
    if (unitId !== null) counts.set(unitId, (counts.get(unitId) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}
