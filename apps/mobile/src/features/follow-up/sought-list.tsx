import { at } from '@fleet/domain/at';
import type { SoughtVehicle } from '@fleet/domain/search';
import { useRouter } from 'expo-router';
import SearchCheck from 'lucide-react-native/icons/search-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useSoughtVehicles } from '../../data/use-searches';
import { QueryView } from '../../parts/query-view';
import { SearchBadge, useSearchText } from '../../parts/searches';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { EmptyState } from '../../ui/states';
import type { Column } from '../../ui/table';
import { Text } from '../../ui/text';

const badgeOf = ({ vehicleId }: SoughtVehicle) => <SearchBadge vehicleId={vehicleId} />;

export function SoughtList() {
  const { t } = useTranslation();
  const router = useRouter();
  const searchText = useSearchText();
  const lastSearch = ({ searches }: SoughtVehicle) => searchText(at(searches, 0));
  const open = ({ vehicleId }: SoughtVehicle) => router.push(`/vehicles/${vehicleId}`);

  const columns: Column<SoughtVehicle>[] = [
    {
      title: t('followUp.field.vehicle'),
      render: ({ qrCode }) => <Text variant="strong">{qrCode}</Text>,
    },
    { title: t('followUp.field.state'), render: badgeOf },
    { title: t('followUp.field.lastSearch'), flex: 3, render: lastSearch },
  ];

  return (
    <QueryView query={useSoughtVehicles()}>
      {(sought) => (
        <DataList
          label={t('followUp.view.missing')}
          items={[...sought].sort((a, b) => Number(b.missing) - Number(a.missing))}
          keyOf={({ vehicleId }) => vehicleId}
          columns={columns}
          onOpen={open}
          renderRow={(vehicle) => (
            <Row
              icon={SearchX}
              title={vehicle.qrCode}
              subtitle={lastSearch(vehicle)}
              onPress={() => open(vehicle)}
            >
              {badgeOf(vehicle)}
            </Row>
          )}
          empty={
            <EmptyState
              tone="good"
              icon={SearchCheck}
              title={t('followUp.search.empty.title')}
              message={t('followUp.search.empty.message')}
            />
          }
        />
      )}
    </QueryView>
  );
}
