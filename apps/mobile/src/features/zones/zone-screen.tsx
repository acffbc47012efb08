import { useLocalSearchParams, useRouter } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useUnits, useZones } from '../../data/organisation';
import { refusalText } from '../../i18n/refusal-text';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { ZoneEditor } from './zone-editor';

/** Serves both `/zones/new` and `/zones/[id]`. */
export function ZoneScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const zones = useZones();
  const units = useUnits();
  const zone = zones.data?.find((each) => each.id === id);
  const title = t('common.section.zones');

  const obstacle = id ? (
    <EmptyState
      icon={SearchX}
      title={t('common.notFound.title')}
      message={refusalText({ code: 'notFound' })}
    />
  ) : (
    <EmptyState
      icon={Network}
      title={t('zones.needsUnit.title')}
      message={t('zones.needsUnit.message')}
      action={{ label: t('zones.needsUnit.action'), onPress: () => router.push('/units') }}
    />
  );

  return (
    <RoleGate needs="lead" title={title}>
      {zones.data && units.data?.length && (zone ?? !id) ? (
        <ZoneEditor zone={zone} zones={zones.data} units={units.data} />
      ) : (
        <Screen title={title} back="/zones">
          <QueryView<unknown> query={zones.data ? units : zones}>{() => obstacle}</QueryView>
        </Screen>
      )}
    </RoleGate>
  );
}
