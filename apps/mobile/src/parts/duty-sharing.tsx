import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../data/connection';
import { useDuty } from '../data/duty';
import { usePorts } from '../data/root';
import { useMyPosition } from '../data/use-my-position';
import { toast } from '../ui/toast';

const tellAgainAfterMs = 10_000;

/** Draws nothing. It keeps the tracker and the server in step with the duty toggle. */
export function DutySharing() {
  const { dutyTracker } = usePorts();
  const isOffline = useIsOffline();
  const { state, change } = useDuty();
  const { mutate } = change;

  useEffect(() => {
    if (state !== 'here' && state !== 'unknown') void dutyTracker.stop();
  }, [state, dutyTracker]);

  useEffect(() => {
    if (state !== 'leaving' || isOffline) return;
    const tellServer = () => mutate({ onDuty: false });
    const timer = setInterval(tellServer, tellAgainAfterMs);
    tellServer();
    return () => clearInterval(timer);
  }, [state, isOffline, mutate]);

  return state === 'here' && <Tracking />;
}

/** Unmounting does not stop the tracker: Android unmounts every screen when the app is closed. */
function Tracking() {
  const { t } = useTranslation();
  const { dutyTracker } = usePorts();
  const isLocated = useMyPosition().status === 'found';

  useEffect(() => {
    if (!isLocated) return;
    dutyTracker
      .start({ title: t('duty.notification.title'), body: t('duty.notification.body') })
      .catch(() => toast.error(t('duty.notSharing')));
  }, [isLocated, dutyTracker, t]);

  return null;
}
