import { hasPosition } from '@fleet/domain/geo';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocus } from '../../data/fleet';
import { useVehicleQuery } from '../../data/use-vehicle-query';
import { QueryView } from '../../parts/query-view';
import { StatusSheet } from '../../parts/status-sheet';
import { VehicleHistory } from '../../parts/vehicle-history/vehicle-history';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Inline, Stack } from '../../ui/stack';
import { useIsDesk } from '../../ui/theme';
import { Overview } from './overview';
import { Timeline } from './timeline';

const phoneTabs = ['overview', 'timeline', 'history'] as const;
/** At a desk, the overview stands beside these. */
const deskTabs = ['timeline', 'history'] as const;

export function VehicleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehicleQuery(id);
  // The sheet and its note outlast a ride out of the person's zones. The server takes the change.
  const [changing, setChanging] = useState<Vehicle>();
  const vehicle = query.data;

  return (
    <>
      {vehicle ? (
        <Details key={id} vehicle={vehicle} onChangeStatus={() => setChanging(vehicle)} />
      ) : (
        <Screen title={t('vehicle.title')}>
          <QueryView query={query}>{() => null}</QueryView>
        </Screen>
      )}
      {changing?.id === id && (
        <StatusSheet open vehicles={[vehicle ?? changing]} onClose={() => setChanging(undefined)} />
      )}
    </>
  );
}

function Details({ vehicle, onChangeStatus }: { vehicle: Vehicle; onChangeStatus: () => void }) {
  const { id } = vehicle;
  const { t } = useTranslation();
  const router = useRouter();
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<{ tab?: string }>();
  useFocus({ vehicleIds: [id] });

  const tabs = isDesk ? deskTabs : phoneTabs;
  const tab = tabs.find((each) => each === params.tab) ?? tabs[0];
  const tabBar = (
    <Segmented
      label={t('vehicle.tabs.label')}
      options={tabs.map((value) => ({ value, label: t(`vehicle.tabs.${value}`) }))}
      value={tab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );
  const pages = {
    overview: <Overview vehicle={vehicle} />,
    timeline: <Timeline vehicle={vehicle} />,
    history: <VehicleHistory vehicleId={id} />,
  };

  return (
    <Screen
      title={vehicle.qrCode}
      subtitle={`${t(`common.vehicleType.${vehicle.type}`)} · ${vehicle.model}`}
      width={isDesk ? 'wide' : 'reading'}
      toolbar={!isDesk && tabBar}
      actions={
        hasPosition(vehicle) && (
          <>
            <IconButton
              kind="housing"
              label={t('vehicle.showOnMap')}
              icon={MapPin}
              onPress={() => router.dismissTo(`/?vehicle=${id}`)}
            />
            <IconButton
              kind="housing"
              label={t('vehicle.navigate')}
              icon={Navigation}
              onPress={() => router.dismissTo(`/route?vehicle=${id}`)}
            />
          </>
        )
      }
      footer={
        <Inline wrap>
          <Button
            grow
            label={t('vehicle.reportIssue')}
            onPress={() => router.push(`/vehicles/${id}/report`)}
          />
          <Button grow kind="trigger" label={t('vehicle.changeStatus')} onPress={onChangeStatus} />
        </Inline>
      }
    >
      {isDesk ? (
        <Inline gap="xl" align="flex-start">
          <Stack grow>{pages.overview}</Stack>
          <Stack grow>
            {tabBar}
            {pages[tab]}
          </Stack>
        </Inline>
      ) : (
        pages[tab]
      )}
    </Screen>
  );
}
