import { isPositionStale, type TeamMember } from '@fleet/domain/duty';
import { canLead } from '@fleet/domain/staff';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTeam } from '../data/duty';
import { useMe } from '../data/me';
import { useFormat } from '../i18n/format';
import { useNow } from '../i18n/use-now';
import { MapMarker } from '../map/map-marker';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { floating, makeStyles, radius, size, space } from '../ui/theme';

/** Inside a `MapView`, shows leads and admins their staff who are on duty. */
export function StaffLayer() {
  return canLead(useMe()) && <TeamMarkers />;
}

function TeamMarkers() {
  const { data: team = [] } = useTeam();
  const now = useNow();
  return team.map((member) => <MemberMarker key={member.id} member={member} now={now} />);
}

function MemberMarker({ member, now }: { member: TeamMember; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { displayName: name, lastLat: lat, lastLon: lon, lastSeenAt } = member;
  if (lat === null || lon === null || lastSeenAt === null) return null;

  const isStale = isPositionStale(lastSeenAt, now);
  return (
    <MapMarker
      position={{ lat, lon }}
      anchor="bottom"
      label={t('duty.member', { name })}
      onPress={() => setIsOpen(!isOpen)}
    >
      <View style={styles.marker}>
        <View style={[styles.flag, isStale && styles.stale]}>
          <Icon icon={UserRound} tone="surface" size={16} />
          <Text variant="label" tone="surface" numberOfLines={1}>
            {isOpen || isStale
              ? t('duty.memberSeen', { name, ago: format.ago(lastSeenAt, now) })
              : name.split(' ')[0]}
          </Text>
        </View>
        <View style={styles.pole} />
      </View>
    </MapMarker>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  marker: { minHeight: size.target, alignItems: 'center', justifyContent: 'flex-end' },
  flag: {
    ...floating,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
  stale: { backgroundColor: colors.inkMuted },
  pole: { width: 3, height: 12, marginTop: -2, backgroundColor: colors.ink },
}));
