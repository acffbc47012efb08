import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../data/connection';
import { useDuty } from '../data/duty';
import { usePorts } from '../data/root';
import { useMyPosition } from '../data/use-my-position';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { FieldError } from '../ui/field-error';
import { Stack } from '../ui/stack';
import { Toggle } from '../ui/toggle';
import { useLoadGuard } from './load-guard';

export function DutyToggle() {
  const { t } = useTranslation();
  const { dutyTracker } = usePorts();
  const isOffline = useIsOffline();
  const { state, change, leave } = useDuty();
  const { tryToLeave, question } = useLoadGuard(leave);
  const onDuty = state === 'here' || state === 'elsewhere';
  const begin = () => change.mutate({ onDuty: true });

  function hint() {
    if (state === 'elsewhere') return state;
    if (state === 'here') return dutyTracker.worksInBackground ? 'inBackground' : 'whileOpen';
    if (!isOffline) return 'off';
    return state === 'leaving' ? state : 'needsConnection';
  }

  return (
    <Stack gap="sm">
      <Toggle
        label={t('duty.onDuty')}
        hint={t(`duty.hint.${hint()}`)}
        value={onDuty || change.isPending}
        disabled={change.isPending || (!onDuty && isOffline)}
        onChange={onDuty ? tryToLeave : begin}
      />
      {question}
      <FieldError message={change.isError && state !== 'here' ? t('duty.notStarted') : undefined} />
      {state === 'here' && <NoPositionNotice />}
      {state === 'elsewhere' && (
        <Button
          label={t('duty.shareFromHere')}
          busy={change.isPending}
          disabled={isOffline}
          onPress={begin}
        />
      )}
    </Stack>
  );
}

function NoPositionNotice() {
  const { t } = useTranslation();
  const { status } = useMyPosition();
  if (status === 'found' || status === 'locating') return null;
  return (
    <Banner tone="caution" title={t(`map.location.${status}`)} message={t('duty.noPosition')} />
  );
}
