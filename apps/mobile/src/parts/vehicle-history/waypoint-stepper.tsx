import { stopSeconds, type Waypoint } from '@fleet/domain/history';
import { isSameDay } from 'date-fns/isSameDay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { useAnnouncement } from '../../ui/announce';
import { IconButton } from '../../ui/icon-button';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

interface Props {
  waypoint: Waypoint;
  earlier: Waypoint | undefined;
  later: Waypoint | undefined;
  onChoose: (moment: string) => void;
}

/** The chosen point in words, and a way along the line that needs no aim. */
export function WaypointStepper({ waypoint, earlier, later, onChoose }: Props) {
  const { ts, until, batteryPct, speedKmh, locked } = waypoint;
  const { t } = useTranslation();
  const format = useFormat();
  const stoodS = stopSeconds(waypoint);
  const hasStood = stoodS !== undefined;

  const from = format.dateTime(ts);
  const end = isSameDay(ts, until) ? format.time(until) : format.dateTime(until);
  const when = hasStood ? t('history.stay', { from, until: end }) : from;
  const facts = dotted(
    hasStood && t('history.stoodFor', { duration: format.duration(stoodS) }),
    !hasStood && speedKmh !== null && format.speed(speedKmh),
    locked !== null && t(locked ? 'vehicle.locked' : 'vehicle.unlocked'),
  );
  useAnnouncement(when, facts);

  const stepTo = (other: Waypoint | undefined) => ({
    disabled: !other,
    onPress: () => onChoose((other ?? waypoint).ts),
  });

  return (
    <Inline style={styles.stepper}>
      <IconButton label={t('history.earlier')} icon={ChevronLeft} {...stepTo(earlier)} />
      <Stack grow gap="xs" role="status" aria-live="polite">
        <Text variant="strong" centered>
          {when}
        </Text>
        <Text variant="small" tone="inkMuted" centered>
          {facts}
        </Text>
        <Text variant="small" tone="inkMuted" centered>
          {format.battery(batteryPct)}
        </Text>
      </Stack>
      <IconButton label={t('history.later')} icon={ChevronRight} {...stepTo(later)} />
    </Inline>
  );
}

const styles = StyleSheet.create({ stepper: { padding: space.md } });
