import { isPositionStale, type TeamMember } from '@fleet/domain/duty';
import { canLead } from '@fleet/domain/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../data/duty';
import { useMe } from '../data/me';
import { useFormat } from '../i18n/format';
import { useNow } from '../i18n/use-now';
import { MapMarker } from '../map/map-marker';
import { PersonFlag } from '../map/person-flag';
import { useTheme } from '../ui/theme';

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
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { displayName: name, lastLat: lat, lastLon: lon, lastSeenAt } = member;
  if (lat === null || lon === null || lastSeenAt === null) return null;

  const isStale = isPositionStale(lastSeenAt, now);
  const label =
    isOpen || isStale
      ? t('duty.memberSeen', { name, ago: format.ago(lastSeenAt, now) })
      : name.split(' ')[0];
  return (
    <MapMarker
      position={{ lat, lon }}
      anchor="bottom"
      label={t('duty.member', { name })}
      onPress={() => setIsOpen(!isOpen)}
    >
      <PersonFlag label={label} color={isStale ? colors.inkMuted : colors.ink} />
    </MapMarker>
  );
}
