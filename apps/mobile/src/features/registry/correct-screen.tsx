import { registrationSchema } from '@fleet/domain/registration';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClient, useTRPC } from '../../data/root';
import { useSave } from '../../data/use-save';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { SubmitKey } from '../../parts/submit-key';
import { Button } from '../../ui/button';
import { changedValues } from '../../ui/changed-values';
import { useConfirm } from '../../ui/confirm';
import { schemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { VehicleFields } from './vehicle-fields';

const registry = '/admin/vehicles';

export function CorrectScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useTRPC().vehicles.get.queryOptions({ id }));
  const title = t('common.section.registry');
  return (
    <RoleGate needs="admin" title={title}>
      {query.data ? (
        <Correction vehicle={query.data} />
      ) : (
        <Screen title={title} back={registry}>
          <QueryView query={query}>{() => null}</QueryView>
        </Screen>
      )}
    </RoleGate>
  );
}

function Correction({ vehicle }: { vehicle: Vehicle }) {
  const { id, qrCode } = vehicle;
  const { t } = useTranslation();
  const { api } = useClient();
  const router = useRouter();
  const confirm = useConfirm();
  const { control, handleSubmit, formState } = useForm({
    resolver: schemaResolver(registrationSchema),
    defaultValues: vehicle,
  });
  const { isDirty, dirtyFields } = formState;
  const leave = useDiscardGuard(isDirty);
  const { save, attempt } = useSave('vehicles', () => leave(() => router.dismissTo(registry)));

  const submit = handleSubmit((fields) =>
    save(t('registry.saved'), () =>
      api.vehicles.correct.mutate({ id, ...changedValues(fields, dirtyFields) }),
    ),
  );

  async function retire() {
    const confirmed = await confirm({
      title: t('registry.retire.question', { code: qrCode }),
      message: t('registry.retire.message'),
      confirmLabel: t('registry.retire.action'),
      danger: true,
    });
    if (confirmed)
      save(t('registry.retire.done', { code: qrCode }), () => api.vehicles.retire.mutate({ id }));
  }

  return (
    <Screen
      title={qrCode}
      back={registry}
      footer={<SubmitKey label={t('common.save')} attempt={attempt} onSubmit={submit} />}
    >
      <Text tone="inkMuted">{t('registry.replaceHint')}</Text>
      <VehicleFields control={control} isInZone={vehicle.zoneId !== null} />
      <Button icon={Archive} label={t('registry.retire.action')} onPress={() => void retire()} />
    </Screen>
  );
}
