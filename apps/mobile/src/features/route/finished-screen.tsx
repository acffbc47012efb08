import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import RouteIcon from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useClient } from '../../data/root';
import { useMyLoad } from '../../data/use-van';
import { LocationNotice } from '../../parts/location-notice';
import { countOf, type ActiveRoute } from '../../sync/route/active-route';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { SkippedList } from './skipped-list';
import type { Drive } from './use-drive';

interface Props {
  route: ActiveRoute;
  drive: Drive;
  subtitle: string | undefined;
}

export function FinishedScreen({ route, drive, subtitle }: Props) {
  const { t } = useTranslation();
  const { routes } = useClient();
  const canResume = useStore(routes.state, ({ interrupted }) => interrupted !== undefined);
  const router = useRouter();
  const load = useMyLoad().length;
  const { waiting, outOfReach } = drive;
  const openVan = {
    icon: Truck,
    label: t('van.count', { count: load }),
    onPress: () => router.push('/van'),
  };
  const sentences = [
    t('route.finished.tally', { done: countOf(route, 'done'), skipped: countOf(route, 'skipped') }),
    waiting > 0 && t('route.finished.waiting', { count: waiting }),
    outOfReach > 0 && t('route.finished.outOfReach', { count: outOfReach }),
  ];

  const keys = (
    <>
      {waiting > 0 && (
        <Button
          kind="trigger"
          label={t('route.finished.next')}
          icon={RouteIcon}
          busy={drive.isPlanning}
          disabled={!drive.canPlan}
          onPress={drive.planAgain}
        />
      )}
      <Button
        kind={waiting > 0 ? 'plain' : 'trigger'}
        label={t(canResume ? 'route.finished.resume' : 'common.close')}
        onPress={() => routes.end()}
      />
    </>
  );

  return (
    <Screen title={t('common.section.route')} subtitle={subtitle} back={false} footer={keys}>
      {waiting > 0 && <LocationNotice />}
      <EmptyState
        tone="good"
        icon={Flag}
        title={t('route.finished.title')}
        message={sentences.filter(Boolean).join(' ')}
        action={load > 0 ? openVan : undefined}
      />
      <SkippedList drive={drive} />
    </Screen>
  );
}
