import type { Refusal } from '@fleet/domain/refusal';
import { isSerious, reportStepSchema, type IssueReport } from '@fleet/domain/report';
import { isHeld } from '@fleet/domain/vehicle';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../data/fleet';
import { useEnqueue } from '../../data/queue';
import type { Attempt } from '../../data/use-attempt';
import { useOpenReports } from '../../data/use-reports';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { FormField } from '../../ui/form-field';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';
import { useReportStep } from './use-report-step';

interface Props {
  report: IssueReport;
  onClose: () => void;
}

export function ResolveSheet({ report, onClose }: Props) {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const { take, attempt } = useReportStep(report.id);
  const vehicle = useVehicle(report.vehicleId);
  const isKeptOff = useOpenReports(report.vehicleId).reports.some(
    (other) => other.id !== report.id && isSerious(other),
  );

  const resolve = (note?: string) => take('resolve', note);
  const returnToService = (note?: string) =>
    enqueue({
      kind: 'vehicles.setStatus',
      body: {
        vehicleId: report.vehicleId,
        status: 'available',
        seenStatus: vehicle?.status,
        resolveReportIds: [report.id],
        note,
      },
    });

  const canReturn = vehicle && isHeld(vehicle.status) && !isKeptOff;
  const ways = canReturn
    ? [
        { label: t('reports.resolve.only'), save: resolve },
        { label: t('reports.resolve.andReturn'), save: returnToService },
      ]
    : [{ label: t('reports.page.resolve'), save: resolve }];
  return (
    <NoteSheet words="resolve" ways={ways} attempt={attempt} onClose={onClose}>
      {isKeptOff && <Banner tone="caution" message={t('reports.resolve.otherSerious')} />}
    </NoteSheet>
  );
}

export function ReopenSheet({ report, onClose }: Props) {
  const { t } = useTranslation();
  const { take, attempt } = useReportStep(report.id);
  const ways = [{ label: t('reports.page.reopen'), save: (note?: string) => take('reopen', note) }];
  return (
    <NoteSheet words="reopen" ways={ways} attempt={attempt} onClose={onClose}>
      {report.severity === 'high' && (
        <Banner tone="caution" message={t('reports.reopen.serious')} />
      )}
    </NoteSheet>
  );
}

interface NoteSheetProps {
  words: 'resolve' | 'reopen';
  /** The last is the main one. */
  ways: { label: string; save: (note?: string) => Promise<undefined> | Refusal | undefined }[];
  attempt: Attempt;
  onClose: () => void;
  children: ReactNode;
}

function NoteSheet({ words, ways, attempt, onClose, children }: NoteSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: schemaResolver(reportStepSchema.pick({ note: true })),
    defaultValues: { note: '' },
  });

  const keys = ways.map(({ label, save }, index) => {
    const submit = handleSubmit(({ note }) =>
      attempt.run(async () => {
        const refusal = await save(note);
        if (!refusal) onClose();
        return refusal;
      }),
    );
    const kind = index === ways.length - 1 ? 'trigger' : 'plain';
    return (
      <Button
        key={label}
        kind={kind}
        label={label}
        busy={attempt.busy}
        onPress={() => void submit()}
      />
    );
  });

  return (
    <Sheet
      open
      title={t(`reports.${words}.title`)}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={keys}
    >
      {children}
      <FormField multiline control={control} name="note" label={t(`reports.${words}.note`)} />
      <FieldError message={attempt.problem} />
    </Sheet>
  );
}
