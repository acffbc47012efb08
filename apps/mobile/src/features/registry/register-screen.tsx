import { registrationSchema } from '@fleet/domain/registration';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useSave } from '../../data/use-save';
import { RoleGate } from '../../parts/role-gate';
import { SubmitKey } from '../../parts/submit-key';
import { schemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { VehicleFields } from './vehicle-fields';

export function RegisterScreen() {
  const { t } = useTranslation();
  const { api } = useClient();
  const { device = '' } = useLocalSearchParams<{ device?: string }>();
  const { control, handleSubmit, formState, reset, getValues } = useForm({
    resolver: schemaResolver(registrationSchema),
    defaultValues: { qrCode: '', iotDeviceId: device, type: 'scooter', model: '', unitId: null },
  });
  useDiscardGuard(formState.isDirty);

  // Vehicles come by the pallet, so the form stays open and keeps what they have in common.
  const { save, attempt } = useSave('vehicles', () =>
    reset({ ...getValues(), qrCode: '', iotDeviceId: '' }),
  );
  const submit = handleSubmit((vehicle) =>
    save(t('registry.registered', { code: vehicle.qrCode }), () =>
      api.vehicles.register.mutate(vehicle),
    ),
  );
  const title = t('registry.register');

  return (
    <RoleGate needs="admin" title={title}>
      <Screen
        title={title}
        back="/admin/vehicles"
        footer={<SubmitKey label={title} attempt={attempt} onSubmit={submit} />}
      >
        <VehicleFields control={control} />
      </Screen>
    </RoleGate>
  );
}
