import { hasPosition } from '@fleet/domain/geo';
import {
  maxDescriptionLength,
  reportCategories,
  reportFormSchema,
  severities,
  type Severity,
} from '@fleet/domain/report';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEnqueue } from '../../data/queue';
import { useMyPosition } from '../../data/use-my-position';
import { refusalText } from '../../i18n/refusal-text';
import { Button } from '../../ui/button';
import { ChoiceGrid } from '../../ui/choice-grid';
import { FieldError } from '../../ui/field-error';
import { FormField } from '../../ui/form-field';
import { Icon } from '../../ui/icon';
import { LiveText } from '../../ui/live-text';
import { categoryIcons, severityLook } from '../../ui/report-look';
import { schemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { PhotoField } from './photo-field';

export function ReportForm({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const router = useRouter();
  const enqueue = useEnqueue();
  const { position } = useMyPosition();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: schemaResolver(reportFormSchema),
    defaultValues: { category: undefined, severity: undefined, description: '', photoIds: [] },
  });
  const { errors } = formState;
  const { field: category } = useController({ control, name: 'category' });
  const { field: severity } = useController({ control, name: 'severity' });
  const { field: photos } = useController({ control, name: 'photoIds' });
  const description = useWatch({ control, name: 'description' }) ?? '';
  const chosenSeverity = severity.value as Severity | undefined;
  const leave = useDiscardGuard(formState.isDirty);

  const save = handleSubmit((values) => {
    // Saving never waits for a fix.
    const { lat, lon } = position ?? vehicle;
    const body = { ...values, vehicleId: vehicle.id, lat, lon };
    const refusal = enqueue({ kind: 'reports.create', qrCode: vehicle.qrCode, body });
    if (refusal) {
      setError('root', { message: refusalText(refusal) });
      return;
    }
    toast.done(t('reports.form.saved'));
    leave(() => router.dismissTo(`/vehicles/${vehicle.id}`));
  });

  const placeWithoutFix = hasPosition(vehicle) ? 'vehiclePosition' : 'noPosition';
  return (
    <Screen
      title={t('reports.form.title')}
      subtitle={`${vehicle.qrCode} · ${vehicle.model}`}
      back={`/vehicles/${vehicle.id}`}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <FieldError message={errors.root?.message ?? t('common.incomplete')} />
          )}
          <Button
            kind="trigger"
            label={t('reports.form.save')}
            busy={formState.isSubmitting || formState.isSubmitSuccessful}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Question title={t('reports.form.category')}>
        <ChoiceGrid
          label={t('reports.form.category')}
          columns={4}
          options={reportCategories.map((value) => ({
            value,
            label: t(`reports.category.${value}`),
            mark: <Icon icon={categoryIcons[value]} tone="accent" size={26} />,
          }))}
          value={category.value}
          onChange={category.onChange}
          error={errors.category?.message}
        />
      </Question>
      <Question title={t('reports.form.severity')}>
        <Segmented
          label={t('reports.form.severity')}
          options={severities.map((value) => ({
            value,
            label: t(`reports.severity.${value}`),
            icon: severityLook[value].icon,
          }))}
          value={chosenSeverity}
          onChange={severity.onChange}
        />
        {chosenSeverity && (
          <LiveText variant="small" tone={chosenSeverity === 'high' ? 'danger' : 'inkMuted'}>
            {t(`reports.form.meaning.${chosenSeverity}`)}
          </LiveText>
        )}
        <FieldError message={errors.severity?.message} />
      </Question>
      <Question title={t('reports.photos.title')}>
        <PhotoField photoIds={photos.value} onChange={photos.onChange} />
        <FieldError message={errors.photoIds?.message} />
      </Question>
      <FormField
        multiline
        control={control}
        name="description"
        label={t('reports.form.description')}
        hint={t('reports.form.length', { used: description.length, limit: maxDescriptionLength })}
      />
      <Inline>
        <Icon icon={MapPin} tone="inkMuted" size={18} />
        <Text variant="small" tone="inkMuted">
          {t(`reports.form.${position ? 'myPosition' : placeWithoutFix}`)}
        </Text>
      </Inline>
    </Screen>
  );
}

function Question({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
