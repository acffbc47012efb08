import { millisecondsInDay } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { Badge } from '../../ui/badge';

/** For work that is still open. */
export function DueBadge({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const lateMs = now - Date.parse(dueAt);

  if (lateMs <= 0) {
    const time = isSameDay(dueAt, now) ? format.time(dueAt) : format.dateTime(dueAt);
    return <Badge icon={Clock} label={t('tasks.due.at', { time })} />;
  }
  const label =
    lateMs < millisecondsInDay
      ? t('tasks.due.overdue', { duration: format.duration(lateMs / 1000) })
      : t('tasks.due.overdueSince', { date: format.date(dueAt) });
  return <Badge tone="danger" icon={ClockAlert} label={label} />;
}
