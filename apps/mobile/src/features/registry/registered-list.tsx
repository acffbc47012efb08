import type { Vehicle } from '@fleet/domain/vehicle';
import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useIsFleetLoaded, useVehicles } from '../../data/fleet';
import { useUnits } from '../../data/organisation';
import { useUnitNames } from '../../data/use-unit-names';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { NoMatch } from '../../parts/no-match';
import { QueryView } from '../../parts/query-view';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { EmptyState } from '../../ui/states';
import { vehicleTypeIcons } from '../../ui/status';

/** Newest first, so that a slip in the last registration is at hand. */
export function RegisteredList({ search }: { search: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const now = useNow();
  const unitNames = useUnitNames();

  const wanted = search.trim().toUpperCase();
  const found = useVehicles()
    .filter(({ qrCode, iotDeviceId, model }) =>
      `${qrCode} ${iotDeviceId} ${model}`.toUpperCase().includes(wanted),
    )
    .sort((a, b) => Number(b.id) - Number(a.id));
  const query = { ...useUnits(), data: useIsFleetLoaded() ? found : undefined };
  const open = ({ id }: Vehicle) => router.push(`/admin/vehicles/${id}`);

  return (
    <QueryView query={query}>
      {(vehicles) => (
        <DataList
          label={t('registry.tab.vehicles')}
          items={vehicles}
          keyOf={({ id }) => id}
          onOpen={open}
          empty={
            wanted ? (
              <NoMatch />
            ) : (
              <EmptyState
                icon={QrCode}
                title={t('registry.empty.title')}
                message={t('registry.empty.message')}
              />
            )
          }
          renderRow={(vehicle) => (
            <Row
              icon={vehicleTypeIcons[vehicle.type]}
              title={vehicle.qrCode}
              subtitle={`${vehicle.model} · ${vehicle.iotDeviceId}`}
              onPress={() => open(vehicle)}
            />
          )}
          columns={[
            { title: t('registry.code'), render: ({ qrCode }) => qrCode },
            { title: t('registry.device'), flex: 1.5, render: ({ iotDeviceId }) => iotDeviceId },
            { title: t('registry.type'), render: ({ type }) => t(`common.vehicleType.${type}`) },
            { title: t('registry.model'), render: ({ model }) => model },
            {
              title: t('registry.unit'),
              render: ({ unitId }) => unitNames([unitId]) || t('common.none'),
            },
            {
              title: t('registry.lastReport'),
              render: ({ lastTelemetryAt }) =>
                lastTelemetryAt ? format.ago(lastTelemetryAt, now) : t('common.neverReported'),
            },
          ]}
        />
      )}
    </QueryView>
  );
}
