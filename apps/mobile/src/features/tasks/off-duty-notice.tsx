import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useDuty } from '../../data/duty';
import { Banner } from '../../ui/banner';
import { toast } from '../../ui/toast';

/** A lead can plan only for those on duty, and nobody opens Profile to start a shift. */
export function OffDutyNotice() {
  const { t } = useTranslation();
  const { change } = useDuty();

  function begin() {
    change.mutateAsync({ onDuty: true }).then(
      () => toast.done(t('duty.notification.title')),
      () => toast.error(t('duty.notStarted')),
    );
  }

  return (
    <Banner
      icon={UserRound}
      title={t('duty.offer.title')}
      message={t('duty.offer.message')}
      action={{ label: t('duty.offer.action'), onPress: begin }}
    />
  );
}
