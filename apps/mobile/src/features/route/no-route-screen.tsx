import { useRouter } from 'expo-router';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useMyPosition } from '../../data/use-my-position';
import { useMyTasks } from '../../data/use-tasks';
import { LocationNotice } from '../../parts/location-notice';
import { RouteTasksKey } from '../../parts/work/route-tasks-key';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NoRouteScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useMyTasks().data?.length ?? 0;
  const isDenied = useMyPosition().status === 'denied';

  return (
    <Screen
      title={t('common.section.route')}
      back={false}
      footer={count > 0 && <RouteTasksKey disabled={isDenied} />}
    >
      <LocationNotice />
      <EmptyState
        icon={RouteIcon}
        title={t('route.empty.title')}
        message={count > 0 ? t('route.empty.withTasks', { count }) : t('route.empty.withoutTasks')}
        action={{ label: t('route.empty.batches'), onPress: () => router.push('/batches') }}
      />
    </Screen>
  );
}
