import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useBatch } from '../../data/use-batches';
import { MapWithPane } from '../../map/map-with-pane';
import { jobKey, type ActiveRoute, type RouteSource } from '../../sync/route/active-route';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { FinishedScreen } from './finished-screen';
import { Itinerary } from './itinerary';
import { RouteMap } from './route-map';
import { StopKeys } from './stop-keys';
import { StopSheet } from './stop-sheet';
import { useDrive } from './use-drive';

export function DriveScreen({ route }: { route: ActiveRoute }) {
  const { t } = useTranslation();
  const { routes } = useClient();
  const confirm = useConfirm();
  const drive = useDrive(route);
  const subtitle = useSourceName(route.source);
  const [chosenId, choose] = useState<string>();

  const [next] = drive.stops;
  if (!next) return <FinishedScreen route={route} drive={drive} subtitle={subtitle} />;

  async function end() {
    const question = {
      title: t('route.end.title'),
      message: t('route.end.message'),
      confirmLabel: t('route.end.action'),
      cancelLabel: t('route.end.keep'),
    };
    if (route.source.kind === 'vehicle' || (await confirm(question))) routes.end();
  }

  const actions = (
    <>
      <IconButton
        kind="housing"
        label={t('route.planAgain')}
        icon={RefreshCw}
        disabled={!drive.canPlan}
        onPress={drive.planAgain}
      />
      <IconButton
        kind="housing"
        label={t('route.end.action')}
        icon={X}
        onPress={() => void end()}
      />
    </>
  );

  return (
    <Screen
      title={t('common.section.route')}
      subtitle={subtitle}
      back={false}
      actions={actions}
      scroll={false}
      width="full"
    >
      <MapWithPane
        map={<RouteMap stops={drive.stops} position={drive.position} onChoose={choose} />}
      >
        <Itinerary drive={drive} next={next} onChoose={choose} />
        <StopKeys key={next.vehicleId + jobKey(next.job)} stop={next} drive={drive} />
      </MapWithPane>
      <StopSheet drive={drive} vehicleId={chosenId} onClose={() => choose(undefined)} />
    </Screen>
  );
}

function useSourceName({ kind, id }: RouteSource): string | undefined {
  const { t } = useTranslation();
  const batch = useBatch(kind === 'batch' ? id : undefined).data;
  if (kind !== 'batch') return t(kind === 'tasks' ? 'tasks.mine' : 'route.oneVehicle');
  return (
    batch &&
    t('route.progress', {
      name: t(`batches.name.${batch.type}`),
      done: batch.items.length - batch.progress.pending,
      total: batch.items.length,
    })
  );
}
