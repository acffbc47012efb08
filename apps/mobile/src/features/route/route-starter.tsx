import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useMyPosition } from '../../data/use-my-position';
import { LocationNotice } from '../../parts/location-notice';
import { QueryView } from '../../parts/query-view';
import { destinationsOf, type RouteSource } from '../../sync/route/active-route';
import { EmptyState, LoadingState } from '../../ui/states';
import { useOpenJobs } from './use-open-jobs';

interface Props {
  source: RouteSource;
  /** The route is planned, or the person has given up on it. */
  onClose: () => void;
}

/** Plans as soon as the work and the person's position are known, and says what it waits for. */
export function RouteStarter({ source, onClose }: Props) {
  const { t } = useTranslation();
  const { fleet, routes } = useClient();
  const { status, position } = useMyPosition();
  const jobs = useOpenJobs(source);
  const hasStops = useSyncExternalStore(
    fleet.subscribe,
    () => destinationsOf(source, jobs.data ?? [], fleet.get).length > 0,
  );

  const plan = useEffectEvent(async () => {
    if (jobs.data && position) await routes.plan(source, jobs.data, position);
  });
  const finish = useEffectEvent(onClose);
  const isReady = hasStops && position !== null;
  useEffect(() => {
    if (!isReady) return;
    let isAwaited = true;
    void plan().then(() => {
      if (isAwaited) finish();
    });
    return () => {
      isAwaited = false;
    };
  }, [isReady]);

  const close = { label: t('common.close'), onPress: onClose };
  if (status === 'locating') return <LoadingState message={t('route.needsPosition.locating')} />;
  if (!position) {
    return (
      <>
        <LocationNotice />
        <EmptyState
          tone="caution"
          icon={LocateOff}
          title={t('route.needsPosition.title')}
          message={t('route.needsPosition.message')}
          action={close}
        />
      </>
    );
  }
  if (hasStops) return <LoadingState message={t('route.planning')} />;
  return (
    <QueryView query={jobs}>
      {() => (
        <EmptyState
          icon={RouteOff}
          title={t('route.nowhere.title')}
          message={t('route.nowhere.message')}
          action={close}
        />
      )}
    </QueryView>
  );
}
