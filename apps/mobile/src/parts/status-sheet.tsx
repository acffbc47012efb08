import type { Refusal } from '@fleet/domain/refusal';
import {
  checkStatusChange,
  statusChoiceSchema,
  type StatusChoice,
} from '@fleet/domain/status-change';
import { isHeld, type Vehicle, type VehicleStatus } from '@fleet/domain/vehicle';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useQueueStatus } from '../data/use-queue-status';
import { useStatusFacts } from '../data/use-status-facts';
import { refusalText } from '../i18n/refusal-text';
import { Button } from '../ui/button';
import { MultiChoiceList } from '../ui/choice-list';
import { FieldError } from '../ui/field-error';
import { FormField } from '../ui/form-field';
import { ReportMark } from '../ui/report-look';
import { schemaResolver } from '../ui/schema-resolver';
import { Sheet } from '../ui/sheet';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';
import { StatusPicker } from './status-picker';

interface Props {
  open: boolean;
  vehicles: readonly Vehicle[];
  onClose: () => void;
  /** Takes the choice in place of the queue, to send it as a command. */
  onChoose?: (choice: StatusChoice) => void;
}

/** It starts empty each time that it opens. */
export function StatusSheet({ open, ...props }: Props) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ vehicles, onClose, onChoose }: Omit<Props, 'open'>) {
  const { t } = useTranslation();
  const queueStatus = useQueueStatus();
  const only = vehicles.length === 1 ? vehicles[0] : undefined;
  // A command cannot resolve a report, and gets the server's answer at once.
  const { facts, seriousReports } = useStatusFacts(onChoose ? undefined : only?.id);

  const { control, handleSubmit, setError, clearErrors, formState } = useForm({
    resolver: schemaResolver(statusChoiceSchema),
    defaultValues: { note: '', resolveReportIds: [] },
  });
  const { field: picked } = useController({ control, name: 'status' });
  const { field: fixed } = useController({ control, name: 'resolveReportIds' });
  const status = picked.value as VehicleStatus | undefined;
  const toResolve = status && !isHeld(status) ? seriousReports : [];

  function queue(choice: StatusChoice): Refusal | undefined {
    const refusal = queueStatus(vehicles, choice);
    if (!refusal) toast.done(t('vehicle.status.saved'));
    return refusal;
  }

  const save = handleSubmit((values) => {
    const choice = toResolve.length > 0 ? values : { ...values, resolveReportIds: undefined };
    const refusal = checkStatusChange(choice, facts) ?? (onChoose ? undefined : queue(choice));
    if (refusal) {
      const place = refusal.code === 'noteRequired' ? 'note' : 'root';
      setError(place, { message: refusalText(refusal) }, { shouldFocus: true });
      return;
    }
    onClose();
    onChoose?.(choice);
  });

  return (
    <Sheet
      open
      title={
        only
          ? t('vehicle.status.titleOfOne', { code: only.qrCode })
          : t('vehicle.status.titleOfMany', { total: vehicles.length })
      }
      dirty={formState.dirtyFields.note}
      onClose={onClose}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button
            kind="trigger"
            label={t(
              toResolve.length > 0 ? 'vehicle.status.saveAndResolve' : 'vehicle.status.save',
            )}
            busy={formState.isSubmitting}
            onPress={() => void save()}
          />
        </>
      }
    >
      <StatusPicker
        vehicle={only}
        value={status}
        error={formState.errors.status?.message}
        onChange={(value) => {
          clearErrors();
          picked.onChange(value);
        }}
      />
      {toResolve.length > 0 && (
        <Stack gap="xs">
          <Text variant="label" tone="inkMuted">
            {t('vehicle.status.fixedQuestion')}
          </Text>
          <MultiChoiceList
            label={t('vehicle.status.fixedQuestion')}
            options={toResolve.map((report) => ({
              value: report.id,
              label: t('vehicle.status.fixed', {
                category: t(`reports.category.${report.category}`),
              }),
              hint: report.description || report.staffName,
              leading: <ReportMark {...report} />,
            }))}
            values={fixed.value ?? []}
            onChange={(ids) => {
              clearErrors('root');
              fixed.onChange(ids);
            }}
          />
        </Stack>
      )}
      <FormField
        control={control}
        name="note"
        label={t(status === 'out_of_service' ? 'vehicle.status.neededNote' : 'vehicle.status.note')}
        returnKeyType="done"
      />
    </Sheet>
  );
}
