import { distanceM, hasPosition } from '@fleet/domain/geo';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useBatch } from '../../data/use-batches';
import { useWorkActions } from '../../data/use-work-actions';
import { SkipSheet } from '../../parts/skip-sheet';
import { useIsDoneMeant } from '../../parts/work/use-is-done-meant';
import type { LiveStop } from '../../sync/route/active-route';
import { Button } from '../../ui/button';
import { doubleTapMs } from '../../ui/double-tap';
import { Inline } from '../../ui/stack';
import { makeStyles, space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import type { Drive } from './use-drive';

const arrivedWithinM = 50;

/** Mounted anew for each job. The main key is Navigate until the person has set off, then Done. */
export function StopKeys({ stop, drive: { mode, position } }: { stop: LiveStop; drive: Drive }) {
  const { t } = useTranslation();
  const { ports, routes } = useClient();
  const styles = useStyles();
  const { takeStep } = useWorkActions();
  const { job } = stop;
  const isDoneMeant = useIsDoneMeant(job);
  const item = useBatch(job.task?.batchId).data?.items.find(
    ({ taskId }) => taskId === job.task?.id,
  );
  const [hasSetOff, setHasSetOff] = useState(false);
  const [isSkipping, setIsSkipping] = useState(false);
  const [isNew, setIsNew] = useState(true);
  const isThere = hasSetOff || (position !== null && distanceM(position, stop) <= arrivedWithinM);

  // A double tap must not finish the stop after this one too.
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);

  function navigate() {
    const whereItIsNow = stop.vehicle && hasPosition(stop.vehicle) ? stop.vehicle : stop;
    ports.mapsApp.navigateTo(whereItIsNow, mode).then(
      () => setHasSetOff(true),
      () => toast.error(t('route.noMapsApp')),
    );
  }

  async function finish() {
    if (!job.task) {
      routes.pass(job, 'done');
      return;
    }
    if (!(await isDoneMeant())) return;
    const refusal = takeStep({ ...job.task, qrCode: job.qrCode }, 'done');
    if (refusal) toast.refused(refusal);
  }

  function skip() {
    if (item) {
      setIsSkipping(true);
      return;
    }
    routes.pass(job, 'skipped');
    toast.info(t('route.skipped.notice', { code: job.qrCode }));
  }

  if (stop.flag === 'served') {
    return (
      <Inline style={styles.keys}>
        <Button
          grow
          kind="trigger"
          label={t('route.moveOn')}
          icon={ArrowRight}
          disabled={isNew}
          onPress={() => routes.pass(job, 'dropped')}
        />
      </Inline>
    );
  }
  return (
    <Inline wrap style={styles.keys}>
      {job.task && <Button grow label={t('route.skip')} disabled={isNew} onPress={skip} />}
      <Button
        grow
        kind={isThere ? 'plain' : 'trigger'}
        label={t('route.navigate')}
        icon={Navigation}
        onPress={navigate}
      />
      <Button
        grow
        kind={isThere ? 'trigger' : 'plain'}
        label={t('common.done')}
        icon={Check}
        disabled={isNew}
        onPress={() => void finish()}
      />
      <SkipSheet item={isSkipping ? item : undefined} onClose={() => setIsSkipping(false)} />
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  keys: {
    padding: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
