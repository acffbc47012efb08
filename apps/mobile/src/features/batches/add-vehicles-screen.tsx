import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SubmitKey } from '../../parts/submit-key';
import { useAddVehicles } from '../../parts/work/use-add-vehicles';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { batchHref } from '../../parts/work/conflict-notice';
import { PickerScreen } from './picker/picker-screen';
import { useSelection } from './picker/use-selection';

export function AddVehiclesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const selection = useSelection();
  const vehicleIds = selection.vehicles.map((vehicle) => vehicle.id);
  const leave = useDiscardGuard(vehicleIds.length > 0);
  const { add, busy, problem } = useAddVehicles((conflicts) =>
    leave(() => router.dismissTo(batchHref(id, conflicts))),
  );

  return (
    <PickerScreen
      title={t('batches.add.vehicles')}
      subtitle={t(`batches.name.${selection.type}`)}
      back={`/batches/${id}`}
      selection={selection}
      footer={
        <SubmitKey
          label={t('batches.add.save', { count: vehicleIds.length })}
          disabled={!vehicleIds.length}
          attempt={{ busy, problem }}
          onSubmit={() => add({ id, vehicleIds })}
        />
      }
    />
  );
}
