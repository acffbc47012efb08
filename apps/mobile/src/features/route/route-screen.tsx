import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useClient } from '../../data/root';
import type { RouteSource } from '../../sync/route/active-route';
import { Screen } from '../../ui/screen';
import { DriveScreen } from './drive-screen';
import { NoRouteScreen } from './no-route-screen';
import { RouteStarter } from './route-starter';

type Params = Partial<Record<RouteSource['kind'], string>>;

function sourceIn({ vehicle, batch, tasks }: Params): RouteSource | undefined {
  if (vehicle) return { kind: 'vehicle', id: vehicle };
  if (batch) return { kind: 'batch', id: batch };
  return tasks ? { kind: 'tasks' } : undefined;
}

/** The address asks for a route. It is cleared once planned, so a reload keeps the person's order. */
export function RouteScreen() {
  const { t } = useTranslation();
  // Unlike the router's, these parameters are this tab's even after the person has left it.
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  const asked = sourceIn(useLocalSearchParams<Params>());
  const route = useStore(useClient().routes.state, (state) => state.route);
  const clear = () =>
    navigation.setParams({ vehicle: undefined, batch: undefined, tasks: undefined });

  if (asked) {
    return (
      <Screen title={t('common.section.route')} back={false}>
        <RouteStarter key={JSON.stringify(asked)} source={asked} onClose={clear} />
      </Screen>
    );
  }
  if (route) return <DriveScreen route={route} />;
  return <NoRouteScreen />;
}
